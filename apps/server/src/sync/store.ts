import { randomUUID } from 'node:crypto';
import type { Fields } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { sql } from 'kysely';
import type { Db } from '../db/db';
import { isAmong, selectFromJson } from '../db/dialect';
import { preparedForList, preparedTogether } from '../db/prepared';
import type { HouseholdRow } from '../households/tables';
import { pullOrderOf } from './pull-order';
import type { SyncTables } from './tables';

const selectRecords = preparedForList((db, ids) =>
  db
    .selectFrom('records')
    .select([
      'id',
      'household_id as householdId',
      'kind',
      'author_id as authorId',
      'trail',
      'fields',
    ])
    .where(isAmong(db, 'id', ids)),
);

export const readRows = async (db: Db, ids: string[]): Promise<Row[]> =>
  (await selectRecords(db, ids)).map((row) => ({
    ...row,
    fields: JSON.parse(row.fields ?? 'null') as Fields | null,
  }));

const RECORD = {
  id: 'text',
  household_id: 'text',
  kind: 'text',
  author_id: 'text',
  version: 'bigint',
  pull_order: 'text',
  trail: 'text',
  fields: 'text',
} as const;
const LINK_KEY = { dog_id: 'text', audience: 'text', pull_order: 'text' } as const;

const insertRecords = (db: Db, rows: string) =>
  db
    .insertInto('records')
    .columns(Object.keys(RECORD) as (keyof typeof RECORD)[])
    .expression(selectFromJson(db, rows, RECORD));

const replaceRecords = preparedForList((db, rows) =>
  insertRecords(db, rows).onConflict((conflict) =>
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
  ),
);
const deleteLinks = preparedForList((db, links) =>
  db
    .deleteFrom('record_dogs')
    .where(
      sql<boolean>`(dog_id, audience, pull_order) IN (${selectFromJson(db, links, LINK_KEY)})`,
    ),
);

type Lists = Record<'rows' | 'links' | 'commits' | 'ids', string>;
const COMMIT = { household_id: 'text', version: 'bigint', token: 'text' } as const;

const insertAndCommit = preparedTogether((db, { rows, links, commits, ids }: Lists) => [
  insertRecords(db, rows),
  db
    .insertInto('record_dogs')
    .columns(['dog_id', 'audience', 'pull_order', 'record_id'])
    .expression(selectFromJson(db, links, { ...LINK_KEY, record_id: 'text' })),
  db
    .insertInto('commits')
    .columns(['household_id', 'version', 'token'])
    .expression(selectFromJson(db, commits, COMMIT)),
  db
    .updateTable('households')
    .from(sql<SyncTables['commits']>`(${selectFromJson(db, commits, COMMIT)})`.as('head'))
    .set((eb) => ({ version: eb.ref('head.version'), token: eb.ref('head.token') }))
    .whereRef('households.id', '=', 'head.household_id')
    .where(isAmong(db, 'households.id', ids)),
]);

function linksOf(row: Row | undefined) {
  if (!row?.fields?.dogIds) return [];
  const { visibility, dogIds } = row.fields;
  const audience =
    row.kind === 'entry' && (visibility === 'friends' || visibility === 'public') ? visibility : '';
  return dogIds.map((id) => ({
    dog_id: id,
    audience,
    pull_order: pullOrderOf(row),
    record_id: row.id,
  }));
}

/** Writes rows in place of the `stored` ones, and moves their households' heads. */
export async function writeRows(
  tx: Db,
  heads: Map<string, HouseholdRow>,
  stored: Map<string, Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const raised = new Set<HouseholdRow>();
  const written = rows.map((row) => {
    const head = heads.get(row.householdId);
    if (!head) throw new Error('A record was written in a household that is not locked.');
    raised.add(head);
    return {
      id: row.id,
      household_id: row.householdId,
      kind: row.kind,
      author_id: row.authorId,
      version: ++head.version,
      pull_order: pullOrderOf(row),
      trail: row.trail,
      fields: row.fields,
    };
  });
  const commits = [...raised].map((head) => {
    head.token = randomUUID().replaceAll('-', '').slice(-18);
    return { household_id: head.id, version: head.version, token: head.token };
  });
  await replaceRecords(
    tx,
    written.filter(({ id }) => stored.has(id)),
  );
  await deleteLinks(
    tx,
    rows.flatMap(({ id }) => linksOf(stored.get(id))),
  );
  await insertAndCommit(tx, {
    rows: JSON.stringify(written.filter(({ id }) => !stored.has(id))),
    links: JSON.stringify(rows.flatMap(linksOf)),
    commits: JSON.stringify(commits),
    ids: JSON.stringify(commits.map((commit) => commit.household_id)),
  });
}
