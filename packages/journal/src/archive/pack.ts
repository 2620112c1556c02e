import { listKeptHouseholds } from '../account';
import type { Journal } from '../journal';
import type { SqlValue } from '../ports';
import { selectRecords } from '../records/read';
import { LIST, type Reader } from '../store/database';
import type { Moment } from '../timeline/timeline';
import { encodeText, hashOf, type Part } from './format';

/** Where a part's files go. Each call returns the file's hash, or null if it is left out. */
export interface Target {
  photo(id: string, isOnServer: boolean): Promise<string | null>;
  track(outingId: string): Promise<string | null>;
}

type Sql = [text: string, values: SqlValue[]];

export async function listPartKeys(db: Reader): Promise<string[]> {
  return (await db.all<{ key: string }>('SELECT key FROM archive_parts ORDER BY key')).map(
    ({ key }) => key,
  );
}

/** A part's bytes, after its files have gone to the target. Null if it has no records. */
export async function packPart(journal: Journal, key: string, target: Target) {
  const content = await journal.transact((tx) => readContent(tx, key, journal.userId));
  if (!content.json) return null;

  const files: Pick<Part, 'photos' | 'tracks'> = { photos: {}, tracks: {} };
  for (const { id, isOnServer } of content.photos) {
    const hash = await target.photo(id, !!isOnServer);
    if (hash) files.photos[id] = hash;
  }
  for (const { id } of content.outings) {
    const hash = await target.track(id);
    if (hash) files.tracks[id] = hash;
  }
  const bytes = encodeText(`{"records":[\n${content.json}\n],${JSON.stringify(files).slice(1)}`);
  return { bytes, hash: await hashOf(journal, bytes), ...files };
}

/** A part's entries and walks, oldest first. */
export async function momentsOfPart(journal: Journal, key: string): Promise<Moment[]> {
  if (!/^\d{4}-\d\d$/.test(key)) return [];
  const [where, values] = recordsOfPart(key, journal.userId);
  return selectRecords<'entry' | 'walk'>(
    journal,
    `records r WHERE ${where} ORDER BY date, at`,
    values,
  );
}

export async function trackBytes(db: Reader, outingId: string): Promise<Uint8Array | null> {
  const row = await db.get<{ track: string }>('SELECT track FROM tracks WHERE outing_id = ?', [
    outingId,
  ]);
  return row ? encodeText(row.track) : null;
}

async function readContent(db: Reader, key: string, userId: string) {
  const [where, values] = recordsOfPart(key, userId);
  const [rows, rowValues] = await jsonRows(db, key, [where, values]);
  const joined = await db.get<{ json: string | null }>(
    `SELECT group_concat(json, char(44, 10)) AS json FROM (${rows})`,
    rowValues,
  );
  return {
    json: joined?.json,
    photos: await db.all<{ id: string; isOnServer: number }>(
      `SELECT h.photo_id AS id, max(NOT r.is_private AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = r.id)
         AND NOT EXISTS (SELECT 1 FROM uploads u WHERE u.photo_id = h.photo_id)) AS isOnServer
       FROM records r CROSS JOIN photo_holders h ON h.holder_id = r.id WHERE ${where} GROUP BY 1`,
      values,
    ),
    outings: await db.all<{ id: string }>(
      `SELECT DISTINCT outing_id AS id FROM records r CROSS JOIN tracks ON outing_id = r.fields ->> 'outingId'
       WHERE ${where} AND +r.kind = 'walk' ORDER BY 1`,
      values,
    ),
  };
}

/** A condition on `records r`: what the user wrote in a part. Every dog is in, for its name. */
function recordsOfPart(key: string, userId: string): Sql {
  if (key === 'deleted') return ['false', []];
  if (key === 'dogs') return ["r.kind = 'dog'", []];
  const kinds = key.endsWith('-care') ? "'care', 'weight', 'reminder', 'done'" : "'entry', 'walk'";
  const month = key.slice(0, 7);
  return [
    `r.kind IN (${kinds}) AND r.date BETWEEN ? AND ? AND r.author_id = ?`,
    [`${month}-01`, `${month}-31`, userId],
  ];
}

/** A query for each of a part's records and tombstones, as `json`. */
async function jsonRows(db: Reader, key: string, [where, values]: Sql): Promise<Sql> {
  const WITHDRAWN =
    'SELECT record_id FROM withdrawals w CROSS JOIN records r ON r.id = w.private_id';
  if (key === 'deleted')
    return [
      `SELECT * FROM (SELECT ${asJson('true')} FROM private_records WHERE fields IS NULL ORDER BY id)
       UNION ALL ${unsentDeletions(`NOT IN (${WITHDRAWN})`)}`,
      [],
    ];
  if (key === 'dogs') {
    // An import makes each dog the importer's own, and must not publish another keeper's.
    const fields = `iif(household_id IN ${LIST}, fields, json_set(fields, '$.visibility', 'private'))`;
    return [
      `SELECT ${asJson('false', fields)} FROM records r WHERE ${where} ORDER BY id`,
      [JSON.stringify((await listKeptHouseholds(db)).map(({ id }) => id))],
    ];
  }
  // An entry that was made private is deleted only together with the arrival of its private copy.
  return [
    `SELECT * FROM (SELECT ${asJson('is_private')} FROM records r WHERE ${where} ORDER BY kind, date, at, id)
     UNION ALL ${unsentDeletions(`IN (${WITHDRAWN} WHERE ${where})`)}`,
    [...values, ...values],
  ];
}

// SQLite writes the JSON, since a month is too much for the phone's JavaScript at every save.
const asJson = (isPrivate: string, fields = 'fields') =>
  `'{"id":"' || id || '","householdId":"' || household_id || '","kind":"' || kind
   || '","isPrivate":' || iif(${isPrivate}, 'true', 'false') || ',"trail":"' || trail
   || '","fields":' || coalesce(${fields}, 'null') || '}' AS json`;

/** For a record that was deleted before it was sent, and whose versions are forgotten. */
const NO_TRAIL = '00000000';

/** Tombstones for the deletions that the server has yet to hear of, with the version that each is of. */
const unsentDeletions = (idTest: string) =>
  `SELECT ${asJson('false', 'NULL')} FROM (
     SELECT o.record_id AS id, o.mutation ->> 'householdId' AS household_id, o.kind,
       coalesce(o.mutation ->> 'seen', s.trail, '${NO_TRAIL}') AS trail
     FROM outbox o LEFT JOIN server_rows s ON s.id = o.record_id
     WHERE o.op = 'delete' AND (s.id IS NULL OR s.fields NOT NULL)
       AND o.record_id ${idTest} ORDER BY 1)`;
