import {
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

// The library's own inflater, in this thread: a phone has no workers and no compression streams.
const OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/** Far above the largest photo, route or month. */
const MAX_FILE_BYTES = 100_000_000;

/** A file that is read a piece at a time. */
export interface LargeFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Files are stored as they are: nearly all of the bytes are JPEG. Past 4 GB it becomes ZIP64. */
export function writeZip(append: (bytes: Uint8Array) => Promise<void>) {
  const zip = new ZipWriter(new WritableStream({ write: append }), {
    ...OPTIONS,
    level: 0,
    extendedTimestamp: false,
  });
  return {
    add: async (name: string, bytes: Uint8Array) =>
      void (await zip.add(name, new Uint8ArrayReader(bytes))),
    close: async () => void (await zip.close()),
  };
}

class PieceReader extends Reader<LargeFile> {
  constructor(private readonly file: LargeFile) {
    super(file);
    this.size = file.size;
  }
  override readUint8Array(offset: number, length: number) {
    return this.file.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/** Nothing is ever unpacked under a name from the file: names are only looked up. Null if it is no ZIP. */
export async function readZip(file: LargeFile) {
  const entries = await new ZipReader(new PieceReader(file), OPTIONS)
    .getEntries()
    .catch(() => null);
  const byName = new Map(entries?.map((entry) => [entry.filename.replaceAll('\\', '/'), entry]));
  return (
    entries && {
      names: [...byName.keys()],
      async read(name: string): Promise<Uint8Array | null> {
        const entry = byName.get(name);
        return !entry || entry.directory || entry.uncompressedSize > MAX_FILE_BYTES
          ? null
          : entry.getData(new Uint8ArrayWriter()).catch(() => null);
      },
    }
  );
}
