// Runs a command with DOGLIFE_TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const bin = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;

const folder = mkdtempSync(join(tmpdir(), 'doglife-postgres-'));
if (user) chownSync(folder, user.uid, user.gid);
const postgres = (program, ...flags) =>
  execFileSync(join(bin, program), ['-D', join(folder, 'data'), ...flags], {
    ...user,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const probe = createServer().listen(0, '127.0.0.1');
await once(probe, 'listening');
const { port } = probe.address();
await once(probe.close(), 'close');

postgres('initdb', '-U', 'doglife', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
postgres('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
// An interrupt ends the command; this process stays to stop the server.
process.on('SIGINT', () => undefined);
const [command, ...words] = process.argv.slice(2);
const env = {
  ...process.env,
  DOGLIFE_TEST_DATABASE_URL: `postgres://doglife@127.0.0.1:${port}/postgres`,
};
process.exitCode = spawnSync(command, words, { env, stdio: 'inherit' }).status ?? 1;
postgres('pg_ctl', 'stop', '-m', 'immediate');
rmSync(folder, { recursive: true });
