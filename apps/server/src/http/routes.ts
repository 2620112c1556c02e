import { appSettings, health, openApi, readiness } from '@doglife/domain/api/server';
import { sql } from 'kysely';
import { accountRoutes } from '../accounts/routes';
import { alertRoutes } from '../alerts/routes';
import { authRoutes } from '../auth/routes';
import { communityRoutes } from '../community/routes';
import { friendRoutes } from '../friends/routes';
import { householdRoutes } from '../households/routes';
import { moderationRoutes } from '../moderation/routes';
import { neighbourRoutes } from '../neighbours/routes';
import { photoRoutes } from '../photos/routes';
import { placeRoutes } from '../places/routes';
import { syncRoutes } from '../sync/routes';
import { describeApi } from './openapi';
import { Refusal } from './refusal';
import { type Route, route } from './route';

let document: ReturnType<typeof describeApi> | undefined;

export const ROUTES: Route[] = [
  ...authRoutes,
  ...accountRoutes,
  ...householdRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...neighbourRoutes,
  ...friendRoutes,
  ...alertRoutes,
  ...communityRoutes,
  ...placeRoutes,
  ...moderationRoutes,
  route(health, () => Promise.resolve({ status: 'ok' as const })),
  route(readiness, ({ services }) =>
    sql`SELECT 1`.execute(services.db).then(
      () => ({ status: 'ok' as const }),
      () => new Refusal(503, 'not-ready', 'The database does not answer.'),
    ),
  ),
  route(appSettings, ({ services: { config } }) => {
    const tiles = { url: config.DOGLIFE_TILE_URL, credit: config.DOGLIFE_TILE_CREDIT };
    return Promise.resolve({
      tiles: tiles.url === 'off' ? null : tiles,
      contact: config.DOGLIFE_CONTACT ?? null,
    });
  }),
  route(openApi, () =>
    Promise.resolve((document ??= describeApi(ROUTES.map(({ endpoint }) => endpoint)))),
  ),
];
