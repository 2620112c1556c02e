import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@doglife/domain/api/account';
import { derivedId } from '@doglife/domain/derived-id';
import { DefaultQueryExecutor } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { commitTo } from '../../apps/server/src/sync/commit';
import { commitShared } from '../../apps/server/src/sync/shared-commit';
import { answerSync } from '../../apps/server/src/sync/sync';
import { must } from '../../packages/journal/test/support/device';
import { change, creation, ownerWithDog, refusalsOf, syncAs } from '../support/requests';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const fieldsOf = async (user, { recordId }) =>
  (await syncAs(user)).rows.find(({ id }) => id === recordId)?.fields;
const retext = (entry, from, to) =>
  change(entry, { op: 'edit', changes: { text: to }, replaced: { text: from } });

test('a repeat is answered from its receipt, even after later changes', async () => {
  const owner = await ownerWithDog(server);
  const entry = owner.entry({ text: '0' });
  const edits = Array.from({ length: 20 }, (_, n) => retext(entry, `${n}`, `${n + 1}`));
  await syncAs(owner, [entry, ...edits]);
  expect(await refusalsOf(owner, entry, edits[0], edits[0])).toEqual([null, null, null]);
  expect(await fieldsOf(owner, entry)).toMatchObject({ text: '20', otherTexts: [] });
});

test("a creation's receipt outlasts its row, in whatever batch it returns", async () => {
  const owner = await ownerWithDog(server);
  const entry = owner.entry({ text: '0' });
  // Applied again, it would be refused.
  const repeat = { ...entry, kind: 'walk' };
  await syncAs(owner, [owner.entry(), entry]);
  expect(await refusalsOf(owner, repeat, owner.entry())).toEqual([null, null]);
  expect(await refusalsOf(await ownerWithDog(server), entry)).toEqual(['not-a-member']);

  await syncAs(
    owner,
    Array.from({ length: 20 }, (_, n) => retext(entry, `${n}`, `${n + 1}`)),
  );
  expect(await refusalsOf(owner, entry, repeat)).toEqual([null, null]);
  expect(await fieldsOf(owner, entry)).toMatchObject({ text: '20', otherTexts: [] });
});

test('a repeat has its first outcome, though its record is gone or its dog has come', async () => {
  const owner = await ownerWithDog(server);
  const dog = creation(owner, 'dog');
  const [entry, early] = [owner.entry(), owner.entry({ dogIds: [dog.recordId] })];
  await syncAs(owner, [entry]);
  expect(await refusalsOf(owner, early)).toEqual(['missing']);
  await syncAs(owner, [dog, change(owner.dog, { op: 'delete' })]);
  expect(await refusalsOf(owner, entry, early)).toEqual([null, 'missing']);
  expect([await fieldsOf(owner, entry), await fieldsOf(owner, early)]).toEqual([null, undefined]);
});

test('a creation sent again under a new id, with later words, loses neither text', async () => {
  const owner = await ownerWithDog(server);
  const entry = owner.entry({ text: 'Duck' });
  await syncAs(owner, [
    entry,
    { ...entry, id: randomUUID(), fields: { ...entry.fields, text: 'Goose' } },
  ]);
  expect(await fieldsOf(owner, entry)).toMatchObject({ text: 'Duck', otherTexts: ['Goose'] });
});

test('a bad mutation is refused alone, and fields outside the list are dropped', async () => {
  const owner = await ownerWithDog(server);
  const good = owner.entry({
    text: `'); DROP TABLE records; -- "\\ %s <b>`,
    authorId: randomUUID(),
  });
  const photos = Array.from({ length: 11 }, () => ({ id: randomUUID(), width: 1, height: 1 }));
  const bad = [
    { text: 'x'.repeat(2001) },
    { text: '' },
    { visibility: 'private' },
    { date: '2026-02-30' },
    { photos },
    { photos: [null, { id: '\0' }], dogIds: 7 },
    { photos: 'none', dogIds: [{}, '\0'] },
  ].map(owner.entry);
  const hide = change(good, { op: 'edit', changes: { visibility: 'private' }, replaced: {} });
  expect(await refusalsOf(owner, ...bad, good, hide)).toEqual([
    ...bad.map(() => 'invalid'),
    null,
    'invalid',
  ]);
  expect(await fieldsOf(owner, good)).toEqual({ ...good.fields, authorId: undefined });
});

test('a change that follows its moved record may hold anything as its dogs', async () => {
  const owner = await ownerWithDog(server);
  const old = { ...owner.entry(), householdId: randomUUID() };
  const moved = { ...owner.entry(), recordId: derivedId(owner.account.id, old.recordId) };
  const changes = { text: 'Lake', dogIds: [{ toString: 1 }] };
  const edit = change(old, { op: 'edit', changes, replaced: {} });
  expect(await refusalsOf(owner, moved, edit)).toEqual([null, null]);
  expect(await fieldsOf(owner, moved)).toMatchObject({ text: 'Lake', dogIds: moved.fields.dogIds });
});

test('a push reads all its photos in one statement', async () => {
  const owner = await ownerWithDog(server);
  const statementsFor = async (length) => {
    const entry = () => owner.entry({ photos: [{ id: randomUUID(), width: 1, height: 1 }] });
    const executed = vi.spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
    await syncAs(owner, Array.from({ length }, entry));
    const reads = executed.mock.calls.filter(([{ sql }]) => sql.includes('from "photos"'));
    executed.mockRestore();
    return reads.length;
  };
  expect([await statementsFor(1), await statementsFor(20)]).toEqual([1, 1]);
});

test("nobody reads or changes another household's records", async () => {
  const [owner, stranger] = [await ownerWithDog(server), await ownerWithDog(server)];
  const entry = owner.entry({ text: 'Ours alone' });
  await syncAs(owner, [entry]);
  const { householdId } = stranger.account;
  const answer = await syncAs(
    stranger,
    [
      change(entry, { op: 'delete' }),
      change(entry, { op: 'delete', householdId }),
      { ...retext(entry, 'Ours', 'Mine'), householdId },
      stranger.entry({ dogIds: [owner.dog.recordId] }),
      creation(stranger, 'friendship'),
    ],
    { [owner.account.householdId]: '0..0.' },
  );
  expect(answer.outcomes.map(({ refusal }) => refusal)).toEqual([
    'not-a-member',
    'forbidden',
    'forbidden',
    'missing',
    'forbidden',
  ]);
  expect(JSON.stringify(answer)).not.toMatch(new RegExp(`Ours alone|${owner.account.id}`));
  expect(await fieldsOf(owner, entry)).toMatchObject({ text: 'Ours alone' });
});

test('deletion leaves no content and is final, also for an id not yet seen', async () => {
  const owner = await ownerWithDog(server);
  const [seen, unseen] = [
    owner.entry({ text: 'Regrettable' }),
    owner.entry({ text: 'Regrettable' }),
  ];
  await syncAs(owner, [seen, change(seen, { op: 'delete' }), change(unseen, { op: 'delete' })]);
  expect(await refusalsOf(owner, unseen, retext(seen, '', 'Regrettable'))).toEqual([
    'gone',
    'gone',
  ]);
  expect(JSON.stringify(await server.dump())).not.toContain('Regrettable');
});

test('a first pull brings the dogs and the newest moments first, then everything', async () => {
  const owner = await ownerWithDog(server);
  const dates = Array.from({ length: 700 }, (_, n) =>
    new Date(Date.UTC(2026, 0, 1 - n)).toISOString().slice(0, 10),
  );
  for (let n = 0; n < 700; n += 100)
    await syncAs(
      owner,
      dates.slice(n, n + 100).map((date) => owner.entry({ date })),
    );

  let page = await syncAs(owner);
  expect(page.rows.slice(0, 3).map(({ fields }) => fields.name ?? fields.date)).toEqual([
    'Bori',
    dates[0],
    dates[1],
  ]);
  const rows = [...page.rows];
  await syncAs(owner, [owner.entry({ date: '2026-06-01' })]);
  while (page.more) rows.push(...(page = await syncAs(owner, [], page.cursors)).rows);
  expect(rows.flatMap(({ fields }) => fields.date ?? []).sort()).toEqual(
    [...dates, '2026-06-01'].sort(),
  );
  expect((await syncAs(owner, [], page.cursors)).rows).toEqual([]);
});

test('a reader misses no row while writers contend', async () => {
  const owner = await ownerWithDog(server);
  let { cursors } = await syncAs(owner);
  let writing = true;
  const writers = Array.from({ length: 6 }, async () => {
    for (let n = 0; n < 25; n++) await syncAs(owner, [owner.entry()], cursors);
  });
  const written = Promise.all(writers).finally(() => (writing = false));
  const ids = new Set();
  for (let last = false; !last;) {
    last = !writing;
    const page = await syncAs(owner, [], cursors);
    for (const { id } of page.rows) ids.add(id);
    cursors = page.cursors;
  }
  await written;
  expect(ids.size).toBe(150);
});

/** Past HTTP, so that they arrive in the same turn of the event loop. */
const syncTogether = (...pushes) =>
  Promise.all(
    pushes.map(([{ account }, ...mutations]) =>
      answerSync(server.services, account, { mutations, cursors: {}, uploadedPhotoIds: [] }).then(
        JSON.parse,
      ),
    ),
  );
const owners = (count) => Promise.all(Array.from({ length: count }, () => ownerWithDog(server)));
const commitAs = ({ account }, work, commit = commitShared) =>
  commit(server.services, account.id, [account.householdId], work);
const rename = (owner, name) => async (commit) => {
  await commit.load([owner.dog.recordId]);
  const dog = commit.get(owner.dog.recordId);
  commit.put({ ...dog, fields: { ...dog.fields, name } });
  return commit.tx;
};

test('pushes that arrive together keep their own rights, receipts, rows and photos', async () => {
  const [mina, joon] = await owners(2);
  const [hers, his] = [mina, joon].map((owner) =>
    owner.entry({ photos: [{ id: randomUUID(), width: 1, height: 1 }] }),
  );
  const refused = { ...mina.entry({ text: '' }), id: his.id };
  await syncAs(mina, [refused]);
  const answers = await syncTogether(
    [mina, hers, refused],
    [joon, his, mina.entry(), change(mina.dog, { op: 'edit', changes: {}, replaced: {} })],
    [mina, hers],
  );
  expect(answers.map(({ outcomes }) => outcomes.map(({ refusal }) => refusal))).toEqual([
    [null, 'invalid'],
    [null, 'not-a-member', 'not-a-member'],
    [null],
  ]);
  expect(JSON.stringify(answers[1])).not.toContain(mina.account.id);
  const { photos, households } = await server.dump();
  for (const [{ account }, { fields }] of [
    [mina, hers],
    [joon, his],
  ]) {
    expect(photos.find(({ id }) => id === fields.photos[0].id).owner_id).toBe(account.id);
    expect(households.find(({ id }) => id === account.householdId).version).toBe(2);
  }
});

test('of two users who send one record id at once, one is refused', async () => {
  const recordId = randomUUID();
  const answers = await syncTogether(
    ...(await owners(2)).map((owner) => [owner, { ...owner.entry(), recordId }]),
  );
  expect(answers.map(({ outcomes }) => outcomes[0].refusal).sort()).toEqual(['forbidden', null]);
});

test('of two users who name one new photo at once, one is refused', async () => {
  const photos = [{ id: randomUUID(), width: 1, height: 1 }];
  const answers = await syncTogether(
    ...(await owners(2)).map((owner) => [owner, owner.entry({ photos })]),
  );
  expect(answers.map(({ outcomes }) => outcomes[0].refusal).sort()).toEqual([
    null,
    'photo-not-yours',
  ]);
});

test('pushes that send the same new ids in opposite orders do not deadlock', async () => {
  const users = await owners(4);
  for (let round = 0; round < 10; round++) {
    const ids = Array.from({ length: 100 }, () => randomUUID());
    const naming = (owner, id) =>
      round % 2
        ? { ...owner.entry(), recordId: id }
        : owner.entry({ photos: [{ id, width: 1, height: 1 }] });
    const answers = await syncTogether(
      ...users.map((owner) => [owner, ...ids.reverse().map((id) => naming(owner, id))]),
    );
    const outcomes = answers.flatMap((answer) => answer.outcomes);
    expect(outcomes.filter(({ refusal }) => !refusal)).toHaveLength(100);
  }
});

test("a push that its account's deletion overtakes leaves nothing", async () => {
  const owner = await ownerWithDog(server);
  must(await owner.api.call(deleteAccount, { successors: {} }));
  const [{ outcomes }] = await syncTogether([owner, owner.entry()]);
  expect(outcomes).toMatchObject([{ refusal: 'not-a-member' }]);
  expect(JSON.stringify(await server.dump())).not.toContain(owner.account.id);
});

test('commits that arrive together share a transaction, but not a failure', async () => {
  const [mina, joon] = await owners(2);
  const [hers, his] = await Promise.all(
    [mina, joon].map((each) => commitAs(each, rename(each, 'Dubu'))),
  );
  expect(hers).toBe(his);

  const results = await Promise.allSettled([
    commitAs(mina, (commit) =>
      rename(mina, 'Kong')(commit).then(() => Promise.reject(new Error())),
    ),
    commitAs(joon, rename(joon, 'Kong')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await fieldsOf(mina, mina.dog)).name).toBe('Dubu');
  expect((await fieldsOf(joon, joon.dog)).name).toBe('Kong');
});

test.runIf(process.env.DOGLIFE_TEST_DATABASE_URL)(
  'a push waits for its locked household, and one that came with it does not',
  async () => {
    const [mina, joon] = await owners(2);
    let waiting;
    await commitAs(
      mina,
      async (commit) => {
        waiting = commitAs(mina, rename(mina, 'Second'));
        await commitAs(joon, rename(joon, 'Free'));
        await rename(mina, 'First')(commit);
      },
      commitTo,
    );
    await waiting;
    expect((await fieldsOf(mina, mina.dog)).name).toBe('Second');
    expect((await fieldsOf(joon, joon.dog)).name).toBe('Free');
  },
);

test('a cursor from a history that the server lost applies nothing', async () => {
  const owner = await ownerWithDog(server);
  const restore = await server.backUp();
  const { cursors } = await syncAs(owner, [owner.entry()]);
  await restore();
  await syncAs(owner, [owner.entry()]);
  const entry = owner.entry();
  expect(await syncAs(owner, [entry], cursors)).toMatchObject({
    restored: [owner.account.householdId],
    outcomes: [],
    rows: [],
  });
  expect(await fieldsOf(owner, entry)).toBeUndefined();
});
