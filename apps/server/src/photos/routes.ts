import { getPhoto, uploadPhoto } from '@doglife/domain/api/photos';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { visiblePhotoKey } from './access';
import { storeUpload } from './upload';

export const photoRoutes = [
  route(uploadPhoto, async ({ input, viewer, services, c }) => {
    const read = async () => {
      const file = (await c.req.formData().catch(() => null))?.get(uploadPhoto.filePart);
      return file instanceof Blob ? Buffer.from(await file.arrayBuffer()) : null;
    };
    return (await storeUpload(services, viewer, input.id, read)) ?? {};
  }),

  route(getPhoto, async ({ input, viewer, services, c }) => {
    const key = await visiblePhotoKey(services.db, viewer, input.id);
    if (!key) return notFound();
    const bytes = await services.photos.get(key, input.size);
    return c.body(new Uint8Array(bytes), 200, { 'Content-Type': getPhoto.produces });
  }),
];
