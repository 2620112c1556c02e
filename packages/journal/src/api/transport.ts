import { type Endpoint, type OutputOf, Problem } from '@doglife/domain/api/endpoint';
import { fail, ok } from '@doglife/domain/result';
import * as v from 'valibot';
import type { ApiProblem, ApiResult } from '../ports';

export interface Server {
  url: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Sending<Value> {
  endpoint: Endpoint;
  input: object;
  file?: Blob;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** The request is given up after this long with no sign of life. */
  timeoutMs?: number;
  /** Reads a 2xx answer, and throws if it is not what our server sends. */
  read: (response: Response, stillAlive: () => void) => Promise<Value>;
}

const TIMEOUT_MS = 30_000;

export const UNREACHABLE: ApiProblem = {
  kind: 'unreachable',
  code: 'offline',
  message: 'The server cannot be reached.',
};

/** Reads an answer by its endpoint's schema, so that a captive portal's page is never taken for one. */
export const readJson =
  <E extends Endpoint>(endpoint: E) =>
  async (response: Response): Promise<OutputOf<E>> =>
    v.parse(endpoint.output, await response.json());

export async function send<Value>(
  server: Server,
  sending: Sending<Value>,
): Promise<ApiResult<Value>> {
  const { signal, timeoutMs = TIMEOUT_MS } = sending;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, signal?.aborted ? 0 : timeoutMs);
  const stillAlive = () => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  signal?.addEventListener('abort', abort);
  try {
    const { path, init } = toRequest(sending);
    const response = await server.fetch(server.url + path, { ...init, signal: controller.signal });
    stillAlive();
    if (response.ok) return ok(await sending.read(response, stillAlive));
    return fail({ ...v.parse(Problem, await response.json()), kind: kindOf(response.status) });
  } catch {
    return fail(UNREACHABLE);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function kindOf(status: number): ApiProblem['kind'] {
  if (status === 401) return 'signed-out';
  return status === 429 || status >= 500 ? 'unreachable' : 'refused';
}

function toRequest({ endpoint, input, file, headers }: Sending<unknown>): {
  path: string;
  init: RequestInit;
} {
  const { method, filePart } = endpoint;
  const path = pathOf(endpoint, input);
  if (method === 'GET') return { path, init: { method, headers } };
  if (filePart && file) {
    const body = new FormData();
    body.append(filePart, file);
    return { path, init: { method, headers, body } };
  }
  const body = JSON.stringify(input);
  return {
    path,
    init: { method, headers: { ...headers, 'Content-Type': 'application/json' }, body },
  };
}

export function pathOf(endpoint: Endpoint, input: object): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((input as Record<string, unknown>)[name])),
  );
}
