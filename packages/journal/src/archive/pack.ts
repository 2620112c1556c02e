import type { Journal } from '../journal';
import type { SqlValue } from '../ports';
import type { Reader } from '../store/database';
import { encodeText, hashOf, type Part } from './format';

/** Where a part's files go. Each call returns the file's hash, or null if it is left out. */
export interface Target {
  photo(id: string, isOnServer: boolean): Promise<string | null>;
  track(outingId: string): Promise<string | null>;
}

export async function listPartKeys(db: Reader): Promise<string[]> {
  return (await db.all<{ key: string }>('SELECT key FROM archive_parts ORDER BY key')).map(
    ({ key }) => key,
  );
}

/** A condition on `records r`: what the user wrote in a part. Every dog is in, for its name. */
export function recordsOfPart(key: string, userId: string): [where: string, values: SqlValue[]] {
  if (key === 'dogs') return ["r.kind = 'dog'", []];
  const kinds = key.endsWith('-care') ? "'care', 'weight', 'reminder', 'done'" : "'entry', 'walk'";
  const month = key.slice(0, 7);
  return [
    `r.kind IN (${kinds}) AND r.date BETWEEN ? AND ? AND r.author_id = ?`,
    [`${month}-01`, `${month}-31`, userId],
  ];
}

// SQLite writes the JSON, since a month is too much for the phone's JavaScript at every save.
const asJson = (isPrivate: string) =>
  `'{"id":"' || id || '","householdId":"' || household_id || '","kind":"' || kind || '","isPrivate":' || ${isPrivate} || ',"trail":"' || trail || '","fields":' || coalesce(fields, 'null') || '}'`;

/** Tombstones for the deletions that the server has yet to hear of, with the version that each is of. */
const unsentDeletions = (where: string) =>
  `SELECT ${asJson("'false'")} AS json FROM (
     SELECT s.id, s.household_id, s.kind, coalesce(o.mutation ->> 'seen', s.trail) AS trail, NULL AS fields
     FROM outbox o CROSS JOIN server_rows s ON s.id = o.record_id
     WHERE o.op = 'delete' AND o.kind IN ('entry', 'walk') AND s.fields NOT NULL AND ${where} ORDER BY 1)`;

/** A part's bytes, after its files have gone to the target. Null if it has no records. */
export async function packPart(journal: Journal, key: string, target: Target) {
  const [where, values] = recordsOfPart(key, journal.userId);
  const content = await journal.transact(async (tx) => {
    const joined = (rows: string, given: SqlValue[] = []) =>
      tx.get<{ json: string | null }>(
        `SELECT group_concat(json, char(44, 10)) AS json FROM (${rows})`,
        given,
      );
    if (key === 'deleted')
      return {
        ...(await joined(
          `SELECT * FROM (SELECT ${asJson("'true'")} AS json FROM private_records WHERE fields IS NULL ORDER BY id)
           UNION ALL ${unsentDeletions('o.record_id NOT IN (SELECT record_id FROM withdrawals w JOIN records r ON r.id = w.private_id)')}`,
        )),
        photos: [],
        outings: [],
      };
    return {
      // An entry that was made private is deleted only together with the arrival of its private copy.
      ...(await joined(
        `SELECT * FROM (SELECT ${asJson("iif(is_private, 'true', 'false')")} AS json FROM records r WHERE ${where} ORDER BY kind, date, at, id)
         UNION ALL ${unsentDeletions(`o.record_id IN (SELECT record_id FROM withdrawals w CROSS JOIN records r ON r.id = w.private_id WHERE ${where})`)}`,
        [...values, ...values],
      )),
      photos: await tx.all<{ id: string; isOnServer: number }>(
        `SELECT h.photo_id AS id, max(NOT r.is_private AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = r.id)
           AND NOT EXISTS (SELECT 1 FROM uploads u WHERE u.photo_id = h.photo_id)) AS isOnServer
         FROM records r CROSS JOIN photo_holders h ON h.holder_id = r.id WHERE ${where} GROUP BY 1`,
        values,
      ),
      outings: await tx.all<{ id: string }>(
        `SELECT DISTINCT outing_id AS id FROM records r CROSS JOIN tracks ON outing_id = r.fields ->> 'outingId'
         WHERE ${where} AND +r.kind = 'walk' ORDER BY 1`,
        values,
      ),
    };
  });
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

export async function trackBytes(db: Reader, outingId: string): Promise<Uint8Array | null> {
  const row = await db.get<{ track: string }>('SELECT track FROM tracks WHERE outing_id = ?', [
    outingId,
  ]);
  return row ? encodeText(row.track) : null;
}
