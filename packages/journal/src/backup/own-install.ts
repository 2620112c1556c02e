import { storedAccountDeleted } from '../account';
import { encodeText } from '../archive/format';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import type { Transaction } from '../store/database';
import { syncNow } from '../sync/sync-now';
import { removeRetiredFiles } from './check-uploads';
import { manifestName, markerName } from './names';
import { type Install, storedInstall, storedOutcome } from './state';

/** This device's run of snapshots. A phone that was set up from another starts its own. */
export async function claimInstall(
  journal: Journal,
  cloud: Cloud,
  deviceId: string,
): Promise<Install> {
  const stored = await storedInstall.read(journal);
  if (stored?.deviceId === deviceId) return stored;
  const install = { id: journal.newId(), deviceId, generation: 0, writtenAt: null, isOpen: false };
  const marker = markerName(journal.userId, install.id);
  await cloud.write(marker, encodeText(install.id));
  await journal.write(async (tx) => {
    if (stored) await forgetInstall(tx, 'leave-files');
    await tx.run('INSERT INTO backup_files (name, is_uploaded) VALUES (?, 1)', [marker]);
    await storedInstall.write(tx, install);
  });
  return install;
}

/** Whether this install's files were deleted from iCloud, judged by its first and its last. */
export async function hasLostFiles(journal: Journal, cloud: Cloud): Promise<boolean> {
  const install = await storedInstall.read(journal);
  if (!install) return false;
  const isMissing = async (name: string) => (await cloud.stateOf(name)) === 'missing';
  return (
    (await isMissing(markerName(journal.userId, install.id))) ||
    (install.generation > 0 &&
      isMissing(manifestName(journal.userId, install.id, install.generation)))
  );
}

/** Gives up snapshots that have lost files. They may have gone with the account, so it asks the server first. */
export async function startOver(
  journal: Journal,
  cloud: Cloud,
  deviceId: string,
): Promise<'waiting' | 'off' | 'icloud-gone'> {
  const synced = await syncNow(journal, 'records');
  const isDeleted = await storedAccountDeleted.read(journal);
  if (!synced.ok && !isDeleted) return 'icloud-gone';
  await journal.write(async (tx) => {
    const isOwn = (await storedInstall.read(tx))?.deviceId === deviceId;
    await forgetInstall(tx, isOwn ? 'retire-files' : 'leave-files');
  });
  if (!isDeleted) return 'waiting';
  await removeRetiredFiles(journal, cloud, 1);
  return 'off';
}

/** The next backup then writes everything, as a new install. Retired files go once that is uploaded. */
export async function forgetInstall(
  tx: Transaction,
  files: 'retire-files' | 'leave-files',
): Promise<void> {
  await tx.run(
    files === 'retire-files'
      ? 'UPDATE backup_files SET source_id = NULL, is_uploaded = 1, retired_in = 1'
      : 'DELETE FROM backup_files',
  );
  await tx.run('DELETE FROM backup_uses');
  await tx.run('UPDATE archive_parts SET backed_up = 0, hash = NULL');
  await storedInstall.write(tx, null);
  await storedOutcome.write(tx, null);
}
