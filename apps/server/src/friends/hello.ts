import { HELLO_DAYS } from '@doglife/domain/api/friends';
import type { Services } from '../services';

/** A hello code is its expiry, signed together with the dog's id. Nothing is stored. */
export function helloFor({ signer, now }: Services, dogId: string): string {
  const expiry = (now() + HELLO_DAYS * 86_400_000).toString(36);
  return `${expiry}.${signer.sign(`hello ${dogId} ${expiry}`)}`;
}

export function isHelloFor({ signer, now }: Services, dogId: string, hello = ''): boolean {
  const [expiry = '', signature = ''] = hello.split('.');
  return parseInt(expiry, 36) > now() && signer.matches(`hello ${dogId} ${expiry}`, signature);
}
