import type { listPosts, PostFields } from '@doglife/domain/api/community';
import type { ParsedInputOf } from '@doglife/domain/api/endpoint';
import { foldWords } from '@doglife/domain/text';
import { type Expression, sql } from 'kysely';
import type { Db } from '../db/db';
import { quoted, selectFromJson } from '../db/dialect';
import { sharedLookUp } from '../db/prepared';
import { PAGE_READ, pageFrom, selectSeen } from './read';
import { rarestGramOf } from './titles';

/** Above every sort key. */
const START = 'z';

export const excerptOf = ({ boardId, title, body, photos }: PostFields): string =>
  JSON.stringify({ boardId, title, photos, body: /^.{0,200}/su.exec(body)?.[0] });

const SORT_KEY_LENGTH = 46;

/** A post's sort key and then its JSON, which the database writes since no route is called more. */
const lineOf = (db: Db, viewerId: string | Expression<string>) =>
  sql<string>`c.sort_key || '{"id":"' || c.id || '","nickname":' || ${quoted(db, 'users.nickname')}
    || ',"createdAt":' || c.created_at || ',"likeCount":' || c.like_count || ',"commentCount":' || c.child_count
    || CASE WHEN c.author_id = ${viewerId} THEN ',"isMine":true' ELSE ',"isMine":false' END
    || CASE WHEN c.state = 'hidden' THEN ',"isHidden":true,' ELSE ',"isHidden":false,' END || substr(c.excerpt, 2)`.as(
    'line',
  );

const WANTED = { key: 'text', viewer: 'text', board: 'text', after: 'text' } as const;
type Wanted = Record<keyof typeof WANTED, string>;
const given = (name: keyof Wanted) => sql.ref<string>(`wanted.${name}`);

const newest = (isOfBoard: boolean) =>
  sharedLookUp((db, json) => {
    const page = selectSeen(db, { id: given('viewer') })
      .where('c.kind', '=', sql.lit('post'))
      .$if(isOfBoard, (posts) => posts.where('c.parent_id', '=', given('board')))
      .where('c.sort_key', '<', given('after'))
      .orderBy('c.sort_key', 'desc')
      .limit(sql.lit(PAGE_READ))
      .clearSelect()
      .select(lineOf(db, given('viewer')));
    return db
      .selectFrom(sql<Wanted>`(${selectFromJson(db, json, WANTED)})`.as('wanted'))
      .select([
        'key',
        sql<string | null>`(SELECT string_agg(line, '\n') FROM ${page} AS page)`.as('lines'),
      ]);
  });
const ofBoard = newest(true);
const ofAll = newest(false);

/** Walks the titles that hold the query's rarest run of letters, newest first, and checks each. */
async function byTitle(db: Db, query: string, { viewer: id, board, after }: Wanted) {
  const folded = foldWords(query);
  const pattern = `%${folded.replace(/[!%_]/g, '!$&')}%`;
  return selectSeen(db, { id })
    .$if(!!board, (posts) => posts.where('c.parent_id', '=', board))
    .innerJoin('title_grams as g', 'g.sort_key', 'c.sort_key')
    .where('g.gram', '=', await rarestGramOf(db, folded))
    .where(sql<boolean>`c.folded_title LIKE ${pattern} ESCAPE '!'`)
    .where('g.sort_key', '<', after)
    .orderBy('g.sort_key', 'desc')
    .limit(sql.lit(PAGE_READ))
    .clearSelect()
    .select(lineOf(db, id))
    .execute();
}

/** A page of posts, as JSON. */
export async function readFeed(
  db: Db,
  id: string,
  { boardId, query, after }: ParsedInputOf<typeof listPosts>,
): Promise<string> {
  const wanted = {
    key: `${id} ${boardId} ${after}`,
    viewer: id,
    board: boardId ?? '',
    after: after ?? START,
  };
  const lines = query
    ? (await byTitle(db, query, wanted)).map(({ line }) => line)
    : ((await (boardId ? ofBoard : ofAll)(db, wanted))[0]?.lines?.split('\n') ?? []);
  const rows = lines
    .map((line) => ({ sort_key: line.slice(0, SORT_KEY_LENGTH), line }))
    .sort((a, b) => (a.sort_key < b.sort_key ? 1 : -1));
  const { items, next } = pageFrom(rows, ({ line }) => line.slice(SORT_KEY_LENGTH));
  return `{"items":[${items.join()}],"next":${JSON.stringify(next)}}`;
}
