import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import { Refusal } from './refusal';

const HOUR_SECONDS = 3600;

export function createLimits(config: Config) {
  return {
    contributions: new RateLimiterMemory({ points: 120, duration: HOUR_SECONDS }),
    reports: new RateLimiterMemory({ points: 30, duration: HOUR_SECONDS }),
    friendRequests: new RateLimiterMemory({ points: 60, duration: HOUR_SECONDS }),
    codesPerAddress: new RateLimiterMemory({ points: 10, duration: HOUR_SECONDS }),
    codesPerClient: new RateLimiterMemory({
      points: config.DOGLIFE_CODES_PER_CLIENT_HOUR,
      duration: HOUR_SECONDS,
    }),
  };
}

export async function overLimit(limit: RateLimiterAbstract, key: string): Promise<Refusal | null> {
  try {
    await limit.consume(key);
    return null;
  } catch (refused) {
    if (!(refused instanceof RateLimiterRes)) throw refused;
    const retryAfterSeconds = Math.ceil(refused.msBeforeNext / 1000);
    const message = `Too many requests. Try again in ${Math.ceil(retryAfterSeconds / 60)} minutes.`;
    return new Refusal(429, 'too-many-requests', message, { retryAfterSeconds });
  }
}
