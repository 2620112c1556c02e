import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Config } from './config';
import { createApp } from './http/app';
import { openServices, type Surroundings } from './services';
import { startChores } from './chores';

/** Event streams never end by themselves, so open connections get this long and no longer. */
const CLOSE_GRACE_MS = 1000;

export async function serve(config: Config, surroundings: Surroundings) {
  const services = await openServices(config, surroundings);
  const app = createApp(services);
  const server = createAdaptorServer({ fetch: app.fetch, overrideGlobalObjects: false }) as Server;
  server.listen(config.PORT, config.HOST);
  await once(server, 'listening');

  const chores = startChores(services);
  const { address, port } = server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return {
    app,
    services,
    chores,
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    async close(): Promise<void> {
      const timer = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
      await chores.stop();
      await services.db.destroy();
    },
  };
}
