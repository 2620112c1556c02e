import type { Journal } from '../journal';
import type { Reader } from '../store/database';
import { storedValue } from '../store/state';
import { storedAccountDeleted } from '../account';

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

export type BackupProblem = 'icloud-off' | 'icloud-full' | 'icloud-failed';
export const storedOutcome = storedValue<{
  backedUpAt: number | null;
  problem: BackupProblem | null;
}>('backup-outcome');

export const snapshotsFolder = (accountId: string): string => `${accountId}/snapshots`;
export const manifestName = (accountId: string, installId: string, generation: number): string =>
  `${snapshotsFolder(accountId)}/${installId}.${generation}.json`;
export const installFolder = (accountId: string, installId: string): string =>
  `${accountId}/${installId}`;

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

/** The next backup then starts a new run of snapshots, and writes everything. */
export function forgetBackup(journal: Journal): Promise<void> {
  return journal.write(async (tx) => {
    for (const table of ['backup_files', 'backup_uses']) await tx.run(`DELETE FROM ${table}`);
    await tx.run('UPDATE archive_parts SET backed_up = 0, hash = NULL');
    await storedInstall.write(tx, null);
    await storedOutcome.write(tx, null);
  });
}
