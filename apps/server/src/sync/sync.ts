import type { SyncRequest, SyncResponse } from '@doglife/domain/sync/wire';
import type { Viewer } from '../auth/sign-ins';
import { householdsOf } from '../households/households';
import { leaveNeighbourhood } from '../neighbours/presence';
import type { Services } from '../services';
import { type Cursor, firstCursor, formatCursor, readCursor } from './cursor';
import { pull } from './pull';
import { push, type Pushed } from './push';

/** Answers one sync request, as JSON. */
export async function answerSync(
  services: Services,
  viewer: Viewer,
  request: SyncRequest,
): Promise<string> {
  const { db } = services;
  const { signInId: _, ...account } = viewer;
  if (request.nickname) {
    await db
      .updateTable('users')
      .set({ nickname: request.nickname })
      .where('id', '=', viewer.id)
      .execute();
    account.nickname = request.nickname;
  }
  if (request.leaveNeighbourhood) {
    await leaveNeighbourhood(services, viewer.id);
    account.showInNeighbourhood = false;
  }
  let households: Pushed['households'] = await householdsOf(db, viewer.id);
  const answer: Omit<SyncResponse, 'rows'> = {
    account,
    households: households.map(({ id, keeperId, members }) => ({ id, keeperId, members })),
    restored: [],
    outcomes: [],
    missingPhotoIds: [],
    cursors: {},
    more: false,
  };
  const rows: string[] = [];
  const json = () => `{"rows":[${rows.join(',')}],${JSON.stringify(answer).slice(1)}`;

  const cursors = new Map<string, Cursor>();
  for (const household of households) {
    const text = request.cursors[household.id];
    const cursor = text === undefined ? undefined : await readCursor(db, household, text);
    if (cursor === null) answer.restored.push(household.id);
    else if (cursor) cursors.set(household.id, cursor);
  }
  if (answer.restored.length > 0) return json();

  if (request.mutations.length + request.uploadedPhotoIds.length > 0) {
    const pushed = await push(
      services,
      { id: viewer.id, homeId: viewer.householdId, households },
      request,
    );
    answer.outcomes = pushed.outcomes;
    answer.missingPhotoIds = pushed.missingPhotoIds;
    if (pushed.rows.length > 0) rows.push(JSON.stringify(pushed.rows).slice(1, -1));
    households = pushed.households;
  }
  for (const household of households) {
    const from = cursors.get(household.id);
    if (from && from.since === household.coveredSince) from.since = household.version;
    const page = await pull(db, household, from ?? firstCursor(household), !from);
    rows.push(...page.rows);
    answer.cursors[household.id] = formatCursor(page.cursor);
    answer.more ||= page.more;
  }
  return json();
}
