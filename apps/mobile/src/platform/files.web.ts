import type * as Phone from './files';

export const openPhotoFolder: typeof Phone.openPhotoFolder = async (folderName) => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`photos-${folderName}`, { create: true });

  /** A write shows only when it closes, so an interrupted one leaves an empty file. */
  async function existing(name: string): Promise<File | null> {
    const file = await folder.getFileHandle(name).then((handle) => handle.getFile(), ignoreAbsence);
    return file?.size ? file : null;
  }

  return {
    async write(name, bytes) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await new Blob([bytes as Uint8Array<ArrayBuffer>]).stream().pipeTo(stream);
    },
    has: async (name) => !!(await existing(name)),
    async read(name) {
      const file = await existing(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
    erase: () => root.removeEntry(folder.name, { recursive: true }),
    remove: async (name) => void (await folder.removeEntry(name).catch(ignoreAbsence)),
    formPart: existing,
    async uriOf(name) {
      const file = await existing(name);
      return file && URL.createObjectURL(file);
    },
    release: (uri) => URL.revokeObjectURL(uri),
  };
};

function ignoreAbsence(error: Error): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}
