import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { backUp } from '../../apps/server/src/backup/back-up';
import { restore } from '../../apps/server/src/backup/restore';
import { readConfig } from '../../apps/server/src/config';
import { serve } from '../../apps/server/src/serve';
import { must } from '../../packages/journal/test/support/device';
import { startPushService } from './push-service';
import { signInAt } from './sign-in';

/** One for all the servers of a test file: the SDK reads its address once. */
export const pushService = await startPushService();
process.env.EXPO_BASE_URL = pushService.url;

async function onPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The real server on a free loopback port, with a database of its own and a clock to move. */
export async function startServer(
  settings = {},
  postgresUrl = process.env.DOGLIFE_TEST_DATABASE_URL,
) {
  const dataDir = mkdtempSync(join(tmpdir(), 'doglife-'));
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await onPostgres(postgresUrl, `CREATE DATABASE ${database}`);
  const config = readConfig({
    PORT: '0',
    DOGLIFE_TILE_URL: 'off',
    DOGLIFE_DATA_DIR: dataDir,
    DATABASE_URL: postgresUrl && new URL(database, postgresUrl).href,
    ...settings,
  });
  const clock = { aheadMs: 0 };
  const lines = [];
  const running = await serve(must(config), {
    now: () => Date.now() + clock.aheadMs,
    print: (line) => lines.push(line),
  });
  const { db } = running.services;
  const remote = { url: running.url, fetch };
  const codeFor = (email) =>
    lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
  const tableNames = async () => (await db.introspection.getTables()).map(({ name }) => name);
  const dump = async () =>
    Object.fromEntries(
      await Promise.all(
        (await tableNames()).map(async (name) => [
          name,
          await db.selectFrom(name).selectAll().execute(),
        ]),
      ),
    );

  return {
    ...running,
    remote,
    dataDir,
    clock,
    lines,
    codeFor,
    dump,

    signIn: (email = `${randomUUID()}@example.com`) => signInAt(remote, email, codeFor),

    /** The function that it returns puts the backup back. */
    async backUp() {
      const folder = join(dataDir, `backup-${randomUUID()}`);
      must(await backUp(running.services, folder));
      return async () => void must(await restore(running.services, folder, { replace: true }));
    },

    async close() {
      await running.close();
      if (postgresUrl) await onPostgres(postgresUrl, `DROP DATABASE ${database} WITH (FORCE)`);
      rmSync(dataDir, { recursive: true });
    },
  };
}
