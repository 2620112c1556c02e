import { once } from 'node:events';
import { refreshSession, requestCode, signOut, verifyCode } from '@doglife/domain/api/auth';
import { sync } from '@doglife/domain/api/sync';
import { callServer, createApi } from '@doglife/journal/api/client';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const call = (endpoint, input, on = server) => callServer(on.remote, endpoint, input);
const pull = (api) => api.call(sync, { mutations: [], cursors: {} });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const MINUTE = 60_000;

async function codeSentTo(email) {
  expect(await call(requestCode, { email })).toEqual({ ok: true, value: {} });
  return server.codeFor(email);
}

test('an address is one account however it is typed, and a pasted code may have spaces', async () => {
  const first = await server.signIn('mina@example.com');
  await call(requestCode, { email: ' Mina@Example.COM ' });
  const code = server.codeFor('mina@example.com').replace(/.../, '$& ');
  const second = await call(verifyCode, { email: 'MINA@example.com', code });
  expect(second.value.account).toEqual(first.account);
});

test('a code is printed once, stored only as a hash, and sent 40 times at once signs in once', async () => {
  const email = 'once@example.com';
  const code = await codeSentTo(email);
  expect(server.lines.filter((line) => line.includes(email))).toEqual([
    `Sign-in code for ${email}: ${code}`,
  ]);
  expect((await server.dump()).sign_in_codes.flatMap(Object.values)).not.toContain(code);
  const tries = await Promise.all(
    Array.from({ length: 40 }, () => call(verifyCode, { email, code })),
  );
  expect(tries.filter(({ ok }) => ok)).toHaveLength(1);
});

test('a wrong code and one older than ten minutes are told apart', async () => {
  const email = 'late@example.com';
  const code = await codeSentTo(email);
  expect((await call(verifyCode, { email, code: otherThan(code) })).problem.code).toBe(
    'wrong-code',
  );
  server.clock.aheadMs += 10 * MINUTE;
  expect((await call(verifyCode, { email, code })).problem.code).toBe('expired-code');
});

test('ten wrong tries lock an address for the rest of their hour, whatever codes it asks for', async () => {
  const email = 'guess@example.com';
  const device = await server.signIn(email);
  const guess = async (count) => {
    const code = otherThan(await codeSentTo(email));
    const tries = await Promise.all(
      Array.from({ length: count }, () => call(verifyCode, { email, code })),
    );
    return tries.filter(({ problem }) => problem.code === 'wrong-code').length;
  };
  expect(await guess(4)).toBe(4);
  server.clock.aheadMs += 20 * MINUTE;
  expect(await guess(20)).toBe(6);

  const locked = await call(verifyCode, { email, code: await codeSentTo(email) });
  expect(locked.problem).toMatchObject({
    code: 'too-many-tries',
    message: expect.stringContaining('40 minutes'),
  });
  expect((await pull(device.api)).ok).toBe(true);
  server.clock.aheadMs += 40 * MINUTE;
  expect((await call(verifyCode, { email, code: await codeSentTo(email) })).ok).toBe(true);
});

test('sending is limited per address and per client', async () => {
  const own = await startServer({ DOGLIFE_CODES_PER_CLIENT_HOUR: '12' });
  onTestFinished(own.close);
  const ask = async (email) => (await call(requestCode, { email }, own)).problem?.code;
  for (let n = 0; n < 10; n++) expect(await ask('a@example.com')).toBeUndefined();
  expect(await ask('a@example.com')).toBe('too-many-requests');
  expect(await ask('b@example.com')).toBeUndefined();
  expect(await ask('c@example.com')).toBe('too-many-requests');
});

test('a refresh token works until its successor is used', async () => {
  const first = await (await server.signIn()).store.read();
  const second = (await call(refreshSession, first)).value;
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect((await call(refreshSession, first)).value.refreshToken).toBe(second.refreshToken);
  expect((await call(refreshSession, second)).ok).toBe(true);
  expect((await call(refreshSession, first)).problem.kind).toBe('signed-out');
  expect((await call(refreshSession, { refreshToken: second.accessToken })).problem.kind).toBe(
    'signed-out',
  );
});

test('the client renews an expired token by itself, and a locked token store is not a sign-out', async () => {
  const { api, store, account } = await server.signIn();
  const before = await store.read();
  server.clock.aheadMs += 61 * MINUTE;
  expect((await Promise.all([pull(api), pull(api), pull(api)])).map(({ ok }) => ok)).toEqual([
    true,
    true,
    true,
  ]);
  expect(await store.read()).not.toEqual(before);

  const locked = { read: () => Promise.reject(new Error('User interaction is not allowed')) };
  expect((await pull(createApi(server.remote, account.id, locked))).problem.kind).toBe(
    'unreachable',
  );
});

test('signing out ends that sign-in and its event stream at once, and no other', async () => {
  const [phone, tablet] = [
    await server.signIn('two@example.com'),
    await server.signIn('two@example.com'),
  ];
  let stream;
  await new Promise(
    (connected) => (stream = phone.api.listen(connected, new AbortController().signal)),
  );
  await call(signOut, await phone.store.read());
  await stream;
  expect((await pull(phone.api)).problem.kind).toBe('signed-out');
  expect((await call(refreshSession, await phone.store.read())).problem.kind).toBe('signed-out');
  expect((await pull(tablet.api)).ok).toBe(true);
});

test('a browser gets HttpOnly cookies, which count only from our own pages', async () => {
  const email = 'web@example.com';
  const post = (path, body, headers) =>
    fetch(server.url + path, { method: 'POST', body: JSON.stringify(body), headers });
  const input = { email, code: await codeSentTo(email), useCookies: true };
  expect((await post(verifyCode.path, input, { origin: 'https://other.example' })).status).toBe(
    403,
  );
  const response = await post(verifyCode.path, input, { origin: server.url });
  expect(Object.keys(await response.json())).toEqual(['account']);
  const cookies = response.headers.getSetCookie();
  expect(cookies).toEqual(Array(2).fill(expect.stringMatching(/HttpOnly; SameSite=Strict/)));

  const cookie = cookies.map((line) => line.split(';')[0]).join('; ');
  const statusWith = async (headers) =>
    (await post(sync.path, { mutations: [], cursors: {} }, { cookie, ...headers })).status;
  expect(await statusWith({ origin: server.url })).toBe(200);
  expect(await statusWith({ origin: 'https://other.example' })).toBe(401);
  expect(await statusWith({})).toBe(401);
  expect(await statusWith({ origin: server.url, 'x-account-id': 'another' })).toBe(401);
});

test('with SMTP the code is mailed and not printed, and a mail server that is down is reported', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void stream.toArray().then((parts) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: parts.join('') });
        done();
      }),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const own = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'hello@example.com',
  });
  onTestFinished(own.close);

  const email = 'mail@example.com';
  await call(requestCode, { email }, own);
  expect(mails).toMatchObject([{ to: [email] }]);
  const [code] = /\d{6}(?= is your)/.exec(mails[0].text);
  expect((await call(verifyCode, { email, code }, own)).ok).toBe(true);

  await new Promise((closed) => smtp.close(closed));
  expect((await call(requestCode, { email }, own)).problem.code).toBe('mail-failed');
  expect(own.lines.join()).not.toMatch(new RegExp(`${code}\\b|${email}`));
});
