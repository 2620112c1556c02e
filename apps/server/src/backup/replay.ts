import { eraseAccount } from '../accounts/delete-account';
import { setSuspended } from '../accounts/standing';
import { dropSignIn } from '../auth/sign-ins';
import { removePhotos } from '../community/photos';
import { removeContribution } from '../community/remove';
import { blockUser, unblock } from '../friends/block';
import { dropSides, readSide } from '../friends/sides';
import { homesOfMembers } from '../households/households';
import { addMember, endMembership, handOver, householdOf } from '../households/membership';
import { hideAgain } from '../moderation/cases';
import { setRole } from '../moderation/role';
import { leaveNeighbourhood } from '../neighbours/presence';
import type { Services } from '../services';
import { commitTo } from '../sync/commit';
import { narrowedTo } from '../sync/narrowing';
import type { Decision } from './privacy-log';

/** Makes the decisions that a restore undid again. Returns how many there were. */
export async function replayDecisions(services: Services): Promise<number> {
  const { db } = services;
  const undone = await db.selectFrom('undone_decisions').selectAll().orderBy('name').execute();
  for (const { name, decision } of undone) {
    await decideAgain({ ...services, isReplaying: true }, JSON.parse(decision) as Decision);
    await db.deleteFrom('undone_decisions').where('name', '=', name).execute();
  }
  return undone.filter(({ decision }) => (JSON.parse(decision) as Decision).type !== 'backed-up')
    .length;
}

async function decideAgain(services: Services, decision: Decision): Promise<unknown> {
  const { db } = services;
  const exists = (id: string) =>
    db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
  // An account that is newer than the backup is not there to protect.
  if ('userId' in decision && !(await exists(decision.userId))) return;
  switch (decision.type) {
    case 'account-deleted':
      return eraseAccount(services, decision.userId);
    case 'suspended':
    case 'unsuspended':
      return setSuspended(services, decision.userId, decision.type === 'suspended');
    case 'role-set':
      return setRole(services, decision.userId, decision.role);
    case 'left-neighbourhood':
      return leaveNeighbourhood(services, decision.userId);
    case 'signed-out':
      return dropSignIn(services, decision.signInId);
    case 'blocked':
      return (
        (await exists(decision.blockedId)) &&
        blockUser(services, { id: decision.userId }, decision.blockedId, {
          name: '…',
          named: 'owner',
        })
      );
    case 'unblocked':
      return unblock(services, decision.userId, 'blocked_id', decision.blockedId);
    case 'unfriended': {
      const { dogId, otherDogId } = decision;
      const sides = [await readSide(db, dogId, otherDogId), await readSide(db, otherDogId, dogId)];
      const householdIds = sides.flatMap((side) => side?.household_id ?? []);
      return commitTo(services, '', householdIds, (commit) => dropSides(commit, sides));
    }
    case 'narrowed':
      return commitTo(services, '', [decision.householdId], async (commit) => {
        await commit.load(Object.keys(decision.visibilities));
        for (const [id, visibility] of Object.entries(decision.visibilities)) {
          const row = commit.get(id);
          if (row?.householdId === decision.householdId) commit.put(narrowedTo(row, visibility));
        }
      });
    case 'hidden':
      return hideAgain(services, decision.target);
    case 'contribution-deleted':
      return removeContribution(services, decision.userId, decision.id);
    case 'photos-removed':
      return removePhotos(services, decision.id, decision.photoIds);
    case 'joined':
      return (
        (await homesOfMembers(db, [decision.householdId])).length > 0 && addMember(db, decision)
      );
    case 'removed':
      return endMembership(services, decision, decision.userId);
    case 'handed-over': {
      const household = await householdOf(db, decision);
      const isHeld = await db
        .selectFrom('households')
        .select('id')
        .where('id', '=', decision.newHomeId)
        .executeTakeFirst();
      return (
        household && !isHeld && handOver(services, decision, household.keeperId, decision.newHomeId)
      );
    }
  }
}
