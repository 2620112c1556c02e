import { refreshSession, requestCode, verifyCode } from '@doglife/domain/api/auth';
import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { searchPlaces } from '@doglife/domain/api/places';
import { createApi } from '@doglife/journal/api/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { ownerWithDog } from '../support/requests';
import { startServer } from '../support/server';
import { withPhoto } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function answerTo({ path }, input) {
  const response = await fetch(server.url + path, { method: 'POST', body: JSON.stringify(input) });
  const { date: _, ...headers } = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.text() };
}

test('an address with an account is answered like one without, and never with its code', async () => {
  await server.signIn('known@example.com');
  const answers = [];
  for (const email of ['known@example.com', 'unknown@example.com']) {
    const sent = await answerTo(requestCode, { email });
    const code = server.codeFor(email);
    const wrong = await answerTo(verifyCode, {
      email,
      code: code === '111111' ? '222222' : '111111',
    });
    expect([sent.status, sent.body, wrong.status]).toEqual([200, '{}', 400]);
    expect(wrong.body).not.toContain(code);
    answers.push([sent, wrong]);
  }
  expect(answers[0]).toEqual(answers[1]);
});

test('twenty accounts sign in from one machine within an hour', async () => {
  const ids = new Set();
  for (let n = 0; n < 20; n++) ids.add((await server.signIn()).account.id);
  expect(ids.size).toBe(20);
});

test('no address that the client asks for holds a token or a cell', async () => {
  const [owner, urls, cell] = [await ownerWithDog(server), [], 'wydm9q'];
  const api = createApi(
    { url: server.url, fetch: (url, init) => (urls.push(url), fetch(url, init)) },
    owner.account.id,
    owner.store,
  );
  const first = await owner.store.read();
  server.clock.aheadMs += 2 * 3_600_000;
  must(await api.call(reportPresence, { cell, join: true }));
  must(await api.call(searchNeighbourhood, { cell }));
  must(await api.call(searchPlaces, { cell, radiusKm: 1 }));
  const { photoId } = await withPhoto({ api }, (photo) => owner.entry({ photos: [photo] }));
  must(await api.downloadPhoto(photoId, 'small'));
  const stream = new AbortController();
  await api.listen(() => stream.abort(), stream.signal);

  expect(urls).toContain(server.url + refreshSession.path);
  const secrets = [cell, ...Object.values(first), ...Object.values(await owner.store.read())];
  expect(secrets.filter((secret) => urls.join().includes(secret))).toEqual([]);
});
