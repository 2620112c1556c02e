import { storedAccountDeleted } from './account';
import type { Reader } from './store/database';
import { storedLiveWalk } from './walks/live-walk';

export const ONLY_HERE_TOPICS = ['entry', 'walk', 'sync', 'outbox', 'drafts', storedLiveWalk.topic];

/** What the server does not have, and erasing this device would take. */
export async function countOnlyHere(db: Reader) {
  const counts = await db.get<Record<'privateEntries' | 'routes' | 'unsent', number>>(
    `SELECT (SELECT count(*) FROM private_records WHERE fields NOT NULL) AS privateEntries,
       (SELECT count(*) FROM tracks) AS routes,
       (SELECT count(DISTINCT record_id) FROM outbox) + (SELECT count(*) FROM uploads) + (SELECT count(*) FROM drafts)
         + (SELECT count(*) FROM staged_photos) AS unsent`,
  );
  const { privateEntries = 0, routes = 0, unsent = 0 } = counts ?? {};
  return {
    privateEntries,
    routes: routes + ((await storedLiveWalk.read(db)) ? 1 : 0),
    unsent,
    isEverything: !!(await storedAccountDeleted.read(db)),
  };
}
