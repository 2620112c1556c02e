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
  const remote = {
    url: '',
    fetch: (path, init) => fetch(processes[turn++ % count].url + path, init),
  };
  const close = () => Promise.all(processes.map((each) => each.close()));
  onTestFinished(close);
  return {
    processes,
    remote,
    close,
    signIn: (email = `${randomUUID()}@example.com`) => signInAt(remote, email, smtp.codeFor),
    async killAndRestart(index) {
      await processes[index].close('SIGKILL');
      processes[index] = await start();
    },
  };
}
