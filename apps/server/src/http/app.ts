import { Hono } from 'hono';
import { routePath } from 'hono/route';
import { isDiskFull } from '../db/dialect';
import { traceOf } from '../log';
import type { Services } from '../services';
import type { Observer } from './observe';
import { notFound, Refusal } from './refusal';
import { ROUTES } from './routes';
import { serveWebApp } from './web';

export function createApp(services: Services, observer: Observer): Hono {
  const app = new Hono();
  app.use(async (c, next) => {
    const start = performance.now();
    await next();
    observer.answered(c, performance.now() - start);
  });
  for (const route of ROUTES) route.mount(app, services);
  app.all('/api/*', (c) => notFound().answer(c));
  if (services.config.DOGLIFE_WEB_DIR) serveWebApp(app, services.config.DOGLIFE_WEB_DIR);
  app.notFound((c) => notFound().answer(c));

  app.onError((error, c) => {
    services.log.error({ route: routePath(c), ...traceOf(error) }, 'request failed');
    const refusal = isDiskFull(error)
      ? new Refusal(507, 'server-full', 'The server has no space left. Nothing was saved.')
      : new Refusal(500, 'server-error', 'Something went wrong on the server. Try again later.');
    return refusal.answer(c);
  });
  return app;
}
