import type { LargeFile } from '@doglife/journal/archive/zip';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { emptiedCacheFolder, emptyCache } from './cache';

/** Any file may be chosen: phones know no type for GPX, and would grey it out. */
export async function pickDocument(): Promise<(LargeFile & { text(): Promise<string> }) | null> {
  emptiedCacheFolder('DocumentPicker');
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  // Not `slice`, which reads the whole file first.
  function read(offset: number, length: number) {
    const handle = file.open(FileMode.ReadOnly);
    handle.offset = offset;
    const bytes = handle.readBytes(length);
    handle.close();
    return Promise.resolve(bytes);
  }
  return { size: file.size, text: () => file.text(), read };
}

/** A file that is written a piece at a time and then shared. It replaces the last of its kind. */
export function createLargeDocument(name: string, mimeType: string) {
  const file = new File(emptiedCacheFolder('export'), name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return Promise.resolve({
    append: (bytes: Uint8Array) => Promise.resolve(handle.writeBytes(bytes)),
    close: () => Promise.resolve(handle.close()),
    share: () => shareAsync(file.uri, { mimeType }),
    discard: () => Promise.resolve(file.delete()),
  });
}

/** An export holds the whole journal, and a route or a picked original leads to the door. */
export function eraseDocuments(): Promise<void> {
  return Promise.resolve(emptyCache());
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function shareDocument(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(emptiedCacheFolder('export'), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function shareLink(link: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: link });
  return 'shared';
}
