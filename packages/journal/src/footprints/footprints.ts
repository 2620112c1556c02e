import { dayFootprints } from '@doglife/domain/footprints/rules';
import type { LocalDate } from '@doglife/domain/local-date';
import { type JournalRecord, selectRecords } from '../records/read';
import { type Database, LIST, type Reader } from '../store/database';

type EarningKind = 'entry' | 'walk' | 'friendship';

export interface FootprintDay {
  date: LocalDate;
  amount: number;
  earned: { source: JournalRecord<EarningKind>; amount: number }[];
}

export const FOOTPRINT_TOPICS: EarningKind[] = ['entry', 'walk', 'friendship'];

/** Few enough that a first pull of ten years never keeps other reads waiting. */
const DAYS_PER_TRANSACTION = 100;

export async function footprintTotal(db: Database, dogId: string): Promise<number> {
  for (;;) {
    const cached = await db.get<{ total: number }>(
      'SELECT total FROM footprint_sums WHERE dog_id = ?',
      [dogId],
    );
    const sum =
      cached ??
      (await db.transact(async (tx) => {
        const stale = await tx.all<{ date: string }>(
          'SELECT date FROM footprint_days INDEXED BY footprint_days_stale WHERE dog_id = ? AND amount IS NULL LIMIT ?',
          [dogId, DAYS_PER_TRANSACTION],
        );
        const fresh = await listFootprints(
          tx,
          dogId,
          stale.map(({ date }) => date),
        );
        await tx.run(
          `REPLACE INTO footprint_days SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
          [dogId, JSON.stringify(fresh.map(({ date, amount }) => [date, amount]))],
        );
        if (stale.length === DAYS_PER_TRANSACTION) return undefined;
        return tx.get<{ total: number }>(
          'REPLACE INTO footprint_sums SELECT ?, total(amount) FROM footprint_days WHERE dog_id = ? RETURNING total',
          [dogId, dogId],
        );
      }));
    if (sum) return sum.total;
  }
}

/** What a dog earned on each of these days, worked out from the records. */
export async function listFootprints(
  db: Reader,
  dogId: string,
  dates: LocalDate[],
): Promise<FootprintDay[]> {
  const records = await selectRecords<EarningKind>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id
     WHERE d.dog_id = ? AND d.kind IN ${LIST} AND d.date IN ${LIST}`,
    [dogId, JSON.stringify(FOOTPRINT_TOPICS), JSON.stringify(dates)],
  );
  return dates.map((date) => {
    const earned = dayFootprints(records.filter((record) => record.date === date));
    return { date, earned, amount: earned.reduce((sum, { amount }) => sum + amount, 0) };
  });
}
