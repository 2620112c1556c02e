import * as v from 'valibot';
import { expect, test } from 'vitest';
import { DogFields } from '../records/dog';
import { BREEDS, searchBreeds } from './breeds';

test('every breed has an id of its own that a dog can store, and a Korean name', () => {
  expect(new Set(BREEDS.map(({ id }) => id)).size).toBe(BREEDS.length);
  expect(
    BREEDS.filter(({ id, ko }) => !v.is(DogFields.entries.breed, id) || !/[가-힣]/.test(ko)),
  ).toEqual([]);
});

test.each([
  ['말티즈', 'maltese'],
  ['웰시코기', 'pembroke-welsh-corgi'],
  ['CORGI welsh', 'pembroke-welsh-corgi'],
  ['shihtzu', 'shih-tzu'],
  ['lowchen', 'lowchen'],
  ['St. Bernard', 'saint-bernard'],
  ['mutt', 'mixed'],
])('%s finds %s first', (query, id) => {
  expect(searchBreeds(query)[0].id).toBe(id);
});
