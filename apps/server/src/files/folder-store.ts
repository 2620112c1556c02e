import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './store';

const PART = '.part';

function ignoreAbsence(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export function folderStore(root: string): FileStore {
  return {
    async put(name, bytes) {
      const path = join(root, name);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path + PART, bytes, { flush: true });
      await rename(path + PART, path);
      if (process.platform === 'win32') return;
      const folder = await open(dirname(path));
      await folder.sync().finally(() => folder.close());
    },
    get: (name) => readFile(join(root, name)).catch(ignoreAbsence),
    async remove(name) {
      for (const path of [name, name + PART]) await rm(join(root, path), { force: true });
    },
    async list(folder) {
      const names = (await readdir(join(root, folder)).catch(ignoreAbsence)) ?? [];
      return names.flatMap((name) => (name.endsWith(PART) ? [] : `${folder}/${name}`)).sort();
    },
  };
}
