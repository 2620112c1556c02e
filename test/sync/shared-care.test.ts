import { deleteAccount } from '@doglife/domain/api/account';
import { handOverHousehold } from '@doglife/domain/api/households';
import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { localDateAt } from '@doglife/domain/local-date';
import { logCare, readDay } from '@doglife/journal/care/care';
import { listReminders, markDone, saveReminder } from '@doglife/journal/care/reminders';
import { deleteWeight, listWeights, logWeight } from '@doglife/journal/care/weights';
import { editDog, listDogs } from '@doglife/journal/dogs/dogs';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { openRecorder } from '@doglife/journal/walks/recorder';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { ownerOn, restore, save } from '../backup/owner';
import { joinHousehold, newDog, phoneOf, recordsOf, syncInOrder } from '../support/journals';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function household() {
  const [keeper, partner] = [await phoneOf(server), await phoneOf(server)];
  const dogId = await newDog(keeper);
  await joinHousehold(keeper, partner);
  return { keeper, partner, dogId };
}
const reminderOf = async (phone) => (await listReminders(phone))[0];

test("after a hand-over, the new keeper's puppy joins the shared household", async () => {
  const { keeper, partner } = await household();
  must(
    await callAndSync(keeper, handOverHousehold, {
      id: keeper.account.householdId,
      userId: partner.userId,
    }),
  );
  await syncInOrder(partner);
  await newDog(partner, 'Puppy');
  await newDog(partner, 'Elsewhere', { householdId: partner.account.householdId });
  await syncInOrder(partner, keeper);
  expect((await listDogs(keeper)).map(({ name }) => name)).toEqual(['Bori', 'Puppy']);
});

test('a dose that a member gave stays given when they delete their account', async () => {
  const { keeper, partner, dogId } = await household();
  must(
    await saveReminder(keeper, null, {
      dogIds: [dogId],
      date: '2090-01-06',
      title: 'Heartworm',
      every: { count: 1, unit: 'months' },
    }),
  );
  await syncInOrder(keeper, partner);
  must(await markDone(partner, await reminderOf(partner)));
  await syncInOrder(partner);
  must(await partner.api.call(deleteAccount, { successors: {} }));
  await syncInOrder(keeper);
  expect((await reminderOf(keeper)).dueOn).toBe('2090-02-06');
});

test('a reminder that is done and then moved to an earlier day comes due on it', async () => {
  const { keeper, dogId } = await household();
  const fields = { dogIds: [dogId], date: '2090-01-30', title: 'Groomer', every: null };
  must(await saveReminder(keeper, null, fields));
  must(await markDone(keeper, await reminderOf(keeper)));
  must(await saveReminder(keeper, await reminderOf(keeper), { ...fields, date: '2090-01-20' }));
  expect((await reminderOf(keeper)).dueOn).toBe('2090-01-20');
});

const profileKg = async (phone) => (await listDogs(phone))[0].weightKg;

test("a member's weighing reaches the profile, and leaves it when it is deleted", async () => {
  const { keeper, partner, dogId } = await household();
  must(await logWeight(partner, dogId, '2026-05-01', 45));
  await syncInOrder(partner, keeper, partner);
  expect(await profileKg(partner)).toBe(45);
  must(await deleteWeight(partner, (await listWeights(partner, dogId))[0]));
  await syncInOrder(partner, keeper, partner);
  expect(await profileKg(partner)).toBeNull();
});

test("an old weight added on the keeper's other device does not replace the profile's", async () => {
  const { keeper, dogId } = await household();
  const tablet = await phoneOf(server, keeper.email);
  await syncInOrder(tablet);
  must(await editDog(keeper, (await listDogs(keeper))[0], { weightKg: 12 }));
  must(await editDog(keeper, (await listDogs(keeper))[0], { name: 'Bo', weightKg: 12 }));
  must(await logWeight(tablet, dogId, '2020-05-01', 2));
  await syncInOrder(keeper, tablet, keeper);
  expect(await listWeights(keeper, dogId)).toMatchObject([{ weightKg: 12 }, { weightKg: 2 }]);
  expect(await profileKg(keeper)).toBe(12);
});

test("a mark on a member's walk counts in the keeper's day", async () => {
  const { keeper, partner, dogId } = await household();
  const recorder = await openRecorder(partner, () => undefined);
  await recorder.start([dogId]);
  await recorder.mark('poop', dogId);
  must(await recorder.finish());
  await syncInOrder(partner, keeper);
  const [{ date }] = await recordsOf(keeper, 'walk');
  expect(await readDay(keeper, dogId, date)).toMatchObject({
    care: [{ type: 'poop', authorId: partner.userId }],
    walks: [{ authorId: partner.userId }],
  });
});

test('a dog who has died leaves the neighbourhood', async () => {
  const { keeper, dogId } = await household();
  const [cell, neighbour] = ['wydm9q', await server.signIn()];
  const seen = async () => must(await neighbour.api.call(searchNeighbourhood, { cell }));
  must(await keeper.api.call(reportPresence, { cell, join: true }));
  expect((await seen()).dogs).toMatchObject([{ id: dogId }]);
  must(await editDog(keeper, (await listDogs(keeper))[0], { diedOn: '2026-06-01' }));
  await syncInOrder(keeper);
  expect(await seen()).toEqual({ cells: [], dogs: [] });
});

test('care, weights, reminders and ticks that never reached the server come back from iCloud', async () => {
  const { phone, dogId, install } = await ownerOn(server);
  const [at, every] = [Date.UTC(2026, 4, 1), { count: 1, unit: 'years' }];
  must(await logCare(phone, 'medicine', [dogId], at));
  must(await logWeight(phone, dogId, '2026-05-01', 4.5));
  must(
    await saveReminder(phone, null, {
      dogIds: [dogId],
      date: '2090-01-06',
      title: 'Rabies',
      every,
    }),
  );
  must(await markDone(phone, await reminderOf(phone)));
  await save(phone);

  const next = await install();
  must(await restore(next));
  expect((await readDay(next, dogId, localDateAt(at))).care).toMatchObject([{ type: 'medicine' }]);
  expect(await listWeights(next, dogId)).toMatchObject([{ weightKg: 4.5 }]);
  expect(await listReminders(next)).toMatchObject([{ title: 'Rabies', dueOn: '2091-01-06' }]);
});
