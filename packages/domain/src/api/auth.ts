import * as v from 'valibot';
import { Account } from '../account';
import { endpoint, Nothing } from './endpoint';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'invalid-email'),
  v.rfcEmail('invalid-email'),
);

/** Spaces, dashes and full-width digits come with pasted codes. */
export const Code = v.pipe(
  v.string(),
  v.maxLength(40, 'invalid-code'),
  v.transform((code) => code.normalize('NFKC').replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalid-code'),
);

export const Tokens = v.object({ accessToken: v.string(), refreshToken: v.string() });
export type Tokens = v.InferOutput<typeof Tokens>;

/** Browsers ask for cookies, and then no answer's body holds a token. */
const useCookies = v.optional(v.boolean(), false);
const refreshToken = v.optional(v.pipe(v.string(), v.maxLength(300)));

export const requestCode = endpoint({
  method: 'POST',
  path: '/api/auth/code',
  summary: 'Send a sign-in code to an address',
  access: 'anyone',
  input: v.object({ email: Email, language: v.optional(v.picklist(['en', 'ko']), 'en') }),
  output: Nothing,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/api/auth/verify',
  summary: 'Sign in with a code, creating the account if it is new',
  access: 'anyone',
  input: v.object({ email: Email, code: Code, useCookies }),
  output: v.object({ account: Account, ...v.partial(Tokens).entries }),
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/api/auth/refresh',
  summary: 'Exchange the refresh token, from the body or the cookie, for new tokens',
  access: 'anyone',
  input: v.object({ refreshToken }),
  output: v.partial(Tokens),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: 'End the sign-in that the access or refresh token belongs to',
  access: 'anyone',
  input: v.object({ refreshToken }),
  output: Nothing,
});
