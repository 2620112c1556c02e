import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';

export const BACKUP_VERSION = 1;
export const MANIFEST = 'manifest.json';
/** Among the tables: the name and hash of each photo file. */
export const PHOTO_LIST = 'photo_files';

export interface ListedFile {
  name: string;
  sha256: string;
}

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
  // Not `readline`, which in newer versions of Node also ends a line at U+2028 within a text.
  let rest = '';
  for await (const text of createReadStream(tablePath(folder, table), 'utf8')) {
    const lines = `${rest}${text}`.split('\n');
    rest = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line) as Row;
  }
}

export async function writeRows(folder: string, table: string, rows: AsyncIterable<object>) {
  const hash = createHash('sha256');
  let count = 0;
  async function* lines() {
    for await (const group of inGroups(rows, 500)) {
      const text = group.map((row) => `${JSON.stringify(row)}\n`).join('');
      count += group.length;
      hash.update(text);
      yield text;
    }
  }
  await writeFile(tablePath(folder, table), lines(), { flush: true });
  return { rows: count, sha256: hash.digest('hex') };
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
