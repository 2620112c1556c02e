import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { deleteAccount } from '@doglife/domain/api/account';
import { registerPushToken } from '@doglife/domain/api/alerts';
import { requestCode, signOut, verifyCode } from '@doglife/domain/api/auth';
import { callServer, createApi } from '@doglife/journal/api/client';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { startPostgres } from '../../scripts/postgres.mjs';
import { members } from '../support/community';
import { scratchFolder } from '../support/folders';
import { newDog, newEntry, newPhoto, phoneOf, syncInOrder, textsOf } from '../support/journals';
import { ownerWithDog, refusalsOf, syncAs } from '../support/requests';
import { startCluster } from './cluster';
import { startShared, startSmtp } from './services';

const SOON = { timeout: 30_000 };

/** They start together on an empty database and one folder, so they race to migrate and to make the secret. */
async function threeProcesses() {
  const [postgres, smtp] = [await startPostgres(), await startSmtp()];
  onTestFinished(postgres.close);
  const settings = { DATABASE_URL: postgres.url, DOGLIFE_DATA_DIR: scratchFolder() };
  const cluster = await startCluster(3, settings, smtp);
  /** The owner as each process's own client. */
  const atEach = (owner) =>
    cluster.processes.map(({ url }) => ({
      api: createApi({ url, fetch }, owner.account.id, owner.store),
    }));
  return { cluster, postgres, smtp, atEach };
}

test('a code sent 40 times at once signs in once, and guessing is locked out across processes', async () => {
  const {
    cluster: { remote },
    smtp,
  } = await threeProcesses();
  const codesOf = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, call))).map(
      ({ problem }) => problem?.code ?? 'ok',
    );
  const count = (codes, code) => codes.filter((each) => each === code).length;
  const email = 'mina@example.com';
  const ask = () => callServer(remote, requestCode, { email });
  const verify = (code) => callServer(remote, verifyCode, { email, code });
  must(await ask());
  expect(count(await codesOf(40, () => verify(smtp.codeFor(email))), 'ok')).toBe(1);
  expect(count(await codesOf(20, ask), 'ok'), 'ten codes an hour in all').toBe(9);
  const guesses = await codesOf(40, () =>
    verify(smtp.codeFor(email) === '000000' ? '111111' : '000000'),
  );
  expect([count(guesses, 'wrong-code'), count(guesses, 'too-many-tries')]).toEqual([10, 30]);
  expect((await verify(smtp.codeFor(email))).problem.code).toBe('too-many-tries');
});

test('live updates and sign-outs cross processes, also after PostgreSQL restarts', async () => {
  const { cluster, postgres, atEach } = await threeProcesses();
  const owner = await ownerWithDog(cluster);
  const [here, there] = atEach(owner);
  for (const end of [
    () => postgres.kill().then(postgres.start),
    async () => must(await there.api.call(signOut, {})),
  ]) {
    const events = [];
    let isListening = true;
    void here.api
      .listen((name) => events.push(name), new AbortController().signal)
      .then(() => (isListening = false));
    await expect.poll(() => events, SOON).toEqual(['sync']);
    await syncAs(there, [owner.entry()]);
    await expect.poll(() => events, SOON).toEqual(['sync', 'sync']);
    await end();
    await expect.poll(() => isListening, SOON).toBe(false);
  }
  expect((await here.api.downloadPhoto(randomUUID(), 'small')).problem.code).toBe('signed-out');
});

test('each queued push is sent once, by whichever process', async () => {
  const { cluster } = await threeProcesses();
  const [commenter, ...authors] = await members(cluster, 21);
  const tokens = authors.map(({ account }) => `ExpoPushToken[${account.id}]`);
  await Promise.all(
    authors.map(async (author, index) => {
      await author.ask(registerPushToken, { token: tokens[index], language: 'en' });
      await commenter.comment(await author.post());
    }),
  );
  const sent = () =>
    cluster.processes.flatMap(({ pushService }) => pushService.sent.map(({ to }) => to));
  await expect.poll(() => new Set(sent()), SOON).toEqual(new Set(tokens));
  expect(sent()).toHaveLength(tokens.length);
});

test('a process that freezes in a transaction does not keep the household locked', async () => {
  const { cluster, postgres, atEach } = await threeProcesses();
  const owner = await ownerWithDog(cluster);
  const [frozen, other] = atEach(owner);
  const holder = new pg.Client(postgres.url);
  await holder.connect();
  await holder.query('BEGIN; SELECT * FROM households FOR UPDATE');
  const cutOff = syncAs(frozen, [owner.entry({ text: 'Cut off' })]).catch(() => 'failed');
  const waiters = async () =>
    (await holder.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount;
  await expect.poll(waiters, SOON).toBe(1);
  const { pid } = cluster.processes[0];
  process.kill(pid, 'SIGSTOP');
  await holder.end();

  const written = refusalsOf(other, owner.entry({ text: 'Kept' }));
  expect(await written.finally(() => process.kill(pid, 'SIGCONT'))).toEqual([null]);
  expect(await cutOff).toBe('failed');
  expect((await syncAs(frozen)).rows.flatMap(({ fields }) => fields.text ?? [])).toEqual(['Kept']);
});

test('a backup moves from one machine to several and back, and phones bring what it lacked', async () => {
  const { smtp, settings } = await startShared();
  const data = scratchFolder();
  const single = await startCluster(
    1,
    { DOGLIFE_DATA_DIR: data, DOGLIFE_SECRET: settings.DOGLIFE_SECRET },
    smtp,
  );
  const [phone, gone] = [await phoneOf(single), await phoneOf(single)];
  const [dogId, photo] = [await newDog(phone), await newPhoto(phone)];
  await newEntry(phone, dogId, 'On one machine', { photos: [photo] });
  await syncInOrder(phone);
  const [first, second] = [join(scratchFolder(), 'first'), join(scratchFolder(), 'second')];
  single.processes[0].doglife('backup', first);

  const cluster = await startCluster(3, settings, smtp);
  const { processes } = cluster;
  expect(
    processes[0].doglife('restore', first, '--privacy-log', join(data, 'privacy-log')),
  ).toContain('verified 2 accounts, 2 records and 1 photos');
  const moved = await phoneOf(cluster, phone.email);
  await syncInOrder(moved);
  must(await moved.api.downloadPhoto(photo.id, 'full'));

  processes[1].doglife('backup', second);
  await newEntry(moved, dogId, 'After the backup');
  await syncInOrder(moved);
  must(await (await cluster.signIn(gone.email)).api.call(deleteAccount, { successors: {} }));
  expect(processes[2].doglife('restore', second, '--replace')).toContain('Replayed 1 ');
  expect((await cluster.signIn(gone.email)).account.id).not.toBe(gone.userId);
  const fresh = await phoneOf(cluster, phone.email);
  await syncInOrder(moved, fresh);
  expect(await textsOf(fresh)).toEqual(['After the backup', 'On one machine']);
  expect(cluster.forgotten).toEqual([moved.account.householdId]);

  single.processes[0].doglife('restore', second, '--replace', '--no-privacy-log');
  const back = await phoneOf(single, phone.email);
  await syncInOrder(back);
  expect(await textsOf(back)).toEqual(['On one machine']);
  must(await back.api.downloadPhoto(photo.id, 'small'));
});
