import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requestCode, verifyCode } from '@doglife/domain/api/auth';
import { getPost, listPosts } from '@doglife/domain/api/community';
import {
  decideCase,
  listCases,
  listHiddenRecords,
  reportContent,
} from '@doglife/domain/api/moderation';
import { getDogCard, listDogEntries } from '@doglife/domain/api/neighbours';
import { searchPlaces } from '@doglife/domain/api/places';
import { cellOf } from '@doglife/domain/geo/cell';
import { STARTER_PLACES } from '@doglife/domain/places/starter';
import { callServer } from '@doglife/journal/api/client';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addStarterPlaces } from '../../apps/server/src/places/load';
import { members, moderator } from '../support/community';
import { preparedPhoto } from '../support/pictures';
import { syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { setVisibility, withPhoto } from '../support/social';

let server, author, readers, judge;
beforeEach(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'doglife-words-'));
  writeFileSync(join(folder, 'words.txt'), '\ufeff분양\r\n\r\nCheap PUPPIES \r\n');
  server = await startServer({ DOGLIFE_WORD_LIST: join(folder, 'words.txt') });
  rmSync(folder, { recursive: true });
  [[author, ...readers], judge] = [await members(server, 8), await moderator(server)];
});
afterEach(() => server.close());

const report = (target, reporters) =>
  Promise.all(reporters.map((each) => each.ask(reportContent, { ...target, reason: 'spam' })));
const casesNow = async () => (await judge.ask(listCases)).cases;

test('three different reporters hide a post from lists, search, links and media; its author sees it marked', async () => {
  const photo = { id: randomUUID(), width: 8, height: 6 };
  const target = { type: 'post', id: await author.post({ photos: [photo] }) };
  await author.api.uploadPhoto(photo.id, new Blob([(await preparedPhoto()).files.full]));
  const sees = async (viewer) => [
    (await viewer.ask(listPosts)).items.length > 0,
    (await viewer.ask(listPosts, { query: 'quest' })).items.length > 0,
    (await viewer.api.call(getPost, target)).ok,
    (await viewer.api.downloadPhoto(photo.id, 'small')).ok,
  ];
  expect((await author.api.call(reportContent, { ...target, reason: 'spam' })).ok).toBe(false);
  await report(target, [readers[0], readers[0], readers[0], readers[1]]);
  expect(await sees(readers[6])).toEqual([true, true, true, true]);
  await report(target, [readers[2]]);
  expect([await sees(readers[6]), await sees(judge)]).toEqual([
    [false, false, false, false],
    [false, false, false, true],
  ]);
  expect(await author.ask(getPost, target)).toMatchObject({ isHidden: true });
  expect(await casesNow()).toMatchObject([
    { ...target, isHidden: true, text: 'Question\nText', reasons: ['spam', 'spam', 'spam'] },
  ]);
});

test('restoring resolves the reports, and the same content is not hidden again until it is edited', async () => {
  const target = { type: 'post', id: await author.post() };
  const isHidden = async () => (await author.ask(getPost, target)).isHidden;
  await report(target, readers.slice(0, 3));
  await judge.ask(decideCase, { ...target, decision: 'restore' });
  expect(await casesNow()).toEqual([]);
  await report(target, readers.slice(0, 6));
  expect([await isHidden(), (await casesNow())[0].reasons.length]).toEqual([false, 3]);
  await author.post({ id: target.id, body: 'Edited' });
  await report(target, readers.slice(6));
  expect(await isHidden()).toBe(true);
});

test("hiding a dog or an entry closes it to others and leaves its owner's journal alone", async () => {
  const entry = await withPhoto(author, (photo) =>
    author.entry({ visibility: 'public', photos: [photo] }),
  );
  const unseen = await withPhoto(author, (photo) =>
    author.entry({ visibility: 'friends', photos: [photo] }),
  );
  const [{ cursors }, id, reader] = [await syncAs(author), author.dog.recordId, readers[6]];
  expect(
    (await reader.api.call(reportContent, { type: 'entry', id: unseen.recordId, reason: 'spam' }))
      .ok,
  ).toBe(false);
  expect(
    (await judge.api.call(decideCase, { type: 'entry', id: unseen.recordId, decision: 'hide' })).ok,
  ).toBe(false);

  await report({ type: 'entry', id: entry.recordId }, readers.slice(0, 3));
  expect([
    (await reader.ask(listDogEntries, { id })).entries,
    (await reader.api.downloadPhoto(entry.photoId, 'full')).ok,
  ]).toEqual([[], false]);
  await report({ type: 'dog', id }, readers.slice(0, 3));
  expect((await reader.api.call(getDogCard, { id })).ok).toBe(false);
  expect((await syncAs(author, [], cursors)).rows).toEqual([]);
  expect((await author.ask(listHiddenRecords)).ids.sort()).toEqual([id, entry.recordId].sort());

  const judgeSees = async () => [
    (await casesNow()).length,
    ...(await Promise.all(
      [entry, unseen].map(
        async ({ photoId }) => (await judge.api.downloadPhoto(photoId, 'full')).ok,
      ),
    )),
  ];
  expect(await judgeSees()).toEqual([2, true, false]);
  await setVisibility(author, entry, 'household', 'public');
  expect(await judgeSees()).toEqual([1, false, false]);
});

test('a listed word sends a post to the moderators and hides nothing', async () => {
  await author.post({ body: 'Nothing special' });
  const id = await author.post({ body: 'Very chéap puppies' });
  await author.comment(id, '강아지 분양해요');
  expect(await casesNow()).toMatchObject(
    Array(2).fill({ reasons: ['word-list'], isHidden: false }),
  );
});

test('a suspension takes effect at once, keeps the account out, and can be lifted', async () => {
  const [target, { email }] = [{ type: 'post', id: await author.post() }, author.account];
  await report(target, readers.slice(0, 1));
  await judge.ask(decideCase, { ...target, decision: 'suspend' });
  expect((await author.api.call(listPosts, {})).problem.kind).toBe('signed-out');
  await callServer(server.remote, requestCode, { email });
  expect(
    (await callServer(server.remote, verifyCode, { email, code: server.codeFor(email) })).problem
      .code,
  ).toBe('suspended');
  await judge.ask(decideCase, { ...target, decision: 'unsuspend' });
  expect((await server.signIn(email)).account.id).toBe(author.account.id);
});

test('a bundled place is one row, and stays hidden once hidden', async () => {
  const [{ id, fields }] = STARTER_PLACES;
  const search = () => author.ask(searchPlaces, { cell: cellOf(fields), radiusKm: 1 });
  await addStarterPlaces(server.services.db, 1);
  expect((await search()).places).toMatchObject([{ id }]);
  await report({ type: 'place', id }, readers.slice(0, 3));
  await addStarterPlaces(server.services.db, 2);
  expect(await search()).toEqual({ places: [], hiddenStarterIds: [id] });
});
