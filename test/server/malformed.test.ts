import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { pathOf } from '@doglife/journal/api/transport';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../apps/server/src/http/routes';
import { moderator, placeInput, postInput } from '../support/community';
import { change, syncAs } from '../support/requests';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const FORM = { 'content-type': 'multipart/form-data; boundary=edge' };
const HOSTILE = [
  '\0',
  '\ud800',
  "'; --",
  '%',
  '__proto__',
  'constructor',
  '../..',
  ' ',
  'x'.repeat(20_000),
  1e308,
  -1,
  0.5,
  2 ** 53,
  [],
  [null],
  [[]],
  {},
  null,
];
const junk = fc.oneof(
  fc.constantFrom(...HOSTILE),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** A good value for each field's name, so that one bad field is what gets tried. */
async function goodFields(user) {
  const entry = user.entry();
  await syncAs(user, [entry]);
  const postId = await user.post();
  const edit = change(entry, {
    op: 'edit',
    changes: { text: 'a', dogIds: entry.fields.dogIds },
    replaced: { text: 'b' },
  });
  return {
    ...postInput(),
    ...placeInput(),
    id: postId,
    postId,
    placeId: await user.place(),
    userId: randomUUID(),
    dogId: user.dog.recordId,
    otherDogId: randomUUID(),
    ids: [postId],
    email: 'someone@example.com',
    code: '123456',
    language: 'en',
    muted: [],
    token: 'ExpoPushToken[x]',
    cell: 'wydm9q',
    radiusKm: 1,
    action: 'request',
    date: '2026-05-01',
    hello: 'a.b',
    query: 'q',
    after: null,
    before: null,
    isLiked: true,
    rating: 3,
    text: '',
    size: 'small',
    type: 'post',
    reason: 'spam',
    decision: 'restore',
    successors: { x: 1 },
    nickname: 'Mina',
    mutations: [user.entry({ photos: [{ id: randomUUID(), width: 1, height: 1 }] }), edit],
    cursors: { [user.account.householdId]: '0..0.' },
  };
}

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

test.each(ROUTES.map(({ endpoint }) => [endpoint.method, endpoint.path, endpoint]))(
  '%s %s answers bad input with a 4xx and a message',
  async (method, _, endpoint) => {
    // A new hour, so that no rate limit answers in the route's place.
    server.clock.aheadMs += 3_600_000;
    const user = await moderator(server);
    const all = await goodFields(user);
    const good = Object.fromEntries(
      Object.keys(endpoint.input.entries).map((name) => [name, all[name]]),
    );
    const headers = { authorization: `Bearer ${(await user.store.read()).accessToken}` };
    const paths = pathsIn(good);
    const tries =
      paths.length === 0
        ? []
        : fc.sample(fc.tuple(fc.constantFrom(...paths), junk), {
            seed: 8,
            numRuns: Math.max(25, paths.length * 10),
          });
    for (const [path, value] of tries) {
      const input = structuredClone(good);
      for (const mutation of input.mutations ?? []) mutation.id = randomUUID();
      path.slice(0, -1).reduce((inner, key) => inner[key], input)[path.at(-1)] = value;
      const inPath = Object.fromEntries(
        Object.entries(input).map(([name, each]) => [
          name,
          JSON.stringify(each ?? null)
            .replace(/^"|"$/g, '')
            .slice(0, 200) || 'x',
        ]),
      );
      const isValid = v.safeParse(endpoint.input, input).success;
      if (isValid && endpoint.path === '/api/account') continue;
      const query = method === 'GET' ? `?${new URLSearchParams(inPath)}` : '';
      const response = await fetch(server.url + pathOf(endpoint, inPath) + query, {
        method,
        headers,
        body: method === 'GET' ? undefined : JSON.stringify(input),
      });
      const [answer, about] = [await response.json(), JSON.stringify([path, value]).slice(0, 100)];
      expect(response.status, about).toBeLessThan(500);
      if (!isValid) expect([response.ok, typeof answer.message], about).toEqual([false, 'string']);
    }
    if (method === 'GET') return;

    // A body that is declared too long is refused before any of it is sent.
    const declared = request(server.url + pathOf(endpoint, good), {
      method,
      headers: { ...headers, 'content-length': 2e9 },
    });
    declared.flushHeaders();
    const [{ statusCode }] = await once(declared, 'response');
    declared.destroy();
    expect(statusCode).toBe(413);
  },
);

test.each(['/api/sync', 'photo'])(
  'an endless body with no length is refused at its limit: %s',
  async (route) => {
    const user = await moderator(server);
    const photo = { id: randomUUID(), width: 1, height: 1 };
    await syncAs(user, [user.entry({ photos: [photo] })]);
    const [method, path] = route === 'photo' ? ['PUT', `/api/photos/${photo.id}`] : ['POST', route];
    const endless = request(server.url + path, {
      method,
      headers: { authorization: `Bearer ${(await user.store.read()).accessToken}`, ...FORM },
    });
    let sentBytes = 0;
    const send = () =>
      endless.write(
        Buffer.alloc(100_000, 32),
        (error) => !error && (sentBytes += 100_000) && send(),
      );
    send();
    const [{ statusCode }] = await once(endless, 'response');
    endless.destroy();
    expect(statusCode).toBe(413);
    expect(sentBytes).toBeLessThan(60_000_000);
  },
);

test('a form that is cut off or garbled anywhere is refused with a message', async () => {
  const user = await moderator(server);
  const photo = { id: randomUUID(), width: 1, height: 1 };
  await syncAs(user, [user.entry({ photos: [photo] })]);
  const part =
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nText\r\n';
  const form = `${part}--edge--\r\n`;
  const bodies = [...form].flatMap((_, at) => [
    form.slice(0, at),
    form.slice(0, at) + form.slice(at + 1),
  ]);
  const headers = {
    authorization: `Bearer ${(await user.store.read()).accessToken}`,
    ...FORM,
  };
  for (const body of [...bodies, part + form, part + part]) {
    const response = await fetch(`${server.url}/api/photos/${photo.id}`, {
      method: 'PUT',
      headers,
      body,
    });
    expect(['invalid', 'not-a-photo'], body).toContain((await response.json()).code);
  }
});
