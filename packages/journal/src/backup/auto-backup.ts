import { RECORD_KINDS } from '@doglife/domain/records/kinds';
import { storedAccountDeleted } from '../account';
import type { Journal } from '../journal';
import type { Cloud } from '../ports';
import { createBackoff } from '../sync/backoff';
import { backUp } from './back-up';
import { storedBackupOff } from './state';

/** A run of saves becomes one snapshot, and most shared photos reach the server meanwhile. */
const SETTLE_MS = 5000;

/** Backs up after changes, and looks again only while something is waiting or has failed. */
export function startAutoBackup(journal: Journal, cloud: Cloud) {
  const retry = createBackoff(run);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function run() {
    clearTimeout(timer);
    timer = undefined;
    if (isStopped) return;
    backUp(journal, cloud).then(
      (state) =>
        isStopped || ['done', 'off', 'icloud-off'].includes(state)
          ? retry.reset()
          : retry.schedule(),
      (error: unknown) => isStopped || journal.reportError(error),
    );
  }

  const unsubscribe = journal.subscribe((topics) => {
    if (topics.has(storedBackupOff.topic) || topics.has(storedAccountDeleted.topic)) run();
    else if (Object.keys(RECORD_KINDS).some((kind) => topics.has(kind)))
      timer ??= setTimeout(run, SETTLE_MS);
  });
  timer = setTimeout(run, SETTLE_MS);
  return {
    /** For when the app leaves the screen or comes back. */
    now: run,
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
      retry.reset();
    },
  };
}
