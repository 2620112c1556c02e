import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { createSigner, type Signer } from './auth/signer';
import { blaming, type Config } from './config';
import type { Db } from './db/db';
import { openPostgres, openSqlite } from './db/dialect';
import { migrate } from './db/migrate';
import { postgresChannel } from './db/postgres-channel';
import { folderStore } from './files/folder-store';
import { s3Store } from './files/s3-store';
import type { FileStore } from './files/store';
import { createLog, traceOf } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import { addStarterPlaces } from './places/load';
import { openWakeups, type Wakeups } from './wakeups';

export const sqlitePath = (config: Config): string =>
  join(config.DOGLIFE_DATA_DIR, 'doglife.sqlite');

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

export async function openServices(
  config: Config,
  { now, print }: Surroundings,
): Promise<Services> {
  const { DATABASE_URL, S3_URL, DOGLIFE_DATA_DIR: folder } = config;
  const log = createLog(print);
  if (!DATABASE_URL || !S3_URL)
    await blaming('DOGLIFE_DATA_DIR', 'Name a folder that this user may write to.', () =>
      mkdirSync(folder, { recursive: true, mode: 0o700 }),
    );
  const signer = await blaming(
    'DOGLIFE_DATA_DIR',
    'It must hold a whole secret.key, or let this user make one.',
    () => createSigner(config),
  );
  const files = S3_URL ? s3Store(S3_URL, config) : folderStore(folder);
  if (S3_URL)
    await blaming('S3_URL', 'Check that the bucket exists, and its region and keys.', () =>
      files.list('start'),
    );
  const wakeups = await blaming(
    'DATABASE_URL',
    'Check that the database is up, and its name and percent-encoded password.',
    () => openWakeups(DATABASE_URL ? postgresChannel(DATABASE_URL) : undefined),
  );
  const db = await blaming(
    DATABASE_URL ? 'DATABASE_URL' : 'DOGLIFE_DATA_DIR',
    'The database must be writable, and either empty or made by this or an older doglife.',
    async () => {
      const db = DATABASE_URL
        ? openPostgres(DATABASE_URL, (error) =>
            log.warn(traceOf(error), 'database connection lost'),
          )
        : openSqlite(sqlitePath(config));
      await migrate(db);
      await addStarterPlaces(db, now());
      return db;
    },
  );
  return { config, db, log, now, files, wakeups, signer, mailer: createMailer(config, print) };
}

export async function closeServices({ db, wakeups }: Services): Promise<void> {
  await wakeups.close();
  await db.destroy();
}
