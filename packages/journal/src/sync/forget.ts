import type { Writer } from '../journal';
import { rebuild } from '../records/rebuild';
import { LIST } from '../store/database';
import { purgeQueued } from './outbox';

/** Takes shared records off this device, with their unsent writes. The server is told nothing. */
export async function forget(tx: Writer, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(`DELETE FROM server_rows WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
  await purgeQueued(tx, ids);
  await rebuild(tx, ids);
}
