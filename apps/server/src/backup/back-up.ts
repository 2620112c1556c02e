import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { fail, ok, type Result } from '@doglife/domain/result';
import type { Db, Tables } from '../db/db';
import { readSnapshot } from '../db/dialect';
import { TABLE_NAMES } from '../db/migrate';
import { folderStore } from '../files/folder-store';
import type { FileStore } from '../files/store';
import { photoFileNames } from '../photos/files';
import type { Services } from '../services';
import {
  BACKUP_VERSION,
  inGroups,
  type ListedFile,
  MANIFEST,
  type Manifest,
  PHOTO_LIST,
  readRows,
  sha256Of,
  writeRows,
} from './format';
import { deciding, flushDecisions, PRIVACY_LOG } from './privacy-log';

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
  // Unlike a request, a backup cannot go on without the log.
  await flushDecisions(services);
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

  let copied = 0;
  let missing = 0;
  async function copyPhoto({ id, storage_key: key }: Tables['photos']): Promise<ListedFile[]> {
    if (!key) return [];
    const listed = await copyFiles(files, target, key);
    if (listed) copied++;
    else if (await isStillStored(db, id, key)) missing++;
    return listed ?? [];
  }
  async function* copyPhotos() {
    for await (const photos of inGroups(readRows<Tables['photos']>(folder, 'photos'), 8))
      yield* (await Promise.all(photos.map(copyPhoto))).flat();
  }
  manifest.tables[PHOTO_LIST] = await writeRows(folder, PHOTO_LIST, copyPhotos());
  await target.put(MANIFEST, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));

  const done = `Backed up ${manifest.tables.users?.rows} accounts, ${manifest.tables.records?.rows} records and ${copied} photos to ${folder}.`;
  return missing === 0
    ? ok([done])
    : fail(
        `${done}\nIt lacks ${missing} photos, whose files were not found. Check that S3_URL and DOGLIFE_DATA_DIR are the server's.`,
      );
}

/** Null if a size is absent. */
async function copyFiles(from: FileStore, to: FileStore, key: string) {
  const listed: ListedFile[] = [];
  for (const name of photoFileNames(key)) {
    const bytes = await from.get(name);
    if (!bytes) return null;
    await to.put(name, bytes);
    listed.push({ name, sha256: sha256Of(bytes) });
  }
  return listed;
}

/** A photo that its owner deleted during the backup is no loss. */
const isStillStored = (db: Db, id: string, key: string) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .where('storage_key', '=', key)
    .executeTakeFirst();
