import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { fail, ok, type Result } from '@doglife/domain/result';
import { foldForSearch } from '@doglife/domain/text';
import * as v from 'valibot';

export const MIN_SECRET_LENGTH = 32;

const matching = (pattern: RegExp, remedy: string) =>
  v.optional(v.pipe(v.string(), v.regex(pattern, remedy)));

const address = (pattern: RegExp, remedy: string) =>
  v.optional(
    v.pipe(
      v.string(),
      v.check((url) => pattern.test(url) && URL.canParse(url), remedy),
    ),
  );

const count = (fallback: number, max: number) => {
  const remedy = `Set it to a whole number from 0 to ${max}.`;
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.digits(remedy),
    v.transform(Number),
    v.maxValue(max, remedy),
  );
};

const Settings = v.object({
  PORT: count(8787, 65_535),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DOGLIFE_DATA_DIR: v.pipe(
    v.optional(v.string(), 'data'),
    v.transform((path) => resolve(path)),
  ),
  DOGLIFE_WEB_DIR: v.optional(v.string()),
  DOGLIFE_TILE_URL: v.pipe(
    v.optional(v.string(), 'https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
    v.regex(
      /^(off|https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})[!-~]+)$/,
      'Set it to "off", or an address with {z}, {x} and {y}.',
    ),
  ),
  DOGLIFE_TILE_CREDIT: v.optional(v.string(), '© OpenStreetMap contributors'),
  DOGLIFE_SECRET: v.optional(
    v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `Use ${MIN_SECRET_LENGTH} random characters or more.`),
    ),
  ),
  DOGLIFE_CODES_PER_CLIENT_HOUR: count(100, 1_000_000),
  DOGLIFE_QUOTA_MB: count(50_000, 100_000_000),
  DOGLIFE_PROXIES: count(0, 10),
  DOGLIFE_METRICS_PORT: count(0, 65_535),
  DOGLIFE_METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  DOGLIFE_LOG: v.optional(
    v.picklist(['requests', 'problems'], 'Set it to "requests" or "problems".'),
  ),
  S3_URL: address(
    /^https?:\/\/[^\s?#]+$/,
    "Write the bucket's address, as https://HOST/BUCKET or https://BUCKET.HOST.",
  ),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  S3_ACCESS_KEY_ID: v.optional(v.string()),
  S3_SECRET_ACCESS_KEY: v.optional(v.string()),
  DOGLIFE_CONTACT: v.optional(v.string()),
  DOGLIFE_WORD_LIST: v.pipe(
    v.optional(v.string(), ''),
    v.check(
      (path) => !path || !!statSync(path, { throwIfNoEntry: false })?.isFile(),
      'Name a text file with a word or phrase on each line.',
    ),
    v.transform((path) =>
      (path ? new TextDecoder().decode(readFileSync(path)) : '')
        .split(/[\r\n]/)
        .map((line) => foldForSearch(line).trim())
        .filter(Boolean),
    ),
  ),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'Write it as postgres://USER:PASSWORD@HOST/NAME.'),
  SMTP_URL: address(
    /^smtps?:\/\//,
    'Write it as smtps://USER:PASSWORD@HOST:465, with the user and password percent-encoded.',
  ),
  MAIL_FROM: matching(/@/, 'Write it as "Dog Life <hello@example.com>".'),
});

/** Settings that another one needs. */
const NEEDS = [
  ['SMTP_URL', 'MAIL_FROM', 'Set the sender of the mail that goes through SMTP_URL.'],
  [
    'S3_URL',
    'S3_ACCESS_KEY_ID',
    'Set the key that may read, write, list and delete in the bucket.',
  ],
  ['S3_ACCESS_KEY_ID', 'S3_URL', 'Name the bucket that S3_ACCESS_KEY_ID is for.'],
  ['S3_URL', 'S3_SECRET_ACCESS_KEY', "Set that key's secret."],
  [
    'S3_URL',
    'DOGLIFE_SECRET',
    `Give every process the same ${MIN_SECRET_LENGTH} random characters or more.`,
  ],
] as const;

export type Config = v.InferOutput<typeof Settings>;

/** A variable that is set to nothing counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Result<Config, string> {
  const parsed = v.safeParse(
    Settings,
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  const problems = [
    ...(parsed.issues ?? []).map((issue) => `${v.getDotPath(issue)}: ${issue.message}`),
    ...NEEDS.filter(([given, needed]) => env[given] && !env[needed]).map(
      ([, name, remedy]) => `${name}: ${remedy}`,
    ),
  ];
  return parsed.success && problems.length === 0 ? ok(parsed.output) : fail(problems.join('\n'));
}

export const settingError = (setting: keyof Config, remedy: string, cause?: unknown) =>
  new Error(`${setting}: ${remedy}`, { cause });

/** Names the setting behind a failure. */
export async function blaming<Value>(
  setting: keyof Config,
  remedy: string,
  work: () => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await work();
  } catch (cause) {
    throw settingError(setting, remedy, cause);
  }
}
