import { photosOf } from '@doglife/domain/records/kinds';
import {
  MAX_MUTATIONS_PER_SYNC,
  type Mutation,
  type SyncResponse,
} from '@doglife/domain/sync/wire';
import type { Journal } from '../journal';
import type { ApiProblem } from '../ports';
import { LIST, type Reader, type Transaction } from '../store/database';
import { writtenBy } from '../sync/outbox';
import { photoFileName } from './files';

/** After this many, a sync confirms them, so that entries turn `synced` as they finish. */
const UPLOADS_PER_ROUND = 10;

export async function sentUploadIds(db: Reader): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    'SELECT photo_id AS id FROM uploads WHERE sent LIMIT ?',
    [MAX_MUTATIONS_PER_SYNC],
  );
  return rows.map(({ id }) => id);
}

/**
 * A photo is queued only once the server has saved its record. The server says which files it lacks,
 * except of a write that followed its record to another id, and so comes back with no row.
 */
export function photosToUpload(sent: Mutation[], response: SyncResponse): string[] {
  const acceptedIds = new Set(response.outcomes.flatMap(({ id, refusal }) => (refusal ? [] : id)));
  const liveIds = new Set(response.rows.flatMap(({ id, fields }) => (fields ? id : [])));
  const followed = sent
    .filter(({ id, recordId }) => acceptedIds.has(id) && !liveIds.has(recordId))
    .flatMap((mutation) => photosOf(writtenBy(mutation)));
  return [...response.missingPhotoIds, ...followed.map(({ id }) => id)];
}

export async function confirmUploads(
  tx: Transaction,
  sentIds: string[],
  missingIds: string[],
): Promise<void> {
  if (sentIds.length + missingIds.length === 0) return;
  await tx.run(`DELETE FROM uploads WHERE photo_id IN ${LIST}`, [JSON.stringify(sentIds)]);
  await tx.run('INSERT OR IGNORE INTO uploads (photo_id) SELECT value FROM json_each(?)', [
    JSON.stringify(missingIds),
  ]);
  await noteUploadsChanged(tx, [...sentIds, ...missingIds]);
}

export async function uploadSome(
  journal: Journal,
): Promise<{ sent: number; problem?: ApiProblem }> {
  let sent = 0;
  while (sent < UPLOADS_PER_ROUND) {
    const next = await journal.get<{ id: string; isShared: number }>(
      `SELECT photo_id AS id, EXISTS (
         SELECT 1 FROM photo_holders h JOIN records r ON r.id = h.holder_id
         WHERE h.photo_id = uploads.photo_id AND NOT r.is_private
       ) AS isShared
       FROM uploads WHERE NOT sent AND refusal IS NULL ORDER BY rowid LIMIT 1`,
    );
    if (!next) break;
    const { id, isShared } = next;
    // No file means that another device took the photo, and sends it.
    const file = isShared ? await journal.files.formPart(photoFileName(id, 'full')) : null;
    const result = file && (await journal.api.uploadPhoto(id, file));
    const problem = result?.ok === false ? result.problem : null;
    if (problem && problem.kind !== 'refused') return { sent, problem };

    await journal.write(async (tx) => {
      if (!result || problem?.code === 'gone')
        await tx.run('DELETE FROM uploads WHERE photo_id = ?', [id]);
      else {
        await tx.run('UPDATE uploads SET sent = ?, refusal = ? WHERE photo_id = ?', [
          +result.ok,
          problem?.code ?? null,
          id,
        ]);
      }
      if (!result?.ok) await noteUploadsChanged(tx, [id]);
    });
    if (result?.ok) sent++;
  }
  return { sent };
}

async function noteUploadsChanged(tx: Transaction, photoIds: string[]) {
  const holders = await tx.all<{ kind: string }>(
    `SELECT DISTINCT +r.kind AS kind FROM photo_holders h JOIN records r ON r.id = h.holder_id
     WHERE h.photo_id IN ${LIST}`,
    [JSON.stringify(photoIds)],
  );
  tx.changed('sync', ...holders.map(({ kind }) => kind));
}
