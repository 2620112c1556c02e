import PQueue from 'p-queue';
import { workPushQueue } from './alerts/push';
import { eraseOldPresence } from './neighbours/presence';
import type { Services } from './services';

const HOUR_MS = 3_600_000;
const AFTER_FAILURE_MS = 60_000;

/** The work that no request waits for. It runs at start, when woken, when due, and hourly. */
export function startChores(services: Services) {
  const queue = new PQueue({ concurrency: 1 });
  let timer: NodeJS.Timeout | undefined;
  let sweptAt = -Infinity;

  async function work() {
    let waitMs = AFTER_FAILURE_MS;
    try {
      if (services.now() - sweptAt >= HOUR_MS) {
        await eraseOldPresence(services);
        sweptAt = services.now();
      }
      waitMs =
        Math.min(sweptAt + HOUR_MS, (await workPushQueue(services)) ?? Infinity) - services.now();
    } catch (error) {
      services.log.error({ name: (error as Error).name }, 'background work failed');
    }
    clearTimeout(timer);
    timer = setTimeout(wake, waitMs).unref();
  }

  function wake() {
    if (queue.size === 0) void queue.add(work);
  }

  services.wakeups.on('push', wake);
  wake();
  return {
    /** Does what is due now, and resolves when it is done. */
    run: () => queue.add(work),
    async stop() {
      services.wakeups.off('push', wake);
      await queue.onIdle();
      clearTimeout(timer);
    },
  };
}
