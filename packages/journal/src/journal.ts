import type { Account } from '@doglife/domain/account';
import { storedAccount } from './account';
import type { Ports } from './ports';
import { createDatabase, type Database, type Transaction } from './store/database';
import { migrate } from './store/migrate';

type Device = Omit<Ports, 'driver'>;

/** A transaction that knows who is writing. */
export interface Writer extends Transaction, Pick<Ports, 'now' | 'newId'> {
  userId: string;
}

/**
 * One account's data on one device. Features are functions that take it.
 *
 * Subscribers hear these topics: a record kind (`dog`, `entry`, ...) when such a record or its
 * sync state changes, `account`, `households`, `drafts`, `outbox`, `sync`, and `event:NAME` for
 * each event from the server.
 */
export interface Journal extends Database, Device {
  userId: string;
  write<Value>(work: (tx: Writer) => Promise<Value>): Promise<Value>;
}

/** `account` seeds a new journal; after that, sync keeps the stored one current. */
export async function openJournal(
  account: Account,
  { driver, ...device }: Ports,
): Promise<Journal> {
  await migrate(driver);
  const db = createDatabase(driver);
  if (!(await storedAccount.read(db))) await db.transact((tx) => storedAccount.write(tx, account));
  const writer = { userId: account.id, now: device.now, newId: device.newId };
  return {
    ...db,
    ...device,
    userId: account.id,
    write: (work) => db.transact((tx) => work({ ...tx, ...writer })),
  };
}
