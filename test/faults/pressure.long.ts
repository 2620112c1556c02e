import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, request } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES } from '@doglife/domain/photo';
import { expect, onTestFinished, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { freePort } from '../../scripts/free-port.mjs';
import { member, postInput } from '../support/community';
import { noisyPhoto, picture } from '../support/pictures';
import { syncAs } from '../support/requests';
import { startServerProcess } from '../support/server-process';
import { withSignIn } from '../support/sign-in';

/** Far over what a slow machine needs, and far under what unbounded work would take. */
const MAX_STALL_MS = 6000;

/** A server process with default limits, whose memory and answering time can be watched. */
async function watchedServer() {
  const port = await freePort();
  const server = withSignIn(await startServerProcess('.', { DOGLIFE_METRICS_PORT: port }));
  onTestFinished(() => server.close('SIGKILL'));
  async function residentMb() {
    const metrics = await text(
      (await once(get({ host: '127.0.0.1', port, agent: false }), 'response'))[0],
    );
    return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)[1]) / 1e6;
  }

  return Object.assign(server, {
    /** Resolves with the response once its head has come. */
    async open(owner, method, path, body, headers) {
      const authorization = `Bearer ${(await owner.store.read()).accessToken}`;
      const sent = request(server.url + path, {
        method,
        agent: false,
        headers: { authorization, connection: 'keep-alive', ...headers },
      });
      // The server hangs up on the rest of a body that it has refused.
      const ignore = () => undefined;
      sent.on('error', ignore).on('socket', (socket) => socket.on('error', ignore));
      sent.end(body);
      onTestFinished(() => void sent.destroy());
      return (await once(sent, 'response'))[0];
    },

    async expectCalm(what, maxGrowthMb, work) {
      const before = await residentMb();
      let [growthMb, stallMs, isOver] = [0, 0, false];
      async function watch() {
        for (let isLast = false; !isLast; await sleep(20)) {
          isLast = isOver;
          const start = performance.now();
          growthMb = Math.max(growthMb, (await residentMb()) - before);
          stallMs = Math.max(stallMs, performance.now() - start);
        }
      }
      const [result] = await Promise.all([work().finally(() => (isOver = true)), watch()]);
      console.log(`${what}: ${growthMb.toFixed()} MB more, others waited ${stallMs.toFixed()} ms.`);
      expect.soft(growthMb, `${what}: megabytes of memory`).toBeLessThan(maxGrowthMb);
      expect.soft(stallMs, `${what}: another request's wait`).toBeLessThan(MAX_STALL_MS);
      return result;
    },
  });
}

const codeOf = async (response) => (await json(await response)).code ?? 'ok';
const times = (length, make) => Promise.all(Array.from({ length }, make));

const FORM = { 'content-type': 'multipart/form-data; boundary=edge' };
const PART = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const formOf = (...bytes) =>
  Buffer.concat([Buffer.from(PART), ...bytes, Buffer.from('\r\n--edge--\r\n')]);

async function namedPhoto(owner) {
  const photo = { id: randomUUID(), width: 8, height: 6 };
  await syncAs(owner, [owner.entry({ photos: [photo] })]);
  return photo.id;
}

test('what is over a limit is refused quickly, however often, and memory stays flat', async () => {
  const server = await watchedServer();
  const owner = await member(server);
  const photo = ['PUT', `/api/photos/${await namedPhoto(owner)}`];
  const sync = ['POST', '/api/sync'];
  const post = ['PUT', `/api/posts/${randomUUID()}`];
  const spaces = (bytes) => Buffer.alloc(bytes, ' ');
  const syncOf = (mutations, rest) => JSON.stringify({ mutations, cursors: {}, ...rest });
  const accents = (pairs) => `a${'\u0301\u0316'.repeat(pairs)}`;
  const vast = await picture({ width: 10_000, height: 10_000 })
    .png({ compressionLevel: 1 })
    .toBuffer();

  for (const [what, [method, path], body, code] of [
    ['Bytes of a photo', photo, spaces(MAX_UPLOAD_BYTES + 1), 'too-large'],
    ['Pixels of a photo', photo, formOf(vast), 'too-many-pixels'],
    ['Parts of a form', photo, formOf(Buffer.from(`\r\n${PART}`.repeat(200_000))), 'invalid'],
    ['Bytes of a sync', sync, spaces(4_000_001), 'too-large'],
    ['Mutations of a sync', sync, syncOf(await times(10_000, () => owner.entry())), 'invalid'],
    ['Bytes of a post', post, spaces(500_001), 'too-large'],
    ['Letters of a post', post, JSON.stringify(postInput({ body: accents(100_000) })), 'too-long'],
    ['Bytes of any body', ['POST', '/api/auth/code'], spaces(100_001), 'too-large'],
  ]) {
    // With no length declared, the server must read up to the limit.
    const headers = { ...FORM, 'transfer-encoding': 'chunked' };
    await server.expectCalm(what, 200, async () => {
      for (let round = 0; round < 30; round++)
        expect(await codeOf(server.open(owner, method, path, body, headers)), what).toBe(code);
    });
  }
});

test('a burst of the largest uploads neither stalls other requests nor fills memory', async () => {
  const server = await watchedServer();
  const jpeg = await picture({ width: 4000, height: 3000 }).jpeg().toBuffer();
  const form = formOf(jpeg, Buffer.alloc(MAX_UPLOAD_BYTES - jpeg.length - 1000));
  const uploads = [];
  while (uploads.length < 100) {
    const owner = await member(server);
    for (const id of await times(4, () => namedPhoto(owner)))
      uploads.push(() => codeOf(server.open(owner, 'PUT', `/api/photos/${id}`, form, FORM)));
  }

  const codes = await server.expectCalm('1.5 GB in 100 uploads at once', 1100, () =>
    Promise.all(uploads.map((upload) => upload())),
  );
  expect(new Set(codes)).toEqual(new Set(['ok']));
});

test('photos that are downloaded slowly do not wait in memory', async () => {
  const server = await watchedServer();
  const owner = await member(server);
  const id = await namedPhoto(owner);
  must(await owner.api.uploadPhoto(id, new Blob([await noisyPhoto(2560, 2560)])));
  const responses = await server.expectCalm('300 downloads that are not read', 200, () =>
    times(300, () => server.open(owner, 'GET', `/api/photos/${id}/full`)),
  );
  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});

test('a burst of the largest sync requests does not fill memory', async () => {
  const server = await watchedServer();
  const owners = [];
  while (owners.length < 50) owners.push(await server.signIn());
  const body = Buffer.from('{"mutations":[],"cursors":{}}'.padEnd(3_999_000));
  const codes = await server.expectCalm('800 MB in 200 sync requests at once', 300, () =>
    times(200, (_, n) => codeOf(server.open(owners[n % 50], 'POST', '/api/sync', body))),
  );
  expect(new Set(codes)).toEqual(new Set(['ok']));
});

test('uploads that fall silent lose their turns to those that wait', async () => {
  const server = await watchedServer();
  const uploads = [];
  while (uploads.length < 5) {
    const owner = await member(server);
    const path = `/api/photos/${await namedPhoto(owner)}`;
    uploads.push((body, headers) =>
      codeOf(server.open(owner, 'PUT', path, body, { ...FORM, ...headers })),
    );
  }
  const form = formOf(await picture().jpeg().toBuffer(), Buffer.alloc(1_000_000));
  for (const upload of uploads.slice(1)) {
    const silent = () => upload(PART, { 'content-length': 1000 }).catch(() => 'cut off');
    expect(await Promise.race(Array.from({ length: 5 }, silent))).toBe('too-many-requests');
  }
  expect(await uploads[0](form)).toBe('ok');
}, 120_000);
