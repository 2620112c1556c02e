import { randomUUID } from 'node:crypto';
import type { Viewer } from '../auth/sign-ins';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { encodePhoto } from './encode';

const gone = () => new Refusal(410, 'gone', 'No saved record names this photo.');

/** Takes a photo only for a record that the viewer has saved. The files are stored before the row. */
export async function storeUpload(
  { db, photos }: Services,
  viewer: Viewer,
  id: string,
  read: () => Promise<Buffer | null>,
): Promise<Refusal | null> {
  const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
  if (photo?.owner_id !== viewer.id) return gone();
  if (photo.storage_key) return null;

  const upload = await read();
  if (!upload) return new Refusal(400, 'invalid', 'Send the photo as the multipart field "file".');
  const files = await encodePhoto(upload);
  if (files instanceof Refusal) return files;

  const key = randomUUID();
  await photos.put(key, files).catch(async (error: unknown) => {
    await photos.remove(key);
    throw error;
  });
  const stored = await db
    .updateTable('photos')
    .set({ storage_key: key, bytes: files.full.length + files.medium.length + files.small.length })
    .where('id', '=', id)
    .where('owner_id', '=', viewer.id)
    .where('storage_key', 'is', null)
    .returning('id')
    .executeTakeFirst();
  // A repeat got there first, or the record was deleted meanwhile.
  if (!stored) await photos.remove(key);
  return null;
}
