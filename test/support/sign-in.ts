import { randomUUID } from 'node:crypto';
import { requestCode, verifyCode } from '@doglife/domain/api/auth';
import { callServer, createApi } from '@doglife/journal/api/client';
import { must } from '../../packages/journal/test/support/device';

/** `codeFor` reads the code from wherever this server sends it. */
export async function signInAt(remote, email, codeFor) {
  must(await callServer(remote, requestCode, { email }));
  const { account, ...given } = must(
    await callServer(remote, verifyCode, { email, code: await codeFor(email) }),
  );
  let tokens = given;
  const store = { read: async () => tokens, write: async (next) => void (tokens = next) };
  return { account, store, api: createApi(remote, account.id, store) };
}

/** A server process, with `signIn` as a server in this process has it. */
export const withSignIn = (server) =>
  Object.assign(server, {
    signIn: (email = `${randomUUID()}@example.com`) =>
      signInAt({ url: server.url, fetch }, email, server.nextCodeFor),
  });
