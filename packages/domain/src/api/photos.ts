import * as v from 'valibot';
import { MAX_UPLOAD_BYTES, PhotoSize } from '../photo';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';
import { HelloCode } from './neighbours';

export const uploadPhoto = endpoint({
  method: 'PUT',
  path: '/api/photos/:id',
  summary: 'Store a photo and its thumbnails. Safe to repeat',
  access: 'signed-in',
  input: v.object({ id: Id }),
  filePart: 'file',
  maxBodyBytes: MAX_UPLOAD_BYTES,
  output: Nothing,
});

export const getPhoto = endpoint({
  method: 'GET',
  path: '/api/photos/:id/:size',
  summary: 'A photo that the caller may see at this moment; otherwise 404',
  access: 'signed-in',
  input: v.object({ id: Id, size: PhotoSize, hello: HelloCode }),
  produces: 'image/jpeg',
  output: v.unknown(),
});
