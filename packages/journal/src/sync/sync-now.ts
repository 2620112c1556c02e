import { ok } from '@doglife/domain/result';
import { settleWithdrawals } from '../entries/withdraw';
import type { Journal } from '../journal';
import { uploadSome } from '../photos/uploads';
import type { ApiResult } from '../ports';
import { singleFlight } from '../store/single-flight';
import { unlessDeleted } from './deleted-account';
import { exchange } from './exchange';
import { noteSyncProblem } from './status';

const syncRecords = singleFlight(async (journal: Journal): Promise<ApiResult<null>> => {
  for (;;) {
    const exchanged = await unlessDeleted(journal, exchange);
    noteSyncProblem(journal, exchanged.ok ? null : exchanged.problem);
    if (!exchanged.ok) return exchanged;
    if (exchanged.value.again) continue;
    const settled = await settleWithdrawals(journal);
    if (!settled.ok) return settled;
    if (!settled.value.again) return ok(null);
  }
});

/** Apart from the records' queue, so that a slow photo never holds back a line of text. */
const syncPhotos = singleFlight(async (journal: Journal): Promise<ApiResult<null>> => {
  for (;;) {
    const { sent, problem } = await uploadSome(journal);
    const confirmed = sent > 0 ? await syncRecords(journal) : ok(null);
    if (problem) return { ok: false, problem };
    if (sent === 0 || !confirmed.ok) return confirmed;
  }
});

/** Sends everything that waits and fetches everything new. `records` leaves uploads for later. */
export async function syncNow(
  journal: Journal,
  scope: 'all' | 'records' = 'all',
): Promise<ApiResult<null>> {
  const records = await syncRecords(journal);
  return records.ok && scope === 'all' ? syncPhotos(journal) : records;
}
