import { isAmong, locking, type WhenBusy } from '../db/dialect';
import { preparedForList } from '../db/prepared';

const lock = (whenBusy: WhenBusy) =>
  preparedForList((db, ids) =>
    db
      .selectFrom('households')
      .selectAll()
      .where(isAmong(db, 'id', ids))
      .orderBy('id')
      .modifyEnd(locking(db, whenBusy)),
  );

/** Lock the households first, in id order: versions must become visible in order, or a pull can skip one. */
export const lockHouseholds = lock('wait');
export const lockFreeHouseholds = lock('skip');
