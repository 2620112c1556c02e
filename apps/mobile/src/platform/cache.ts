import { Directory, Paths } from 'expo-file-system';

/** Where copies of the owner's files lie in the cache. All but the first are named by Expo's modules. */
const FOLDERS = ['export', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'] as const;
type Folder = (typeof FOLDERS)[number];

export function cacheFolder(name: Folder): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  return folder;
}

export function emptiedCacheFolder(name: Folder): Directory {
  cacheFolder(name).delete();
  return cacheFolder(name);
}

export const emptyCache = (): void => FOLDERS.forEach(emptiedCacheFolder);
