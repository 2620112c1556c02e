import { appendFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount } from '@doglife/domain/api/account';
import { signOut } from '@doglife/domain/api/auth';
import { deleteContribution, listPosts } from '@doglife/domain/api/community';
import { blockOwner, listBlocks } from '@doglife/domain/api/friends';
import { removeMember } from '@doglife/domain/api/households';
import { decideCase, reportContent } from '@doglife/domain/api/moderation';
import { reportPresence } from '@doglife/domain/api/neighbours';
import { sync } from '@doglife/domain/api/sync';
import { listHouseholds } from '@doglife/journal/account';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../apps/server/src/backup/back-up';
import { restore } from '../../apps/server/src/backup/restore';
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
import { startServer } from '../support/server';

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
  must(await putBack(folder));
  expect(filesIn(join(server.dataDir, 'photos'))).toHaveLength(3);
  const fresh = await phoneOf(server, phone.email);
  await syncInOrder(phone, fresh);
  expect(await textsOf(fresh)).toEqual(['After', 'Before']);
  for (const { id } of photos) must(await fresh.api.downloadPhoto(id, 'full'));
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
  expect(must(await putBack(folder))[1]).toContain('Replayed 7 ');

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
    expect((await restore(empty.services, folder)).problem).toContain(name);
    expect(await empty.dump()).toEqual(before);
  }
});
