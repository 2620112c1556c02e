import type { Tokens } from '@doglife/domain/api/auth';
import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

/** The longest that browsers keep a cookie. Each refresh starts it again. */
const COOKIE_SECONDS = 400 * 86_400;

const COOKIES = {
  accessToken: { name: 'doglife_access', path: '/api' },
  refreshToken: { name: 'doglife_refresh', path: '/api/auth' },
} as const;

export function accessTokenOf(c: Context): string | undefined {
  return c.req.header('authorization')?.replace(/^Bearer /i, '') ?? cookieToken(c, 'accessToken');
}

/** A cookie counts for a write only if the request says that our own page made it. */
export function cookieToken(c: Context, which: keyof Tokens): string | undefined {
  return c.req.method === 'GET' || isFromOwnPage(c) ? getCookie(c, COOKIES[which].name) : undefined;
}

export function isFromOwnPage(c: Context): boolean {
  return URL.parse(c.req.header('origin') ?? '')?.host === new URL(c.req.url).host;
}

/** Null clears them. */
export function setTokenCookies(c: Context, tokens: Tokens | null): void {
  for (const which of ['accessToken', 'refreshToken'] as const) {
    setCookie(c, COOKIES[which].name, tokens?.[which] ?? '', {
      path: COOKIES[which].path,
      httpOnly: true,
      sameSite: 'Strict',
      secure: c.req.header('origin')?.startsWith('https:'),
      maxAge: tokens ? COOKIE_SECONDS : 0,
    });
  }
}
