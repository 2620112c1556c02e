import * as v from 'valibot';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';

export const INVITATION_DAYS = 7;
export const MAX_MEMBERS = 20;

/** The code alone, or the whole link as it was pasted. */
export const InvitationCode = v.pipe(
  v.string(),
  v.maxLength(1000, 'no-invitation'),
  v.transform((text) => /\b[0-9a-f]{32}\b/.exec(text.toLowerCase())?.[0] ?? ''),
  v.nonEmpty('no-invitation'),
);

export const createInvitation = endpoint({
  method: 'POST',
  path: '/api/households/:id/invitations',
  summary: 'A code with which one person can join a household that the caller keeps',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: v.object({ code: v.string() }),
});

export const withdrawInvitations = endpoint({
  method: 'DELETE',
  path: '/api/households/:id/invitations',
  summary: 'End every invitation to a household that the caller keeps, unless it has been used',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: Nothing,
});

export const previewInvitation = endpoint({
  method: 'POST',
  path: '/api/invitations/preview',
  summary: 'Who invites, and to which dogs',
  access: 'signed-in',
  input: v.object({ code: InvitationCode }),
  output: v.object({
    nickname: v.nullable(v.string()),
    dogNames: v.array(v.string()),
    isMember: v.boolean(),
  }),
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/api/invitations/accept',
  summary: 'Join the household. Safe to repeat; its records come by sync',
  access: 'signed-in',
  input: v.object({ code: InvitationCode }),
  output: Nothing,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/api/households/:id/members/:userId',
  summary: 'Leave, or as the keeper remove a member. Their entries and walks go with them',
  access: 'signed-in',
  input: v.object({ id: Id, userId: Id }),
  output: Nothing,
});

export const handOverHousehold = endpoint({
  method: 'PUT',
  path: '/api/households/:id/keeper',
  summary: 'Make a member the keeper. The caller stays a member',
  access: 'signed-in',
  input: v.object({ id: Id, userId: Id }),
  output: Nothing,
});
