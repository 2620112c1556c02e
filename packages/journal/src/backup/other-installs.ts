import { readManifest } from '../archive/format';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import type { Reader } from '../store/database';
import { storedValue } from '../store/state';
import { manifestName, snapshotsFolder } from './names';
import { storedInstall } from './state';

/** The installs whose backup the owner has declined, or restored up to a generation. */
export const storedSettled =
  storedValue<Record<string, { at: number; generation?: number }>>('settled-backups');
export const RESTORE_OFFER_TOPICS = [storedSettled.topic];

/** Each install's generations, newest first, as far as iCloud lists them yet. */
export async function listSnapshots(
  journal: Journal,
  cloud: Cloud,
): Promise<Map<string, number[]>> {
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
  const installs = await listSnapshots(journal, cloud);
  const own = await storedInstall.read(journal);
  const settled = await storedSettled.read(journal);
  const found: string[] = [];
  for (const [id, [newest = 0]] of installs) {
    const known = settled?.[id];
    if (!known && id !== own?.id) found.push(id);
    if (!known || newest <= (known.generation ?? Infinity)) continue;
    // It was listed late if it is older than the restore. Otherwise that device is simply in use.
    const manifest = readManifest(await cloud.read(manifestName(journal.userId, id, newest)));
    if (manifest.ok && manifest.value.createdAt < known.at) found.push(id);
  }
  return found;
}

export function settleBackups(
  journal: Journal,
  ids: string[],
  restored: Record<string, number> = {},
): Promise<void> {
  return journal.write(async (tx) => {
    const settled = (await storedSettled.read(tx)) ?? {};
    for (const id of ids) settled[id] = { at: tx.now(), generation: restored[id] };
    await storedSettled.write(tx, settled);
  });
}

export const hasRestoredBackups = async (db: Reader): Promise<boolean> =>
  Object.values((await storedSettled.read(db)) ?? {}).some(({ generation }) => generation);
