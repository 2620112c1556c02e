import * as v from 'valibot';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';
import { DogCard } from './neighbours';

export const MAX_ALERTS = 100;

const alert = { id: Id, at: v.number(), isRead: v.boolean() };

export const Alert = v.variant('type', [
  v.object({ ...alert, type: v.picklist(['request', 'accepted']), ownDogId: Id, dog: DogCard }),
  v.object({
    ...alert,
    type: v.literal('comment'),
    postId: Id,
    nickname: v.string(),
  }),
]);
export type Alert = v.InferOutput<typeof Alert>;

/** What a push carries for the app, which opens that dog or post. */
export const AlertTarget = v.object({
  type: v.picklist(['request', 'accepted', 'comment']),
  id: Id,
});
export type AlertTarget = v.InferOutput<typeof AlertTarget>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/api/alerts',
  summary: "The caller's newest alerts. Push may not arrive, so this list is the truth",
  access: 'signed-in',
  input: Nothing,
  output: v.object({ alerts: v.array(Alert) }),
});

export const markAlertsRead = endpoint({
  method: 'POST',
  path: '/api/alerts/read',
  summary: 'Mark alerts as read',
  access: 'signed-in',
  input: v.object({ ids: v.pipe(v.array(Id), v.minLength(1), v.maxLength(MAX_ALERTS)) }),
  output: Nothing,
});

export const registerPushToken = endpoint({
  method: 'PUT',
  path: '/api/push-token',
  summary: "Send the caller's alerts to this device for as long as this sign-in lasts",
  access: 'signed-in',
  input: v.object({
    token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/)),
    language: v.picklist(['en', 'ko']),
    /** Kinds of alert that are listed in the app but not pushed. */
    muted: v.optional(v.pipe(v.array(v.picklist(['friends', 'comments'])), v.maxLength(2)), []),
  }),
  output: Nothing,
});
