import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, MIN_SECRET_LENGTH } from '../config';

export type Signer = ReturnType<typeof createSigner>;

/** The key stays out of the database, so a copy of the database signs nobody in. */
export function createSigner({ DOGLIFE_SECRET, DOGLIFE_DATA_DIR }: Config) {
  const key = DOGLIFE_SECRET ?? readOrMakeKey(join(DOGLIFE_DATA_DIR, 'secret.key'));
  const sign = (text: string) => createHmac('sha256', key).update(text).digest('base64url');
  return {
    sign,
    matches(text: string, signature: string): boolean {
      const expected = Buffer.from(sign(text));
      const given = Buffer.from(signature);
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}

function readOrMakeKey(path: string): string {
  if (!existsSync(path)) {
    // A link makes the file appear whole, and only the first process's.
    const draft = `${path}.${randomUUID()}`;
    try {
      writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft, { force: true });
    }
  }
  const key = readFileSync(path, 'utf8').trim();
  if (key.length < MIN_SECRET_LENGTH) throw new Error(`${path} is cut short.`);
  return key;
}
