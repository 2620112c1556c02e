/** Files by name. Names are made by the server, of letters, digits, dots, dashes and slashes. */
export interface FileStore {
  /** Resolves once the file would survive a power cut. A file is either whole or absent. */
  put(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  get(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Does nothing if the file is absent. */
  remove(name: string): Promise<void>;
  /** The names of the files directly in a folder, sorted. */
  list(folder: string): Promise<string[]>;
}
