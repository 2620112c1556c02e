import { signOut as endSignIn, verifyCode } from '@doglife/domain/api/auth';
import { fail, ok, type Result } from '@doglife/domain/result';
import { callServer } from '@doglife/journal/api/client';
import { server } from '@/platform/server';
import { finishErasures } from './erase';
import { tokensOf } from './open-account';
import { useSession } from './session';

export async function signIn(email: string, code: string): Promise<Result<null, { code: string }>> {
  // First, so that a late sign-out cannot end the new sign-in.
  await finishSignOuts();
  await finishErasures();
  const verified = await callServer(server, verifyCode, { email, code, useCookies: !tokensOf('') });
  if (!verified.ok) return fail(verified.problem);
  const { account, accessToken, refreshToken } = verified.value;
  if (accessToken && refreshToken) await tokensOf(account.id)?.write({ accessToken, refreshToken });
  useSession.setState(({ known }) => ({
    account,
    unendedIds: [],
    known: [...known.filter(({ id }) => id !== account.id), account],
  }));
  return ok(null);
}

/** Erases nothing. With no network, the server's side of it happens later. */
export function signOut(): Promise<void> {
  useSession.setState(({ account, unendedIds }) => ({
    account: null,
    unendedIds: account ? [...unendedIds, account.id] : unendedIds,
  }));
  return finishSignOuts();
}

export async function finishSignOuts(): Promise<void> {
  for (const id of useSession.getState().unendedIds) {
    const store = tokensOf(id);
    const ended = await callServer(server, endSignIn, {
      refreshToken: (await store?.read())?.refreshToken,
    });
    if (!ended.ok) return;
    await store?.write(null);
    useSession.setState(({ unendedIds }) => ({
      unendedIds: unendedIds.filter((other) => other !== id),
    }));
  }
}
