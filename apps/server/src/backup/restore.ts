import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fail, ok, type Result } from '@doglife/domain/result';
import { type Db, inParts, type Tables } from '../db/db';
import { allowPauses } from '../db/dialect';
import { TABLE_NAMES } from '../db/migrate';
import type { FileStore } from '../files/store';
import { discardPhotoFiles, photoFileName, sweepPhotoFiles } from '../photos/files';
import type { Services } from '../services';
import { inGroups, type ListedFile, MANIFEST, PHOTO_LIST, readRows, sha256Of } from './format';
import { holdPhotos } from './held-photos';
import { readLaterDecisions } from './later-decisions';
import { replayDecisions } from './replay';
import { verifyBackup } from './verify';

const OTHER_SECRET =
  'This server has another secret, so everyone must sign in again. To avoid that, set DOGLIFE_SECRET to the old one.';

export interface RestoreOptions {
  replace?: boolean;
  /** A copy of the old server's log, or false to do without. */
  privacyLog?: string | false;
}

type Stored = Pick<Tables['photos'], 'storage_key'>;

/** Checks everything first, then copies the photos, and replaces the database in one transaction. */
export async function restore(
  services: Services,
  folder: string,
  { replace, privacyLog }: RestoreOptions = {},
): Promise<Result<string[], string>> {
  const { db, files, signer, now } = services;
  if (!replace && (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()))
    return fail(
      'This server has accounts. Stop it, and pass --replace to put the backup in their place.',
    );
  const manifest = await verifyBackup(folder);
  if (!manifest.ok) return manifest;
  const { tables, createdAt, secretCheck, decisions } = manifest.value;
  const later = await readLaterDecisions(services, decisions, privacyLog);
  if (!later.ok) return later;

  const fullNames = await copyPhotos(files, folder);
  const isLacking = ({ storage_key: key }: Stored) =>
    !!key && !fullNames.has(photoFileName(key, 'full'));
  await db.transaction().execute(async (tx) => {
    await allowPauses(tx);
    const photos = await tx.selectFrom('photos').selectAll().execute();
    const discarded = await tx.selectFrom('discarded_photos').select('storage_key').execute();
    for (const table of TABLE_NAMES.toReversed()) await tx.deleteFrom(table).execute();
    for (const table of TABLE_NAMES) {
      const expected = tables[table]?.rows;
      if (expected) await insertRows(tx, folder, table, expected, isLacking);
    }
    await holdPhotos(tx, services, photos.filter(isLacking));
    const keys = discarded.filter(isLacking).map((row) => row.storage_key);
    await discardPhotoFiles(tx, keys, now());
    for (const part of inParts(later.value))
      await tx
        .insertInto('undone_decisions')
        .values(part)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  });
  const replayed = await replayDecisions(services);
  await sweepPhotoFiles(services);
  return ok([
    `Restored and verified ${tables.users?.rows} accounts, ${tables.records?.rows} records and ${fullNames.size} photos of ${createdAt}.`,
    `Replayed ${replayed} later decisions from the privacy log.`,
    ...(signer.matches(MANIFEST, secretCheck) ? [] : [OTHER_SECRET]),
  ]);
}

/** Reads each file back, and sends none that is there already. Returns each photo's full size's name. */
async function copyPhotos(files: FileStore, folder: string): Promise<Set<string>> {
  const fullNames = new Set<string>();
  async function copy({ name, sha256 }: ListedFile) {
    const isThere = () => files.get(name).then((bytes) => !!bytes && sha256Of(bytes) === sha256);
    if (name.endsWith('.full.jpg')) fullNames.add(name);
    if (await isThere()) return;
    await files.put(name, await readFile(join(folder, name)));
    if (!(await isThere()))
      throw new Error(`The store did not keep ${name}. The database was not changed.`);
  }
  for await (const group of inGroups(readRows<ListedFile>(folder, PHOTO_LIST), 16))
    await Promise.all(group.map(copy));
  return fullNames;
}

async function insertRows(
  tx: Db,
  folder: string,
  table: keyof Tables,
  expected: number,
  isLacking: (photo: Stored) => boolean,
) {
  for await (const rows of inGroups(readRows(folder, table), 500)) {
    // A photo with no files counts as not yet uploaded, so its phone sends it again.
    for (const photo of table === 'photos' ? (rows as Stored[]).filter(isLacking) : [])
      Object.assign(photo, { storage_key: null, bytes: 0 });
    await tx.insertInto(table).values(rows).execute();
  }
  const { count } = await tx
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count !== expected)
    throw new Error(`${table} has ${count} rows and not ${expected}. Nothing was restored.`);
}
