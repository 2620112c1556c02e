import type { Cloud } from '@doglife/journal/ports';
import { requireOptionalNativeModule } from 'expo';

/** See modules/icloud. */
interface Native extends Omit<Cloud, 'list' | 'read'> {
  list(folder: string, seconds: number): Promise<string[]>;
  read(name: string, seconds: number): Promise<Uint8Array | null>;
}

const LIST_SECONDS = 15;
const DOWNLOAD_SECONDS = 90;

const native = requireOptionalNativeModule<Native>('ICloud');

/** Null on Android and in a browser, where an export is the backup. */
export const cloud: Cloud | null = native && {
  deviceId: () => native.deviceId(),
  list: (folder) => native.list(folder, LIST_SECONDS),
  write: (name, bytes) => native.write(name, bytes),
  read: (name) => native.read(name, DOWNLOAD_SECONDS),
  remove: (name) => native.remove(name),
  stateOf: (name) => native.stateOf(name),
};
