import { randomUUID } from 'node:crypto';
import { sync } from '@doglife/domain/api/sync';
import { must } from '../../packages/journal/test/support/device';

const DEFAULTS = {
  dog: {
    name: 'Bori',
    breed: 'mixed',
    breedName: '',
    birthDate: null,
    sex: 'f',
    neutered: false,
    weightKg: null,
    photo: null,
    visibility: 'public',
    adoptedOn: null,
    diedOn: null,
    copyOf: null,
    createdAt: 1,
  },
  entry: {
    date: '2026-05-01',
    at: 1,
    text: 'Park',
    otherTexts: [],
    photos: [],
    visibility: 'friends',
    imported: false,
  },
};

export const creation = (user, kind, fields = {}) => ({
  id: randomUUID(),
  op: 'create',
  householdId: user.account.householdId,
  kind,
  recordId: randomUUID(),
  fields: { ...DEFAULTS[kind], ...fields },
});

export const change = ({ householdId, kind, recordId }, rest) => ({
  id: randomUUID(),
  householdId,
  kind,
  recordId,
  ...rest,
});

export const syncAs = async (user, mutations = [], cursors = {}) =>
  must(await user.api.call(sync, { mutations, cursors }));

export const refusalsOf = async (user, ...mutations) =>
  (await syncAs(user, mutations)).outcomes.map(({ refusal }) => refusal);

/** A signed-in owner with a dog, talking to the API directly. */
export async function ownerWithDog(server) {
  const user = await server.signIn();
  const dog = creation(user, 'dog');
  await syncAs(user, [dog]);
  return {
    ...user,
    dog,
    entry: (fields) => creation(user, 'entry', { dogIds: [dog.recordId], ...fields }),
  };
}
