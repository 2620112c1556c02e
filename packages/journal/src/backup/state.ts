import { storedAccountDeleted } from '../account';
import type { Journal } from '../journal';
import type { Reader } from '../store/database';
import { storedValue } from '../store/state';

/** This install's own run of snapshots. */
export interface Install {
  id: string;
  deviceId: string;
  generation: number;
  writtenAt: number | null;
  /** Whether a part has been written that no manifest names yet. */
  isOpen: boolean;
}

export const storedInstall = storedValue<Install>('backup-install');
export const storedBackupOff = storedValue<boolean>('backup-off');

/** `icloud-gone`: the files were deleted, and the server has yet to say that the account was not. */
export type BackupProblem = 'icloud-off' | 'icloud-full' | 'icloud-gone' | 'icloud-failed';
export const storedOutcome = storedValue<{
  backedUpAt: number | null;
  problem: BackupProblem | null;
}>('backup-outcome');

export const BACKUP_STATUS_TOPICS = [
  'backup',
  storedOutcome.topic,
  storedBackupOff.topic,
  storedAccountDeleted.topic,
  'entry',
  'walk',
  'dog',
];

export async function readBackupStatus(db: Reader) {
  const waiting = await db.get<{ files: number; parts: number }>(
    `SELECT (SELECT count(*) FROM backup_files WHERE NOT is_uploaded) AS files,
       (SELECT count(*) FROM archive_parts WHERE changes != backed_up) AS parts`,
  );
  const { backedUpAt = null, problem = null } = (await storedOutcome.read(db)) ?? {};
  return {
    isOn: await isBackupOn(db),
    backedUpAt,
    problem,
    waitingFiles: (waiting?.files ?? 0) + (waiting?.parts ?? 0),
  };
}

export const isBackupOn = async (db: Reader): Promise<boolean> =>
  !(await storedBackupOff.read(db)) && !(await storedAccountDeleted.read(db));

export const setBackupOn = (journal: Journal, isOn: boolean): Promise<void> =>
  journal.write((tx) => storedBackupOff.write(tx, !isOn));
