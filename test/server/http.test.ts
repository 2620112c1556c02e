import { afterAll, beforeAll, expect, test } from 'vitest';
import { moderator } from '../support/community';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const TAKES_ANY_OBJECT = /sign-out$|rules$/;

const mounted = () => server.app.routes.filter(({ method }) => method !== 'ALL');

test('the health check answers, on loopback', async () => {
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await (await fetch(`${server.url}/healthz`)).json()).toEqual({ status: 'ok' });
});

test('the OpenAPI document covers every mounted route', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(documented.sort()).toEqual(
    mounted()
      .map(({ method, path }) => `${method} ${path}`)
      .sort(),
  );
  const { schema } = paths['/api/auth/verify'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'code']);
});

test.each(
  [
    '{',
    '[1]',
    'null',
    '"x"',
    '{"email":7,"refreshToken":7,"before":7,"query":7}',
    '{"mutations":[{}],"cursors":{},"before":{},"after":{}}',
    'x'.repeat(4_000_001),
  ].map((body) => [body.slice(0, 40), body]),
)('no route fails on the body %s', async (_, body) => {
  const { accessToken } = await (await moderator(server)).store.read();
  for (const { method, path } of mounted().filter(
    ({ method, path }) => method !== 'GET' && !TAKES_ANY_OBJECT.test(path),
  )) {
    const response = await server.app.request(path, {
      method,
      body,
      headers: { authorization: `Bearer ${accessToken}` },
    });
    expect([400, 401, 413], path).toContain(response.status);
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
});
