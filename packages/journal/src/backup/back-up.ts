import { hashOf, partName, photoName, trackName, writeManifest } from '../archive/format';
import { packPart, trackBytes } from '../archive/pack';
import type { Journal } from '../journal';
import { photoFileName } from '../photos/files';
import type { Cloud } from '../ports';
import { createQueue } from '../store/queue';
import { checkUploads } from './check-uploads';
import {
  type BackupProblem,
  forgetBackup,
  type Install,
  installFolder,
  manifestName,
  setBackupOn,
  isBackupOn,
  storedInstall,
  storedOutcome,
} from './state';
import { syncNow } from '../sync/sync-now';
import { isOutOfSpace } from '../store/out-of-space';

const inTurn = createQueue();

/** Writes what is new, then a manifest. `waiting` means that iCloud has yet to upload some of it. */
export function backUp(
  journal: Journal,
  cloud: Cloud,
): Promise<'done' | 'waiting' | BackupProblem> {
  return inTurn(async () => {
    if (!(await isBackupOn(journal))) return 'done';
    const state = await attempt(journal, cloud).catch((error: unknown) =>
      isOutOfSpace(error) ? ('icloud-full' as const) : ('icloud-failed' as const),
    );
    await journal.write(async (tx) => {
      const at =
        state === 'done'
          ? (await storedInstall.read(tx))?.writtenAt
          : (await storedOutcome.read(tx))?.backedUpAt;
      await storedOutcome.write(tx, {
        backedUpAt: at ?? null,
        problem: state === 'done' || state === 'waiting' ? null : state,
      });
      tx.changed('backup');
    });
    return state;
  });
}

/** Deletes every install's snapshots of this account, and turns backup off. */
export function deleteBackup(journal: Journal, cloud: Cloud): Promise<void> {
  return inTurn(async () => {
    await setBackupOn(journal, false);
    await cloud.remove(journal.userId);
    await forgetBackup(journal);
  });
}

async function attempt(journal: Journal, cloud: Cloud) {
  const deviceId = await cloud.deviceId();
  if (!deviceId) return 'icloud-off';
  let install = await storedInstall.read(journal);
  // On another phone, or after its files were deleted from iCloud, what was written counts for nothing.
  const isGone =
    !!install?.generation &&
    (await cloud.stateOf(manifestName(journal.userId, install.id, install.generation))) ===
      'missing';
  // They may have gone with the account, which only the server can tell.
  if (isGone) await syncNow(journal, 'records');
  if (isGone && !(await isBackupOn(journal))) return 'done';
  if (!install || install.deviceId !== deviceId || isGone) {
    await forgetBackup(journal);
    const fresh = (install = {
      id: journal.newId(),
      deviceId,
      generation: 0,
      writtenAt: null,
      isOpen: false,
    });
    await journal.write((tx) => storedInstall.write(tx, fresh));
  }
  const stale = await journal.all<Stale>(
    'SELECT key, changes, hash FROM archive_parts WHERE changes != backed_up ORDER BY key DESC',
  );
  for (const part of stale) await writePart(journal, cloud, install, part);
  if ((await storedInstall.read(journal))?.isOpen)
    install = await writeSnapshot(journal, cloud, install);
  return checkUploads(journal, cloud, install);
}

interface Stale {
  key: string;
  changes: number;
  hash: string | null;
}

async function writePart(
  journal: Journal,
  cloud: Cloud,
  install: Install,
  { key, changes, hash: oldHash }: Stale,
) {
  const folder = installFolder(journal.userId, install.id);
  const used: string[] = [];
  /** Each file is written once. Until a part names it, it counts as retired. */
  async function store(
    sourceId: string | null,
    nameOf: (hash: string) => string,
    read: () => Promise<Uint8Array | null>,
    knownHash?: string,
  ) {
    let file = await journal.get<{ name: string; hash: string }>(
      'SELECT name, hash FROM backup_files WHERE source_id = ?',
      [sourceId],
    );
    if (!file) {
      const bytes = await read();
      if (!bytes) return null;
      const hash = knownHash ?? (await hashOf(journal, bytes));
      const name = `${folder}/${nameOf(hash)}`;
      if (!(await journal.get('SELECT 1 FROM backup_files WHERE name = ?', [name])))
        await cloud.write(name, bytes);
      await journal.write((tx) =>
        tx.run(
          'INSERT INTO backup_files VALUES (?, ?, ?, 0, ?) ON CONFLICT (name) DO UPDATE SET source_id = excluded.source_id',
          [name, sourceId, hash, install.generation + 1],
        ),
      );
      file = { name, hash };
    }
    used.push(file.name);
    return file.hash;
  }

  const part = await packPart(journal, key, {
    photo: async (id, isOnServer) =>
      isOnServer
        ? null
        : store(
            id,
            () => photoName(id),
            () => journal.files.read(photoFileName(id, 'full')),
          ),
    track: (id) =>
      store(
        id,
        (hash) => trackName(id, hash),
        () => trackBytes(journal, id),
      ),
  });
  const hash = part?.hash ?? null;
  if (part && hash !== oldHash)
    await store(
      null,
      () => partName(key, part.hash),
      () => Promise.resolve(part.bytes),
      part.hash,
    );

  await journal.write(async (tx) => {
    await tx.run('UPDATE archive_parts SET backed_up = ?, hash = ? WHERE key = ?', [
      changes,
      hash,
      key,
    ]);
    if (hash === oldHash) return;
    await tx.run(
      `UPDATE backup_files SET retired_in = ? WHERE name IN (SELECT file FROM backup_uses WHERE part = ?)
       AND NOT EXISTS (SELECT 1 FROM backup_uses WHERE file = name AND part != ?)`,
      [install.generation + 1, key, key],
    );
    await tx.run('DELETE FROM backup_uses WHERE part = ?', [key]);
    await tx.run('INSERT OR IGNORE INTO backup_uses SELECT ?, value FROM json_each(?)', [
      key,
      JSON.stringify(used),
    ]);
    await tx.run(
      'UPDATE backup_files SET retired_in = NULL WHERE name IN (SELECT file FROM backup_uses WHERE part = ?)',
      [key],
    );
    await storedInstall.write(tx, { ...install, isOpen: true });
  });
}

async function writeSnapshot(journal: Journal, cloud: Cloud, before: Install): Promise<Install> {
  const install = {
    ...before,
    generation: before.generation + 1,
    writtenAt: journal.now(),
    isOpen: false,
  };
  const row = await journal.get<{ parts: string }>(
    'SELECT json_group_object(key, hash) AS parts FROM archive_parts WHERE hash NOT NULL',
  );
  const name = manifestName(journal.userId, install.id, install.generation);
  await cloud.write(
    name,
    writeManifest(
      journal.userId,
      install.writtenAt,
      JSON.parse(row?.parts ?? '{}') as Record<string, string>,
    ),
  );
  await journal.write(async (tx) => {
    await tx.run('REPLACE INTO backup_files VALUES (?, NULL, NULL, 0, ?)', [
      name,
      install.generation + 1,
    ]);
    await storedInstall.write(tx, install);
  });
  return install;
}
