import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { getStorage } from '@doglife/domain/api/account';
import { signOut } from '@doglife/domain/api/auth';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/folders';
import { startCluster } from './cluster';
import { startShared } from './services';

/** What the command says as it fails. */
async function complaintOf(words, settings) {
  const env = { PORT: '0', DOGLIFE_DATA_DIR: scratchFolder(), ...settings };
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    ['dist/doglife.js', ...words.split(' ')],
    { env, timeout: 60_000 },
  ).catch((error) => error);
  expect(code).toBe(1);
  return stderr;
}

test('a command with the wrong data folder says so, and makes no database there', async () => {
  const folder = scratchFolder();
  for (const words of [`backup ${folder}`, 'suspend a@example.com', 'moderator add a@example.com'])
    expect(await complaintOf(words, { DOGLIFE_DATA_DIR: folder })).toMatch(
      /^DOGLIFE_DATA_DIR: There is no/,
    );
  expect(readdirSync(folder)).toEqual([]);
});

test('a wrong setting stops the start with its name, and a service that hangs does not stop the end', async () => {
  const { s3, smtp, settings } = await startShared();
  for (const [wrong, complaint] of [
    [{ DATABASE_URL: `${settings.DATABASE_URL}x` }, /^DATABASE_URL: Check/],
    [{ S3_SECRET_ACCESS_KEY: 'wrong' }, /^S3_URL: Check/],
    [{ S3_ACCESS_KEY_ID: 'reader' }, /^S3_URL: Let this server write/],
    [{ DOGLIFE_WEB_DIR: 'nowhere' }, /^DOGLIFE_WEB_DIR: Name/],
    [{ HOST: '192.0.2.1' }, /^HOST: Name/],
  ])
    expect(await complaintOf('serve', { ...settings, ...wrong })).toMatch(complaint);

  const cluster = await startCluster(1, { ...settings, DOGLIFE_DATA_DIR: scratchFolder() }, smtp);
  const { api } = await cluster.signIn();
  s3.freeze();
  void api.call(signOut, {});
  await expect
    .poll(() => api.call(getStorage, {}), { timeout: 10_000 })
    .toMatchObject({ ok: false });
  const start = performance.now();
  await cluster.processes[0].close('SIGTERM');
  expect(performance.now() - start, 'well before the request to S3 times out').toBeLessThan(15_000);
});
