import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { signInAt } from '../support/sign-in';

/** Server processes that start together, behind a balancer that sends each request to the next. */
export async function startCluster(count, settings, smtp) {
  const start = () =>
    startServerProcess('.', {
      DOGLIFE_CODES_PER_CLIENT_HOUR: '100000',
      DOGLIFE_LOG: 'problems',
      ...smtp.settings,
      ...settings,
    });
  const processes = await Promise.all(Array.from({ length: count }, start));
  let turn = 0;
  const [uploaded, forgotten] = [[], []];
  async function forward(path, init) {
    const acknowledged = new Set(uploaded);
    const response = await fetch(processes[turn++ % count].url + path, init);
    if (!response.ok) return response;
    if (init?.method === 'PUT' && path.startsWith('/api/photos/')) uploaded.push(path.slice(-36));
    if (path === '/api/sync') {
      const { restored, missingPhotoIds } = await response.clone().json();
      forgotten.push(...restored, ...missingPhotoIds.filter((id) => acknowledged.has(id)));
    }
    return response;
  }
  const remote = { url: '', fetch: forward };
  const close = () => Promise.all(processes.map((each) => each.close()));
  onTestFinished(close);
  return {
    processes,
    remote,
    /** Households and photos that were asked for again after they had been acknowledged. */
    forgotten,
    signIn: (email = `${randomUUID()}@example.com`) => signInAt(remote, email, smtp.codeFor),
    async killAndRestart(index) {
      await processes[index].close('SIGKILL');
      processes[index] = await start();
    },
  };
}
