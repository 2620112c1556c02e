import * as v from 'valibot';
import { LocalDate } from '../local-date';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';
import { DogCard, EntryPage, HelloCode } from './neighbours';

export const MAX_FRIENDS_PER_DOG = 300;
export const HELLO_DAYS = 7;
export const DECLINE_DAYS = 7;

export const FriendAction = v.picklist(['request', 'accept', 'decline', 'cancel', 'remove']);
export type FriendAction = v.InferOutput<typeof FriendAction>;

export const changeFriendship = endpoint({
  method: 'POST',
  path: '/api/friendships',
  summary: "Act for one of the caller's dogs. Safe to repeat; the result comes by sync",
  access: 'signed-in',
  /** `date` is the caller's today, which the footprints of a new friendship belong to. */
  input: v.object({
    action: FriendAction,
    dogId: Id,
    otherDogId: Id,
    date: LocalDate,
    hello: HelloCode,
  }),
  output: Nothing,
});

export const listFriendDogs = endpoint({
  method: 'GET',
  path: '/api/friends/dogs',
  summary: "The dogs that the caller's dogs have a friendship or a request with",
  access: 'signed-in',
  input: Nothing,
  output: v.object({ dogs: v.array(DogCard) }),
});

export const listFriendEntries = endpoint({
  method: 'POST',
  path: '/api/friends/entries',
  summary: "Friends' entries, newest first",
  access: 'signed-in',
  input: v.object({ before: v.nullish(Id) }),
  output: EntryPage,
});

export const createHello = endpoint({
  method: 'POST',
  path: '/api/dogs/:id/hello',
  summary: "A code for a link to one of the caller's dogs",
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: v.object({ hello: v.string() }),
});

export const blockOwner = endpoint({
  method: 'POST',
  path: '/api/blocks',
  summary: "Block a dog's owner: both are hidden from each other, and their friendships end",
  access: 'signed-in',
  input: v.object({ dogId: Id, hello: HelloCode }),
  output: Nothing,
});

export const listBlocks = endpoint({
  method: 'GET',
  path: '/api/blocks',
  summary: 'The owners that the caller has blocked, each by a dog or a nickname',
  access: 'signed-in',
  input: Nothing,
  output: v.object({
    blocks: v.array(v.object({ id: Id, name: v.string(), named: v.picklist(['dog', 'owner']) })),
  }),
});

export const unblockOwner = endpoint({
  method: 'DELETE',
  path: '/api/blocks/:id',
  summary: 'Undo a block. Friendships do not come back',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: Nothing,
});
