import { derivedId } from '../derived-id';
import type { Fields } from './kinds';

/** The author of what a member left behind, and of the tombstone of a record that moved out. */
export const FORMER_MEMBER = '';

/** Entries, walks and their marks go with their writer. Meals, weights and reminders are the dog's. */
export const followsWriter = (kind: string, fields: Fields): boolean =>
  kind === 'entry' || kind === 'walk' || (kind === 'care' && !!fields.outingId);

/** The kinds that can do so. A tombstone has no fields that would say more. */
export const mayFollowWriter = (kind: string): boolean => ['entry', 'walk', 'care'].includes(kind);

/** The photo stays behind, since it is the keeper's. */
export const privateCopyOf = (dogId: string, dog: Fields): Fields => ({
  ...dog,
  visibility: 'private',
  photo: null,
  copyOf: dogId,
});

/** The id of a user's copy of a dog. Deletion is final for an id, so a deleted copy is passed over. */
export async function copyIdOf(
  userId: string,
  dogId: string,
  isTaken: (id: string) => Promise<boolean>,
): Promise<string> {
  const id = derivedId(userId, dogId);
  return (await isTaken(id)) ? copyIdOf(userId, id, isTaken) : id;
}
