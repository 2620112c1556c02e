import { chooseFiles } from './choose-files.web';
import type * as Phone from './documents';

export const pickDocument: typeof Phone.pickDocument = async () => {
  const [file] = await chooseFiles({ accept: '' });
  if (!file) return null;
  const read = async (offset: number, length: number) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return { size: file.size, text: () => file.text(), read };
};

function download(name: string, content: Blob): Promise<void> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}

export const shareDocument: typeof Phone.shareDocument = (name, type, text) =>
  download(name, new Blob([text], { type }));

export const createLargeDocument: typeof Phone.createLargeDocument = async (name, type) => {
  const file = await (
    await navigator.storage.getDirectory()
  ).getFileHandle('export', { create: true });
  const stream = await file.createWritable();
  return {
    append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
    close: () => stream.close(),
    share: async () => download(name, new Blob([await file.getFile()], { type })),
    discard: eraseDocuments,
  };
};

export const eraseDocuments: typeof Phone.eraseDocuments = async () => {
  await (await navigator.storage.getDirectory()).removeEntry('export').catch(() => undefined);
};

export const shareLink: typeof Phone.shareLink = async (link) => {
  await navigator.clipboard.writeText(link);
  return 'copied';
};
