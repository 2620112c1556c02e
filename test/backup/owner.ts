import { backUp } from '@doglife/journal/backup/back-up';
import { restoreBackup } from '@doglife/journal/backup/restore';
import { expect } from 'vitest';
import { cloudOn } from '../support/cloud';
import { scratchFolder } from '../support/folders';
import { newDog, phoneOf, syncInOrder } from '../support/journals';

export const PRIVATE = { visibility: 'private' };

/** An owner with a dog, an iCloud account and a phone. `install` gives them another. */
export async function ownerOn(server) {
  const folder = scratchFolder();
  const first = await phoneOf(server);
  const dogId = await newDog(first);
  await syncInOrder(first);
  const install = async (settings) =>
    Object.assign(await phoneOf(server, first.email), { cloud: cloudOn(folder, settings) });
  return { folder, dogId, install, phone: Object.assign(first, { cloud: cloudOn(folder) }) };
}
export const save = async (phone) => expect(await backUp(phone, phone.cloud)).toBe('done');
export const restore = (phone, options) => restoreBackup(phone, phone.cloud, options);
