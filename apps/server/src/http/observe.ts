import { createServer } from 'node:http';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../services';

/** Requests are told by their route's pattern, which holds no id. */
export function createObserver({ config, db, log }: Services) {
  const registry = new Registry();
  const seconds = new Histogram({
    name: 'doglife_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  new Gauge({
    name: 'doglife_waiting_jobs',
    help: 'Rows in each queue of background work',
    labelNames: ['queue'],
    registers: [registry],
    async collect() {
      for (const queue of [
        'push_queue',
        'discarded_photos',
        'unlogged_decisions',
        'erasures',
      ] as const) {
        const { count } = await db
          .selectFrom(queue)
          .select((eb) => eb.fn.countAll<number>().as('count'))
          .executeTakeFirstOrThrow();
        this.set({ queue }, count);
      }
    },
  });
  // Where sign-in codes are read from the terminal, a line for each request would bury them.
  const logsRequests =
    (config.DOGLIFE_LOG ?? (config.SMTP_URL ? 'requests' : 'problems')) === 'requests';

  return {
    answered(c: Context, ms: number) {
      const labels = { method: c.req.method, route: routePath(c), status: c.res.status };
      if (config.DOGLIFE_METRICS_PORT) seconds.observe(labels, ms / 1000);
      if (logsRequests) log.info({ ...labels, ms: Math.round(ms) }, 'request');
    },
    /** For a port of its own, so that no proxy in front of the app can expose it. */
    metricsServer() {
      collectDefaultMetrics({ register: registry });
      return createServer((_, response) => {
        registry.metrics().then(
          (text) => response.setHeader('Content-Type', registry.contentType).end(text),
          () => response.writeHead(503).end(),
        );
      });
    },
  };
}

export type Observer = ReturnType<typeof createObserver>;
