import { blockOwner } from '@doglife/domain/api/friends';
import {
  acceptInvitation,
  createInvitation,
  handOverHousehold,
  removeMember,
  withdrawInvitations,
} from '@doglife/domain/api/households';
import { listHouseholds, readAccount } from '@doglife/journal/account';
import { logCare, readDay } from '@doglife/journal/care/care';
import { listReminders, markDone, saveReminder } from '@doglife/journal/care/reminders';
import { deleteDog } from '@doglife/journal/dogs/delete-dog';
import { editDog, listDogs } from '@doglife/journal/dogs/dogs';
import { deleteEntry, editEntry } from '@doglife/journal/entries/entries';
import { footprintTotal } from '@doglife/journal/footprints/footprints';
import { listUntoldLosses } from '@doglife/journal/households/lost-dogs';
import { getRecord } from '@doglife/journal/records/read';
import { startAutoSync } from '@doglife/journal/sync/auto-sync';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { listFailedWrites } from '@doglife/journal/sync/failed-writes';
import { listWeeks } from '@doglife/journal/walks/history';
import { openRecorder } from '@doglife/journal/walks/recorder';
import { countAs, findSameWalk, isCountedOnce } from '@doglife/journal/walks/same-walk';
import { readTrack, sweepTracks } from '@doglife/journal/walks/tracks';
import { addWalk, deleteWalk } from '@doglife/journal/walks/walks';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  newWalk,
  phoneOf,
  recordsOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function household() {
  const [keeper, member] = [await phoneOf(server), await phoneOf(server)];
  const dogId = await newDog(keeper, 'Bori', {
    photo: await newPhoto(keeper),
    visibility: 'friends',
  });
  await newEntry(keeper, dogId, 'By the keeper');
  await joinHousehold(keeper, member);
  return {
    keeper,
    member,
    dogId,
    membership: { id: keeper.account.householdId, userId: member.userId },
  };
}

test('an invitation works once, for a week, and not across a block', async () => {
  const [keeper, first, second] = [
    await phoneOf(server),
    await phoneOf(server),
    await phoneOf(server),
  ];
  const dogId = await newDog(keeper);
  const invite = async () =>
    must(await callAndSync(keeper, createInvitation, { id: keeper.account.householdId })).code;
  const accept = async (journal, code) =>
    (await journal.api.call(acceptInvitation, { code })).problem?.code;
  const code = await invite();
  const answers = await Promise.all([
    accept(first, ` doglife://household/join?code=${code.toUpperCase()}\n`),
    accept(second, code),
  ]);
  expect([...answers].sort()).toEqual(['no-invitation', undefined]);
  const [joined, other] = answers[0] ? [second, first] : [first, second];
  expect(await accept(joined, code)).toBeUndefined();

  const late = await invite();
  server.clock.aheadMs += 7 * 86_400_000;
  expect(await accept(other, late)).toBe('no-invitation');
  server.clock.aheadMs = 0;
  must(await other.api.call(blockOwner, { dogId }));
  expect(await accept(other, await invite())).toBe('no-invitation');
});

test('an invitation that the keeper withdraws lets nobody in', async () => {
  const [keeper, stranger] = [await phoneOf(server), await phoneOf(server)];
  const id = keeper.account.householdId;
  const invitation = must(await keeper.api.call(createInvitation, { id }));
  must(await keeper.api.call(withdrawInvitations, { id }));
  expect((await stranger.api.call(acceptInvitation, invitation)).problem.code).toBe(
    'no-invitation',
  );
});

test('members change only their own, and an open app hears of a household that it has just joined', async () => {
  const [keeper, member] = [await phoneOf(server), await phoneOf(server)];
  const dogId = await newDog(keeper);
  onTestFinished(startAutoSync(member).stop);
  await joinHousehold(keeper, member);
  const id = await newEntry(keeper, dogId, 'Live');
  await syncInOrder(keeper);
  await expect.poll(() => textsOf(member), { timeout: 20_000 }).toEqual(['Live']);
  expect((await deleteEntry(member, id)).problem.code).toBe('forbidden');
  expect((await editDog(member, (await listDogs(member))[0], { name: 'Mine' })).problem.code).toBe(
    'forbidden',
  );
});

const ENDINGS = {
  'is removed': ({ keeper, membership }) => keeper.api.call(removeMember, membership),
  'leaves on another device': async ({ member, membership }) =>
    (await phoneOf(server, member.email)).api.call(removeMember, membership),
  'has the dog deleted by the keeper': ({ keeper, dogId }) => deleteDog(keeper, dogId),
};

test.each(Object.keys(ENDINGS))(
  'a member who %s while offline keeps all that they wrote, under one private copy',
  async (ending) => {
    const home = await household();
    const { keeper, member, dogId } = home;
    const [sent, unsent] = [await newPhoto(member), await newPhoto(member)];
    const ids = [
      await newEntry(member, dogId, 'Sent', { photos: [sent] }),
      await newEntry(member, dogId, 'Doomed'),
      await newEntry(member, dogId, 'Withdrawn'),
    ];
    const outingIds = [await newWalk(member, dogId)];
    await syncInOrder(member, keeper);

    must(
      await editEntry(member, await getRecord(member, 'entry', ids[0]), { text: 'Edited offline' }),
    );
    must(await deleteEntry(member, ids[1]));
    must(
      await editEntry(member, await getRecord(member, 'entry', ids[2]), { visibility: 'private' }),
    );
    await newEntry(member, dogId, 'Written offline', { photos: [unsent] });
    await newEntry(member, dogId, 'Private', { visibility: 'private' });
    outingIds.push(await newWalk(member, dogId, Date.UTC(2026, 4, 3)));
    must(await ENDINGS[ending](home));
    await syncInOrder(keeper, member, keeper);
    await member.write(sweepTracks);

    const dogs = await listDogs(member);
    expect(dogs).toMatchObject([
      {
        name: 'Bori',
        visibility: 'private',
        copyOf: dogId,
        photo: unsent,
        householdId: member.account.householdId,
      },
    ]);
    expect(await textsOf(member)).toEqual([
      'Edited offline',
      'Private',
      'Withdrawn',
      'Written offline',
    ]);
    expect(await footprintTotal(member, dogs[0].id)).toBe(5);
    for (const id of outingIds) expect(await readTrack(member, id)).not.toBeNull();
    expect(await listFailedWrites(member)).toEqual([]);
    expect([await listUntoldLosses(member), await listUntoldLosses(keeper)]).toEqual([
      ['Bori'],
      [],
    ]);
    expect((await textsOf(keeper)).filter((text) => text !== 'By the keeper')).toEqual([]);

    const fresh = await phoneOf(server, member.email);
    await syncInOrder(fresh);
    expect(await textsOf(fresh)).toEqual(['Edited offline', 'Written offline']);
    expect(await recordsOf(fresh, 'walk')).toHaveLength(2);
    for (const { id } of [sent, unsent])
      expect([
        (await fresh.api.downloadPhoto(id, 'small')).ok,
        (await keeper.api.downloadPhoto(id, 'small')).ok,
      ]).toEqual([true, false]);
  },
);

test.each(Object.keys(ENDINGS))(
  'a member who %s in the middle of a walk and a draft can still save both',
  async (ending) => {
    const home = await household();
    const { keeper, member, dogId } = home;
    const recorder = await openRecorder(member, () => undefined);
    await recorder.start([dogId]);
    await recorder.mark('pee', dogId);
    must(await ENDINGS[ending](home));
    await syncInOrder(keeper, member);

    await newEntry(member, dogId, 'Half written');
    must(await recorder.finish());
    await syncInOrder(member, keeper);
    const dogs = await listDogs(member);
    expect(dogs).toMatchObject([{ copyOf: dogId, visibility: 'private' }]);
    for (const kind of ['entry', 'walk', 'care'])
      expect(await recordsOf(member, kind)).toMatchObject([
        { dogIds: [dogs[0].id], syncState: 'synced' },
      ]);
    expect(await textsOf(keeper)).not.toContain('Half written');
  },
);

test.each(Object.keys(ENDINGS))(
  'an entry made private leaves the server, also if it was edited elsewhere and its writer %s',
  async (ending) => {
    const home = await household();
    const { keeper, member, dogId } = home;
    const tablet = await phoneOf(server, member.email);
    const id = await newEntry(member, dogId, `First, ${ending}`);
    await syncInOrder(member, tablet);
    const edit = async (device, wanted) =>
      must(await editEntry(device, await getRecord(device, 'entry', id), wanted));
    await edit(tablet, { text: `Second, ${ending}` });
    await edit(member, { visibility: 'private' });
    await syncInOrder(tablet);
    must(await ENDINGS[ending](home));
    await syncInOrder(keeper, member);
    expect(await recordsOf(member, 'entry')).toMatchObject([
      { visibility: 'private', text: `First, ${ending}`, otherTexts: [`Second, ${ending}`] },
    ]);
    expect(JSON.stringify(await server.dump())).not.toContain(ending);
  },
);

test.each(Object.keys(ENDINGS))(
  'a photo added offline to an entry is uploaded after its writer %s',
  async (ending) => {
    const home = await household();
    const { keeper, member, dogId } = home;
    const id = await newEntry(member, dogId, 'Park');
    await syncInOrder(member);
    const photo = await newPhoto(member);
    must(await editEntry(member, await getRecord(member, 'entry', id), { photos: [photo] }));
    must(await ENDINGS[ending](home));
    await syncInOrder(keeper, member);
    expect((await member.api.downloadPhoto(photo.id, 'small')).ok).toBe(true);
  },
);

test("a removed member's other device revives nothing deleted or made private, and keeps its own words", async () => {
  const { keeper, member, dogId, membership } = await household();
  const tablet = await phoneOf(server, member.email);
  const entries = [];
  for (const text of ['Regretted', 'Confidential', 'Rewritten'])
    entries.push(await getRecord(member, 'entry', await newEntry(member, dogId, text)));
  const [regretted, confidential, rewritten] = entries;
  await syncInOrder(member, tablet);

  for (const { id } of [regretted, rewritten]) must(await deleteEntry(member, id));
  must(await editEntry(member, confidential, { visibility: 'private' }));
  must(await editEntry(tablet, rewritten, { text: 'On the train' }));
  await syncInOrder(member);
  must(await keeper.api.call(removeMember, membership));
  await syncInOrder(tablet, member);
  expect([await textsOf(member), await textsOf(tablet)]).toEqual([['Confidential'], []]);
  expect(await listFailedWrites(tablet)).toMatchObject([{ reason: 'gone', text: 'On the train' }]);
  expect(JSON.stringify(await server.dump())).not.toMatch(/Regretted|Confidential/);
});

test('words that wait for review outlast a removal', async () => {
  const { keeper, member, dogId, membership } = await household();
  const tablet = await phoneOf(server, member.email);
  const entry = await getRecord(member, 'entry', await newEntry(member, dogId, 'Draft'));
  await syncInOrder(member, tablet);
  must(await deleteEntry(member, entry.id));
  must(await editEntry(tablet, entry, { text: 'On the train' }));
  await syncInOrder(member, tablet);
  must(await keeper.api.call(removeMember, membership));
  await syncInOrder(tablet);
  expect(await listFailedWrites(tablet)).toMatchObject([{ reason: 'gone', text: 'On the train' }]);
});

test('what a removed member deleted or made private offline stays so, also if a restore lost it', async () => {
  const { keeper, member, dogId, membership } = await household();
  const restore = await server.backUp();
  const [deleted, hidden] = [
    await newEntry(member, dogId, 'Rash'),
    await newEntry(member, dogId, 'Intimate'),
  ];
  await syncInOrder(member);
  must(await deleteEntry(member, deleted));
  must(
    await editEntry(member, await getRecord(member, 'entry', hidden), { visibility: 'private' }),
  );
  await restore();
  must(await keeper.api.call(removeMember, membership));
  await syncInOrder(member);
  expect(await textsOf(member)).toEqual(['Intimate']);
  expect(JSON.stringify(await server.dump())).not.toMatch(/Rash|Intimate/);
});

test("editing a private copy does not name the private entry's photo that it shows", async () => {
  const { member, dogId, membership } = await household();
  const photo = await newPhoto(member);
  await newEntry(member, dogId, 'Nap', { visibility: 'private', photos: [photo] });
  must(await callAndSync(member, removeMember, membership));
  const [copy] = await listDogs(member);
  expect(copy.photo).toEqual(photo);
  must(await editDog(member, copy, { photo: await newPhoto(member) }));
  expect(JSON.stringify(await member.all('SELECT mutation FROM outbox'))).not.toContain(photo.id);
});

test('a deleted dog leaves no copy for the marks of a walk that stays with another dog', async () => {
  const { keeper, member, dogId } = await household();
  const cocoId = await newDog(keeper, 'Coco');
  await syncInOrder(keeper, member);
  const recorder = await openRecorder(member, () => undefined);
  await recorder.start([dogId, cocoId]);
  await recorder.mark('pee', dogId);
  must(await recorder.finish());
  await syncInOrder(member);
  must(await deleteDog(keeper, dogId));
  await syncInOrder(keeper, member);
  expect(await listDogs(member)).toMatchObject([{ name: 'Coco' }]);
  expect(await recordsOf(member, 'walk')).toMatchObject([{ dogIds: [cocoId] }]);
});

test("a removed member receives nothing more, and the dog's care stays at home", async () => {
  const { keeper, member, dogId, membership } = await household();
  must(await logCare(member, 'medicine', [dogId]));
  await syncInOrder(member);
  must(await callAndSync(keeper, removeMember, membership));
  await newEntry(keeper, dogId, 'Afterwards');
  await syncInOrder(keeper, member);
  expect(await member.all('SELECT id FROM server_rows UNION SELECT id FROM records')).toEqual([]);
  expect((await member.api.downloadPhoto((await listDogs(keeper))[0].photo.id, 'small')).ok).toBe(
    false,
  );
  expect(await recordsOf(keeper, 'care')).toMatchObject([{ type: 'medicine', authorId: '' }]);
});

test('a member who joins again has the shared dog before their copy, and is told of no loss', async () => {
  const { keeper, member, dogId, membership } = await household();
  await newEntry(member, dogId, 'Mine');
  must(await callAndSync(member, removeMember, membership));
  await joinHousehold(keeper, member);
  expect(await listDogs(member)).toMatchObject([{ id: dogId }, { copyOf: dogId }]);
  expect(await listUntoldLosses(member)).toEqual([]);
});

test('after handing over, the old keeper is a member with a new home, and may leave', async () => {
  const { keeper, member, membership } = await household();
  const leave = () => callAndSync(keeper, removeMember, { ...membership, userId: keeper.userId });
  expect((await leave()).problem.code).toBe('keeper-stays');
  must(await callAndSync(keeper, handOverHousehold, membership));
  expect((await readAccount(keeper)).householdId).not.toBe(membership.id);
  must(await leave());
  await syncInOrder(member);
  must(await editDog(member, (await listDogs(member))[0], { name: 'Ours' }));
  await syncInOrder(member, keeper);
  expect([await textsOf(keeper), await textsOf(member)]).toEqual([['By the keeper'], []]);
  expect((await listDogs(keeper)).map(({ name }) => name)).toEqual(['Bori']);
  expect((await listHouseholds(member)).map(({ keeperId }) => keeperId)).toEqual([
    member.userId,
    member.userId,
  ]);
});

test('a portrait that was still waiting to be sent at a hand-over arrives', async () => {
  const { keeper, member, membership } = await household();
  const photo = await newPhoto(keeper);
  must(await editDog(keeper, (await listDogs(keeper))[0], { photo }));
  must(await callAndSync(keeper, handOverHousehold, membership));
  await syncInOrder(keeper, member);
  expect((await member.api.downloadPhoto(photo.id, 'small')).ok).toBe(true);
});

test('who joined a walk for a part of it is asked, and counts again once the whole is deleted', async () => {
  const { keeper, member, dogId } = await household();
  const [date, at] = ['2026-05-02', new Date(2026, 4, 2, 9).getTime()];
  const hour = { at, endedAt: at + 3_600_000, activeSeconds: 3600, sniffSeconds: 0 };
  must(
    await addWalk(keeper, {
      ...hour,
      dogIds: [dogId],
      date,
      distanceM: 4000,
      text: '',
      photos: [],
    }),
  );
  await newWalk(member, dogId, at + 600_000);
  await syncInOrder(keeper, member, keeper);
  expect(await findSameWalk(keeper, date)).toBeNull();
  const { own, other } = await findSameWalk(member, date);
  must(await countAs(member, own, other));
  const state = async () => [
    await isCountedOnce(member, await getRecord(member, 'walk', own.id)),
    (await listWeeks(member, date, 1))[0].distanceM,
  ];
  expect(await state()).toEqual([true, 4000]);
  must(await deleteWalk(keeper, other.outingId));
  await syncInOrder(keeper, member);
  expect(await state()).toEqual([false, own.distanceM]);
});

test('the same walk counts once, also when both members say so at once', async () => {
  const { keeper, member, dogId } = await household();
  const start = Date.UTC(2026, 4, 2, 9);
  await newWalk(keeper, dogId, start);
  await newWalk(member, dogId, start + 60_000);
  await syncInOrder(keeper, member, keeper);
  const counts = async (journal) => [
    await footprintTotal(journal, dogId),
    (await listWeeks(journal, '2026-05-02', 1))[0].count,
    (await readDay(journal, dogId, '2026-05-02')).walks.length,
  ];
  expect(await counts(keeper)).toEqual([5, 2, 2]);
  for (const journal of [keeper, member]) {
    const { own, other } = await findSameWalk(journal, '2026-05-03');
    must(await countAs(journal, own, other));
  }
  await syncInOrder(keeper, member, keeper);
  for (const journal of [keeper, member])
    expect([await counts(journal), await findSameWalk(journal, '2026-05-03')]).toEqual([
      [3, 1, 1],
      null,
    ]);
});

test('a reminder done by one member is done for all, and once if both do it', async () => {
  const { keeper, member, dogId } = await household();
  must(
    await saveReminder(keeper, null, {
      dogIds: [dogId],
      title: 'Heartworm',
      date: '2900-01-31',
      every: { count: 1, unit: 'months' },
    }),
  );
  await syncInOrder(keeper, member);
  for (const journal of [keeper, member])
    must(await markDone(journal, (await listReminders(journal))[0]));
  await syncInOrder(keeper, member, keeper);
  for (const journal of [keeper, member])
    expect(await listReminders(journal)).toMatchObject([{ dueOn: '2900-02-28' }]);
  must(await editDog(keeper, (await listDogs(keeper))[0], { diedOn: '2026-06-01' }));
  expect(await listReminders(keeper)).toEqual([]);
});
