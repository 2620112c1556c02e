import { setTimeout as sleep } from 'node:timers/promises';
import { requestCode } from '@doglife/domain/api/auth';
import { callServer } from '@doglife/journal/api/client';
import { editEntry } from '@doglife/journal/entries/entries';
import { getRecord } from '@doglife/journal/records/read';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { scratchFolder } from '../support/folders';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  phoneOf,
  recordsOf,
  syncInOrder,
} from '../support/journals';
import { seeded } from '../sync/simulation/random';
import { startCluster } from './cluster';
import { startShared, startSmtp } from './services';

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
  // A kill seldom falls between a commit and its answer, so some answers are also lost on the way.
  const forward = cluster.remote.fetch;
  cluster.remote.fetch = async (path, init) => {
    const response = await forward(path, init);
    if (response.ok && !isOver && random.chance(10)) throw new Error('The answer was lost.');
    return response;
  };
  const living = homes.flatMap(({ phones, dogId, written }) =>
    phones.map(async (phone) => {
      for (let id, step = 0; !isOver; step++) {
        const text = `${phone.userId} ${step}`;
        if (id && written.get(id).changes < 10 && random.chance(40)) {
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
  // Phones send again whatever a server has lost, which would hide the loss from the checks above.
  expect(cluster.forgotten).toEqual([]);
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
  for (const { url } of cluster.processes)
    expect((await fetch(`${url}/readyz`)).status, 'no outage ended a process').toBe(200);
});

test('one process on SQLite loses nothing through kills', async () => {
  const cluster = await startCluster(1, { DOGLIFE_DATA_DIR: scratchFolder() }, await startSmtp());
  await liveThrough(cluster, (random) => killRepeatedly(cluster, random, 10));
});
