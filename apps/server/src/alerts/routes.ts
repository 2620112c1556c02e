import { listAlerts, markAlertsRead, registerPushToken } from '@doglife/domain/api/alerts';
import { route } from '../http/route';
import { alertsOf } from './alerts';

export const alertRoutes = [
  route(listAlerts, async ({ viewer, services }) => ({ alerts: await alertsOf(services, viewer) })),

  route(markAlertsRead, async ({ input, viewer, services: { db } }) => {
    await db
      .updateTable('alerts')
      .set({ is_read: 1 })
      .where('user_id', '=', viewer.id)
      .where('id', 'in', input.ids)
      .execute();
    return {};
  }),

  route(
    registerPushToken,
    async ({ input: { token, language, muted }, viewer: { signInId }, services: { db } }) => {
      await db.transaction().execute(async (tx) => {
        // A device has one token and one account. What was queued for another account goes too.
        await tx
          .deleteFrom('push_tokens')
          .where((eb) =>
            eb.or([
              eb('token', '=', token).and('sign_in_id', '!=', signInId),
              eb('token', '!=', token).and('sign_in_id', '=', signInId),
            ]),
          )
          .execute();
        await tx
          .insertInto('push_tokens')
          .values({ token, sign_in_id: signInId, language, muted: muted.join() })
          .onConflict((conflict) =>
            conflict.column('token').doUpdateSet({ language, muted: muted.join() }),
          )
          .execute();
      });
      return {};
    },
  ),
];
