import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';

const HASHED = /[.-][0-9a-f]{32}\./;

/** Serves the browser app. Any address that is not a file is one of its screens. */
export function serveWebApp(app: Hono, root: string): void {
  app.get('*', (c, next) => {
    c.header(
      'Cache-Control',
      HASHED.test(c.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return next();
  });
  app.get('*', serveStatic({ root, precompressed: true }));
  const page = serveStatic({ root, path: 'index.html' });
  app.get('*', (c, next) => {
    c.header('Cache-Control', 'no-cache');
    return /\.\w+$/.test(c.req.path) ? next() : page(c, next);
  });
}
