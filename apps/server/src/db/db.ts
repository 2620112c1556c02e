import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/tables';
import type { AuthTables } from '../auth/tables';
import type { BackupTables } from '../backup/tables';
import type { CommunityTables } from '../community/tables';
import type { FriendTables } from '../friends/tables';
import type { HouseholdTables } from '../households/tables';
import type { LimitTables } from '../http/rate-limit';
import type { ModerationTables } from '../moderation/tables';
import type { NeighbourTables } from '../neighbours/tables';
import type { PhotoTables } from '../photos/tables';
import type { SyncTables } from '../sync/tables';

/** In both databases booleans are 0 or 1, times are milliseconds, and JSON is text. */
export type Tables = AccountTables &
  AuthTables &
  HouseholdTables &
  PhotoTables &
  SyncTables &
  NeighbourTables &
  FriendTables &
  AlertTables &
  CommunityTables &
  ModerationTables &
  LimitTables &
  BackupTables;
export type Db = Kysely<Tables>;

/** Both databases limit a statement's parameters, so long lists go in parts. */
export function* inParts<Item>(items: Iterable<Item>): Generator<Item[]> {
  const all = [...items];
  for (let start = 0; start < all.length; start += 500) yield all.slice(start, start + 500);
}
