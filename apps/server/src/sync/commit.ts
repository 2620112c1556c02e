import { randomBytes } from 'node:crypto';
import type { Fields } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { type Db, inParts } from '../db/db';
import type { HouseholdRow } from '../households/tables';
import { relinkPhotos } from '../photos/links';
import type { Services } from '../services';
import { pullOrderOf } from './pull-order';
import { sweepPhotoFiles } from '../photos/files';
import { type Decide, deciding } from '../backup/privacy-log';
import { narrowingsOf } from './narrowing';

/** Records being changed in locked households. They are written together when the work ends. */
export interface Commit {
  tx: Db;
  decide: Decide;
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

export async function commitTo<Value>(
  services: Services,
  writerId: string,
  householdIds: string[],
  work: (commit: Commit) => Promise<Value>,
): Promise<Value> {
  const changed = new Map<string, Row>();
  const { value, hasUnusedFiles } = await deciding(services, async (tx, decide) => {
    const households = await lockHouseholds(tx, householdIds);
    const stored = new Map<string, Row>();
    const value = await work({ ...openRecords(tx, stored, changed), tx, decide });
    const rows = [...changed.values()];
    narrowingsOf(stored, rows).forEach(decide);
    await writeRows(tx, households, rows);
    return { value, hasUnusedFiles: await relinkPhotos(tx, rows, writerId, services.now()) };
  });
  for (const id of new Set([...changed.values()].map((row) => row.householdId)))
    services.wakeups.emit(id);
  if (hasUnusedFiles) await sweepPhotoFiles(services);
  return value;
}

/** Lock the households first, in id order: versions must become visible in order, or a pull can skip one. */
async function lockHouseholds(tx: Db, ids: string[]) {
  const locked = new Map<string, HouseholdRow>();
  for (const id of [...new Set(ids)].sort()) {
    const household = await tx
      .updateTable('households')
      .set((row) => ({ version: row.ref('version') }))
      .where('id', '=', id)

      .returningAll()
      .executeTakeFirst();
    if (household) locked.set(id, household);
  }
  return locked;
}

function openRecords(
  tx: Db,
  stored: Map<string, Row>,
  changed: Map<string, Row>,
): Omit<Commit, 'tx' | 'decide'> {
  const loaded = new Map<string, Row>();
  async function load(ids: Iterable<string>) {
    for (const part of inParts([...new Set(ids)].filter((id) => !loaded.has(id)))) {
      const rows = await tx
        .selectFrom('records')
        .select([
          'id',
          'household_id as householdId',
          'kind',
          'author_id as authorId',
          'trail',
          'fields',
        ])
        .where('id', 'in', part)
        .execute();
      for (const { fields, ...envelope } of rows) {
        const row = { ...envelope, fields: JSON.parse(fields ?? 'null') as Fields | null };
        stored.set(row.id, row);
        loaded.set(row.id, row);
      }
    }
  }
  return {
    load,
    get: (id) => loaded.get(id),
    put(row) {
      loaded.set(row.id, row);
      changed.set(row.id, row);
    },
    async recordsBy(householdId, userId) {
      const rows = await tx
        .selectFrom('records')
        .select('id')
        .where('author_id', '=', userId)
        .where('household_id', '=', householdId)
        .execute();
      await load(rows.map(({ id }) => id));
      return rows.flatMap(({ id }) => loaded.get(id) ?? []);
    },
    async recordsOfDog(dogId) {
      const links = await tx
        .selectFrom('record_dogs')
        .select('record_id')
        .where('dog_id', '=', dogId)
        .execute();
      await load(links.map((link) => link.record_id));
      return [...loaded.values()].filter(({ fields }) => fields?.dogIds?.includes(dogId));
    },
  };
}

function audienceOf({ kind, fields }: Row): string | null {
  const visibility = kind === 'entry' ? fields?.visibility : null;
  return visibility === 'friends' || visibility === 'public' ? visibility : null;
}

async function writeRows(tx: Db, households: Map<string, HouseholdRow>, rows: Row[]) {
  const raised = new Set<HouseholdRow>();
  const records = rows.map((row) => {
    const household = households.get(row.householdId);
    if (!household) throw new Error('A record was written in a household that is not locked.');
    raised.add(household);
    return {
      id: row.id,
      household_id: row.householdId,
      kind: row.kind,
      author_id: row.authorId,
      version: ++household.version,
      pull_order: pullOrderOf(row),
      trail: row.trail,
      fields: row.fields && JSON.stringify(row.fields),
    };
  });
  for (const part of inParts(records)) {
    await tx
      .insertInto('records')
      .values(part)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) => ({
            author_id: eb.ref('excluded.author_id'),
            version: eb.ref('excluded.version'),
            pull_order: eb.ref('excluded.pull_order'),
            trail: eb.ref('excluded.trail'),
            fields: eb.ref('excluded.fields'),
          }))
          .whereRef('records.household_id', '=', 'excluded.household_id'),
      )
      .execute();
    await tx
      .deleteFrom('record_dogs')
      .where(
        'record_id',
        'in',
        part.map(({ id }) => id),
      )
      .execute();
  }
  const links = rows.flatMap((row) =>
    (row.fields?.dogIds ?? []).map((id) => ({
      dog_id: id,
      record_id: row.id,
      pull_order: pullOrderOf(row),
      audience: audienceOf(row),
    })),
  );
  for (const part of inParts(links)) await tx.insertInto('record_dogs').values(part).execute();

  for (const { id, version } of raised) {
    const token = randomBytes(9).toString('hex');
    await tx.updateTable('households').set({ version, token }).where('id', '=', id).execute();
    await tx.insertInto('commits').values({ household_id: id, version, token }).execute();
  }
}
