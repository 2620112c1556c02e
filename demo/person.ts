import { requestCode, type Tokens, verifyCode } from '@doglife/domain/api/auth';
import { acceptRules } from '@doglife/domain/api/community';
import type { Result } from '@doglife/domain/result';
import { setNickname } from '@doglife/journal/account';
import { callServer, createApi } from '@doglife/journal/api/client';
import { type Journal, openJournal } from '@doglife/journal/journal';
import { addPhoto, type PreparedPhoto } from '@doglife/journal/photos/files';
import { nodePorts } from '../scripts/node-ports';

export async function done<Value>(step: Promise<Result<Value, unknown>>): Promise<Value> {
  const result = await step;
  if (!result.ok) throw new Error(`The demo could not be made: ${JSON.stringify(result.problem)}`);
  return result.value;
}

export interface Stage {
  url: string;
  codeFor(email: string): string;
  pictures: PreparedPhoto[][];
}

/** Someone with the app on a phone of their own, signed in through the API. */
export async function person(
  { url, codeFor }: Stage,
  email: string,
  nickname: string,
): Promise<Journal> {
  const server = { url, fetch };
  await done(callServer(server, requestCode, { email }));
  const { account, ...given } = await done(
    callServer(server, verifyCode, { email, code: codeFor(email) }),
  );
  let tokens = given as Tokens | null;
  const api = createApi(server, account.id, {
    read: async () => tokens,
    write: async (next) => void (tokens = next),
  });
  const journal = await openJournal(account, nodePorts(api));
  await done(setNickname(journal, nickname));
  await done(api.call(acceptRules, {}));
  return journal;
}

export const nth = <Item>(items: readonly Item[], n: number): Item =>
  items[n % items.length] as Item;

export const photoOf = (journal: Journal, { pictures }: Stage, dog: number, n: number) =>
  done(addPhoto(journal, nth(nth(pictures, dog), n)));
