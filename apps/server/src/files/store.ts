/**
 * Files by name. Names are made by the server, of letters, digits, dots, dashes and slashes, and
 * one name always gets the same bytes.
 */
export interface FileStore {
  /** Resolves once the file would survive a power cut. A file is either whole or absent. */
  put(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  get(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** The stream must be read to its end or cancelled. */
  stream(name: string): Promise<ReadableStream | null>;
  /** Does nothing if the file is absent. */
  remove(name: string): Promise<void>;
  /** The names of the files directly in a folder, sorted. */
  list(folder: string): Promise<string[]>;
}
