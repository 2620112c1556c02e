import { appSettings, health, openApi } from '@doglife/domain/api/server';
import { sql } from 'kysely';
import { authRoutes } from '../auth/routes';
import { photoRoutes } from '../photos/routes';
import { syncRoutes } from '../sync/routes';
import { describeApi } from './openapi';
import { type Route, route } from './route';
import { alertRoutes } from '../alerts/routes';
import { friendRoutes } from '../friends/routes';
import { neighbourRoutes } from '../neighbours/routes';
import { communityRoutes } from '../community/routes';
import { moderationRoutes } from '../moderation/routes';
import { placeRoutes } from '../places/routes';

let document: ReturnType<typeof describeApi> | undefined;

export const ROUTES: Route[] = [
  ...authRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...neighbourRoutes,
  ...friendRoutes,
  ...alertRoutes,
  ...communityRoutes,
  ...placeRoutes,
  ...moderationRoutes,
  route(health, async ({ services }) => {
    await sql`SELECT 1`.execute(services.db);
    return { status: 'ok' as const };
  }),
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
