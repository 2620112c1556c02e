import { changeFriendship, type FriendAction } from '@doglife/domain/api/friends';
import { localDateAt } from '@doglife/domain/local-date';
import type { Journal } from './journal';
import type { ApiResult } from './ports';
import { type JournalRecord, selectRecords } from './records/read';
import type { Reader } from './store/database';
import { callAndSync } from './sync/call-and-sync';

export type Friendship = JournalRecord<'friendship'>;

/** Each of the owner's dogs' friendships and open requests, newest first. */
export function listFriendships(db: Reader): Promise<Friendship[]> {
  return selectRecords<'friendship'>(
    db,
    "records r WHERE kind = 'friendship' ORDER BY date DESC, at DESC",
  );
}

/** Resolves once the result is in the journal. */
export async function actOnFriendship(
  journal: Journal,
  action: FriendAction,
  pair: { dogId: string; otherDogId: string; hello?: string },
): Promise<ApiResult<unknown>> {
  return callAndSync(journal, changeFriendship, {
    action,
    ...pair,
    date: localDateAt(journal.now()),
  });
}
