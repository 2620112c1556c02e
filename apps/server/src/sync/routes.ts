import { events, sync } from '@doglife/domain/api/sync';
import { streamSSE } from 'hono/streaming';
import { JSON_TYPE, route } from '../http/route';
import { sendEvents } from './events';
import { answerSync } from './sync';

export const syncRoutes = [
  route(sync, async ({ input, viewer, services, c }) =>
    c.body(await answerSync(services, viewer, input), 200, JSON_TYPE),
  ),

  route(events, ({ viewer, services, c }) => {
    c.header('X-Accel-Buffering', 'no');
    return Promise.resolve(streamSSE(c, (stream) => sendEvents(services, viewer, stream)));
  }),
];
