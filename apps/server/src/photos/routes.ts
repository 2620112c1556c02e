import { getPhoto, uploadPhoto } from '@doglife/domain/api/photos';
import { readFilePart } from '../http/file-part';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { visiblePhotoKey } from './access';
import { photoFileName } from './files';
import { storeUpload } from './upload';

export const photoRoutes = [
  route(
    uploadPhoto,
    async ({ input, viewer, services, c }) =>
      (await storeUpload(services, viewer, input.id, () => readFilePart(c, uploadPhoto))) ?? {},
  ),

  route(getPhoto, async ({ input: { id, size, hello }, viewer, services, c }) => {
    const key = await visiblePhotoKey(services, viewer, id, hello);
    if (!key) return notFound();
    const name = photoFileName(key, size);
    const { files } = services;
    // A thumbnail is quickest in one piece. A full photo would wait in memory for a slow reader.
    const body = await (size === 'full' ? files.stream(name) : files.get(name));
    return body ? c.body(body, 200, { 'Content-Type': getPhoto.produces }) : notFound();
  }),
];
