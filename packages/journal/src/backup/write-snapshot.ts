import {
  encodeManifest,
  hashOf,
  manifestOf,
  partName,
  photoName,
  trackName,
} from '../archive/format';
import { packPart, trackBytes } from '../archive/pack';
import { Stopped } from '../archive/stopped';
import type { Journal } from '../journal';
import { photoFileName } from '../photos/files';
import type { Cloud } from '../ports';
import type { Transaction } from '../store/database';
import { installFolder, manifestName } from './names';
import { type Install, isBackupOn, storedInstall } from './state';

interface Writing {
  journal: Journal;
  cloud: Cloud;
  install: Install;
}

interface StalePart {
  key: string;
  changes: number;
  hash: string | null;
}

interface StoredFile {
  name: string;
  hash: string;
}

/** Writes the parts that have changed and their new files, and then the manifest that names them. */
export async function writeSnapshot(
  journal: Journal,
  cloud: Cloud,
  install: Install,
): Promise<void> {
  const writing = { journal, cloud, install };
  const stale = await journal.all<StalePart>(
    'SELECT key, changes, hash FROM archive_parts WHERE changes != backed_up ORDER BY key DESC',
  );
  for (const part of stale) await writePart(writing, part);
  if ((await storedInstall.read(journal))?.isOpen) await writeManifest(writing);
}

async function writePart(writing: Writing, { key, changes, hash: oldHash }: StalePart) {
  const { journal, install } = writing;
  const names: string[] = [];
  async function use(
    sourceId: string,
    nameOf: (id: string, hash: string) => string,
    read: () => Promise<Uint8Array | null>,
  ) {
    let file = await journal.get<StoredFile>(
      'SELECT name, hash FROM backup_files WHERE source_id = ?',
      [sourceId],
    );
    if (!file) {
      const bytes = await read();
      if (!bytes) return null;
      const hash = await hashOf(journal, bytes);
      file = await writeFile(writing, { name: nameOf(sourceId, hash), hash }, bytes, sourceId);
    }
    names.push(file.name);
    return file.hash;
  }

  const part = await packPart(journal, key, {
    photo: async (id, isOnServer) =>
      isOnServer ? null : use(id, photoName, () => journal.files.read(photoFileName(id, 'full'))),
    track: (id) => use(id, trackName, () => trackBytes(journal, id)),
  });
  const hash = part?.hash ?? null;
  if (part && hash !== oldHash) {
    const file = { name: partName(key, part.hash), hash: part.hash };
    names.push((await writeFile(writing, file, part.bytes, null)).name);
  }

  await journal.write(async (tx) => {
    await tx.run('UPDATE archive_parts SET backed_up = ?, hash = ? WHERE key = ?', [
      changes,
      hash,
      key,
    ]);
    if (hash === oldHash) return;
    await replaceUses(tx, key, names, install.generation + 1);
    await storedInstall.write(tx, { ...install, isOpen: true });
  });
}

/** Each file is written once. Until a part names it, it counts as retired. */
async function writeFile(
  { journal, cloud, install }: Writing,
  file: StoredFile,
  bytes: Uint8Array,
  sourceId: string | null,
): Promise<StoredFile> {
  // A first backup takes minutes, and the owner may say no meanwhile.
  if (!(await isBackupOn(journal))) throw new Stopped('stopped');
  const name = `${installFolder(journal.userId, install.id)}/${file.name}`;
  if (!(await journal.get('SELECT 1 FROM backup_files WHERE name = ?', [name])))
    await cloud.write(name, bytes);
  await journal.write((tx) =>
    tx.run(
      'INSERT INTO backup_files VALUES (?, ?, ?, 0, ?) ON CONFLICT (name) DO UPDATE SET source_id = excluded.source_id',
      [name, sourceId, file.hash, install.generation + 1],
    ),
  );
  return { ...file, name };
}

/** From `generation` on the part names these files, and those that no part names are retired. */
async function replaceUses(tx: Transaction, key: string, names: string[], generation: number) {
  const OF_PART = 'name IN (SELECT file FROM backup_uses WHERE part = ?)';
  await tx.run(
    `UPDATE backup_files SET retired_in = ? WHERE ${OF_PART}
     AND NOT EXISTS (SELECT 1 FROM backup_uses WHERE file = name AND part != ?)`,
    [generation, key, key],
  );
  await tx.run('DELETE FROM backup_uses WHERE part = ?', [key]);
  await tx.run('INSERT OR IGNORE INTO backup_uses SELECT ?, value FROM json_each(?)', [
    key,
    JSON.stringify(names),
  ]);
  await tx.run(`UPDATE backup_files SET retired_in = NULL WHERE ${OF_PART}`, [key]);
}

async function writeManifest({ journal, cloud, install }: Writing) {
  const generation = install.generation + 1;
  const parts = await journal.get<{ json: string }>(
    'SELECT json_group_object(key, hash) AS json FROM archive_parts WHERE hash NOT NULL',
  );
  const manifest = manifestOf(journal, JSON.parse(parts?.json ?? '{}') as Record<string, string>);
  const name = manifestName(journal.userId, install.id, generation);
  await cloud.write(name, encodeManifest(manifest));
  await journal.write(async (tx) => {
    await tx.run('REPLACE INTO backup_files (name, retired_in) VALUES (?, ?)', [
      name,
      generation + 1,
    ]);
    await storedInstall.write(tx, {
      ...install,
      generation,
      writtenAt: manifest.createdAt,
      isOpen: false,
    });
  });
}
