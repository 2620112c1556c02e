import type { PostFields } from '@doglife/domain/api/community';
import type { Fields } from '@doglife/domain/records/kinds';
import { foldForSearch } from '@doglife/domain/text';
import type { Db } from '../db/db';
import { excerptOf } from './feed';
import { hasParentRow } from './read';
import type { ContributionRow } from './tables';

export interface Contribution extends Pick<ContributionRow, 'id' | 'kind'> {
  parentId: string;
  fields: Fields & { title?: string; rating?: number; lat?: number; lng?: number };
}

export function rowOf(
  { id, kind, parentId, fields }: Contribution,
  authorId: string | null,
  now: number,
): ContributionRow {
  return {
    id,
    kind,
    parent_id: parentId,
    author_id: authorId,
    state: 'shown',
    fields: JSON.stringify(fields),
    excerpt: kind === 'post' ? excerptOf(fields as PostFields) : null,
    created_at: now,
    sort_key: String(now).padStart(14, '0') + id.replaceAll('-', ''),
    child_count: 0,
    rating_sum: 0,
    like_count: 0,
    rating: fields.rating ?? null,
    folded_title: fields.title === undefined ? null : foldForSearch(fields.title),
    lat: fields.lat ?? null,
    lng: fields.lng ?? null,
    external_id: null,
  };
}

/** A post or place is always locked before its comments or reviews, so that counts stay exact. */
export function lockRow(tx: Db, id: string): Promise<ContributionRow | undefined> {
  return tx
    .updateTable('contributions')
    .set((row) => ({ state: row.ref('state') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function recount(tx: Db, child: ContributionRow) {
  if (!hasParentRow(child)) return;
  const { count, sum } = await tx
    .selectFrom('contributions')
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.sum<number | null>('rating').as('sum'),
    ])
    .where('parent_id', '=', child.parent_id)
    .where('kind', '=', child.kind)
    .where('state', '=', 'shown')
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('contributions')
    .set({ child_count: count, rating_sum: sum ?? 0 })
    .where('id', '=', child.parent_id)
    .execute();
}

/** Hides or restores. What is deleted stays so. */
export async function setState(
  tx: Db,
  row: ContributionRow,
  state: ContributionRow['state'],
): Promise<void> {
  if (hasParentRow(row)) await lockRow(tx, row.parent_id);
  await tx
    .updateTable('contributions')
    .set({ state })
    .where('id', '=', row.id)
    .where('state', '!=', 'deleted')
    .execute();
  await recount(tx, row);
}
