import { randomBytes } from 'node:crypto';
import { INVITATION_DAYS, MAX_MEMBERS } from '@doglife/domain/api/households';
import { MAX_HOUSEHOLDS } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import { Refusal } from '../http/refusal';
import { sightOf } from '../neighbours/sight';
import type { Services } from '../services';
import { commitTo } from '../sync/commit';
import { homesOfMembers } from './households';
import { addMember, announceMembership } from './membership';

const hashOf = ({ signer }: Services, code: string) => signer.sign(`invitation ${code}`);

export async function invite(services: Services, householdId: string): Promise<string> {
  const code = randomBytes(16).toString('hex');
  await services.db
    .insertInto('invitations')
    .values({
      hash: hashOf(services, code),
      household_id: householdId,
      expires_at: services.now() + INVITATION_DAYS * 86_400_000,
    })
    .execute();
  return code;
}

export async function endOpenInvitations(db: Db, householdId: string): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('household_id', '=', householdId)
    .where('used_by', 'is', null)
    .execute();
}

/** A block between the user and any member is answered like an invitation that has ended. */
export async function readInvitation(db: Db, services: Services, userId: string, code: string) {
  const ended = new Refusal(404, 'no-invitation', 'This invitation has expired or was used.');
  const found = await db
    .selectFrom('invitations')
    .innerJoin('households', 'households.id', 'invitations.household_id')
    .innerJoin('users', 'users.id', 'households.keeper_id')
    .select(['households.id as householdId', 'nickname', 'used_by'])
    .where('hash', '=', hashOf(services, code))
    .where('expires_at', '>', services.now())
    .where('suspended', '=', 0)
    .executeTakeFirst();
  if (!found || (found.used_by ?? userId) !== userId) return ended;
  const members = await homesOfMembers(db, [found.householdId]);
  const sight = await sightOf(db, userId);
  if (members.some((member) => sight.blockedIds.has(member.userId))) return ended;
  return {
    ...found,
    isMember: sight.householdIds.has(found.householdId),
    isFull: members.length >= MAX_MEMBERS || sight.householdIds.size >= MAX_HOUSEHOLDS,
  };
}

export async function join(
  services: Services,
  userId: string,
  code: string,
): Promise<Refusal | null> {
  const first = await readInvitation(services.db, services, userId, code);
  if (first instanceof Refusal) return first;
  const membership = { householdId: first.householdId, userId };
  const refusal = await commitTo(services, userId, [first.householdId], async ({ tx, decide }) => {
    // Read again under the lock, so that two people cannot both use it.
    const invitation = await readInvitation(tx, services, userId, code);
    if (invitation instanceof Refusal) return invitation;
    if (invitation.isMember) return null;
    if (invitation.isFull)
      return new Refusal(
        409,
        'household-full',
        `A household has at most ${MAX_MEMBERS} members, and a person ${MAX_HOUSEHOLDS} households.`,
      );
    await tx
      .updateTable('invitations')
      .set({ used_by: userId })
      .where('hash', '=', hashOf(services, code))
      .execute();
    const joined = { type: 'joined', ...membership, at: services.now() } as const;
    await addMember(tx, joined);
    decide(joined);
    return null;
  });
  if (!refusal) announceMembership(services, membership);
  return refusal;
}

export async function eraseOldInvitations({ db, now }: Services): Promise<void> {
  await db.deleteFrom('invitations').where('expires_at', '<=', now()).execute();
}
