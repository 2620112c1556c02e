import { listAlerts, markAlertsRead, registerPushToken } from '@doglife/domain/api/alerts';
import { route } from '../http/route';
import { alertsOf } from './alerts';
import { savePushToken } from './push-token';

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

  route(registerPushToken, async ({ input, viewer, services }) => {
    await savePushToken(services.db, viewer.signInId, input);
    return {};
  }),
];
