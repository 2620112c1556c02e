import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { PhotoSize } from '@doglife/domain/photo';
import { fail, ok, type Result } from '@doglife/domain/result';
import * as v from 'valibot';
import type { Db, Tables } from '../db/db';
import { TABLE_NAMES } from '../db/migrate';
import { folderStore } from '../files/folder-store';
import { discardPhotoFiles, photoFileName, sweepPhotoFiles } from '../photos/files';
import type { Services } from '../services';
import {
  BACKUP_VERSION,
  inGroups,
  MANIFEST,
  Manifest,
  PHOTO_LIST,
  readRows,
  sha256Of,
  tablePath,
} from './format';
import { flushDecisions, PRIVACY_LOG } from './privacy-log';
import { noteUndoneDecisions, replayDecisions } from './replay';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { holdPhotos } from './held-photos';

const NO_LOG = `The privacy log of the server that made this backup is not here, and without it an account deleted since would come back.
Pass --privacy-log with a copy of that server's ${PRIVACY_LOG} folder. If it is lost, or the server has not run since, pass --no-privacy-log.`;
const OTHER_SECRET =
  'This server has another secret, so everyone must sign in again. To avoid that, set DOGLIFE_SECRET to the old one.';

export interface RestoreOptions {
  replace?: boolean;
  /** A copy of the old server's log, or false to do without. */
  privacyLog?: string | false;
}

/** Checks every hash first, then replaces the database in one transaction. */
export async function restore(
  services: Services,
  folder: string,
  { replace, privacyLog }: RestoreOptions = {},
): Promise<Result<string[], string>> {
  const { db, files, signer } = services;
  const manifest = await readManifest(folder);
  if (!manifest.ok) return manifest;
  if (!replace && (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()))
    return fail(
      'This server has accounts. Stop it, and pass --replace to put the backup in their place.',
    );
  if (privacyLog) await copyLog(files, privacyLog);
  const logged = new Set(await files.list(PRIVACY_LOG));
  if (privacyLog !== false && !manifest.value.decisions.slice(-1).every((name) => logged.has(name)))
    return fail(NO_LOG);
  const photoNames = await copyPhotos(services, folder);
  if (!photoNames.ok) return photoNames;

  await flushDecisions(services);
  await db.transaction().execute(async (tx) => {
    const photos = await tx.selectFrom('photos').selectAll().execute();
    const discarded = await tx.selectFrom('discarded_photos').select('storage_key').execute();
    for (const table of [...TABLE_NAMES].reverse()) await tx.deleteFrom(table).execute();
    for (const table of TABLE_NAMES) {
      const expected = manifest.value.tables[table]?.rows;
      if (expected) await insertRows(tx, folder, table, expected, photoNames.value);
    }
    const isLacking = ({ storage_key: key }: { storage_key: string | null }) =>
      !!key && !photoNames.value.has(photoFileName(key, 'full'));
    await holdPhotos(tx, services, photos.filter(isLacking));
    await discardPhotoFiles(
      tx,
      discarded.filter(isLacking).map((row) => row.storage_key),
      services.now(),
    );
    await noteUndoneDecisions(tx, files, manifest.value.decisions);
  });
  const replayed = await replayDecisions(services);
  await sweepPhotoFiles(services);
  const { tables, createdAt, secretCheck } = manifest.value;
  return ok([
    `Restored and verified ${tables.users?.rows} accounts, ${tables.records?.rows} records and ${photoNames.value.size / PhotoSize.options.length} photos of ${createdAt}.`,
    `Replayed ${replayed} later decisions from the privacy log.`,
    ...(signer.matches(MANIFEST, secretCheck) ? [] : [OTHER_SECRET]),
  ]);
}

async function copyLog(files: Services['files'], folder: string) {
  for (const name of await readdir(folder))
    if (/^\d+-[\w-]+\.json$/.test(name))
      await files.put(`${PRIVACY_LOG}/${name}`, await readFile(join(folder, name)));
}

async function readManifest(folder: string): Promise<Result<Manifest, string>> {
  const text = new TextDecoder().decode((await folderStore(folder).get(MANIFEST)) ?? undefined);
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), Manifest), text);
  if (!parsed.success)
    return fail(`${folder} holds no finished backup: its ${MANIFEST} is missing or damaged.`);
  if (parsed.output.version > BACKUP_VERSION)
    return fail('This backup was made by a newer version. Update doglife first.');
  for (const [table, { sha256 }] of Object.entries(parsed.output.tables)) {
    const [path, hash] = [tablePath(folder, table), createHash('sha256')];
    if (existsSync(path))
      for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
    if (!existsSync(path) || hash.digest('hex') !== sha256)
      return fail(`${path} is missing or damaged. Nothing was restored.`);
  }
  return ok(parsed.output);
}

/** Each is read back from the store, and one that is there already is not sent again. */
async function copyPhotos(
  { files }: Services,
  folder: string,
): Promise<Result<Set<string>, string>> {
  const source = folderStore(folder);
  const names = new Set<string>();
  async function copy({ name, sha256 }: { name: string; sha256: string }) {
    const isWhole = (bytes: Uint8Array | null) => !!bytes && sha256Of(bytes) === sha256;
    if (!/^photos\/\w\w\/[\w-]+\.\w+\.jpg$/.test(name)) return name;
    names.add(name);
    if (isWhole(await files.get(name))) return null;
    const bytes = await source.get(name);
    if (bytes && isWhole(bytes)) await files.put(name, bytes);
    return isWhole(await files.get(name)) ? null : name;
  }
  for await (const group of inGroups(
    readRows<Parameters<typeof copy>[0]>(folder, PHOTO_LIST),
    16,
  )) {
    const damaged = (await Promise.all(group.map(copy))).find(Boolean);
    if (damaged) return fail(`${damaged} is missing or damaged. The database was not changed.`);
  }
  return ok(names);
}

async function insertRows(
  tx: Db,
  folder: string,
  table: keyof Tables,
  expected: number,
  photoNames: Set<string>,
) {
  for await (const rows of inGroups(readRows(folder, table), 500)) {
    // A photo with no files counts as not yet uploaded, so its phone sends it again.
    for (const row of table === 'photos' ? rows : []) {
      if (!photoNames.has(photoFileName(String(row.storage_key), 'full')))
        Object.assign(row, { storage_key: null, bytes: 0 });
    }
    await tx.insertInto(table).values(rows).execute();
  }
  const { count } = await tx
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count !== expected)
    throw new Error(`${table} has ${count} rows and not ${expected}. Nothing was restored.`);
}
