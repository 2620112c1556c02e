import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import * as v from 'valibot';

export const BACKUP_VERSION = 1;
export const MANIFEST = 'manifest.json';
/** Among the tables: the name and hash of each photo file. */
export const PHOTO_LIST = 'photo_files';

/** Written last, so a folder without it is no backup. */
export const Manifest = v.object({
  format: v.literal('doglife-server-backup'),
  version: v.number(),
  createdAt: v.string(),
  /** A signature, which tells whether a server has the secret that the sign-ins were made with. */
  secretCheck: v.string(),
  tables: v.record(
    v.pipe(v.string(), v.regex(/^\w+$/)),
    v.object({ rows: v.number(), sha256: v.string() }),
  ),
  /** The files of the privacy log whose effect it holds. */
  decisions: v.array(v.string()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export const sha256Of = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

export const tablePath = (folder: string, table: string): string => join(folder, `${table}.jsonl`);

export async function* readRows<Row = Record<string, unknown>>(
  folder: string,
  table: string,
): AsyncGenerator<Row> {
  for await (const line of createInterface(createReadStream(tablePath(folder, table))))
    yield JSON.parse(line) as Row;
}

/** In groups, so that several rows share a statement or wait for their files together. */
export async function* inGroups<Item>(
  items: AsyncIterable<Item>,
  size: number,
): AsyncGenerator<Item[]> {
  let group: Item[] = [];
  for await (const item of items) {
    if (group.push(item) < size) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}
