import { randomUUID } from 'node:crypto';
import { acceptRules, saveComment, savePost } from '@doglife/domain/api/community';
import { savePlace } from '@doglife/domain/api/places';
import { UNKNOWN_RULES } from '@doglife/domain/places/place';
import { must } from '../../packages/journal/test/support/device';
import { ownerWithDog } from './requests';

export const postInput = (fields) => ({
  id: randomUUID(),
  boardId: 'health',
  title: 'Question',
  body: 'Text',
  photos: [],
  ...fields,
});
export const placeInput = (fields) => ({
  ...UNKNOWN_RULES,
  id: randomUUID(),
  name: 'Maru',
  category: 'cafe',
  lat: 10,
  lng: 10,
  address: '',
  photos: [],
  ...fields,
});

/** An owner who has accepted the rules. `ask` must succeed. */
export async function member(server) {
  const owner = await ownerWithDog(server);
  const ask = async (endpoint, input = {}) => must(await owner.api.call(endpoint, input));
  await ask(acceptRules);
  return {
    ...owner,
    ask,
    post: async (fields) => (await ask(savePost, postInput(fields))).id,
    comment: async (postId, body = 'Hello') =>
      (await ask(saveComment, { id: randomUUID(), postId, body })).id,
    place: async (fields) => (await ask(savePlace, placeInput(fields))).id,
  };
}

export const members = (server, count) =>
  Promise.all(Array.from({ length: count }, () => member(server)));

export async function moderator(server) {
  const user = await member(server);
  await server.services.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', user.account.id)
    .execute();
  return user;
}
