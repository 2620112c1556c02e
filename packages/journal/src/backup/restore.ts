import { fail } from '@doglife/domain/result';
import { readManifest, type Source } from '../archive/format';
import { mergeArchives, type Merged, type MergeOptions } from '../archive/merge';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { storedValue } from '../store/state';
import { KEPT_GENERATIONS } from './check-uploads';
import { installFolder, manifestName, snapshotsFolder, storedInstall } from './state';

/** The installs whose backup the owner has restored or declined. */
const storedSettledIds = storedValue<string[]>('settled-backups');
export const RESTORE_OFFER_TOPICS = [storedSettledIds.topic];

/** Each install's generations, newest first, as far as iCloud lists them yet. */
async function listSnapshots(journal: Journal, cloud: Cloud): Promise<Map<string, number[]>> {
  const installs = new Map<string, number[]>();
  for (const name of await cloud.list(snapshotsFolder(journal.userId))) {
    const [, id, generation] = /^([0-9a-f-]{36})\.(\d+)\.json$/.exec(name) ?? [];
    if (id)
      installs.set(
        id,
        [...(installs.get(id) ?? []), Number(generation)].sort((a, b) => b - a),
      );
  }
  return installs;
}

/** Other installs' backups that have not been dealt with here. None may mean none yet. */
export async function findBackups(journal: Journal, cloud: Cloud): Promise<string[]> {
  if (!(await cloud.deviceId())) return [];
  const ids = [...(await listSnapshots(journal, cloud)).keys()];
  const known = [
    (await storedInstall.read(journal))?.id,
    ...((await storedSettledIds.read(journal)) ?? []),
  ];
  return ids.filter((id) => !known.includes(id));
}

export function settleBackups(journal: Journal, ids: string[]): Promise<void> {
  return journal.write(async (tx) =>
    storedSettledIds.write(tx, [
      ...new Set([...((await storedSettledIds.read(tx)) ?? []), ...ids]),
    ]),
  );
}

/** Merges every other install's newest valid snapshot. It works with the backup switch off. */
export async function restoreBackup(
  journal: Journal,
  cloud: Cloud,
  options: MergeOptions = {},
): Promise<Merged> {
  const sources = new Map<string, Source>();
  let unread = 0;
  try {
    if (!(await cloud.deviceId())) return fail({ code: 'icloud-off' });
    const ownId = (await storedInstall.read(journal))?.id;
    for (const [id, generations] of await listSnapshots(journal, cloud)) {
      if (id === ownId) continue;
      const source: Source = {
        manifests: [],
        read: (name) => cloud.read(`${installFolder(journal.userId, id)}/${name}`),
      };
      // The oldest too: after a long time offline it may be the only one that was uploaded whole.
      for (const generation of new Set([
        ...generations.slice(0, 10),
        ...generations.slice(-KEPT_GENERATIONS),
      ])) {
        const manifest = readManifest(
          await cloud.read(manifestName(journal.userId, id, generation)),
        );
        if (!manifest.ok && manifest.problem.code === 'archive-newer') return manifest;
        if (!manifest.ok && source.manifests.length === 0) unread++;
        if (manifest.ok && manifest.value.accountId === journal.userId)
          source.manifests.push(manifest.value);
      }
      if (source.manifests.length > 0) sources.set(id, source);
    }
  } catch {
    return fail({ code: 'archive-unreachable' });
  }
  if (sources.size === 0) return fail({ code: unread > 0 ? 'archive-damaged' : 'no-backup-yet' });
  const merged = await mergeArchives(journal, [...sources.values()], options);
  if (!merged.ok) return merged;
  merged.value.missing += unread;
  if (merged.value.missing === 0) await settleBackups(journal, [...sources.keys()]);
  return merged;
}
