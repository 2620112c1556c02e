import { sync } from '@doglife/domain/api/sync';
import { ok } from '@doglife/domain/result';
import {
  MAX_MUTATIONS_PER_SYNC,
  type Mutation,
  type SyncRequest,
  type SyncResponse,
} from '@doglife/domain/sync/wire';
import { storedAccount, unsentLeave, unsentNickname } from '../account';
import { dogsWeighedIn, showNewestWeights } from '../care/weights';
import { keepLostDogs } from '../households/lost-dogs';
import { storeHouseholds } from '../households/members';
import { isOverruled, settleOverruled } from '../households/overruled';
import { rehome } from '../households/rehome';
import type { Journal, Writer } from '../journal';
import { confirmUploads, photosToUpload, sentUploadIds } from '../photos/uploads';
import type { ApiResult } from '../ports';
import { rebuild } from '../records/rebuild';
import { LIST, type Reader } from '../store/database';
import { holdsStory, keepMissedWords } from './missed-words';
import { offerAgain } from './offer-again';
import { selectQueued } from './outbox';
import { pullProgress, storedCursors } from './progress';
import { requeue } from './requeue';
import { withReturnedDogs } from './returned-dogs';
import { storeServerRows } from './server-rows';

/** In UTF-16 units. At three bytes each, a request stays well under the server's limit. */
const MAX_BATCH_LENGTH = 500_000;

/** One request and its answer, stored in one transaction. Tells whether another is needed. */
export async function exchange(journal: Journal): Promise<ApiResult<{ again: boolean }>> {
  const request = await readRequest(journal);
  const answer = await journal.api.call(sync, request);
  if (!answer.ok) return answer;
  const response = answer.value;
  return journal.write(async (tx) => {
    await storedAccount.write(tx, response.account);
    await storeHouseholds(tx, request.mutations, response);
    if (response.restored.length > 0) {
      await offerAgain(tx, response.restored);
      return ok({ again: true });
    }
    await storeResponse(tx, request, response);
    if (request.uploadedPhotoIds.length === MAX_MUTATIONS_PER_SYNC) return ok({ again: true });
    const hasUnsent = async () =>
      !!(await tx.get('SELECT 1 FROM outbox WHERE refusal IS NULL LIMIT 1'));
    if (response.more || (await hasUnsent())) return ok({ again: true });
    await rehome(tx);
    await dropMootWrites(tx);
    return ok({ again: await hasUnsent() });
  });
}

async function readRequest(db: Reader): Promise<SyncRequest> {
  const queue = await selectQueued(db, 'refusal IS NULL', [], MAX_MUTATIONS_PER_SYNC);
  let length = 0;
  const mutations = queue
    .map(({ mutation }) => mutation)
    .filter(
      (mutation, index) =>
        (length += JSON.stringify(mutation).length) < MAX_BATCH_LENGTH || index === 0,
    );
  return {
    mutations,
    nickname: (await unsentNickname.read(db)) ?? undefined,
    leaveNeighbourhood: (await unsentLeave.read(db)) ?? undefined,
    uploadedPhotoIds: await sentUploadIds(db),
    cursors: (await storedCursors.read(db)) ?? {},
  };
}

async function storeResponse(tx: Writer, request: SyncRequest, response: SyncResponse) {
  if (request.nickname && request.nickname === (await unsentNickname.read(tx))) {
    await unsentNickname.write(tx, null);
  }
  if (request.leaveNeighbourhood) await unsentLeave.write(tx, null);
  await keepMissedWords(tx, response);
  await keepLostDogs(tx, request.mutations, response);
  const weighedIds = await dogsWeighedIn(tx, response.rows);
  const overruled = await withReturnedDogs(tx, response.rows, async () => {
    await storeServerRows(tx, response.rows);
    return storeOutcomes(tx, request.mutations, response);
  });
  await confirmUploads(tx, request.uploadedPhotoIds, photosToUpload(request.mutations, response));
  await rebuild(tx, [
    ...response.rows.map(({ id }) => id),
    ...request.mutations.map(({ recordId }) => recordId),
  ]);
  await settleOverruled(tx, overruled);
  await showNewestWeights(tx, weighedIds);
  await storedCursors.write(tx, response.cursors);
  await pullProgress.write(tx, response.more ? 'partial' : 'complete');

  if (response.rows.some(({ kind }) => kind === 'dog')) {
    const waiting = await selectQueued(tx, "refusal = 'missing'");
    const sentIds = new Set(request.mutations.map(({ id }) => id));
    for (const { mutation } of waiting) {
      if (!sentIds.has(mutation.id)) await requeue(tx, mutation.recordId);
    }
  }
}

/** Returns the mutations that were overruled. */
async function storeOutcomes(tx: Writer, sent: Mutation[], { outcomes }: SyncResponse) {
  if (outcomes.length === 0) return [];
  const refusals = new Map(outcomes.map(({ id, refusal }) => [id, refusal]));
  const doneIds: string[] = [];
  const overruled: Mutation[] = [];
  for (const mutation of sent) {
    const refusal = refusals.get(mutation.id);
    if (refusal === undefined) continue;
    if (refusal === null) doneIds.push(mutation.id);
    else if (isOverruled(mutation, refusal)) {
      doneIds.push(mutation.id);
      overruled.push(mutation);
    } else {
      // Later writes to the record wait behind the refused one; other records move on.
      await tx.run(
        `UPDATE outbox SET refusal = ? WHERE record_id = ? AND refusal IS NULL
           AND seq >= (SELECT seq FROM outbox WHERE id = ?)`,
        [refusal, mutation.recordId, mutation.id],
      );
    }
  }
  await tx.run(`DELETE FROM outbox WHERE id IN ${LIST}`, [JSON.stringify(doneIds)]);
  tx.changed('sync');
  return overruled;
}

/** A write to something deleted meanwhile is worth keeping only for its words and pictures. */
async function dropMootWrites(tx: Writer) {
  const moot = (await selectQueued(tx, "refusal IN ('gone', 'dog-gone')"))
    .map(({ mutation }) => mutation)
    .filter((mutation) => !holdsStory(mutation));
  if (moot.length === 0) return;
  await tx.run(`DELETE FROM outbox WHERE id IN ${LIST}`, [
    JSON.stringify(moot.map(({ id }) => id)),
  ]);
  tx.changed('sync');
  await rebuild(
    tx,
    moot.map(({ recordId }) => recordId),
  );
}
