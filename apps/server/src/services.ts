import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Logger, pino } from 'pino';
import { createSigner, type Signer } from './auth/signer';
import type { Config } from './config';
import type { Db } from './db/db';
import { openPostgres, openSqlite } from './db/dialect';
import { migrate } from './db/migrate';
import { postgresChannel } from './db/postgres-channel';
import { folderStore } from './files/folder-store';
import { s3Store } from './files/s3-store';
import type { FileStore } from './files/store';
import { createMailer, type Mailer } from './mail/mailer';
import { addStarterPlaces } from './places/load';
import { openWakeups, type Wakeups } from './wakeups';

export const SQLITE_FILE = 'doglife.sqlite';

export interface Services {
  config: Config;
  db: Db;
  log: Logger;
  signer: Signer;
  mailer: Mailer;
  files: FileStore;
  wakeups: Wakeups;
  now: () => number;
  /** Decisions come from the privacy log, and are not written to it again. */
  isReplaying?: boolean;
}

export interface Surroundings {
  now: () => number;
  print: (line: string) => void;
}

/** Names the setting behind something that cannot be opened. */
async function opening<Value>(
  setting: keyof Config,
  remedy: string,
  open: () => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await open();
  } catch (cause) {
    throw new Error(`${setting}: ${remedy}`, { cause });
  }
}

export async function openServices(
  config: Config,
  { now, print }: Surroundings,
): Promise<Services> {
  const { DATABASE_URL, S3_URL, DOGLIFE_DATA_DIR: folder } = config;
  const log = pino({ base: null }, { write: (line) => print(line.trimEnd()) });
  if (!DATABASE_URL || !S3_URL)
    await opening('DOGLIFE_DATA_DIR', 'Name a folder that this user may write to.', () =>
      mkdirSync(folder, { recursive: true, mode: 0o700 }),
    );
  const files = S3_URL ? s3Store(S3_URL, config) : folderStore(folder);
  if (S3_URL)
    await opening('S3_URL', 'Check that the bucket exists, and its region and keys.', () =>
      files.list('start'),
    );
  const wakeups = await opening(
    'DATABASE_URL',
    'Check that the database is up, and its name and password.',
    () => openWakeups(DATABASE_URL ? postgresChannel(DATABASE_URL) : undefined),
  );
  const db = DATABASE_URL
    ? openPostgres(DATABASE_URL, ({ name }) => log.warn({ name }, 'database connection lost'))
    : await opening('DOGLIFE_DATA_DIR', 'Its doglife.sqlite must be ours, and writable.', () =>
        openSqlite(join(folder, SQLITE_FILE)),
      );
  await migrate(db);
  await addStarterPlaces(db, now());
  return {
    config,
    db,
    log,
    now,
    files,
    wakeups,
    signer: createSigner(config),
    mailer: createMailer(config, print),
  };
}

export async function closeServices({ db, wakeups }: Services): Promise<void> {
  await wakeups.close();
  await db.destroy();
}
