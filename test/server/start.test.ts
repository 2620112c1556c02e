import { once } from 'node:events';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../apps/server/src/config';
import { openSqlite } from '../../apps/server/src/db/dialect';
import { migrate } from '../../apps/server/src/db/migrate';
import { serve } from '../../apps/server/src/serve';
import { must } from '../../packages/journal/test/support/device';
import { scratchFolder } from '../support/folders';
import { ownerWithDog } from '../support/requests';
import { startServer } from '../support/server';
import { withPhoto } from '../support/social';

function start(settings, print = () => undefined) {
  const config = readConfig({ PORT: '0', DOGLIFE_DATA_DIR: scratchFolder(), ...settings });
  return serve(must(config), { now: Date.now, print });
}

test.each([
  [{ PORT: 'eighty' }, /^PORT: Set it to a whole number/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM: Set the sender/],
  [{ SMTP_URL: 'smtp://a:b#c@localhost', MAIL_FROM: 'a@b' }, /^SMTP_URL: .*percent-encoded/],
  [{ DOGLIFE_WORD_LIST: '.' }, /^DOGLIFE_WORD_LIST: Name a text file/],
  [{ DOGLIFE_TILE_URL: 'https://localhost/{z}.png' }, /^DOGLIFE_TILE_URL: /],
  [{ DOGLIFE_TILE_URL: 'https://지도/{z}/{x}/{y}' }, /^DOGLIFE_TILE_URL: /],
  [{ S3_ACCESS_KEY_ID: 'key' }, /^S3_URL: Name the bucket/],
  [{ S3_URL: 'http://127.0.0.1/a' }, /^S3_ACCESS_KEY_ID: .*\nS3_SECRET_.*\nDOGLIFE_SECRET: /],
])('the wrong setting in %j is named, with its remedy', (settings, problem) => {
  expect(readConfig(settings).problem).toMatch(problem);
});

test('an empty setting counts as unset', () => {
  expect(readConfig({ PORT: '' }).value.PORT).toBe(8787);
});

test('a port that is in use is named', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  await expect(start({ PORT: String(other.address().port) })).rejects.toThrow(/^PORT: Choose/);
});

test('an empty secret.key signs nothing', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'secret.key'), '');
  await expect(start({ DOGLIFE_DATA_DIR: folder })).rejects.toThrow(
    /^DOGLIFE_DATA_DIR: .*secret\.key/,
  );
});

test("a photo store that is not the database's stops the start", async () => {
  const folder = scratchFolder();
  const server = await startServer({ DOGLIFE_DATA_DIR: folder, DATABASE_URL: '' });
  const owner = await ownerWithDog(server);
  await withPhoto(owner, (photo) => owner.entry({ photos: [photo] }));
  await server.close();
  await (await start({ DOGLIFE_DATA_DIR: folder })).close();

  renameSync(join(folder, 'photos'), join(folder, 'elsewhere'));
  mkdirSync(join(folder, 'photos'));
  await expect(start({ DOGLIFE_DATA_DIR: folder })).rejects.toThrow(
    /^DOGLIFE_DATA_DIR: .*photos are not there/,
  );
});

test('a wrong mail password stops the start, and a mail server that is busy does not', async () => {
  let isBusy = false;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) => done(isBusy && Object.assign(new Error('Busy'), { responseCode: 421 })),
    onAuth: (_auth, _session, done) => done(new Error('Wrong')),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const settings = {
    SMTP_URL: `smtp://mina:wrong@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'hello@example.com',
  };
  await expect(start(settings)).rejects.toThrow('SMTP_URL: Check its user and password.');

  isBusy = true;
  const lines = [];
  await (await start(settings, (line) => lines.push(line))).close();
  expect(lines).toEqual([expect.stringContaining('SMTP_URL')]);
});

test('on SQLite, a migration that was run but not noted runs again', async () => {
  const db = openSqlite(join(scratchFolder(), 'doglife.sqlite'));
  onTestFinished(() => db.destroy());
  await sql`CREATE TABLE kysely_migration (name text CHECK (false), timestamp text)`.execute(db);
  await expect(migrate(db)).rejects.toThrow('CHECK constraint');
  await sql`DROP TABLE kysely_migration`.execute(db);
  await migrate(db);
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
});
