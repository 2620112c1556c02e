import { getPhoto, uploadPhoto } from '@doglife/domain/api/photos';
import type { Context } from 'hono';
import PQueue from 'p-queue';
import { readBody } from '../http/body';
import { notFound, Refusal } from '../http/refusal';
import { route } from '../http/route';
import { visiblePhotoKey } from './access';
import { storeUpload } from './upload';
import { photoFileName } from './files';

/** An upload's body is read only in its turn, so a burst waits in the network and not in memory. */
const uploads = new PQueue({ concurrency: 16 });
const MAX_WAITING = 200;
/** So that one slow sender cannot hold every turn. */
const MAX_PER_ACCOUNT = 4;
const active = new Map<string, number>();

async function readFilePart(c: Context): Promise<Buffer | Refusal> {
  const body = await readBody(c, uploadPhoto.maxBodyBytes);
  if (body instanceof Refusal) return body;
  const form = new Response(body, {
    headers: { 'Content-Type': c.req.header('content-type') ?? '' },
  });
  const file = (await form.formData().catch(() => null))?.get(uploadPhoto.filePart);
  return file instanceof Blob
    ? Buffer.from(await file.arrayBuffer())
    : new Refusal(400, 'invalid', 'Send the photo as the multipart field "file".');
}

export const photoRoutes = [
  route(uploadPhoto, async ({ input, viewer, services, c }) => {
    if (uploads.size >= MAX_WAITING || (active.get(viewer.id) ?? 0) >= MAX_PER_ACCOUNT)
      return new Refusal(
        429,
        'too-many-requests',
        'Many photos are being stored. Try again in a moment.',
        { retryAfterSeconds: 5 },
      );
    const count = (by: number) => {
      const next = (active.get(viewer.id) ?? 0) + by;
      return next > 0 ? active.set(viewer.id, next) : active.delete(viewer.id);
    };
    count(1);
    const store = () => storeUpload(services, viewer, input.id, () => readFilePart(c));
    return (await uploads.add(store).finally(() => count(-1))) ?? {};
  }),

  route(getPhoto, async ({ input, viewer, services, c }) => {
    const key = await visiblePhotoKey(services, viewer, input.id, input.hello);
    if (!key) return notFound();
    const bytes = await services.files.get(photoFileName(key, input.size));
    return bytes ? c.body(bytes, 200, { 'Content-Type': getPhoto.produces }) : notFound();
  }),
];
