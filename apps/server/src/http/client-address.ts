import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { Config } from '../config';

/** Each proxy appends whom it heard from. What stands before the trusted ones is the client's word. */
export function clientAddress(c: Context, { DOGLIFE_PROXIES }: Config): string {
  const hops = [
    ...(c.req.header('x-forwarded-for')?.split(',') ?? []),
    getConnInfo(c).remote.address ?? '',
  ];
  return hops[Math.max(0, hops.length - 1 - DOGLIFE_PROXIES)]?.trim() ?? '';
}
