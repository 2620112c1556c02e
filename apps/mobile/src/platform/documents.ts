import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Any file may be chosen: phones know no type for GPX, and would grey it out. */
export async function pickDocument(): Promise<{ size: number; text(): Promise<string> } | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? new File(asset.uri) : null;
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function shareDocument(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function shareLink(link: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: link });
  return 'shared';
}
