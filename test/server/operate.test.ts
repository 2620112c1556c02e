import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { deleteAccount, getStorage } from '@doglife/domain/api/account';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { freePort } from '../../scripts/free-port.mjs';
import { filesIn } from '../support/files-in';
import { preparedPhoto } from '../support/pictures';
import { ownerWithDog, syncAs } from '../support/requests';
import { startServer } from '../support/server';

async function serverWith(settings) {
  const server = await startServer(settings);
  onTestFinished(server.close);
  return server;
}

async function namedPhotos(owner, count) {
  const photos = Array.from({ length: count }, () => ({ id: randomUUID(), width: 8, height: 6 }));
  await syncAs(
    owner,
    photos.map((photo) => owner.entry({ photos: [photo] })),
  );
  const file = new Blob([(await preparedPhoto()).files.full]);
  return photos.map(
    ({ id }) =>
      () =>
        owner.api.uploadPhoto(id, file),
  );
}

test('answers carry the security headers, and metrics and logs name routes but no ids', async () => {
  const port = await freePort();
  const server = await serverWith({ DOGLIFE_METRICS_PORT: String(port), DOGLIFE_LOG: 'requests' });
  const id = randomUUID();
  const { headers } = await fetch(`${server.url}/api/posts/${id}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect([
    (await fetch(`${server.url}/readyz`)).status,
    (await fetch(`${server.url}/metrics`)).status,
  ]).toEqual([200, 404]);
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain(
    'doglife_request_seconds_count{method="GET",route="/api/posts/:id",status="401"} 1',
  );
  expect(JSON.parse(server.lines[0])).toMatchObject({ route: '/api/posts/:id', status: 401 });
  expect(metrics + server.lines.join()).not.toContain(id);
});

test.each([
  ['0', ['a, one', 'forged, one', 'two'], [200, 429, 429]],
  ['1', ['a, one', 'forged, one', 'two'], [200, 429, 200]],
  ['1', ['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8:0:1::1'], [200, 429, 200]],
])(
  'with DOGLIFE_PROXIES=%s, a client is the network that a trusted proxy names: %j',
  async (proxies, clients, statuses) => {
    const server = await serverWith({
      DOGLIFE_PROXIES: proxies,
      DOGLIFE_CODES_PER_CLIENT_HOUR: '1',
    });
    const answers = [];
    for (const forwarded of clients) {
      const init = {
        method: 'POST',
        headers: { 'x-forwarded-for': forwarded },
        body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
      };
      answers.push((await fetch(`${server.url}/api/auth/code`, init)).status);
    }
    expect(answers).toEqual(statuses);
  },
);

test('an account that has used its quota is refused more photos', async () => {
  const server = await serverWith({ DOGLIFE_QUOTA_MB: '1' });
  const owner = await ownerWithDog(server);
  const [first, second] = await namedPhotos(owner, 2);
  must(await first());
  await server.services.db
    .updateTable('photos')
    .set({ bytes: 1e6 })
    .where('storage_key', 'is not', null)
    .execute();
  expect((await second()).problem).toMatchObject({ kind: 'refused', code: 'over-quota' });
  expect(must(await owner.api.call(getStorage, {}))).toEqual({ usedBytes: 1e6, quotaBytes: 1e6 });
});

test('files of an upload that never finished, old codes and old limits are swept', async () => {
  const server = await serverWith();
  const [upload] = await namedPhotos(await ownerWithDog(server), 1);
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('The store went away.'));
  expect((await upload()).problem.kind).toBe('unreachable');
  const photoFiles = () => filesIn(server.dataDir).filter((name) => name.endsWith('.jpg'));
  await expect.poll(photoFiles).toHaveLength(2);
  server.clock.aheadMs = 3_700_000;
  await server.chores.run();
  expect(photoFiles()).toEqual([]);
  expect(await server.dump()).toMatchObject({
    sign_in_codes: [],
    rate_limits: [],
    discarded_photos: [],
  });
});

test("one account's burst of uploads is told to wait, and leaves room for another's", async () => {
  const server = await serverWith();
  const [many, [one]] = [
    await namedPhotos(await ownerWithDog(server), 6),
    await namedPhotos(await ownerWithDog(server), 1),
  ];
  const { files } = server.services;
  const put = files.put;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(files, 'put').mockImplementation((...file) => held.then(() => put(...file)));
  const answers = many.map((upload) => upload());
  await expect.poll(() => spy.mock.calls.length).toBe(12);
  spy.mockRestore();
  must(await one());
  release();
  expect(
    (await Promise.all(answers)).flatMap(({ problem }) => problem?.retryAfterSeconds ?? []),
  ).toEqual([5, 5]);
});

test('shutting down lets a request under way finish', async () => {
  const server = await startServer();
  const slow = request(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  slow.flushHeaders();
  await once(slow, 'continue');
  const closed = server.close();
  slow.end('{"email":"late@example.com"}');
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  await closed;
  await expect(fetch(`${server.url}/readyz`)).rejects.toThrow();
});

test('a sweep that fails holds up no other, and is tried again in a minute', async () => {
  const server = await serverWith();
  await server.signIn();
  const rename = (from, to) => server.services.db.schema.alterTable(from).renameTo(to).execute();
  await server.services.db
    .insertInto('presence')
    .values({ user_id: 'a', cell: 'b', day: 1 })
    .execute();
  await rename('presence', 'away');
  server.clock.aheadMs = 3_700_000;
  await server.chores.run();
  expect(await server.dump()).toMatchObject({ sign_in_codes: [], away: [{ day: 1 }] });
  expect(JSON.parse(server.lines.at(-1)).at.join()).toContain('presence.ts');

  await rename('away', 'presence');
  server.clock.aheadMs += 60_000;
  await server.chores.run();
  expect((await server.dump()).presence).toEqual([]);
});

test('on SQLite, a deletion does not wait for a backup, and leaves no trace after it', async () => {
  const server = await serverWith({ DATABASE_URL: '' });
  const { api, account } = await server.signIn();
  const backup = new Sqlite(join(server.dataDir, 'doglife.sqlite'));
  backup.exec('BEGIN; SELECT * FROM users');
  const start = performance.now();
  must(await api.call(deleteAccount, { successors: {} }));
  expect(performance.now() - start, "under SQLite's wait for a lock").toBeLessThan(5000);

  backup.close();
  server.clock.aheadMs = 600_000;
  await server.chores.run();
  expect(
    filesIn(server.dataDir).filter((path) => readFileSync(path).includes(account.email)),
  ).toEqual([]);
});

test('a file that several put at once is whole whenever it is there', async () => {
  const { files } = (await serverWith()).services;
  const bytes = Buffer.alloc(100_000, 'x');
  const putAndRead = () => files.put('log/a', bytes).then(() => files.get('log/a'));
  for (const read of await Promise.all(Array.from({ length: 8 }, putAndRead)))
    expect(read.equals(bytes)).toBe(true);
  expect(await files.list('log')).toEqual(['log/a']);
});

test('asking for the head of the event stream leaves nothing listening', async () => {
  const server = await serverWith();
  const { accessToken } = await (await server.signIn()).store.read();
  const listen = vi.spyOn(server.services.wakeups, 'on');
  const headers = { authorization: `Bearer ${accessToken}` };
  expect((await fetch(`${server.url}/api/events`, { method: 'HEAD', headers })).status).toBe(404);
  expect(listen).not.toHaveBeenCalled();
});

test("an account's twenty-first event stream ends its first, and no other", async () => {
  const server = await serverWith();
  const { accessToken } = await (await server.signIn()).store.read();
  const hangUp = new AbortController();
  const options = { headers: { authorization: `Bearer ${accessToken}` }, signal: hangUp.signal };
  const ended = [];
  for (let n = 0; n <= 20; n++)
    (await fetch(`${server.url}/api/events`, options)).text().then(
      () => ended.push(n),
      () => undefined,
    );
  await expect.poll(() => ended).toEqual([0]);
  hangUp.abort();
});
