import { constants } from 'node:fs';
import { access, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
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
      // Two that put a name at once share the part, so neither may empty it, and either moves it.
      const flag = constants.O_WRONLY | constants.O_CREAT;
      await writeFile(path + PART, bytes, { flag, flush: true });
      await rename(path + PART, path).catch(ignoreAbsence);
      await access(path);
      if (process.platform === 'win32') return;
      const folder = await open(dirname(path));
      await folder.sync().finally(() => folder.close());
    },
    get: (name) => readFile(join(root, name)).catch(ignoreAbsence),
    async stream(name) {
      const file = await open(join(root, name)).catch(ignoreAbsence);
      // Left to itself, Node 20 reads thousands of chunks ahead.
      const strategy = { highWaterMark: 1 };
      return file && (Readable.toWeb(file.createReadStream(), { strategy }) as ReadableStream);
    },
    async remove(name) {
      for (const path of [name, name + PART]) await rm(join(root, path), { force: true });
    },
    async list(folder) {
      const names = (await readdir(join(root, folder)).catch(ignoreAbsence)) ?? [];
      return names.flatMap((name) => (name.endsWith(PART) ? [] : `${folder}/${name}`)).sort();
    },
  };
}
