import type { Db } from '../db/db';
import type { UserRow } from './tables';

/** Until the transaction ends. An update that changes nothing is a lock in both databases. */
export function lockUser(tx: Db, id: string): Promise<UserRow | undefined> {
  return tx
    .updateTable('users')
    .set((row) => ({ role: row.ref('role') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
