import type { Config } from '../config';

/** What every answer carries. The browser app runs only its own scripts and talks only to us. */
export function securityHeaders({ DOGLIFE_TILE_URL }: Config): Map<string, string> {
  const tiles = /^https?:\/\/[^/]+/.exec(DOGLIFE_TILE_URL)?.[0].replace('{s}', '*') ?? '';
  const policy = [
    "default-src 'self'",
    // SQLite and the HEIC decoder are WebAssembly, and React Native for Web writes its styles inline.
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' blob: data: ${tiles}`.trim(),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return new Map([
    ['Content-Security-Policy', policy.join('; ')],
    ['Cross-Origin-Opener-Policy', 'same-origin'],
    ['Cross-Origin-Resource-Policy', 'same-origin'],
    ['Referrer-Policy', 'strict-origin'],
    // Browsers heed this only over HTTPS.
    ['Strict-Transport-Security', 'max-age=31536000'],
    ['X-Content-Type-Options', 'nosniff'],
  ]);
}
