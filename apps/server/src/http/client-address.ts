import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { Config } from '../config';

/** Each proxy appends whom it heard from. What stands before the trusted ones is the client's word. */
export function clientAddress(c: Context, { DOGLIFE_PROXIES }: Config): string {
  const hops = [
    ...(c.req.header('x-forwarded-for')?.split(',') ?? []),
    getConnInfo(c).remote.address ?? '',
  ];
  return networkOf(hops[Math.max(0, hops.length - 1 - DOGLIFE_PROXIES)]?.trim() ?? '');
}

/** An IPv6 client chooses the second half of its address freely, so only the first half counts. */
function networkOf(address: string): string {
  if (!isIPv6(address) || /[.%]/.test(address)) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':'));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
