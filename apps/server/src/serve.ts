import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { replayDecisions } from './backup/replay';
import { checkMail, checkStore } from './check-services';
import { startChores } from './chores';
import { type Config, settingError } from './config';
import { createApp } from './http/app';
import { securityHeaders } from './http/headers';
import { createObserver } from './http/observe';
import { closeServices, openServices, type Surroundings } from './services';

/** How long requests under way may take to finish. Container runtimes kill after 10 s. */
export const CLOSE_GRACE_MS = 8000;
/** Longer than load balancers keep an idle connection, or one would be closed under a request. */
const KEEP_ALIVE_MS = 65_000;
/** Frees what a vanished phone holds, such as a turn to upload. Event streams beat more often. */
const SILENCE_MS = 45_000;

/** An upload that waits for its turn is silent only because it is not being read. */
function endSilence(socket: Socket) {
  if (socket.isPaused() && socket.writableLength === 0) socket.setTimeout(SILENCE_MS);
  else socket.destroy();
}

async function listen(server: Server, config: Config, prefix: '' | 'DOGLIFE_METRICS_') {
  const [port, host] = [`${prefix}PORT`, `${prefix}HOST`] as const;
  await once(server.listen(config[port], config[host]), 'listening').catch(
    (cause: NodeJS.ErrnoException) => {
      throw cause.code === 'EADDRINUSE' || cause.code === 'EACCES'
        ? settingError(port, 'Choose one that is free, and that this user may listen on.', cause)
        : settingError(host, 'Name an address of this machine, or 0.0.0.0 for all.', cause);
    },
  );
}

/** `ownsProcess` lets the HTTP library swap the global Request and Response for its faster ones. */
export async function serve(config: Config, surroundings: Surroundings, ownsProcess = false) {
  const services = await openServices(config, surroundings);
  await Promise.all([checkStore(services), checkMail(services)]);
  await replayDecisions(services);
  const observer = createObserver(services);
  const app = createApp(services, observer);
  const headers = securityHeaders(config);
  const answer = getRequestListener(app.fetch, { overrideGlobalObjects: ownsProcess });
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    (request, response) => void answer(request, response.setHeaders(headers)),
  ).setTimeout(SILENCE_MS, endSilence);
  await listen(server, config, '');
  const metrics = config.DOGLIFE_METRICS_PORT ? observer.metricsServer() : null;
  if (metrics) await listen(metrics, config, 'DOGLIFE_METRICS_');

  const chores = startChores(services);
  const { address, port } = server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return {
    app,
    services,
    chores,
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    /** Takes no new connection, ends the event streams, and lets the requests under way finish. */
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      metrics?.close().closeAllConnections();
      const idle = setInterval(() => {
        services.wakeups.emitHere('closing');
        server.closeIdleConnections();
      }, 20);
      const late = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
      await closed;
      clearInterval(idle);
      clearTimeout(late);
      await chores.stop();
      await closeServices(services);
    },
  };
}
