import PQueue from 'p-queue';
import { workPushQueue } from './alerts/push';
import { eraseOldPresence } from './neighbours/presence';
import type { Services } from './services';
import { finishErasures } from './accounts/delete-account';
import { eraseOldCodes } from './auth/codes';
import { flushDecisions } from './backup/privacy-log';
import { eraseOldInvitations } from './households/invitations';
import { eraseOldLimits } from './http/rate-limit';
import { sweepPhotoFiles } from './photos/files';
import { releaseHeldPhotos } from './backup/held-photos';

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
];

/** The work that no request waits for. It runs at start, when woken, when due, and every ten minutes. */
export function startChores(services: Services) {
  const queue = new PQueue({ concurrency: 1 });
  let timer: NodeJS.Timeout | undefined;
  let sweptAt = -Infinity;

  async function work() {
    let waitMs = AFTER_FAILURE_MS;
    try {
      if (services.now() - sweptAt >= SWEEP_MS) {
        for (const sweep of SWEEPS) await sweep(services);
        sweptAt = services.now();
      }
      waitMs =
        Math.min(sweptAt + SWEEP_MS, (await workPushQueue(services)) ?? Infinity) - services.now();
    } catch (error) {
      services.log.error({ name: (error as Error).name }, 'background work failed');
    }
    clearTimeout(timer);
    timer = setTimeout(wake, waitMs).unref();
  }

  function wake() {
    if (queue.size === 0) void queue.add(work);
  }

  const stopListening = services.wakeups.on('push', wake);
  wake();
  return {
    /** Does what is due now, and resolves when it is done. */
    run: () => queue.add(work),
    async stop() {
      stopListening();
      await queue.onIdle();
      clearTimeout(timer);
    },
  };
}
