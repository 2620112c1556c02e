import { randomUUID } from 'node:crypto';
import { registerPushToken } from '@doglife/domain/api/alerts';
import { signOut } from '@doglife/domain/api/auth';
import { callServer } from '@doglife/journal/api/client';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { members } from '../support/community';
import { change, ownerWithDog, syncAs } from '../support/requests';
import { pushService, startServer } from '../support/server';
import { act } from '../support/social';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

async function ownerWithPhone(language = 'en') {
  const [owner, token] = [await ownerWithDog(server), `ExpoPushToken[${randomUUID()}]`];
  must(await owner.api.call(registerPushToken, { token, language }));
  return { ...owner, token, received: () => pushService.sent.filter(({ to }) => to === token) };
}

async function after(minutes) {
  server.clock.aheadMs += minutes * 60_000;
  await server.chores.run();
}

const rowsIn = async (table) => (await server.dump())[table].length;

test("a request and its acceptance are pushed once, in each phone's language, and names stay text", async () => {
  const [a, b] = [await ownerWithPhone('ko'), await ownerWithPhone()];
  await syncAs(a, [change(a.dog, { op: 'edit', changes: { name: '"$&<b>%s' }, replaced: {} })]);
  for (const _ of [1, 2]) await act(a, 'request', b);
  await expect.poll(b.received, { timeout: 20_000 }).toMatchObject([
    {
      body: '"$&<b>%s wants to be friends with Bori.',
      data: { type: 'request', id: a.dog.recordId },
    },
  ]);
  await act(b, 'accept', a);
  await after(0);
  expect(a.received()).toMatchObject([
    { body: expect.stringContaining('친구가 되었어요'), data: { type: 'accepted' } },
  ]);
  await after(15);
  expect([await rowsIn('push_queue'), await rowsIn('push_tokens'), b.received().length]).toEqual([
    0, 2, 1,
  ]);
});

test('a failing service is tried again with growing waits, from the database', async () => {
  const [a, b] = [await ownerWithDog(server), await ownerWithPhone()];
  pushService.failures.push(503, 500);
  await act(a, 'request', b);
  await after(0);
  await after(0.5);
  await after(0.5);
  expect([b.received(), await rowsIn('push_queue')]).toEqual([[], 1]);
  await after(0.5);
  expect(b.received()).toHaveLength(1);
  expect(server.lines.join()).not.toContain(b.token);
});

test.each(['ticketErrors', 'receiptErrors'])(
  'a device that is not registered, told in %s, loses its token',
  async (errors) => {
    const [a, b, c] = [await ownerWithDog(server), await ownerWithPhone(), await ownerWithPhone()];
    pushService[errors].set(b.token, 'DeviceNotRegistered');
    for (const other of [b, c]) await act(a, 'request', other);
    await after(0);
    await after(15);
    expect((await server.dump()).push_tokens).toMatchObject([{ token: c.token }]);
    expect(c.received()).toHaveLength(1);
  },
);

test('a push that waits goes with a cancelled request, a sign-out, or a phone that changes hands', async () => {
  const [a, ...others] = [
    await ownerWithDog(server),
    await ownerWithPhone(),
    await ownerWithPhone(),
    await ownerWithPhone(),
  ];
  for (const other of others) {
    pushService.failures.push(503);
    await act(a, 'request', other);
    await after(0);
  }
  await act(a, 'cancel', others[0]);
  await callServer(server.remote, signOut, await others[1].store.read());
  await a.api.call(registerPushToken, { token: others[2].token, language: 'en' });
  await after(5);
  expect(others.flatMap(({ received }) => received())).toEqual([]);
});

test('a long queue goes out at most 100 to a request', async () => {
  const [a, b] = [await ownerWithDog(server), await ownerWithPhone()];
  pushService.failures.push(503);
  await act(a, 'request', b);
  await after(0);
  const [row] = (await server.dump()).push_queue;
  await server.services.db
    .insertInto('push_queue')
    .values(Array.from({ length: 149 }, () => ({ ...row, id: randomUUID() })))
    .execute();
  await after(1);
  expect([b.received().length, pushService.requestSizes.slice(-2)]).toEqual([150, [100, 50]]);
});

test('a token that changes while alerts are raised fails no request', async () => {
  const [author, ...others] = await members(server, 4);
  const postId = await author.post();
  const register = () =>
    author.ask(registerPushToken, { token: `ExpoPushToken[${randomUUID()}]`, language: 'en' });
  const calls = [register, register, ...others.map((other) => () => other.comment(postId))];
  await Promise.all(
    calls.map(async (call) => {
      for (let n = call === register ? 40 : 12; n > 0; n--) await call();
    }),
  );
  expect([await rowsIn('push_tokens'), await rowsIn('alerts')]).toEqual([1, 36]);
});
