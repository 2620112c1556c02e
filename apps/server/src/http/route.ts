import type { Endpoint, OutputOf, ParsedInputOf } from '@doglife/domain/api/endpoint';
import type { HttpBindings } from '@hono/node-server';
import type { Context, Env, Hono } from 'hono';
import * as v from 'valibot';
import { accessTokenOf } from '../auth/credentials';
import { signedOut, type Viewer, viewerOf } from '../auth/sign-ins';
import type { Services } from '../services';
import { readBody, tooLarge } from './body';
import { notFound, Refusal } from './refusal';
import { takingTurns } from './turns';

const DEFAULT_BODY_BYTES = 100_000;

/** For an answer that is JSON text already. */
export const JSON_TYPE = { 'Content-Type': 'application/json' };

interface Call<E extends Endpoint> {
  input: ParsedInputOf<E>;
  viewer: E['access'] extends 'anyone' ? null : Viewer;
  services: Services;
  c: Context;
}

export interface Route {
  endpoint: Endpoint;
  mount(app: Hono, services: Services): void;
}

/** Checks access, then the body's size, then the input, and only then calls the handler. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<OutputOf<E> | Refusal | Response>,
): Route {
  const maxSize = endpoint.maxBodyBytes ?? DEFAULT_BODY_BYTES;
  const inTurn = takingTurns();

  async function answer(c: Context<Env, string>, services: Services) {
    // Hono answers HEAD by dropping the body of a GET, which would leave a stream open for good.
    if (endpoint.produces && c.req.method === 'HEAD') return notFound();
    const viewer = endpoint.access === 'anyone' ? null : await authenticate(c, services);
    if (viewer instanceof Refusal) return viewer;
    if (endpoint.access === 'moderator' && viewer?.role !== 'moderator') return notFound();
    const size = Number(c.req.header('content-length') ?? maxSize);
    if (size > maxSize) return tooLarge(maxSize);
    const work = async () => {
      const input = await readInput(c, endpoint, maxSize);
      if (input instanceof Refusal) return input;
      return handle({ input, viewer: viewer as Call<E>['viewer'], services, c });
    };
    return endpoint.filePart || size > DEFAULT_BODY_BYTES ? inTurn(viewer?.id ?? '', work) : work();
  }

  return {
    endpoint,
    mount: (app, services) =>
      void app.on(endpoint.method, endpoint.path, async (c) => {
        (c.env as HttpBindings | undefined)?.outgoing.setHeader('Cache-Control', 'no-store');
        const result: unknown = await answer(c, services);
        if (result instanceof Response) return result;
        return result instanceof Refusal ? result.answer(c) : c.json(result);
      }),
  };
}

async function authenticate(c: Context, services: Services): Promise<Viewer | Refusal> {
  const viewer = await viewerOf(services, accessTokenOf(c));
  // A browser's cookie may belong to another account than the journal that is asking.
  const expectedId = c.req.header('x-account-id');
  return viewer instanceof Refusal || !expectedId || expectedId === viewer.id
    ? viewer
    : signedOut();
}

async function readInput(c: Context, endpoint: Endpoint, maxSize: number): Promise<unknown> {
  let given: unknown;
  if (endpoint.method === 'GET') given = c.req.query();
  else if (!endpoint.filePart) {
    const body = await readBody(c, maxSize);
    if (body instanceof Refusal) return body;
    try {
      given = JSON.parse(body.toString() || '{}');
      if (typeof given !== 'object' || !given || Array.isArray(given)) throw new TypeError();
    } catch {
      return new Refusal(400, 'invalid', 'The body is not a JSON object.');
    }
  }
  const parsed = v.safeParse(
    endpoint.input,
    { ...(given as object), ...c.req.param() },
    { abortEarly: true },
  );
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue)?.slice(0, 100);
  // Our own schemas give codes as messages; valibot's sentences may quote the input.
  const code = /^[a-z-]+$/.test(issue.message) ? issue.message : 'invalid';
  return new Refusal(400, code, `The field "${field}" is not accepted: ${code}.`, { field });
}
