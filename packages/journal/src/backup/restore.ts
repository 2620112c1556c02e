import { fail } from '@doglife/domain/result';
import { readManifest, type Source } from '../archive/format';
import { mergeArchives, type Merged } from '../archive/merge';
import type { MergeOptions } from '../archive/merging';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { KEPT_GENERATIONS } from './check-uploads';
import { installFolder, manifestName } from './names';
import { listSnapshots, settleBackups } from './other-installs';
import { storedInstall } from './state';

/** Merges every other install's newest valid snapshot. It works with the backup switch off. */
export async function restoreBackup(
  journal: Journal,
  cloud: Cloud,
  options: MergeOptions = {},
): Promise<Merged> {
  const sources = new Map<string, Source>();
  const newest: Record<string, number> = {};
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
      newest[id] = generations[0] ?? 0;
      if (source.manifests.length > 0) sources.set(id, source);
    }
  } catch {
    return fail({ code: 'archive-unreachable' });
  }
  if (sources.size === 0) return fail({ code: unread > 0 ? 'archive-damaged' : 'no-backup-yet' });
  const merged = await mergeArchives(journal, [...sources.values()], options);
  if (!merged.ok) return merged;
  merged.value.missing += unread;
  if (merged.value.missing === 0) await settleBackups(journal, [...sources.keys()], newest);
  return merged;
}
