import { events, HEARTBEAT_MS, sync } from '@doglife/domain/api/sync';
import { streamSSE } from 'hono/streaming';
import { householdsOf } from '../households/households';
import { JSON_TYPE, route } from '../http/route';
import { answerSync } from './sync';

export const syncRoutes = [
  route(sync, async ({ input, viewer, services, c }) =>
    c.body(await answerSync(services, viewer, input), 200, JSON_TYPE),
  ),

  route(events, ({ viewer, services: { db, wakeups }, c }) => {
    c.header('X-Accel-Buffering', 'no');
    return Promise.resolve(
      streamSSE(c, async (stream) => {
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
      }),
    );
  }),
];
