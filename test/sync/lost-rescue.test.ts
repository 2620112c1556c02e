import { removeMember } from '@doglife/domain/api/households';
import { deleteEntry, editEntry } from '@doglife/journal/entries/entries';
import { getRecord } from '@doglife/journal/records/read';
import { exchange } from '@doglife/journal/sync/exchange';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import {
  joinHousehold,
  newDog,
  newEntry,
  phoneOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

/** A member's two devices have an entry that the server's backup lacks. */
async function entryAfterBackup() {
  const [keeper, phone] = [await phoneOf(server), await phoneOf(server)];
  const dogId = await newDog(keeper);
  await joinHousehold(keeper, phone);
  const tablet = await phoneOf(server, phone.email);
  const restore = await server.backUp();
  const id = await newEntry(phone, dogId, 'Regretted');
  await syncInOrder(phone, tablet);
  const membership = { id: keeper.account.householdId, userId: phone.userId };
  const remove = async () => must(await keeper.api.call(removeMember, membership));
  /** Through new devices, so that the others hear nothing of it. */
  const rejoin = async () =>
    joinHousehold(await phoneOf(server, keeper.email), await phoneOf(server, phone.email));
  return { keeper, phone, tablet, id, restore, remove, rejoin };
}

const ERASURES = {
  deleted: [(phone, id) => deleteEntry(phone, id), []],
  'made private': [
    async (phone, id) =>
      editEntry(phone, await getRecord(phone, 'entry', id), { visibility: 'private' }),
    ['Regretted'],
  ],
};

const STORIES = {
  async 'offline, before a removal'({ phone, tablet, restore, remove }, erase) {
    await erase();
    await remove();
    await restore();
    await syncInOrder(phone, tablet);
  },
  async 'before a removal and a return'({ phone, tablet, restore, remove, rejoin }, erase) {
    await erase();
    await syncInOrder(phone);
    await remove();
    await restore();
    await syncInOrder(phone);
    await rejoin();
    await syncInOrder(tablet);
  },
  async 'under its old id'({ phone, tablet, restore, remove, rejoin }, erase) {
    await remove();
    await syncInOrder(tablet);
    await restore();
    await rejoin();
    await syncInOrder(phone);
    await erase();
    await syncInOrder(phone, tablet);
  },
};

test.each(Object.keys(ERASURES).flatMap((how) => Object.keys(STORIES).map((when) => [how, when])))(
  'after a restore, no other device brings back an entry that was %s %s',
  async (how, when) => {
    const world = await entryAfterBackup();
    const { phone, tablet, id } = world;
    const [erase, kept] = ERASURES[how];
    await STORIES[when](world, async () => must(await erase(phone, id)));
    await syncInOrder(phone, tablet);
    const next = await phoneOf(server, phone.email);
    await syncInOrder(next);
    expect(await Promise.all([phone, tablet, next].map(textsOf))).toEqual([kept, [], []]);
  },
);

test('an entry that comes back under its new id and then its old one is there once', async () => {
  const { phone, tablet, restore, remove, rejoin } = await entryAfterBackup();
  await remove();
  await syncInOrder(tablet);
  await restore();
  await rejoin();
  await syncInOrder(tablet, phone, tablet);
  expect([await textsOf(phone), await textsOf(tablet)]).toEqual([['Regretted'], ['Regretted']]);
});

test("the keeper's phone drops a moved entry, though its writer returns in the middle of a sync", async () => {
  const { keeper, phone, restore, remove, rejoin } = await entryAfterBackup();
  await syncInOrder(keeper);
  await remove();
  await syncInOrder(phone);
  await restore();
  must(await exchange(keeper));
  await rejoin();
  await syncInOrder(keeper);
  expect(await textsOf(keeper)).toEqual([]);
});
