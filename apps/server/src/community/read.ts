import type { Byline } from '@doglife/domain/api/community';
import { type Expression, sql } from 'kysely';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import type { ContributionRow } from './tables';

export type Seen = ContributionRow & { nickname: string | null };

const PAGE = 20;

/**
 * What this viewer may see: what is shown, and their own hidden things. A block hides each owner's
 * words from the other, but not the places that they added.
 */
export const selectSeen = (db: Db, viewer: { id: string | Expression<string> }) =>
  db
    .selectFrom('contributions as c')
    .leftJoin('users', 'users.id', 'c.author_id')
    .selectAll('c')
    .select('users.nickname')
    .where((eb) => {
      const blocks = (blocker: 'blocker_id' | 'blocked_id', blocked: 'blocker_id' | 'blocked_id') =>
        eb.exists(
          eb
            .selectFrom('blocks')
            .select('blocks.id')
            .where(blocker, '=', viewer.id)
            .whereRef(blocked, '=', 'c.author_id'),
        );
      const isBlocked = eb.or([
        blocks('blocker_id', 'blocked_id'),
        blocks('blocked_id', 'blocker_id'),
      ]);
      return eb.and([
        eb.or([
          eb('c.state', '=', sql.lit('shown')),
          eb('c.state', '=', sql.lit('hidden')).and('c.author_id', '=', viewer.id),
        ]),
        eb.or([eb('c.kind', '=', sql.lit('place')), eb.not(isBlocked)]),
      ]);
    });

export const hasParentRow = ({ kind }: Pick<ContributionRow, 'kind'>): boolean =>
  kind === 'comment' || kind === 'review';

/** A comment or review is seen only where its post or place is. */
export async function readSeen(
  db: Db,
  viewer: Viewer,
  id: string,
  kind?: ContributionRow['kind'],
): Promise<Seen | undefined> {
  const row = await selectSeen(db, viewer).where('c.id', '=', id).executeTakeFirst();
  if (!row || (kind && row.kind !== kind)) return undefined;
  return !hasParentRow(row) || (await readSeen(db, viewer, row.parent_id)) ? row : undefined;
}

export async function readPage<Item>(
  query: ReturnType<typeof selectSeen>,
  order: 'asc' | 'desc',
  after: string | null | undefined,
  itemOf: (row: Seen) => Item,
) {
  const rest = after ? query.where('c.sort_key', order === 'asc' ? '>' : '<', after) : query;
  return pageFrom(await rest.orderBy('c.sort_key', order).limit(PAGE_READ).execute(), itemOf);
}

/** One more than a page is read, to know whether there is another. */
export const PAGE_READ = PAGE + 1;

export function pageFrom<Row extends Pick<Seen, 'sort_key'>, Item>(
  rows: Row[],
  itemOf: (row: Row) => Item,
) {
  return {
    items: rows.slice(0, PAGE).map(itemOf),
    next: rows.length > PAGE ? (rows[PAGE - 1]?.sort_key ?? null) : null,
  };
}

/** Its stored fields, which a schema has allow-listed, under a byline that names no user id. */
export function shownAs<Fields>(row: Seen, viewer: Viewer): Byline & Fields {
  const { id, nickname, created_at: createdAt } = row;
  return {
    ...(JSON.parse(row.fields) as Fields),
    id,
    nickname,
    createdAt,
    isMine: row.author_id === viewer.id,
    isHidden: row.state === 'hidden',
  };
}

export const selectOwnReview = (db: Db, viewer: Viewer, placeId: string) =>
  db
    .selectFrom('contributions')
    .selectAll()
    .where('author_id', '=', viewer.id)
    .where('parent_id', '=', placeId)
    .where('kind', '=', 'review')
    .where('state', '!=', 'deleted');
