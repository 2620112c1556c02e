import { derivedId } from '@doglife/domain/derived-id';
import { contentOf } from './owner';

/** An id, and those that it gets when it is rescued again and again. */
const withRescues = (userId, id, times = 4) =>
  times ? [id, ...withRescues(userId, derivedId(userId, id), times - 1)] : [];

/** What the owner did, kept apart from the journal so that it can judge it. */
export function createLedger() {
  const written = new Set();
  const givenUp = new Set();
  const deletedIds = new Set();
  const secrets = new Map();
  /** By entry id: what was ever put in it, and the dogs that it named while shared. */
  const entries = new Map();
  const entry = (id) => entries.get(id) ?? entries.set(id, { items: [], dogIds: [] }).get(id);
  const doomedIds = new Set();
  const deletedDogIds = new Set();
  /** The household of each deleted dog, and the keeper of each that was handed over. */
  const [householdIds, keeperIds] = [new Map(), new Map()];

  /** Nor may it come back under the id that a rescue would give it. */
  function bury({ id, authorId }) {
    for (const each of withRescues(authorId, id)) deletedIds.add(each);
  }

  function put(device, id, { visibility, dogIds }, items) {
    entry(id).items.push(...items);
    entry(id).userId = device.journal.userId;
    if (visibility !== 'private') entry(id).dogIds.push(...dogIds);
    for (const item of items) {
      if (visibility === 'private') secrets.set(item, device);
      else secrets.delete(item);
    }
  }

  return {
    deletedIds,
    wrote(device, id, fields, items) {
      for (const item of items) written.add(item);
      put(device, id, fields, items);
    },
    moved(device, from, id, fields) {
      bury(from);
      put(device, id, { ...fields, dogIds: [...fields.dogIds, ...from.dogIds] }, [
        ...contentOf(from),
        ...contentOf(fields),
      ]);
    },
    gaveUp: (items) => items.forEach((item) => givenUp.add(item)),
    deletedEntry(deleted) {
      bury(deleted);
      for (const id of withRescues(deleted.authorId, deleted.id)) doomedIds.add(id);
      this.gaveUp(contentOf(deleted));
    },
    deletedDog(userId, { id, householdId }, entriesInView) {
      if ((keeperIds.get(householdId) ?? userId) === userId) deletedIds.add(id);
      householdIds.set(id, householdId);
      deletedDogIds.add(userId + id);
      this.gaveUp(
        entriesInView
          .filter(({ dogIds, authorId }) => authorId === userId && dogIds.join() === id)
          .flatMap(contentOf),
      );
    },
    /** A dog whose deletion the server lacks at this moment is the next keeper's, and may stay. */
    handedOver(householdId, keeperId, tombstoneIds) {
      keeperIds.set(householdId, keeperId);
      for (const [id, from] of householdIds) {
        if (tombstoneIds.includes(id)) deletedIds.add(id);
        else if (from === householdId) deletedIds.delete(id);
      }
    },
    secretsOf: (device) =>
      [...secrets].flatMap(([item, holder]) => (holder === device ? [item] : [])),

    /** Saved, and not replaced, removed, or in a shared entry that the owner deleted somewhere. */
    expected() {
      const doomed = [...entries].filter(
        ([id, { dogIds, userId }]) =>
          withRescues(userId, id).some((each) => doomedIds.has(each)) ||
          dogIds
            .flatMap((dogId) => withRescues(userId, dogId))
            .some((each) => deletedDogIds.has(userId + each)),
      );
      const gone = new Set([...givenUp, ...doomed.flatMap(([, { items }]) => items)]);
      return [...written].filter((item) => !gone.has(item));
    },
  };
}
