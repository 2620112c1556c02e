import pLimit from 'p-limit';
import { finishErasures } from './accounts/delete-account';
import { workPushQueue } from './alerts/push';
import { eraseOldCodes } from './auth/codes';
import { releaseHeldPhotos } from './backup/held-photos';
import { flushDecisions } from './backup/privacy-log';
import { forgetDeletedRows } from './db/dialect';
import { eraseOldInvitations } from './households/invitations';
import { eraseOldLimits } from './http/rate-limit';
import { traceOf } from './log';
import { eraseOldPresence } from './neighbours/presence';
import { sweepPhotoFiles } from './photos/files';
import type { Services } from './services';

const SWEEP_MS = 600_000;
const AFTER_FAILURE_MS = 60_000;

/** Several processes may run these at once. */
const SWEEPS = [
  eraseOldPresence,
  eraseOldCodes,
  eraseOldLimits,
  eraseOldInvitations,
  flushDecisions,
  finishErasures,
  releaseHeldPhotos,
  sweepPhotoFiles,
  ({ db }: Services) => forgetDeletedRows(db),
];

/** The work that no request waits for. It runs at start, when woken, when due, and every ten minutes. */
export function startChores(services: Services) {
  const inTurn = pLimit(1);
  let timer: NodeJS.Timeout | undefined;
  const { log, now } = services;
  let sweepAt = now();

  /** Returns when the chore is next due. One that fails holds up no other. */
  async function attempt(chore: (services: Services) => Promise<number | void>) {
    try {
      return (await chore(services)) ?? now() + SWEEP_MS;
    } catch (error) {
      log.error(traceOf(error), 'background work failed');
      return now() + AFTER_FAILURE_MS;
    }
  }

  async function work() {
    if (now() >= sweepAt) {
      sweepAt = Infinity;
      for (const sweep of SWEEPS) sweepAt = Math.min(sweepAt, await attempt(sweep));
    }
    const dueAt = Math.min(sweepAt, await attempt(workPushQueue));
    clearTimeout(timer);
    timer = setTimeout(wake, Math.max(0, dueAt - now())).unref();
  }

  function wake() {
    if (inTurn.pendingCount === 0) void inTurn(work);
  }

  const stopListening = services.wakeups.on('push', wake);
  wake();
  return {
    /** Does what is due now, and resolves when it is done. */
    run: () => inTurn(work),
    async stop() {
      stopListening();
      await inTurn(() => undefined);
      clearTimeout(timer);
    },
  };
}
