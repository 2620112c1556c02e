import { events, HEARTBEAT_MS, sync } from '@doglife/domain/api/sync';
import { streamSSE } from 'hono/streaming';
import { householdsOf } from '../households/households';
import { route } from '../http/route';
import { answerSync } from './sync';

export const syncRoutes = [
  route(sync, async ({ input, viewer, services, c }) =>
    c.body(await answerSync(services, viewer, input), 200, { 'Content-Type': 'application/json' }),
  ),

  route(events, async ({ viewer, services: { db, wakeups }, c }) => {
    const households = await householdsOf(db, viewer.id);
    c.header('X-Accel-Buffering', 'no');
    return streamSSE(c, async (stream) => {
      const wake = () => void stream.writeSSE({ event: 'sync', data: '{}' });
      const alert = () => void stream.writeSSE({ event: 'alerts', data: '{}' });
      const heartbeat = setInterval(() => void stream.write(':\n\n'), HEARTBEAT_MS);
      const end = () => stream.abort();
      const ended = new Promise<void>((resolve) => stream.onAbort(resolve));
      for (const { id } of households) wakeups.on(id, wake);
      wakeups.on(viewer.signInId, end).on(viewer.id, alert);
      // The first event covers whatever changed while the app was not listening.
      wake();
      await ended;
      clearInterval(heartbeat);
      for (const { id } of households) wakeups.off(id, wake);
      wakeups.off(viewer.signInId, end).off(viewer.id, alert);
    });
  }),
];
