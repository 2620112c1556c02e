import { PRESENCE_DAYS } from '@doglife/domain/api/neighbours';
import { deciding } from '../backup/privacy-log';
import type { Services } from '../services';

export const dayOf = (instant: number): number => Math.floor(instant / 86_400_000);

/** Stores the cell only for an owner who has agreed. `join` is that agreement. */
export function notePresence(
  { db, now }: Services,
  userId: string,
  cell: string | null,
  join = false,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // The update locks the user, so a report cannot land after a leave that it raced.
    const user = await tx
      .updateTable('users')
      .set((row) => ({ show_in_neighbourhood: join ? 1 : row.ref('show_in_neighbourhood') }))
      .where('id', '=', userId)
      .returning('show_in_neighbourhood')
      .executeTakeFirst();
    if (!cell || !user?.show_in_neighbourhood) return;
    const seen = { cell, day: dayOf(now()) };
    await tx
      .insertInto('presence')
      .values({ user_id: userId, ...seen })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet(seen))
      .execute();
  });
}

export async function leaveNeighbourhood(services: Services, userId: string): Promise<void> {
  await deciding(services, async (tx, decide) => {
    await tx
      .updateTable('users')
      .set({ show_in_neighbourhood: 0 })
      .where('id', '=', userId)
      .execute();
    await tx.deleteFrom('presence').where('user_id', '=', userId).execute();
    decide({ type: 'left-neighbourhood', userId });
  });
}

export async function eraseOldPresence({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('presence')
    .where('day', '<=', dayOf(now()) - PRESENCE_DAYS)
    .execute();
  await db.deleteFrom('searched_cells').where('day', '<', dayOf(now())).execute();
}
