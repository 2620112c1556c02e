// Runs a command with DOGLIFE_TEST_DATABASE_URL set to a throw-away PostgreSQL on loopback.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.mjs';

const postgres = await startPostgres();
// An interrupt ends the command; this process stays to stop the server.
process.on('SIGINT', () => undefined);
const [command, ...words] = process.argv.slice(2);
process.exitCode =
  spawnSync(command, words, {
    env: { ...process.env, DOGLIFE_TEST_DATABASE_URL: postgres.url },
    stdio: 'inherit',
  }).status ?? 1;
await postgres.close();
