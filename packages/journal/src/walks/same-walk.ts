import { addDays, type LocalDate } from '@doglife/domain/local-date';
import { isCountedElsewhere, looksLikeSameWalk } from '@doglife/domain/walks/same-walk';
import type { Journal } from '../journal';
import { selectRecords } from '../records/read';
import type { Saved } from '../records/write';
import type { Reader } from '../store/database';
import { editWalk, type Walk } from './walks';

const OFFERED_DAYS = 7;

/** A recent walk of the user's that another member recorded too, and that nobody has answered for. */
export async function findSameWalk(
  journal: Journal,
  today: LocalDate,
): Promise<{ own: Walk; other: Walk } | null> {
  const walks = await selectRecords<'walk'>(
    journal,
    "records r WHERE kind = 'walk' AND date >= ?",
    [addDays(today, -OFFERED_DAYS)],
  );
  const open = walks.filter((walk) => !walk.sameAs);
  for (const own of open.filter(({ authorId }) => authorId === journal.userId)) {
    const other = open.find((walk) => walk.date === own.date && looksLikeSameWalk(own, walk));
    if (other) return { own, other };
  }
  return null;
}

/** Both recordings stay, with their notes and routes. Naming its own outing says that it counts. */
export const countAs = (journal: Journal, own: Walk, counted: Walk): Promise<Saved> =>
  editWalk(journal, own, { sameAs: counted.outingId });

/** Whether another recording counts in its place, which ends if that one is deleted or leaves. */
export async function isCountedOnce(db: Reader, walk: Walk): Promise<boolean> {
  const ofDay = await selectRecords<'walk'>(db, "records r WHERE kind = 'walk' AND date = ?", [
    walk.date,
  ]);
  return isCountedElsewhere(walk, ofDay);
}
