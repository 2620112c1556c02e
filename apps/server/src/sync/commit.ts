import { photosOf } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { type Decide, deciding } from '../backup/privacy-log';
import type { Db } from '../db/db';
import { prepared } from '../db/prepared';
import type { HouseholdRow } from '../households/tables';
import { sweepPhotoFiles } from '../photos/files';
import { relinkPhotos } from '../photos/links';
import type { Services } from '../services';
import { narrowingsOf } from './narrowing';
import { type Changes, readRows, writeRows } from './store';

interface Records extends Changes {
  /** Reads records, so that `get` has them. */
  load(ids: Iterable<string>): Promise<void>;
  get(id: string): Row | undefined;
  /** Gives the record its household's next version. */
  put(row: Row): void;
  /** Every record that names this dog. */
  recordsOfDog(dogId: string): Promise<Row[]>;
  /** A user's records and tombstones in a household, as stored. */
  recordsBy(householdId: string, userId: string): Promise<Row[]>;
}

/** Records being changed in locked households. They are written together when the work ends. */
export interface Commit extends Records {
  tx: Db;
  decide: Decide;
  /** The locked households. Their versions and tokens move when the records are written. */
  heads: Map<string, HouseholdRow>;
}

export async function commitTo<Value>(
  services: Services,
  writerId: string,
  householdIds: string[],
  work: (commit: Commit) => Promise<Value>,
): Promise<Value> {
  const { value, rows, hasUnusedFiles } = await deciding(services, async (tx, decide) => {
    const heads = await lockHouseholds(tx, householdIds);
    const records = openRecords(tx);
    const value = await work({ ...records, tx, decide, heads });
    const { stored, changed } = records;
    await records.load(changed.keys());
    const rows = [...changed.values()];
    narrowingsOf(stored, rows).forEach(decide);
    await writeRows(tx, heads, records);
    const pictured = rows.filter((row) => hasPhotos(row) || hasPhotos(stored.get(row.id)));
    return {
      value,
      rows,
      hasUnusedFiles: await relinkPhotos(tx, pictured, writerId, services.now()),
    };
  });
  for (const id of new Set(rows.map((row) => row.householdId))) services.wakeups.emit(id);
  if (hasUnusedFiles) await sweepPhotoFiles(services);
  return value;
}

const hasPhotos = (row?: Row) => !!row && photosOf(row.fields).length > 0;

const lockHousehold = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('households')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', id)
    .returningAll(),
);

/** Lock the households first, in id order: versions must become visible in order, or a pull can skip one. */
async function lockHouseholds(tx: Db, ids: string[]) {
  const locked = new Map<string, HouseholdRow>();
  for (const id of [...new Set(ids)].sort()) {
    const [household] = await lockHousehold(tx, { id });
    if (household) locked.set(id, household);
  }
  return locked;
}

function openRecords(tx: Db): Records {
  const stored = new Map<string, Row>();
  const changed = new Map<string, Row>();
  const creationIds = new Map<string, string>();
  const sought = new Set<string>();
  const get = (id: string) => changed.get(id) ?? stored.get(id);
  async function load(ids: Iterable<string>) {
    const unknown = [...ids].filter((id) => !sought.has(id) && sought.add(id));
    if (unknown.length === 0) return;
    for (const { creationId, ...row } of await readRows(tx, unknown)) {
      stored.set(row.id, row);
      if (creationId) creationIds.set(row.id, creationId);
    }
  }
  return {
    stored,
    changed,
    creationIds,
    receipts: [],
    load,
    get,
    put: (row) => void changed.set(row.id, row),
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
