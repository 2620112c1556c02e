import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { PhotoSize } from '@doglife/domain/photo';
import { fail, ok, type Result } from '@doglife/domain/result';
import type { Tables } from '../db/db';
import { readSnapshot } from '../db/dialect';
import { TABLE_NAMES } from '../db/migrate';
import { folderStore } from '../files/folder-store';
import { photoFileName } from '../photos/files';
import type { Services } from '../services';
import {
  BACKUP_VERSION,
  inGroups,
  MANIFEST,
  type Manifest,
  PHOTO_LIST,
  readRows,
  sha256Of,
  tablePath,
} from './format';
import { deciding, PRIVACY_LOG } from './privacy-log';

/** Where someone was is not to be kept for as long as a backup is, and a used code must stay used. */
const LEFT_OUT: (keyof Tables)[] = [
  'presence',
  'searched_cells',
  'sign_in_codes',
  'invitations',
  'rate_limits',
  'push_queue',
];

/** Copies the database as of one moment, and then its photos. The server may be serving meanwhile. */
export async function backUp(
  services: Services,
  folder: string,
): Promise<Result<string[], string>> {
  if (existsSync(folder) && readdirSync(folder).length > 0)
    return fail(`${folder} is not empty. Name a new folder for each backup.`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const { db, files, signer, now } = services;
  const target = folderStore(folder);
  await deciding(services, (_, decide) => decide({ type: 'backed-up' }));
  const manifest: Manifest = {
    format: 'doglife-server-backup',
    version: BACKUP_VERSION,
    createdAt: new Date(now()).toISOString(),
    secretCheck: signer.sign(MANIFEST),
    tables: {},
    decisions: await files.list(PRIVACY_LOG),
  };

  await readSnapshot(db, async (rowsOf) => {
    for (const table of TABLE_NAMES) {
      if (!LEFT_OUT.includes(table))
        manifest.tables[table] = await writeRows(folder, table, rowsOf(table));
    }
  });

  let [copied, vanished] = [0, 0];
  async function copyPhoto(key: string | null) {
    const listed = [];
    for (const size of key ? PhotoSize.options : []) {
      const name = photoFileName(key ?? '', size);
      const bytes = await files.get(name);
      if (!bytes) return (vanished++, []);
      await target.put(name, bytes);
      listed.push({ name, sha256: sha256Of(bytes) });
    }
    if (key) copied++;
    return listed;
  }
  async function* copyPhotos() {
    for await (const photos of inGroups(readRows<Tables['photos']>(folder, 'photos'), 8))
      yield* (await Promise.all(photos.map((photo) => copyPhoto(photo.storage_key)))).flat();
  }
  manifest.tables[PHOTO_LIST] = await writeRows(folder, PHOTO_LIST, copyPhotos());
  await target.put(MANIFEST, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  return ok([
    `Backed up ${manifest.tables.users?.rows} accounts, ${manifest.tables.records?.rows} records and ${copied} photos to ${folder}.`,
    ...(vanished > 0
      ? [`${vanished} photos were deleted meanwhile, or their files are missing.`]
      : []),
  ]);
}

async function writeRows(folder: string, table: string, rows: AsyncIterable<object>) {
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
