import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_UPLOAD_BYTES } from '@doglife/domain/photo';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { cameraPhoto, EXIF_MARKER, picture } from '../support/pictures';
import { change, ownerWithDog, refusalsOf, syncAs } from '../support/requests';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const storedFiles = () =>
  readdirSync(join(server.dataDir, 'photos'), { recursive: true }).filter((name) =>
    name.endsWith('.jpg'),
  );

async function entryWithPhoto() {
  const owner = await ownerWithDog(server);
  const photo = { id: randomUUID(), width: 4, height: 3 };
  const entry = owner.entry({ photos: [photo] });
  expect((await syncAs(owner, [entry])).missingPhotoIds).toEqual([photo.id]);
  return {
    owner,
    entry,
    photo,
    upload: (bytes, as = owner) => as.api.uploadPhoto(photo.id, new Blob([bytes])),
  };
}

test('a photo is stored upright, at set widths, with no metadata', async () => {
  const { owner, photo, upload } = await entryWithPhoto();
  const original = await cameraPhoto({ width: 4000, height: 3000 });
  expect(original.includes(EXIF_MARKER)).toBe(true);
  expect((await upload(original)).ok).toBe(true);

  for (const [size, width, height] of [
    ['small', 400, 533],
    ['medium', 1080, 1440],
    ['full', 1920, 2560],
  ]) {
    const image = sharp((await owner.api.downloadPhoto(photo.id, size)).value);
    const metadata = await image.metadata();
    expect(metadata).toMatchObject({ width, height, format: 'jpeg' });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    const [, , topRightBlue] = await image
      .extract({ left: width - 5, top: 5, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightBlue).toBeLessThan(100);
  }
});

test('repeated uploads keep one copy, and deleting the entry removes it', async () => {
  const { owner, entry, photo, upload } = await entryWithPhoto();
  const [bytes, before] = [await cameraPhoto(), storedFiles().length];
  expect(
    (await Promise.all([upload(bytes), upload(bytes), upload(bytes)])).every(({ ok }) => ok),
  ).toBe(true);
  expect(storedFiles()).toHaveLength(before + 3);

  await syncAs(owner, [change(entry, { op: 'delete' })]);
  expect((await upload(bytes)).problem.code).toBe('gone');
  expect(storedFiles()).toHaveLength(before);
  expect((await owner.api.downloadPhoto(photo.id, 'small')).problem.code).toBe('not-found');
});

test('a stranger can neither see, replace nor name a photo', async () => {
  const { photo, upload } = await entryWithPhoto();
  const stranger = await ownerWithDog(server);
  expect((await upload(await cameraPhoto(), stranger)).problem.code).toBe('gone');
  await upload(await cameraPhoto());
  expect(await refusalsOf(stranger, stranger.entry({ photos: [photo] }))).toEqual([
    'photo-not-yours',
  ]);
  for (const size of ['small', 'medium', 'full']) {
    expect((await stranger.api.downloadPhoto(photo.id, size)).problem.code).toBe('not-found');
    expect((await fetch(`${server.url}/api/photos/${photo.id}/${size}`)).status).toBe(401);
  }
});

test.each([
  ['text', 'not-a-photo', () => 'A shopping list'],
  ['SVG', 'not-a-photo', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['half a JPEG', 'not-a-photo', async () => (await cameraPhoto()).subarray(0, 2000)],
  [
    '64 megapixels',
    'too-many-pixels',
    () => picture({ width: 8000, height: 8000 }).jpeg().toBuffer(),
  ],
  ['too many bytes', 'too-large', () => Buffer.alloc(MAX_UPLOAD_BYTES + 1)],
])('%s is refused as %s', async (_, code, bytes) => {
  const { upload } = await entryWithPhoto();
  expect((await upload(await bytes())).problem).toMatchObject({ kind: 'refused', code });
});

test('a full disk on the server leaves the upload to be tried again', async () => {
  const { upload } = await entryWithPhoto();
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ENOSPC' }),
  );
  expect((await upload(await cameraPhoto())).problem).toMatchObject({
    kind: 'unreachable',
    code: 'server-full',
  });
  expect((await upload(await cameraPhoto())).ok).toBe(true);
});
