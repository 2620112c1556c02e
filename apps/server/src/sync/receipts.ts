import type { Mutation, Outcome } from '@doglife/domain/sync/wire';
import { sql } from 'kysely';
import { packedRows } from '../db/dialect';
import { prepared, shared } from '../db/prepared';
import type { Home } from '../households/rescue';
import type { Commit } from './commit';
import { readAhead } from './read-ahead';

const KEYS = packedRows({ user_id: 'text', id: 'text' });

const selectReceipts = prepared((db, { keys }: { keys: string }) =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where(sql<boolean>`(user_id, id) IN (${KEYS.select(db, keys)})`),
);
const readReceipts = shared((db, keys: Record<'user_id' | 'id', string>[]) =>
  selectReceipts(db, { keys: KEYS.pack(db, keys) }),
);

/** Loads what these mutations name, and gives the outcomes that they have had before, by id. */
export async function loadWithReceipts(
  commit: Commit,
  home: Home,
  mutations: Mutation[],
): Promise<Map<string, Outcome>> {
  const { userId } = home;
  if (mutations.length === 0) return new Map();
  const [, receipts] = await Promise.all([
    readAhead(commit, home, mutations),
    readReceipts(
      commit.tx,
      mutations.map(({ id }) => ({ user_id: userId, id })),
    ),
  ]);
  const known = new Map<string, Outcome>();
  for (const { user_id, id, refusal } of receipts)
    if (user_id === userId) known.set(id, { id, refusal });
  for (const [recordId, id] of commit.creationIds)
    if (commit.stored.get(recordId)?.authorId === userId) known.set(id, { id, refusal: null });
  return known;
}

/**
 * For when all of them are applied. Most records are written once, so a new record's row is the
 * receipt of the mutation that made it, until the row is replaced.
 */
export function keepReceipts(
  { stored, changed, creationIds, receipts }: Commit,
  userId: string,
  applied: (Outcome & { recordId: string })[],
): void {
  for (const { id, refusal, recordId } of applied) {
    const row = changed.get(recordId);
    const isFirst = !refusal && !stored.has(recordId) && !creationIds.has(recordId);
    // A tombstone can be erased with its household, and would take the receipt along.
    if (isFirst && row?.fields && row.authorId === userId) creationIds.set(recordId, id);
    else receipts.push({ user_id: userId, id, refusal });
  }
}
