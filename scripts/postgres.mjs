import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.mjs';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const bin = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';
// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres(settings = '') {
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  const folder = mkdtempSync(join(tmpdir(), 'doglife-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program, ...flags) =>
    promisify(execFile)(join(bin, program), ['-D', join(folder, 'data'), ...flags], {
      ...user,
      cwd: folder,
    });
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-w',
      '-l',
      'log',
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} ${settings}`,
    );
  /** As in a crash: there is no checkpoint, and the next start recovers from the log. */
  const kill = () => run('pg_ctl', 'stop', '-m', 'immediate');
  await run('initdb', '-U', 'doglife', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://doglife@127.0.0.1:${port}/postgres`,
    start,
    kill,
    close: () => kill().finally(() => rmSync(folder, { recursive: true })),
  };
}
