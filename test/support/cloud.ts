import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';

/**
 * Stands in for iCloud on one install. `folder` is what Apple's servers hold, and outlives it.
 * Writes wait here until they can be uploaded, other installs' files are listed late, and downloads
 * take time and need the network.
 */
export function cloudOn(folder, settings = {}) {
  const waiting = new Map();
  const pathOf = (name) => join(folder, name);
  const isUp = (name) => fs.existsSync(pathOf(name));
  function upload() {
    for (const [name, bytes] of waiting) {
      if (!cloud.isOnline || bytes.length > cloud.freeBytes) continue;
      cloud.freeBytes -= bytes.length;
      fs.mkdirSync(dirname(pathOf(name)), { recursive: true });
      fs.writeFileSync(pathOf(name), bytes);
      waiting.delete(name);
    }
  }
  const cloud = {
    id: randomUUID(),
    isOn: true,
    isOnline: true,
    freeBytes: Infinity,
    emptyListings: 0,
    downloadMs: 0,
    /** After this many more downloads the network goes. */
    downloadsLeft: Infinity,
    written: [],
    ...settings,
    deviceId: async () => (cloud.isOn ? cloud.id : null),
    list: async (name) =>
      cloud.emptyListings-- > 0 || !isUp(name) ? [] : fs.readdirSync(pathOf(name)),
    async write(name, bytes) {
      cloud.written.push(name);
      waiting.set(name, bytes);
      upload();
    },
    async read(name) {
      if (cloud.downloadMs) await new Promise((resolve) => setTimeout(resolve, cloud.downloadMs));
      if (!cloud.isOnline || cloud.downloadsLeft-- <= 0)
        throw new Error('The operation was cancelled.');
      return isUp(name) ? new Uint8Array(fs.readFileSync(pathOf(name))) : null;
    },
    async remove(name) {
      for (const each of waiting.keys()) if (each.startsWith(name)) waiting.delete(each);
      fs.rmSync(pathOf(name), { recursive: true, force: true });
    },
    async stateOf(name) {
      upload();
      if (waiting.has(name)) return cloud.isOnline ? 'full' : 'waiting';
      return isUp(name) ? 'uploaded' : 'missing';
    },
  };
  return cloud;
}
