import { refreshSession, type Tokens } from '@doglife/domain/api/auth';
import type { Endpoint, InputOf, OutputOf } from '@doglife/domain/api/endpoint';
import { getPhoto, uploadPhoto } from '@doglife/domain/api/photos';
import { events, HEARTBEAT_MS } from '@doglife/domain/api/sync';
import { fail } from '@doglife/domain/result';
import { createParser } from 'eventsource-parser';
import type { Api, ApiResult } from '../ports';
import { readJson, send, type Sending, type Server, UNREACHABLE } from './transport';

/** Long enough for a full photo on a poor connection. */
const PHOTO_TIMEOUT_MS = 180_000;

/** Where a phone keeps its tokens. Either call may throw, as the keychain does while locked. */
export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

/** A call that needs no sign-in. */
export function callServer<E extends Endpoint>(
  server: Server,
  endpoint: E,
  input: InputOf<E>,
): Promise<ApiResult<OutputOf<E>>> {
  return send(server, { endpoint, input: input as object, read: readJson(endpoint) });
}

/** With no token store, the browser's cookies carry the sign-in. */
export function createApi(server: Server, accountId: string, store: TokenStore | null): Api {
  let renewal: Promise<ApiResult<unknown>> | null = null;

  async function renew(): Promise<ApiResult<unknown>> {
    const renewed = await callServer(server, refreshSession, {
      refreshToken: (await store?.read())?.refreshToken,
    });
    const { accessToken, refreshToken } = renewed.ok ? renewed.value : {};
    if (accessToken && refreshToken) await store?.write({ accessToken, refreshToken });
    return renewed;
  }

  async function attempt<Value>(sending: Sending<Value>): Promise<ApiResult<Value>> {
    const tokens = await store?.read();
    const headers = {
      'X-Account-Id': accountId,
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
    };
    return send(server, { ...sending, headers });
  }

  async function sendSignedIn<Value>(sending: Sending<Value>): Promise<ApiResult<Value>> {
    try {
      const first = await attempt(sending);
      if (first.ok || first.problem.code !== 'token-expired') return first;
      const renewed = await (renewal ??= renew().finally(() => (renewal = null)));
      return renewed.ok ? await attempt(sending) : renewed;
    } catch {
      // The token store is locked, which never means signed out.
      return fail(UNREACHABLE);
    }
  }

  return {
    call: (endpoint, input) =>
      sendSignedIn({ endpoint, input: input as object, read: readJson(endpoint) }),

    uploadPhoto: (id, file) =>
      sendSignedIn({
        endpoint: uploadPhoto,
        input: { id },
        file,
        timeoutMs: PHOTO_TIMEOUT_MS,
        read: readJson(uploadPhoto),
      }),

    downloadPhoto: (id, size) =>
      sendSignedIn({
        endpoint: getPhoto,
        input: { id, size },
        timeoutMs: PHOTO_TIMEOUT_MS,
        read: async (response) =>
          new Uint8Array(await expectType(response, getPhoto.produces).arrayBuffer()),
      }),

    async listen(onEvent, signal) {
      const parser = createParser({ onEvent: ({ event }) => event && onEvent(event) });
      const read = async (response: Response, stillAlive: () => void) => {
        const reader = expectType(response, events.produces).body?.getReader();
        const decoder = new TextDecoder();
        for (let part = await reader?.read(); part?.done === false; part = await reader?.read()) {
          stillAlive();
          parser.feed(decoder.decode(part.value, { stream: true }));
        }
      };
      await sendSignedIn({
        endpoint: events,
        input: {},
        signal,
        timeoutMs: HEARTBEAT_MS * 2.5,
        read,
      });
    },
  };
}

function expectType(response: Response, type: string): Response {
  if (!response.headers.get('content-type')?.startsWith(type)) throw new Error(`Expected ${type}.`);
  return response;
}
