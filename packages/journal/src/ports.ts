import type { Endpoint, InputOf, OutputOf, Problem } from '@doglife/domain/api/endpoint';
import type { PhotoSize } from '@doglife/domain/photo';
import type { Result } from '@doglife/domain/result';

export type SqlValue = string | number | null;

/** One SQLite connection. The journal queues its own calls and opens its own transactions. */
export interface SqlDriver {
  /** Runs several statements that take no values. */
  exec(script: string): Promise<void>;
  /** Runs one statement, reading or writing, and returns its rows. */
  query<Row>(statement: string, values: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** One account's flat folder of photo files. A file is either whole or absent. */
export interface Files {
  /** Rejects when the disk is full. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  has(name: string): Promise<boolean>;
  read(name: string): Promise<Uint8Array | null>;
  /** Does nothing if the file is absent. */
  remove(name: string): Promise<void>;
  /** The file as something that this platform's `fetch` takes in a form. */
  formPart(name: string): Promise<Blob | null>;
}

export interface ApiProblem extends Problem {
  /**
   * `refused`: our server's definite no. `signed-out`: the sign-in has ended. `unreachable`: no
   * network, a time-out, 429, 5xx or someone else's page; the same call may work later.
   */
  kind: 'refused' | 'signed-out' | 'unreachable';
}
export type ApiResult<Value> = Result<Value, ApiProblem>;

/** The server, as one signed-in account. Calls time out, renew the sign-in, and never reject. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ApiResult<OutputOf<E>>>;
  uploadPhoto(id: string, file: Blob): Promise<ApiResult<unknown>>;
  downloadPhoto(id: string, size: PhotoSize): Promise<ApiResult<Uint8Array>>;
  /** Reports each event's name, and resolves when the stream ends, fails or is aborted. */
  listen(onEvent: (name: string) => void, signal: AbortSignal): Promise<void>;
}

/** The app's folder in iCloud. Calls reject while it cannot be reached. */
export interface Cloud {
  /** Null while iCloud is off. It changes with a reinstall, and on a phone set up from this one. */
  deviceId(): Promise<string | null>;
  /** The names in a folder, as far as they are known yet. */
  list(folder: string): Promise<string[]>;
  /** Succeeds with no network too: `stateOf` tells whether it has left the phone. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Downloads it first. Null if it is not there, or not yet. */
  read(name: string): Promise<Uint8Array | null>;
  /** Removes a file or a whole folder. */
  remove(name: string): Promise<void>;
  stateOf(name: string): Promise<'missing' | 'waiting' | 'full' | 'uploaded'>;
}

/** Everything that the journal takes from the device it runs on. */
export interface Ports {
  driver: SqlDriver;
  files: Files;
  api: Api;
  now: () => number;
  /** A random UUID in lower case. */
  newId: () => string;
  /** In hexadecimal. The device's own is many times faster than one in JavaScript. */
  sha256: (bytes: Uint8Array) => Promise<string>;
  /** The smaller sizes of a photo that comes from an archive, or null if it is no picture. */
  shrink: (full: Uint8Array) => Promise<{ small: Uint8Array; medium: Uint8Array } | null>;
  /** Told of errors in background work, which has no caller to reject. */
  reportError: (error: unknown) => void;
}
