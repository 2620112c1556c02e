import type { Endpoint, InputOf, OutputOf } from '@doglife/domain/api/endpoint';
import type { Journal } from '../journal';
import type { ApiResult } from '../ports';
import { syncNow } from './sync-now';

/** For a call that changes synced records: the server gets what waits first, and the result is pulled. */
export async function callAndSync<E extends Endpoint>(
  journal: Journal,
  endpoint: E,
  input: InputOf<E>,
): Promise<ApiResult<OutputOf<E>>> {
  const flushed = await syncNow(journal, 'records');
  const answer = flushed.ok ? await journal.api.call(endpoint, input) : flushed;
  const pulled = answer.ok ? await syncNow(journal, 'records') : answer;
  return pulled.ok ? answer : pulled;
}
