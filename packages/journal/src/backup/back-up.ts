import { storedAccountDeleted } from '../account';
import { unlessStopped } from '../archive/stopped';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { isOutOfSpace } from '../store/out-of-space';
import { checkUploads } from './check-uploads';
import { inTurn } from './in-turn';
import { claimInstall, hasLostFiles, startOver } from './own-install';
import { type BackupProblem, isBackupOn, storedInstall, storedOutcome } from './state';
import { writeSnapshot } from './write-snapshot';

/** `waiting` means that iCloud has yet to upload some of it. */
export type BackupState = 'off' | 'done' | 'waiting' | BackupProblem;

/** Writes what is new, and notes how far iCloud has got with it. */
export function backUp(journal: Journal, cloud: Cloud): Promise<BackupState> {
  return inTurn(journal, async () => {
    const state = await attempt(journal, cloud).catch((error: unknown): BackupState =>
      isOutOfSpace(error) ? 'icloud-full' : 'icloud-failed',
    );
    if (state !== 'off') await noteOutcome(journal, state);
    return state;
  });
}

async function attempt(journal: Journal, cloud: Cloud): Promise<BackupState> {
  // A deleted account writes nothing, but may have files to clear away.
  if (!(await isBackupOn(journal)) && !(await storedAccountDeleted.read(journal))) return 'off';
  const deviceId = await cloud.deviceId();
  if (!deviceId) return 'icloud-off';
  if (await hasLostFiles(journal, cloud)) {
    const state = await startOver(journal, cloud, deviceId);
    if (state !== 'waiting') return state;
  }
  if (!(await isBackupOn(journal))) return 'off';
  const install = await claimInstall(journal, cloud, deviceId);
  if (await unlessStopped(() => writeSnapshot(journal, cloud, install))) return 'off';
  const state = await checkUploads(journal, cloud);
  return state === 'lost' ? startOver(journal, cloud, deviceId) : state;
}

function noteOutcome(journal: Journal, state: Exclude<BackupState, 'off'>) {
  return journal.write(async (tx) => {
    let backedUpAt = (await storedOutcome.read(tx))?.backedUpAt ?? null;
    if (state === 'done') backedUpAt = (await storedInstall.read(tx))?.writtenAt ?? null;
    if (state === 'icloud-gone') backedUpAt = null;
    const problem = state === 'done' || state === 'waiting' ? null : state;
    await storedOutcome.write(tx, { backedUpAt, problem });
    tx.changed('backup');
  });
}
