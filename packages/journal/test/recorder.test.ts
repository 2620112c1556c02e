import { writeGpx } from '@doglife/domain/walks/gpx';
import { measureWalk } from '@doglife/domain/walks/meter';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { route } from '../../domain/test/support/routes';
import { deleteDog } from '../src/dogs/delete-dog';
import { addDog } from '../src/dogs/dogs';
import { getRecord } from '../src/records/read';
import { listWalks } from '../src/walks/history';
import { importGpx } from '../src/walks/import-gpx';
import { readLiveFixes } from '../src/walks/live-walk';
import { openRecorder } from '../src/walks/recorder';
import { readTrack, roundFix } from '../src/walks/tracks';
import { deleteWalk, readOuting, trimWalk } from '../src/walks/walks';
import { must, openTestJournal, someAccount, sqliteDriver } from './support/device';

const startedAt = Date.UTC(2026, 4, 1, 3);

async function walker() {
  const [disk, account] = [sqliteDriver(), someAccount()];
  const phone = { disk, now: startedAt, stepsLeft: Infinity, work: 0 };
  const mortal =
    (step) =>
    async (...values) => {
      if (--phone.stepsLeft < 0) throw new Error('Killed');
      const result = await step(...values);
      phone.work += 1 + (result?.length ?? 0);
      return result;
    };
  phone.launch = async () => {
    phone.stepsLeft = Infinity;
    if (disk.db.inTransaction) disk.db.exec('ROLLBACK');
    phone.journal = await openTestJournal(
      { driver: { exec: mortal(disk.exec), query: mortal(disk.query) }, now: () => phone.now },
      account,
    );
    phone.recorder = await openRecorder(phone.journal, (walk) => (phone.walk = walk));
  };
  phone.deliver = (fixes) => {
    phone.now = Math.max(phone.now, ...fixes.map(({ t }) => t));
    return phone.recorder.addFixes(fixes);
  };
  phone.finish = async (dogIds) =>
    getRecord(phone.journal, 'walk', must(await phone.recorder.finish(dogIds)));
  await phone.launch();
  phone.dogId = must(await addDog(phone.journal, { name: 'Bori', breed: 'mixed', sex: 'f' }));
  await phone.recorder.start([phone.dogId]);
  return phone;
}

test('killed at any step, running or paused, a walk comes back paused with every delivered fix', async () => {
  const { fixes } = route({ startedAt, stepSeconds: 5, jitterM: 1 }).go(300, 200).track();
  await fc.assert(
    fc.asyncProperty(fc.nat(260), fc.nat(60), async (steps, pauseAt) => {
      const phone = await walker();
      const delivered = [];
      let aliveAt = startedAt;
      phone.stepsLeft = steps;
      try {
        for (const [index, fix] of fixes.entries()) {
          await phone.deliver([fix]);
          if (phone.stepsLeft < 0) throw new Error('Killed');
          delivered.push(roundFix(fix));
          aliveAt = fix.t;
          if (index === pauseAt) break;
        }
        await phone.recorder.pause();
      } catch (error) {
        if (error.message !== 'Killed') throw error;
      }
      phone.now += 3_600_000;
      await phone.launch();
      expect(await readLiveFixes(phone.journal)).toEqual(delivered);
      expect(phone.walk).toMatchObject({ isPaused: true, isInterrupted: true });
      const { distanceM, activeSeconds } = measureWalk({
        startedAt,
        endedAt: aliveAt,
        pauses: [],
        fixes: delivered,
      });
      expect(await phone.finish()).toMatchObject({ distanceM, activeSeconds, endedAt: aliveAt });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a kill during Finish leaves the live walk or the saved one, never both or neither', async () => {
  for (let steps = 0, saved = 0; saved === 0; steps++) {
    const phone = await walker();
    phone.stepsLeft = steps;
    await phone.recorder.finish().catch(() => undefined);
    await phone.launch();
    saved = (await listWalks(phone.journal)).moments.length;
    expect(saved + (phone.walk ? 1 : 0)).toBe(1);
  }
});

test('the live figures are the saved ones, in whatever order batches arrive', async () => {
  const { fixes, endedAt } = route({ startedAt, stepSeconds: 5, jitterM: 2 }).go(300, 200).track();
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([0, 5, 10, 20, 30, 30], { minLength: 6 }),
      async (starts) => {
        const phone = await walker();
        await Promise.all(starts.map((start) => phone.deliver(fixes.slice(start, start + 11))));
        const { distanceM } = measureWalk({
          startedAt,
          endedAt,
          pauses: [],
          fixes: fixes.map(roundFix),
        });
        expect([phone.walk.measure.distanceM, (await phone.finish()).distanceM]).toEqual([
          distanceM,
          distanceM,
        ]);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('a fix takes the same statements and rows in the third hour as in the first minute', async () => {
  const phone = await walker();
  const { fixes } = route({ startedAt }).go(12_000, 10_000).track();
  const workOf = async (index) => {
    phone.work = 0;
    await phone.deliver([fixes[index]]);
    return phone.work;
  };
  await phone.deliver(fixes.slice(0, 30));
  const early = await workOf(30);
  await phone.deliver(fixes.slice(31, 10_000));
  expect(await workOf(10_000)).toBe(early);
});

test('marks become care records with no position, and trimming and deleting take theirs along', async () => {
  const phone = await walker();
  const { fixes } = route({ startedAt }).go(1000, 600).track();
  await phone.deliver(fixes.slice(0, 100));
  await phone.recorder.mark('pee', phone.dogId);
  await phone.deliver(fixes.slice(100));
  for (const type of ['poop', 'pee']) await phone.recorder.mark(type, phone.dogId);
  await phone.recorder.undoMark();
  const walk = await phone.finish();
  const marks = async () =>
    (await readOuting(phone.journal, walk.outingId)).marks.map(({ type }) => type);
  expect(await marks()).toEqual(['pee', 'poop']);
  expect(JSON.stringify(await phone.journal.all('SELECT * FROM outbox'))).not.toMatch(
    /37\.5|lat|lng/,
  );

  must(await trimWalk(phone.journal, walk, { startedAt, endedAt: startedAt + 300_000 }));
  expect(await getRecord(phone.journal, 'walk', walk.id)).toMatchObject({
    distanceM: 500,
    activeSeconds: 300,
  });
  expect((await readTrack(phone.journal, walk.outingId)).fixes).toHaveLength(301);
  expect(await marks()).toEqual(['pee']);
  must(await deleteWalk(phone.journal, walk.outingId));
  expect([await marks(), await readTrack(phone.journal, walk.outingId)]).toEqual([[], null]);
});

test('a walk whose dog was deleted meanwhile is kept until it has another', async () => {
  const phone = await walker();
  await phone.deliver(route({ startedAt }).go(100, 100).track().fixes);
  await deleteDog(phone.journal, phone.dogId);
  expect((await phone.recorder.finish()).problem.code).toBe('no-dog');
  const coco = must(await addDog(phone.journal, { name: 'Coco', breed: 'mixed', sex: 'm' }));
  expect(await phone.finish([coco])).toMatchObject({ dogIds: [coco], distanceM: 100 });
});

test('a walk exported and imported keeps its totals, and importing twice adds nothing', async () => {
  const phone = await walker();
  const { fixes } = route({ startedAt: startedAt + 7000, accuracyM: 7.3, jitterM: 2 })
    .go(400, 300)
    .go(0, 100)
    .go(400, 300)
    .track();
  await phone.deliver(fixes.slice(0, 200));
  await phone.recorder.pause();
  await phone.deliver(fixes.slice(200, 250));
  await phone.recorder.resume();
  await phone.deliver(fixes.slice(250));
  phone.now += 9000;
  const { outingId, date, at, endedAt, distanceM, activeSeconds, sniffSeconds } =
    await phone.finish();
  const file = writeGpx(await readTrack(phone.journal, outingId), { date, name: 'Bori' });

  const other = await walker();
  must(await importGpx(other.journal, file, [other.dogId]));
  expect((await importGpx(other.journal, file, [other.dogId])).problem.code).toBe('walk-exists');
  expect((await listWalks(other.journal)).moments).toMatchObject([
    { date, at, endedAt, distanceM, activeSeconds, sniffSeconds },
  ]);
});

test.each(['the next fix', 'Finish'])(
  'fixes that meet a full disk are reported, kept, and stored with %s',
  async (next) => {
    const phone = await walker();
    const { fixes } = route({ startedAt }).go(1000, 600).track();
    const { db } = phone.disk;
    db.pragma(`max_page_count = ${db.pragma('page_count', { simple: true })}`);
    await phone.deliver(fixes);
    expect(phone.walk.hasUnsavedFixes).toBe(true);

    db.pragma('max_page_count = 100000');
    if (next !== 'Finish') {
      await phone.deliver(fixes.slice(-1));
      expect(phone.walk).toMatchObject({ hasUnsavedFixes: false, measure: { distanceM: 1000 } });
    }
    expect(await phone.finish()).toMatchObject({ distanceM: 1000 });
  },
);
