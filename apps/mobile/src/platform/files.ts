import type { Files } from '@doglife/journal/ports';
import { Directory, File, Paths } from 'expo-file-system';

export interface PhotoFolder extends Files {
  /** An address that an image can show. */
  uriOf(name: string): Promise<string | null>;
  /** The same, if it can be told without waiting. */
  knownUriOf(name: string): string | null;
  /** In a browser, of everything that the site stores. */
  usedBytes(): Promise<number>;
  erase(): Promise<void>;
}

const later = <Value>(work: () => Value | Promise<Value>) => Promise.resolve().then(work);

/** Only names are ever stored: the folder's path changes when the app is updated. */
export function openPhotoFolder(folderName: string): Promise<PhotoFolder> {
  const folder = new Directory(Paths.document, 'photos', folderName);
  folder.create({ intermediates: true, idempotent: true });
  function find(name: string) {
    const file = new File(folder, name);
    return file.exists ? file : null;
  }
  const existing = (name: string) => later(() => find(name));
  const knownUriOf = (name: string) => find(name)?.uri ?? null;
  return Promise.resolve({
    write: (name, bytes) =>
      later(() => {
        // Written aside and then moved, so that a kill never leaves half a photo under its name.
        const part = new File(folder, 'part');
        part.write(bytes);
        part.moveSync(new File(folder, name), { overwrite: true });
      }),
    has: async (name) => !!(await existing(name)),
    read: async (name) => (await (await existing(name))?.bytes()) ?? null,
    usedBytes: () => later(() => folder.size ?? 0),
    erase: () => later(() => folder.delete()),
    remove: async (name) => (await existing(name))?.delete(),
    formPart: existing,
    uriOf: (name) => later(() => knownUriOf(name)),
    knownUriOf,
  });
}
