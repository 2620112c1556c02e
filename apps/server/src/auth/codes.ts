import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@doglife/domain/api/auth';
import type { Db } from '../db/db';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

const HOUR_MS = 3_600_000;
const WRONG_TRIES_PER_HOUR = 10;

/** A new code replaces the last one. The address's wrong tries stay. */
export async function issueCode({ db, signer, now }: Services, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    hash: signer.sign(`code ${email} ${code}`),
    expires_at: now() + CODE_MINUTES * 60_000,
    touched_at: now(),
  };

  await db
    .insertInto('sign_in_codes')
    .values({ email, wrong_tries: '[]', ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up, or counts a wrong try. The transaction must commit either way. */
export async function redeemCode(
  tx: Db,
  { signer, now }: Services,
  email: string,
  code: string,
): Promise<Refusal | null> {
  // The update locks the row, so tries that arrive together are judged one by one.
  const update = tx.updateTable('sign_in_codes').where('email', '=', email);
  const row = await update.set({ touched_at: now() }).returningAll().executeTakeFirst();
  const expired = new Refusal(
    400,
    'expired-code',
    'This code has expired or was used. Ask for a new one.',
  );
  if (!row) return expired;

  const tries = (JSON.parse(row.wrong_tries) as number[]).filter((at) => at > now() - HOUR_MS);
  if (tries.length >= WRONG_TRIES_PER_HOUR) {
    const retryAfterSeconds = Math.ceil((Math.min(...tries) + HOUR_MS - now()) / 1000);
    const message = `Too many wrong codes. Try again in ${Math.ceil(retryAfterSeconds / 60)} minutes.`;
    return new Refusal(429, 'too-many-tries', message, { retryAfterSeconds });
  }
  if (!signer.matches(`code ${email} ${code}`, row.hash)) {
    await update.set({ wrong_tries: JSON.stringify([...tries, now()]) }).execute();
    return new Refusal(400, 'wrong-code', 'That is not the code we sent last.');
  }
  if (row.expires_at <= now()) return expired;
  await update.set({ expires_at: 0 }).execute();
  return null;
}

/** An address is kept only while its wrong tries count. */
export async function eraseOldCodes({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('touched_at', '<', now() - HOUR_MS)
    .execute();
}
