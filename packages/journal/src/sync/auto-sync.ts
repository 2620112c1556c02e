import type { Journal } from '../journal';
import { prefetchThumbnails } from '../photos/prefetch';
import { sweepPhotos } from '../photos/sweep';
import { createBackoff } from './backoff';
import { syncNow } from './sync-now';

export interface AutoSync {
  /** Try now, without waiting out a backoff: the network is back, or the user signed in again. */
  wake(): void;
  /** The event stream is open only while the app is in front. */
  setActive(active: boolean): void;
  stop(): void;
}

/** The screen shows a write before sync competes with it, and quick taps share a request. */
const GATHER_MS = 400;

/** Syncs after each local write and each event from the server. An idle app has no timer. */
export function startAutoSync(journal: Journal): AutoSync {
  const retry = createBackoff(run);
  const reconnect = createBackoff(listen);
  let stream: AbortController | null = null;
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let active = true;
  let stopped = false;

  function run() {
    clearTimeout(gathering);
    gathering = undefined;
    if (stopped) return;
    syncNow(journal).then(
      (result) => {
        if (stopped) return;
        if (result.ok) {
          retry.reset();
          prefetchThumbnails(journal).catch(report);
        } else if (result.problem.kind !== 'signed-out') {
          retry.schedule(result.problem.retryAfterSeconds);
        }
      },
      (error: unknown) => {
        report(error);
        if (!stopped) retry.schedule();
      },
    );
  }

  function report(error: unknown) {
    if (!stopped) journal.reportError(error);
  }

  function listen() {
    if (stream || !active || stopped) return;
    const own = (stream = new AbortController());
    const onEvent = (name: string) => {
      reconnect.reset();
      if (name === 'sync') run();
      journal.announce(`event:${name}`);
    };
    void journal.api.listen(onEvent, own.signal).then(() => {
      if (own.signal.aborted) return;
      stream = null;
      // A stream also ends when the sign-in does, and a sync finds out which it was.
      run();
      reconnect.schedule();
    });
  }

  function hangUp() {
    reconnect.reset();
    stream?.abort();
    stream = null;
  }

  function wake() {
    retry.reset();
    hangUp();
    run();
    listen();
  }

  const unsubscribe = journal.subscribe((topics) => {
    if (!topics.has('outbox')) return;
    // In the background, the system may suspend the app before a timer fires.
    if (active) gathering ??= setTimeout(run, GATHER_MS);
    else run();
  });
  sweepPhotos(journal).catch(report);
  wake();

  return {
    wake,
    setActive(next) {
      if (next === active) return;
      active = next;
      if (active) return wake();
      hangUp();
      if (gathering) run();
    },
    stop() {
      stopped = true;
      clearTimeout(gathering);
      unsubscribe();
      retry.reset();
      hangUp();
    },
  };
}
