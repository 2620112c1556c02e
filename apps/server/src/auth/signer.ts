import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';

export type Signer = ReturnType<typeof createSigner>;

/** The key stays out of the database, so a copy of the database signs nobody in. */
export function createSigner(config: Config) {
  const path = join(config.DOGLIFE_DATA_DIR, 'secret.key');
  if (!config.DOGLIFE_SECRET && !existsSync(path)) {
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  }
  const key = config.DOGLIFE_SECRET ?? readFileSync(path, 'utf8');
  const sign = (text: string) => createHmac('sha256', key).update(text).digest('base64url');
  return {
    sign,
    matches(text: string, signature: string): boolean {
      const [expected, given] = [Buffer.from(sign(text)), Buffer.from(signature)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}
