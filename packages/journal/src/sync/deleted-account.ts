import { getStorage } from '@doglife/domain/api/account';
import { fail } from '@doglife/domain/result';
import { storedAccountDeleted } from '../account';
import type { Journal } from '../journal';
import type { ApiProblem, ApiResult } from '../ports';

const DELETED: ApiProblem = {
  kind: 'signed-out',
  code: 'account-deleted',
  message: 'This account was deleted.',
};

/** Makes a call that carries the owner's data, until the server says that their account was deleted. */
export async function unlessDeleted<Value>(
  journal: Journal,
  call: (journal: Journal) => Promise<ApiResult<Value>>,
): Promise<ApiResult<Value>> {
  if (await storedAccountDeleted.read(journal)) {
    // An operator can restore an account, so a call with no content still asks after it.
    if (!(await journal.api.call(getStorage, {})).ok) return fail(DELETED);
    await journal.write((tx) => storedAccountDeleted.write(tx, null));
  }
  const result = await call(journal);
  if (!result.ok && result.problem.code === DELETED.code)
    await journal.write((tx) => storedAccountDeleted.write(tx, true));
  return result;
}
