import * as v from 'valibot';
import { MAX_HOUSEHOLDS } from '../sync/wire';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';

export const getStorage = endpoint({
  method: 'GET',
  path: '/api/account/storage',
  summary: "The bytes of the caller's photos, and how many they may have",
  access: 'signed-in',
  input: Nothing,
  output: v.object({ usedBytes: v.number(), quotaBytes: v.number() }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/api/account',
  summary: "Delete the caller's account and all that it holds, for good",
  access: 'signed-in',
  input: v.object({
    /** For each household that the caller keeps and shares: its next keeper, or null to delete it. */
    successors: v.pipe(v.record(Id, v.nullable(Id)), v.maxEntries(MAX_HOUSEHOLDS * 5)),
  }),
  output: Nothing,
});
