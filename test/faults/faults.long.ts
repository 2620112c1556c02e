import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteAccount } from '@doglife/domain/api/account';
import { requestCode, signOut, verifyCode } from '@doglife/domain/api/auth';
import { callServer, createApi } from '@doglife/journal/api/client';
import { editEntry } from '@doglife/journal/entries/entries';
import { getRecord } from '@doglife/journal/records/read';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { expect, onTestFinished, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { startPostgres } from '../../scripts/postgres.mjs';
import { scratchFolder } from '../support/folders';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  phoneOf,
  recordsOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { seeded } from '../sync/simulation/random';
import { startCluster } from './cluster';
import { startS3, startSmtp } from './services';

async function startShared() {
  const [postgres, s3, smtp] = await Promise.all([startPostgres(), startS3(), startSmtp()]);
  onTestFinished(postgres.close);
  return { postgres, s3, smtp, settings: { DATABASE_URL: postgres.url, ...s3.settings } };
}

/** Fifty phones in 25 households write and sync for as long as `faults` runs. */
async function liveThrough(cluster, faults) {
  const random = seeded(8);
  const homes = [];
  for (let n = 0; n < 25; n++) {
    const phones = [await phoneOf(cluster), await phoneOf(cluster)];
    const dogId = await newDog(phones[0]);
    await joinHousehold(...phones);
    homes.push({ phones, dogId, written: new Map() });
  }
  let [isOver, failures] = [false, 0];
  const living = homes.flatMap(({ phones, dogId, written }) =>
    phones.map(async (phone) => {
      for (let id, step = 0; !isOver; step++) {
        const text = `${phone.userId} ${step}`;
        if (id && random.chance(40)) {
          must(await editEntry(phone, await getRecord(phone, 'entry', id), { text }));
          written.set(id, { text, otherTexts: [], changes: written.get(id).changes + 1 });
        } else {
          id = await newEntry(phone, dogId, text, {
            photos: random.chance(30) ? [await newPhoto(phone)] : [],
          });
          written.set(id, { text, otherTexts: [], changes: 1 });
        }
        if (!(await syncNow(phone)).ok) failures++;
        await sleep(random.below(1500));
      }
    }),
  );
  await faults(random).finally(() => (isOver = true));
  await Promise.all(living);
  expect(failures, 'the faults were felt').toBeGreaterThan(0);

  let [entries, photos] = [0, 0];
  for (const { phones, written } of homes) {
    // A phone that has never synced can show only what the server kept.
    const fresh = await phoneOf(cluster, phones[0].email);
    await expect
      .poll(() => syncInOrder(...phones, ...phones, fresh).then(() => true), { timeout: 60_000 })
      .toBe(true);
    const kept = await recordsOf(fresh, 'entry');
    for (const phone of phones)
      expect(await recordsOf(phone, 'entry'), 'phones converge').toEqual(kept);
    // A trail has a stamp for each change, so one that was applied twice would show.
    const stamps = new Map(
      (await fresh.all('SELECT id, length(trail) / 8 AS count FROM records')).map(
        ({ id, count }) => [id, count],
      ),
    );
    expect(
      new Map(
        kept.map(({ id, text, otherTexts }) => [id, { text, otherTexts, changes: stamps.get(id) }]),
      ),
    ).toEqual(written);
    for (const { id } of kept.flatMap((entry) => entry.photos)) {
      for (const size of ['small', 'medium', 'full']) must(await fresh.api.downloadPhoto(id, size));
      photos++;
    }
    entries += kept.length;
  }
  console.log(
    `${entries} entries and ${photos} photos were kept through ${failures} failed syncs.`,
  );
}

async function killRepeatedly(cluster, random, times) {
  for (let kill = 0; kill < times; kill++) {
    await sleep(300 + random.below(900));
    await cluster.killAndRestart(random.below(cluster.processes.length));
  }
}

test('three processes lose nothing through kills and outages of PostgreSQL, S3 and SMTP', async () => {
  const { postgres, s3, smtp, settings } = await startShared();
  const cluster = await startCluster(3, settings, smtp);
  await liveThrough(cluster, async (random) => {
    for (const service of [postgres, s3, smtp, postgres]) {
      await killRepeatedly(cluster, random, 2);
      await service.kill();
      if (service === smtp)
        expect(
          (await callServer(cluster.remote, requestCode, { email: 'late@example.com' })).problem
            .code,
        ).toBe('mail-failed');
      if (service === postgres) expect((await cluster.remote.fetch('/readyz')).status).toBe(503);
      await sleep(2000);
      await service.start();
    }
    await sleep(2000);
  });
});

test('one process on SQLite loses nothing through kills', async () => {
  const cluster = await startCluster(1, { DOGLIFE_DATA_DIR: scratchFolder() }, await startSmtp());
  await liveThrough(cluster, (random) => killRepeatedly(cluster, random, 10));
});

test('codes, limits, sign-outs and live updates hold across processes, and a backup moves between setups', async () => {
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
  const { remote, processes } = cluster;
  expect(
    processes[0].doglife('restore', first, '--privacy-log', join(data, 'privacy-log')),
  ).toContain('verified 2 accounts, 2 records and 1 photos');
  const moved = await phoneOf(cluster, phone.email);
  await syncInOrder(moved);
  must(await moved.api.downloadPhoto(photo.id, 'full'));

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

  const { account, store } = await cluster.signIn(phone.email);
  const [here, there] = processes.map(({ url }) => createApi({ url, fetch }, account.id, store));
  const events = [];
  const listening = here.listen((name) => events.push(name), new AbortController().signal);
  await expect.poll(() => events, { timeout: 10_000 }).toEqual(['sync']);
  await newEntry(moved, dogId, 'On several');
  must(await syncNow({ ...moved, api: there }));
  await expect.poll(() => events, { timeout: 10_000 }).toEqual(['sync', 'sync']);
  must(await there.call(signOut, {}));
  await listening;
  expect((await here.downloadPhoto(photo.id, 'small')).problem.code).toBe('signed-out');

  processes[1].doglife('backup', second);
  await newEntry(moved, dogId, 'After the backup');
  await syncInOrder(moved);
  must(await (await cluster.signIn(gone.email)).api.call(deleteAccount, { successors: {} }));
  expect(processes[2].doglife('restore', second, '--replace')).toContain('Replayed 1 ');
  expect((await cluster.signIn(gone.email)).account.id).not.toBe(gone.userId);
  const fresh = await phoneOf(cluster, phone.email);
  await syncInOrder(moved, fresh);
  expect(await textsOf(fresh)).toEqual(['After the backup', 'On one machine', 'On several']);

  single.processes[0].doglife('restore', second, '--replace', '--no-privacy-log');
  const back = await phoneOf(single, phone.email);
  await syncInOrder(back);
  expect(await textsOf(back)).toEqual(['On one machine', 'On several']);
  must(await back.api.downloadPhoto(photo.id, 'small'));
});
