import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { LIST } from '../store/database';
import { storedInstall } from './state';

export const KEPT_GENERATIONS = 3;

/** Notes what iCloud has uploaded. Old generations go only once the newest is whole up there. */
export async function checkUploads(
  journal: Journal,
  cloud: Cloud,
): Promise<'done' | 'waiting' | 'icloud-full' | 'lost'> {
  const states = new Map<string, Awaited<ReturnType<Cloud['stateOf']>>>();
  for (const { name } of await journal.all<{ name: string }>(
    'SELECT name FROM backup_files WHERE NOT is_uploaded',
  ))
    states.set(name, await cloud.stateOf(name));
  const namesThatAre = (wanted: string) =>
    [...states].flatMap(([name, state]) => (state === wanted ? name : []));
  if (namesThatAre('missing').length > 0) return 'lost';
  await journal.write((tx) =>
    tx.run(`UPDATE backup_files SET is_uploaded = 1 WHERE name IN ${LIST}`, [
      JSON.stringify(namesThatAre('uploaded')),
    ]),
  );
  if (namesThatAre('full').length > 0) return 'icloud-full';
  if (namesThatAre('waiting').length > 0) return 'waiting';

  const newest = (await storedInstall.read(journal))?.generation ?? 0;
  if (newest > 0)
    await removeRetiredFiles(journal, cloud, Math.max(1, newest - KEPT_GENERATIONS + 1));
  return 'done';
}

/** Removes the files that neither this generation nor a later one names. */
export async function removeRetiredFiles(
  journal: Journal,
  cloud: Cloud,
  oldestKept: number,
): Promise<void> {
  // Manifests first, and each forgotten before it is removed: a kill then leaves only spare files.
  const retired = await journal.all<{ name: string }>(
    'SELECT name FROM backup_files WHERE retired_in <= ? ORDER BY hash NOT NULL',
    [oldestKept],
  );
  if (retired.length === 0) return;
  await journal.write((tx) =>
    tx.run('DELETE FROM backup_files WHERE retired_in <= ?', [oldestKept]),
  );
  for (const { name } of retired) await cloud.remove(name);
}
