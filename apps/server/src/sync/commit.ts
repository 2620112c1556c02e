import { photosOf } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { type Decide, deciding } from '../backup/privacy-log';
import type { Db } from '../db/db';
import type { HouseholdRow } from '../households/tables';
import { sweepPhotoFiles } from '../photos/files';
import { type PhotoState, readPhotos, relinkPhotos } from '../photos/links';
import type { Services } from '../services';
import { lockHouseholds } from './locks';
import { narrowingsOf } from './narrowing';
import { type Changes, readRows, writeRows } from './store';

/** Records being changed in locked households. They are written together when the work ends. */
export interface Commit extends Changes {
  tx: Db;
  decide: Decide;
  /** Reads records, so that `get` has them. */
  load(ids: Iterable<string>): Promise<void>;
  get(id: string): Row | undefined;
  /** Gives the record its household's next version. */
  put(row: Row): void;
  /** These photos as stored, each read once. One that nothing names yet is undefined. */
  photos(ids: string[]): Promise<(PhotoState | undefined)[]>;
  /** Those that `photos` did not find. */
  freePhotoIds: Set<string>;
  /** Every record that names this dog. */
  recordsOfDog(dogId: string): Promise<Row[]>;
  /** A user's records and tombstones in a household, as stored. */
  recordsBy(householdId: string, userId: string): Promise<Row[]>;
}

export interface Job<Value = unknown> {
  writerId: string;
  householdIds: string[];
  work: (commit: Commit) => Promise<Value>;
}

export interface Done<Value = unknown> {
  job: Job<Value>;
  value: Value;
  rows: Row[];
  hasUnusedFiles: boolean;
}

export async function commitTo<Value>(
  services: Services,
  writerId: string,
  householdIds: string[],
  work: (commit: Commit) => Promise<Value>,
): Promise<Value> {
  const [done] = await deciding(services, async (tx, decide) => {
    const heads = await lockHouseholds(tx, householdIds);
    return runJobs(services, { tx, decide, heads }, [{ writerId, householdIds, work }]);
  });
  return announce(services, done as Done<Value>);
}

/** Gives each job a commit of its own, in one transaction. No two may name the same household. */
export async function runJobs<Value>(
  { now }: Services,
  { tx, decide, heads }: { tx: Db; decide: Decide; heads: HouseholdRow[] },
  jobs: Job<Value>[],
): Promise<Done<Value>[]> {
  const drafts = await Promise.all(
    jobs.map(async (job) => {
      const own = heads.filter(({ id }) => job.householdIds.includes(id));
      const commit = openCommit(tx, decide, own);
      const value = await job.work(commit);
      await commit.load(commit.changed.keys());
      return { job, commit, value };
    }),
  );
  await writeRows(
    tx,
    drafts.map(({ commit }) => commit),
  );

  const done: Done<Value>[] = [];
  for (const { job, commit, value } of drafts) {
    const rows = [...commit.changed.values()];
    narrowingsOf(commit.stored, rows).forEach(decide);
    const pictured = rows.filter((row) => hasPhotos(row) || hasPhotos(commit.stored.get(row.id)));
    const hasUnusedFiles = await relinkPhotos(
      tx,
      pictured,
      job.writerId,
      now(),
      commit.freePhotoIds,
    );
    done.push({ job, value, rows, hasUnusedFiles });
  }
  return done;
}

/** What follows once a job's transaction has committed. */
export async function announce<Value>(
  services: Services,
  { value, rows, hasUnusedFiles }: Done<Value>,
): Promise<Value> {
  for (const id of new Set(rows.map((row) => row.householdId))) services.wakeups.emit(id);
  if (hasUnusedFiles) await sweepPhotoFiles(services);
  return value;
}

const hasPhotos = (row?: Row) => !!row && photosOf(row.fields).length > 0;

function openCommit(tx: Db, decide: Decide, heads: HouseholdRow[]): Commit {
  const stored = new Map<string, Row>();
  const changed = new Map<string, Row>();
  const creationIds = new Map<string, string>();
  const photos = new Map<string, PhotoState>();
  const freePhotoIds = new Set<string>();
  const sought = new Set<string>();
  const get = (id: string) => changed.get(id) ?? stored.get(id);
  async function load(ids: Iterable<string>) {
    const unknown = [...ids].filter((id) => !sought.has(id) && sought.add(id));
    if (unknown.length === 0) return;
    for (const { row, creationId } of await readRows(tx, unknown)) {
      stored.set(row.id, row);
      if (creationId) creationIds.set(row.id, creationId);
    }
  }
  return {
    tx,
    decide,
    heads: new Map(heads.map((head) => [head.id, head])),
    stored,
    changed,
    creationIds,
    receipts: [],
    freePhotoIds,
    load,
    get,
    put: (row) => void changed.set(row.id, row),
    async photos(ids) {
      const unknown = ids.filter((id) => !photos.has(id) && !freePhotoIds.has(id));
      for (const [id, photo] of await readPhotos(tx, unknown)) photos.set(id, photo);
      for (const id of unknown) if (!photos.has(id)) freePhotoIds.add(id);
      return ids.map((id) => photos.get(id));
    },
    async recordsBy(householdId, userId) {
      const rows = await tx
        .selectFrom('records')
        .select('id')
        .where('author_id', '=', userId)
        .where('household_id', '=', householdId)
        .execute();
      await load(rows.map(({ id }) => id));
      return rows.flatMap(({ id }) => get(id) ?? []);
    },
    async recordsOfDog(dogId) {
      const links = await tx
        .selectFrom('record_dogs')
        .select('record_id')
        .where('dog_id', '=', dogId)
        .execute();
      await load(links.map((link) => link.record_id));
      return [...new Map([...stored, ...changed]).values()].filter(({ fields }) =>
        fields?.dogIds?.includes(dogId),
      );
    },
  };
}
