import type { registerPushToken } from '@doglife/domain/api/alerts';
import type { ParsedInputOf } from '@doglife/domain/api/endpoint';
import type { Db } from '../db/db';

/** A device has one token and one account. What was queued for another account goes too. */
export function savePushToken(
  db: Db,
  signInId: string,
  { token, language, muted }: ParsedInputOf<typeof registerPushToken>,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // The update locks the sign-in against its end, and against the device's other requests.
    const signIn = await tx
      .updateTable('sign_ins')
      .set((row) => ({ generation: row.ref('generation') }))
      .where('id', '=', signInId)
      .returning('id')
      .executeTakeFirst();
    if (!signIn) return;
    await tx
      .deleteFrom('push_tokens')
      .where((eb) =>
        eb.or([
          eb('token', '=', token).and('sign_in_id', '!=', signInId),
          eb('token', '!=', token).and('sign_in_id', '=', signInId),
        ]),
      )
      .execute();
    const device = { sign_in_id: signInId, language, muted: muted.join() };
    await tx
      .insertInto('push_tokens')
      .values({ token, ...device })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
  });
}
