import { randomUUID } from 'node:crypto';
import type { Account } from '@doglife/domain/account';
import type { Tokens } from '@doglife/domain/api/auth';
import { accountOf } from '../accounts/accounts';
import { deciding } from '../backup/privacy-log';
import type { Db } from '../db/db';
import { isAmong } from '../db/dialect';
import { sharedLookUp } from '../db/prepared';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

export interface Viewer extends Account {
  signInId: string;
}

const ACCESS_MS = 3_600_000;

export const signedOut = () => new Refusal(401, 'signed-out', 'Sign in to continue.');

/** A token is its purpose, sign-in and number (an expiry or a generation), signed. */
function tokensFor({ signer, now }: Services, signInId: string, generation: number): Tokens {
  const seal = (text: string) => `${text}.${signer.sign(text)}`;
  return {
    accessToken: seal(`access.${signInId}.${now() + ACCESS_MS}`),
    refreshToken: seal(`refresh.${signInId}.${generation}`),
  };
}

function readToken({ signer }: Services, purpose: 'access' | 'refresh', token = '') {
  const [, signInId = '', number = '', signature = ''] = token.split('.');
  const valid = signer.matches(`${purpose}.${signInId}.${number}`, signature);
  return valid ? { signInId, number: Number(number) } : null;
}

export async function startSignIn(tx: Db, services: Services, userId: string): Promise<Tokens> {
  const id = randomUUID();
  await tx
    .insertInto('sign_ins')
    .values({ id, user_id: userId, generation: 0, created_at: services.now() })
    .execute();
  return tokensFor(services, id, 0);
}

/**
 * A refresh token always yields the same successor, and works until that successor is used. So a
 * lost, late or repeated refresh signs nobody out, and neither does a restored backup.
 */
export async function renewSignIn(
  services: Services,
  refreshToken?: string,
): Promise<Tokens | Refusal> {
  const token = readToken(services, 'refresh', refreshToken);
  if (!token) return signedOut();
  const generation = token.number + 1;
  const renewed = await services.db
    .updateTable('sign_ins')
    .set({ generation })
    .where('id', '=', token.signInId)
    .where('generation', '<=', generation)
    .returning('id')
    .executeTakeFirst();
  return renewed
    ? tokensFor(services, token.signInId, generation)
    : whyEnded(services.db, token.signInId);
}

async function whyEnded(db: Db, signInId: string): Promise<Refusal> {
  const deleted = await db
    .selectFrom('deleted_sign_ins')
    .select('id')
    .where('id', '=', signInId)
    .executeTakeFirst();
  return deleted ? new Refusal(401, 'account-deleted', 'This account was deleted.') : signedOut();
}

export async function endSignIn(services: Services, tokens: Partial<Tokens>): Promise<void> {
  const token =
    readToken(services, 'refresh', tokens.refreshToken) ??
    readToken(services, 'access', tokens.accessToken);
  if (token) await dropSignIn(services, token.signInId);
}

export async function dropSignIn(services: Services, signInId: string): Promise<void> {
  await deciding(services, async (tx, decide) => {
    const dropped = await tx
      .deleteFrom('sign_ins')
      .where('id', '=', signInId)
      .returning('id')
      .executeTakeFirst();
    if (dropped) decide({ type: 'signed-out', signInId });
  });
  services.wakeups.emit(signInId);
}

const userOfSignIn = sharedLookUp((db, signInIds) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('users', 'users.id', 'sign_ins.user_id')
    .select([
      'sign_ins.id as key',
      'users.id',
      'email',
      'nickname',
      'role',
      'show_in_neighbourhood',
      'household_id',
      'suspended',
    ])
    .where(isAmong(db, 'sign_ins.id', signInIds)),
);

/** Looks the sign-in up on every request, so that ending it takes effect at once. */
export async function viewerOf(
  services: Services,
  accessToken?: string,
): Promise<Viewer | Refusal> {
  const token = readToken(services, 'access', accessToken);
  if (!token) return signedOut();
  if (token.number <= services.now()) {
    return new Refusal(401, 'token-expired', 'Refresh the access token and try again.');
  }
  const [user] = await userOfSignIn(services.db, token.signInId);
  return user && !user.suspended
    ? { ...accountOf(user), signInId: token.signInId }
    : whyEnded(services.db, token.signInId);
}
