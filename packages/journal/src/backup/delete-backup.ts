import { fail, ok, type Result } from '@doglife/domain/result';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { backUp } from './back-up';
import { inTurn } from './in-turn';
import { installFolder, manifestName } from './names';
import { listSnapshots, settleBackups, storedSettled } from './other-installs';
import { forgetInstall } from './own-install';
import { setBackupOn } from './state';

type Deleted = Result<null, { code: string }>;

/** Deletes every install's snapshots of this account, and turns backup off. */
export async function deleteBackup(journal: Journal, cloud: Cloud): Promise<Deleted> {
  if (!(await cloud.deviceId())) return fail({ code: 'icloud-off' });
  // Before its turn, so that a backup under way stops.
  await setBackupOn(journal, false);
  return inTurn(journal, async () => {
    await cloud.remove(journal.userId);
    await journal.write((tx) => forgetInstall(tx, 'leave-files'));
    return ok(null);
  });
}

/** Frees the space of the backups that were restored here whole, once this install's own is uploaded. */
export async function dropRestoredBackups(journal: Journal, cloud: Cloud): Promise<Deleted> {
  if ((await backUp(journal, cloud)) !== 'done') return fail({ code: 'not-backed-up' });
  const settled = await storedSettled.read(journal);
  let hasGrown = false;
  for (const [id, generations] of await listSnapshots(journal, cloud)) {
    const restored = settled?.[id]?.generation;
    if (generations[0] !== restored) {
      hasGrown ||= !!restored;
      continue;
    }
    for (const generation of generations.reverse())
      await cloud.remove(manifestName(journal.userId, id, generation));
    await cloud.remove(installFolder(journal.userId, id));
    await settleBackups(journal, [id]);
  }
  return hasGrown ? fail({ code: 'backup-has-grown' }) : ok(null);
}
