import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * The id that something gets when it becomes this user's own. The server and every device arrive
 * at the same one, so a rescue or an import that happens twice makes nothing twice.
 */
export function derivedId(userId: string, source: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${userId} ${source}`)))
    .slice(0, 32)
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
