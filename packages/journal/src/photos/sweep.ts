import type { Journal } from '../journal';
import { isUnsettled } from '../sync/progress';
import { removePhotoFiles } from './files';

/**
 * Removes the files of photos that nothing names any more. It runs at start, when no open form can
 * be holding one.
 */
export async function sweepPhotos(journal: Journal): Promise<void> {
  if (await isUnsettled(journal)) return;
  const loose = await journal.all<{ id: string }>('SELECT photo_id AS id FROM loose_photos');
  for (const { id } of loose) {
    // Inside the transaction, so that nothing can name the photo between the check and the removal.
    await journal.write(async (tx) => {
      const use = await tx.get<{ held: number; written: number }>(
        `SELECT EXISTS (SELECT 1 FROM photo_holders WHERE photo_id = ?) AS held,
           EXISTS (SELECT 1 FROM drafts WHERE instr(value, ?))
             OR EXISTS (SELECT 1 FROM outbox WHERE instr(mutation, ?)) AS written`,
        [id, id, id],
      );
      if (use?.written) return;
      if (!use?.held) await removePhotoFiles(journal, id);
      await tx.run('DELETE FROM loose_photos WHERE photo_id = ?', [id]);
    });
  }
}
