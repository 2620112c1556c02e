import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount } from '@doglife/domain/api/account';
import { signOut } from '@doglife/domain/api/auth';
import { deleteContribution, getPost, listPosts } from '@doglife/domain/api/community';
import { blockOwner, listBlocks, unblockOwner } from '@doglife/domain/api/friends';
import { acceptInvitation, createInvitation, removeMember } from '@doglife/domain/api/households';
import { decideCase, listCases, reportContent } from '@doglife/domain/api/moderation';
import { getDogCard, listDogEntries, reportPresence } from '@doglife/domain/api/neighbours';
import { sync } from '@doglife/domain/api/sync';
import { listHouseholds } from '@doglife/journal/account';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setSuspended } from '../../apps/server/src/accounts/standing';
import { backUp } from '../../apps/server/src/backup/back-up';
import { restore } from '../../apps/server/src/backup/restore';
import { setRole } from '../../apps/server/src/moderation/role';
import { must } from '../../packages/journal/test/support/device';
import { members, moderator } from '../support/community';
import { filesIn } from '../support/files-in';
import { scratchFolder } from '../support/folders';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  phoneOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { preparedPhoto } from '../support/pictures';
import { change, syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { act, befriend, setVisibility, withPhoto } from '../support/social';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

async function backedUp() {
  const folder = scratchFolder();
  must(await backUp(server.services, folder));
  return folder;
}
const putBack = (folder) => restore(server.services, folder, { replace: true });

test('after a restore the phones bring back what the backup lacked', async () => {
  const phone = await phoneOf(server);
  const dogId = await newDog(phone);
  const photos = [await newPhoto(phone), await newPhoto(phone)];
  await newEntry(phone, dogId, 'Before', { photos: [photos[0]] });
  await syncInOrder(phone);
  const folder = await backedUp();
  await newEntry(phone, await newDog(phone, 'Choco'), 'After', { photos: [photos[1]] });
  await syncInOrder(phone);

  expect((await restore(server.services, folder)).problem).toContain('--replace');
  rmSync(join(server.dataDir, 'photos'), { recursive: true });
  must(await putBack(folder));
  expect(filesIn(join(server.dataDir, 'photos'))).toHaveLength(3);
  const fresh = await phoneOf(server, phone.email);
  await syncInOrder(phone, fresh);
  expect(await textsOf(fresh)).toEqual(['After', 'Before']);
  for (const { id } of photos) must(await fresh.api.downloadPhoto(id, 'full'));
});

test('a photo newer than the backup waits for its record, unseen, and goes if none comes', async () => {
  const [phone, [silent]] = [await phoneOf(server), await members(server, 1)];
  const [dogId, photo, tablet] = [
    await newDog(phone),
    await newPhoto(phone),
    await phoneOf(server, phone.email),
  ];
  const folder = await backedUp();
  await newEntry(phone, dogId, 'After', { photos: [photo] });
  await withPhoto(silent, (photo) => silent.entry({ photos: [photo] }));
  await syncInOrder(phone, tablet);

  must(await putBack(folder));
  expect((await tablet.api.downloadPhoto(photo.id, 'full')).ok).toBe(false);
  await syncInOrder(tablet);
  server.clock.aheadMs = 181 * 86_400_000;
  await server.chores.run();
  must(await tablet.api.downloadPhoto(photo.id, 'full'));
  expect(filesIn(join(server.dataDir, 'photos'))).toHaveLength(3);
});

test('a restore shows nothing again that was closed since, even if its phone never returns', async () => {
  const [owner, friend, shy] = await members(server, 3);
  const [deleted, narrowed, open] = ['Deleted', 'Narrowed', 'Open'].map((text) =>
    owner.entry({ text, visibility: 'public' }),
  );
  await syncAs(owner, [deleted, narrowed, open]);
  await befriend(owner, friend);
  const folder = await backedUp();
  await syncAs(owner, [change(deleted, { op: 'delete' })]);
  await setVisibility(owner, narrowed, 'friends', 'public');
  await setVisibility(shy, shy.dog, 'private', 'public');
  must(await act(owner, 'remove', friend));

  must(await putBack(folder));
  expect((await friend.ask(listDogEntries, { id: owner.dog.recordId })).entries).toMatchObject([
    { text: 'Open' },
  ]);
  expect((await friend.api.call(getDogCard, { id: shy.dog.recordId })).ok).toBe(false);
});

test('a restore leaves a lifted block or suspension lifted, and a used invitation used', async () => {
  const [keeper, guest, other] = await members(server, 3);
  const invitation = await keeper.ask(createInvitation, { id: keeper.account.householdId });
  const folder = await backedUp();
  await guest.ask(acceptInvitation, invitation);
  await keeper.ask(blockOwner, { dogId: other.dog.recordId });
  await keeper.ask(unblockOwner, (await keeper.ask(listBlocks)).blocks[0]);
  for (const isSuspended of [true, false])
    await setSuspended(server.services, guest.account.id, isSuspended);

  must(await putBack(folder));
  expect((await keeper.ask(listBlocks)).blocks).toEqual([]);
  expect((await other.api.call(acceptInvitation, invitation)).problem.code).toBe('no-invitation');
  expect((await server.signIn(guest.account.email)).account.id).toBe(guest.account.id);
});

test("on a new machine, a restore asks for the old one's privacy log", async () => {
  const [gone] = await members(server, 1);
  const folder = await backedUp();
  await gone.ask(deleteAccount, { successors: {} });
  const next = await startServer();
  onTestFinished(next.close);
  for (const privacyLog of [undefined, scratchFolder()])
    expect((await restore(next.services, folder, { privacyLog })).problem).toContain(
      '--privacy-log',
    );
  const lines = must(
    await restore(next.services, folder, { privacyLog: join(server.dataDir, 'privacy-log') }),
  );
  expect(lines.at(-1)).toContain('another secret');
  expect((await next.dump()).users).toEqual([]);
});

test("a restore undoes nobody's deletion, removal, block, hide, opt-out or sign-out", async () => {
  const [gone, blocker, writer, shy, leaver] = await members(server, 5);
  const [judge, keeper, partner] = [
    await moderator(server),
    await phoneOf(server),
    await phoneOf(server),
  ];
  const dogId = await newDog(keeper);
  await joinHousehold(keeper, partner);
  await newEntry(partner, dogId, 'Mine');
  await syncInOrder(partner);
  await gone.post();
  const [hidden, deleted] = [
    await writer.post(),
    await writer.post(),
    await writer.post({ title: 'Stays' }),
  ];
  await shy.ask(reportPresence, { cell: 'wydm9q', join: true });
  const folder = await backedUp();

  await gone.ask(deleteAccount, { successors: {} });
  await blocker.ask(blockOwner, { dogId: writer.dog.recordId });
  await shy.ask(reportContent, { type: 'post', id: hidden, reason: 'abuse' });
  await judge.ask(decideCase, { type: 'post', id: hidden, decision: 'hide' });
  await writer.ask(deleteContribution, { id: deleted });
  await shy.ask(sync, { mutations: [], cursors: {}, leaveNeighbourhood: true });
  await leaver.ask(signOut);
  must(
    await keeper.api.call(removeMember, { id: keeper.account.householdId, userId: partner.userId }),
  );
  expect(must(await putBack(folder))[1]).toContain('Replayed 8 ');

  expect(JSON.stringify(await server.dump())).not.toContain(gone.account.id);
  expect((await gone.api.call(listPosts, {})).problem.code).toBe('account-deleted');
  expect((await leaver.api.call(listPosts, {})).problem.code).toBe('signed-out');
  expect((await blocker.ask(listBlocks)).blocks).toHaveLength(1);
  expect((await shy.ask(listPosts)).items).toMatchObject([{ title: 'Stays' }]);
  expect((await shy.ask(sync, { mutations: [], cursors: {} })).account.showInNeighbourhood).toBe(
    false,
  );
  await syncInOrder(partner, keeper);
  expect([
    (await listHouseholds(partner)).length,
    await textsOf(partner),
    await textsOf(keeper),
  ]).toEqual([1, ['Mine'], []]);
  expect(must(await putBack(await backedUp()))[1], 'a later backup holds them').toContain(
    'Replayed 0 ',
  );
});

test('a damaged or unfinished backup is named, and changes nothing', async () => {
  const phone = await phoneOf(server);
  await newDog(phone, 'Bori', { photo: await newPhoto(phone) });
  await syncInOrder(phone);
  const empty = await startServer();
  onTestFinished(empty.close);
  const before = await empty.dump();
  for (const [name, damage] of [
    ['users.jsonl', appendFileSync],
    ['full.jpg', appendFileSync],
    ['records.jsonl', rmSync],
    ['manifest.json', rmSync],
  ]) {
    const folder = await backedUp();
    expect((await backUp(server.services, folder)).problem).toContain('not empty');
    damage(
      filesIn(folder).find((path) => path.endsWith(name)),
      damage === rmSync ? {} : 'x',
    );
    expect((await restore(empty.services, folder, { privacyLog: false })).problem).toContain(name);
    expect(await empty.dump()).toEqual(before);
    expect(filesIn(empty.dataDir).filter((path) => path.endsWith('.jpg'))).toEqual([]);
  }
});

test('a restore keeps the moderator role as it was last set', async () => {
  const [former, [next]] = [await moderator(server), await members(server, 1)];
  const folder = await backedUp();
  await setRole(server.services, former.account.id, 'owner');
  await setRole(server.services, next.account.id, 'moderator');

  must(await putBack(folder));
  expect((await former.api.call(listCases, {})).problem.code).toBe('not-found');
  expect(await next.ask(listCases)).toEqual({ cases: [] });
});

test('a photo that was taken out of a post stays out after a restore', async () => {
  const [writer, reader] = await members(server, 2);
  const [kept, removed] = [1, 2].map(() => ({ id: randomUUID(), width: 8, height: 6 }));
  const id = await writer.post({ photos: [kept, removed] });
  const file = new Blob([(await preparedPhoto()).files.full]);
  for (const photo of [kept, removed]) must(await writer.api.uploadPhoto(photo.id, file));
  const folder = await backedUp();
  await writer.post({ id, photos: [kept] });

  must(await putBack(folder));
  for (const post of [await reader.ask(getPost, { id }), ...(await reader.ask(listPosts)).items])
    expect(post.photos).toEqual([kept]);
  expect((await reader.api.downloadPhoto(removed.id, 'small')).problem.code).toBe('not-found');
  expect(filesIn(join(server.dataDir, 'photos'))).toHaveLength(3);
});

test('a backup fails for photos that it cannot find, but not for one deleted meanwhile', async () => {
  const [owner] = await members(server, 1);
  const pictured = () => withPhoto(owner, (photo) => owner.entry({ photos: [photo] }));
  const deleted = await pictured();
  vi.spyOn(server.services.files, 'get').mockImplementationOnce(() =>
    syncAs(owner, [change(deleted, { op: 'delete' })]).then(() => null),
  );
  await backedUp();

  await pictured();
  rmSync(join(server.dataDir, 'photos'), { recursive: true });
  const folder = scratchFolder();
  expect((await backUp(server.services, folder)).problem).toMatch(/lacks 1 photos.*S3_URL/);
  expect(must(await putBack(folder))[0]).toContain('3 records and 0 photos');
});

test('a restore stops before it would forget a decision, or could not read one', async () => {
  const [gone] = await members(server, 1);
  const folder = await backedUp();
  const put = vi.spyOn(server.services.files, 'put').mockRejectedValue(new Error('No space.'));
  await gone.ask(deleteAccount, { successors: {} });
  await expect(putBack(folder)).rejects.toThrow('No space.');
  put.mockRestore();

  writeFileSync(join(server.dataDir, 'privacy-log/9-cut.json'), '{"type":');
  expect((await putBack(folder)).problem).toContain('privacy-log/9-cut.json is damaged');
  expect(await server.dump()).toMatchObject({ users: [], undone_decisions: [] });
});

test("a backup with a newer version's table is refused", async () => {
  const folder = await backedUp();
  const path = join(folder, 'manifest.json');
  writeFileSync(join(folder, 'stars.jsonl'), '');
  writeFileSync(path, readFileSync(path, 'utf8').replace('"likes"', '"stars"'));
  expect((await putBack(folder)).problem).toContain('newer version');
});

test('long text in any script comes back as it was', async () => {
  const [writer] = await members(server, 1);
  const body = '보리\u2028🐶\u2029"\\\n.'.repeat(500);
  const ids = await Promise.all(Array.from({ length: 12 }, () => writer.post({ body })));
  must(await putBack(await backedUp()));
  for (const id of ids) expect((await writer.ask(getPost, { id })).body).toBe(body);
});
