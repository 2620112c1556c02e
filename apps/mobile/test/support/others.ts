import { randomUUID } from 'node:crypto';
import { requestCode, verifyCode } from '@doglife/domain/api/auth';
import { callServer, createApi } from '@doglife/journal/api/client';
import { theServer } from './app';

/** An account on another device, which talks to the API directly. */
export async function signInElsewhere(email = `${randomUUID()}@example.com`) {
  const remote = { url: theServer().url, fetch: host.fetch };
  await callServer(remote, requestCode, { email });
  const code = await theServer().nextCodeFor(email);
  const { account, ...tokens } = (await callServer(remote, verifyCode, { email, code })).value;
  return { account, api: createApi(remote, account.id, { read: async () => tokens }) };
}
