import type * as Phone from './files';

/** Several screens full. An image that has loaded stays when its address is revoked. */
const KEPT_URIS = 500;

export const openPhotoFolder: typeof Phone.openPhotoFolder = async (folderName) => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`photos-${folderName}`, { create: true });

  /** A write shows only when it closes, so an interrupted one leaves an empty file. */
  async function existing(name: string): Promise<File | null> {
    const file = await folder.getFileHandle(name).then((handle) => handle.getFile(), ignoreAbsence);
    return file?.size ? file : null;
  }

  const uris = new Map<string, string>();
  function forget(name = '') {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }
  /** What was asked for last is forgotten last. */
  function knownUriOf(name: string) {
    const uri = uris.get(name) ?? null;
    uris.delete(name);
    if (uri) uris.set(name, uri);
    return uri;
  }

  return {
    async write(name, bytes) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await new Blob([bytes as Uint8Array<ArrayBuffer>]).stream().pipeTo(stream);
      forget(name);
    },
    has: async (name) => !!(await existing(name)),
    async read(name) {
      const file = await existing(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
    erase: () => root.removeEntry(folder.name, { recursive: true }),
    remove: (name) =>
      folder
        .removeEntry(name)
        .catch(ignoreAbsence)
        .then(() => forget(name)),
    formPart: existing,
    async uriOf(name) {
      const file = uris.has(name) ? null : await existing(name);
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file));
      if (uris.size > KEPT_URIS) forget(uris.keys().next().value);
      return knownUriOf(name);
    },
    knownUriOf,
  };
};

function ignoreAbsence(error: Error): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}
