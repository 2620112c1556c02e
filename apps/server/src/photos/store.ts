import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PhotoSize } from '@doglife/domain/photo';

export type PhotoFiles = Record<PhotoSize, Buffer>;

export interface PhotoStore {
  /** Resolves once every size would survive a power cut. */
  put(key: string, files: PhotoFiles): Promise<void>;
  get(key: string, size: PhotoSize): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

export function folderStore(root: string): PhotoStore {
  const folderOf = (key: string) => join(root, key.slice(0, 2));
  const pathOf = (key: string, size: PhotoSize) => join(folderOf(key), `${key}.${size}.jpg`);
  return {
    async put(key, files) {
      await mkdir(folderOf(key), { recursive: true });
      await Promise.all(
        PhotoSize.options.map((size) => writeFile(pathOf(key, size), files[size], { flush: true })),
      );
      if (process.platform === 'win32') return;
      const folder = await open(folderOf(key));
      await folder.sync().finally(() => folder.close());
    },
    get: (key, size) => readFile(pathOf(key, size)),
    async remove(key) {
      await Promise.all(PhotoSize.options.map((size) => rm(pathOf(key, size), { force: true })));
    },
  };
}
