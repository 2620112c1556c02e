import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fail, ok, type Result } from '@doglife/domain/result';
import * as v from 'valibot';
import { TABLE_NAMES } from '../db/migrate';
import {
  BACKUP_VERSION,
  type ListedFile,
  MANIFEST,
  Manifest,
  PHOTO_LIST,
  readRows,
  tablePath,
} from './format';

const PHOTO_NAME = /^photos\/\w\w\/[\w-]+\.\w+\.jpg$/;

async function isWhole(path: string, sha256: string) {
  if (!existsSync(path)) return false;
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex') === sha256;
}

/** The manifest of a backup that this version can read, and whose every file has its hash. */
export async function verifyBackup(folder: string): Promise<Result<Manifest, string>> {
  const damaged = (path: string) => fail(`${path} is missing or damaged. Nothing was restored.`);
  const path = join(folder, MANIFEST);
  const text = existsSync(path) ? await readFile(path, 'utf8') : '';
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), Manifest), text);
  if (!parsed.success) return damaged(path);

  const { version, tables } = parsed.output;
  const known = new Set([...TABLE_NAMES, PHOTO_LIST]);
  if (version > BACKUP_VERSION || Object.keys(tables).some((table) => !known.has(table)))
    return fail('This backup was made by a newer version. Update doglife first.');
  for (const [table, { sha256 }] of Object.entries(tables)) {
    const path = tablePath(folder, table);
    if (!(await isWhole(path, sha256))) return damaged(path);
  }
  for await (const { name, sha256 } of readRows<ListedFile>(folder, PHOTO_LIST)) {
    const path = join(folder, name);
    if (!PHOTO_NAME.test(name) || !(await isWhole(path, sha256))) return damaged(path);
  }
  return ok(parsed.output);
}
