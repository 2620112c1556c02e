import { randomUUID } from 'node:crypto';
import type { Fields } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { sql } from 'kysely';
import type { Db } from '../db/db';
import { isAmong, packedRows } from '../db/dialect';
import { preparedForList, preparedTogether, shared } from '../db/prepared';
import type { HouseholdRow } from '../households/tables';
import { pullOrderOf } from './pull-order';
import type { RecordRow, SyncTables } from './tables';

export interface Changes {
  /** The locked households. Their versions and tokens move when the records are written. */
  heads: Map<string, HouseholdRow>;
  /** The loaded records as the database has them, and those that were put. */
  stored: Map<string, Row>;
  changed: Map<string, Row>;
  /** By record, the mutation that its stored or new row is the receipt of. */
  creationIds: Map<string, string>;
  /** The other new receipts. */
  receipts: SyncTables['receipts'][];
}

const selectRecords = shared(
  preparedForList((db, ids) =>
    db
      .selectFrom('records')
      .select([
        'id',
        'household_id as householdId',
        'kind',
        'author_id as authorId',
        'trail',
        'fields',
        'creation_id as creationId',
      ])
      .where(isAmong(db, 'id', ids)),
  ),
);

export async function readRows(db: Db, ids: string[]) {
  const wanted = new Set(ids);
  return (await selectRecords(db, ids))
    .filter(({ id }) => wanted.has(id))
    .map(({ creationId, fields, ...rest }) => ({
      row: { ...rest, fields: JSON.parse(fields ?? 'null') as Fields | null },
      creationId,
    }));
}

const RECORDS = packedRows({
  id: 'text',
  household_id: 'text',
  kind: 'text',
  author_id: 'text',
  version: 'bigint',
  pull_order: 'text',
  trail: 'text',
  fields: 'text',
  creation_id: 'text',
});
const LINKS = packedRows({
  dog_id: 'text',
  audience: 'text',
  pull_order: 'text',
  record_id: 'text',
});
const LINK_KEYS = packedRows({ dog_id: 'text', audience: 'text', pull_order: 'text' });
const RECEIPTS = packedRows({ user_id: 'text', id: 'text', refusal: 'text' });
const COMMITS = packedRows({ household_id: 'text', version: 'bigint', token: 'text' });

const insertRecords = (db: Db, rows: string) =>
  db.insertInto('records').columns(RECORDS.names).expression(RECORDS.select(db, rows));

const replaceAndUnlink = preparedTogether(
  (db, { rows, links }: Record<'rows' | 'links', string>) => [
    insertRecords(db, rows).onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          author_id: eb.ref('excluded.author_id'),
          version: eb.ref('excluded.version'),
          pull_order: eb.ref('excluded.pull_order'),
          trail: eb.ref('excluded.trail'),
          fields: eb.ref('excluded.fields'),
          creation_id: eb.ref('excluded.creation_id'),
        }))
        .whereRef('records.household_id', '=', 'excluded.household_id'),
    ),
    db
      .deleteFrom('record_dogs')
      .where(sql<boolean>`(dog_id, audience, pull_order) IN (${LINK_KEYS.select(db, links)})`),
  ],
);

type Lists = Record<'rows' | 'links' | 'receipts' | 'commits' | 'ids', string>;

const insertAndCommit = preparedTogether((db, { rows, links, receipts, commits, ids }: Lists) => [
  insertRecords(db, rows),
  db.insertInto('record_dogs').columns(LINKS.names).expression(LINKS.select(db, links)),
  db
    .insertInto('receipts')
    .columns(RECEIPTS.names)
    .expression(RECEIPTS.select(db, receipts))
    // A client may have given one id to the creations of two records.
    .onConflict((conflict) => conflict.doNothing()),
  db.insertInto('commits').columns(COMMITS.names).expression(COMMITS.select(db, commits)),
  db
    .updateTable('households')
    .from(sql<SyncTables['commits']>`(${COMMITS.select(db, commits)})`.as('head'))
    .set((eb) => ({ version: eb.ref('head.version'), token: eb.ref('head.token') }))
    .whereRef('households.id', '=', 'head.household_id')
    .where(isAmong(db, 'households.id', ids)),
]);

function linksOf(row: Row, pullOrder: string): SyncTables['record_dogs'][] {
  if (!row.fields?.dogIds) return [];
  const { visibility, dogIds } = row.fields;
  const audience =
    row.kind === 'entry' && (visibility === 'friends' || visibility === 'public') ? visibility : '';
  return dogIds.map((id) => ({ dog_id: id, audience, pull_order: pullOrder, record_id: row.id }));
}

/** The table rows that these changes come to. Moves their households' heads. */
function tableRowsOf(all: Changes[]) {
  const added: RecordRow[] = [];
  const replaced: RecordRow[] = [];
  const links: SyncTables['record_dogs'][] = [];
  const oldLinks: SyncTables['record_dogs'][] = [];
  const receipts = all.flatMap((changes) => changes.receipts);
  const raised = new Set<HouseholdRow>();
  for (const { heads, stored, changed, creationIds } of all) {
    for (const row of changed.values()) {
      const head = heads.get(row.householdId);
      if (!head) throw new Error('A record was written in a household that is not locked.');
      raised.add(head);
      const old = stored.get(row.id);
      const creationId = creationIds.get(row.id) ?? null;
      const pullOrder = pullOrderOf(row);
      (old ? replaced : added).push({
        id: row.id,
        household_id: row.householdId,
        kind: row.kind,
        author_id: row.authorId,
        version: ++head.version,
        pull_order: pullOrder,
        trail: row.trail,
        fields: row.fields && JSON.stringify(row.fields),
        creation_id: old ? null : creationId,
      });
      links.push(...linksOf(row, pullOrder));
      if (old) oldLinks.push(...linksOf(old, pullOrderOf(old)));
      if (old && creationId)
        receipts.push({ user_id: old.authorId, id: creationId, refusal: null });
    }
  }
  const commits = [...raised].map((head) => {
    head.token = randomUUID().replaceAll('-', '').slice(-18);
    return { household_id: head.id, version: head.version, token: head.token };
  });
  // In one order, so that two transactions that add the same ids cannot deadlock.
  added.sort((a, b) => (a.id < b.id ? -1 : 1));
  return { added, replaced, links, oldLinks, receipts, commits };
}

/** Writes the receipts, and the changed rows in place of the stored ones. */
export async function writeRows(tx: Db, all: Changes[]): Promise<void> {
  const { added, replaced, links, oldLinks, receipts, commits } = tableRowsOf(all);
  if (replaced.length > 0)
    await replaceAndUnlink(tx, {
      rows: RECORDS.pack(tx, replaced),
      links: LINK_KEYS.pack(tx, oldLinks),
    });
  if (commits.length + receipts.length > 0)
    await insertAndCommit(tx, {
      rows: RECORDS.pack(tx, added),
      links: LINKS.pack(tx, links),
      receipts: RECEIPTS.pack(tx, receipts),
      commits: COMMITS.pack(tx, commits),
      ids: JSON.stringify(commits.map((commit) => commit.household_id)),
    });
}
