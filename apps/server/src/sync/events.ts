import { HEARTBEAT_MS } from '@doglife/domain/api/sync';
import type { SSEStreamingApi } from 'hono/streaming';
import type { Viewer } from '../auth/sign-ins';
import { householdsOf } from '../households/households';
import type { Services } from '../services';

/** In each process. One more ends the oldest, whose phone has most likely lost its network. */
const MAX_STREAMS_PER_ACCOUNT = 20;

const streamsOf = new Map<string, Set<SSEStreamingApi>>();

function limitStreams(userId: string, stream: SSEStreamingApi) {
  const open = streamsOf.get(userId) ?? new Set();
  streamsOf.set(userId, open.add(stream));
  stream.onAbort(() => {
    open.delete(stream);
    if (open.size === 0) streamsOf.delete(userId);
  });
  if (open.size > MAX_STREAMS_PER_ACCOUNT) open.values().next().value?.abort();
}

/** Tells an open app when to sync, until it hangs up or its sign-in ends. */
export async function sendEvents(
  { db, wakeups }: Services,
  viewer: Viewer,
  stream: SSEStreamingApi,
): Promise<void> {
  limitStreams(viewer.id, stream);
  const send = (event: string) => void stream.writeSSE({ event, data: '{}' });
  const end = () => stream.abort();
  const ended = new Promise<void>((resolve) => stream.onAbort(resolve));
  const following = new Map<string, () => void>();

  /** Listens to the user's households as they are now, and covers what changed before. */
  async function follow() {
    const households = await householdsOf(db, viewer.id);
    for (const stop of following.values()) stop();
    following.clear();
    if (stream.aborted) return;
    for (const { id } of households)
      following.set(
        id,
        wakeups.on(id, () => send('sync')),
      );
    send('sync');
  }
  const heartbeat = setInterval(() => void stream.write(':\n\n'), HEARTBEAT_MS);
  const stops = [
    ...[viewer.signInId, 'missed', 'closing'].map((topic) => wakeups.on(topic, end)),
    wakeups.on(viewer.id, () => void follow().then(() => send('alerts'), end)),
  ];
  await follow().catch(end);
  await ended;
  clearInterval(heartbeat);
  for (const stop of [...stops, ...following.values()]) stop();
}
