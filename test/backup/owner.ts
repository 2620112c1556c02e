import { renameSync } from 'node:fs';
import { join } from 'node:path';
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

/** Where iCloud holds the last file of this kind that the owner's first phone wrote. */
export const newestFile = ({ phone, folder }, part) =>
  join(
    folder,
    phone.cloud.written.findLast((name) => name.includes(part)),
  );

/** Runs `work` while iCloud lacks that file. */
export async function without(owner, part, work) {
  const path = newestFile(owner, part);
  renameSync(path, `${path}.late`);
  await work();
  renameSync(`${path}.late`, path);
}
