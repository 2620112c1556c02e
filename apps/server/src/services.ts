import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Logger, pino } from 'pino';
import { createSigner, type Signer } from './auth/signer';
import type { Config } from './config';
import type { Db } from './db/db';
import { openPostgres, openSqlite } from './db/dialect';
import { migrate } from './db/migrate';
import { createLimits } from './http/rate-limit';
import { createMailer, type Mailer } from './mail/mailer';
import { folderStore, type PhotoStore } from './photos/store';
import { addStarterPlaces } from './places/load';

export interface Services {
  config: Config;
  db: Db;
  log: Logger;
  signer: Signer;
  mailer: Mailer;
  photos: PhotoStore;
  limits: ReturnType<typeof createLimits>;
  /** Emits a household's id after each commit to it, a sign-in's id when it ends, a user's id for a comment, and `push`. */
  wakeups: EventEmitter;
  now: () => number;
}

export interface Surroundings {
  now: () => number;
  print: (line: string) => void;
}

export async function openServices(
  config: Config,
  { now, print }: Surroundings,
): Promise<Services> {
  mkdirSync(config.DOGLIFE_DATA_DIR, { recursive: true, mode: 0o700 });
  const log = pino({ base: null }, { write: (line) => print(line.trimEnd()) });
  const db = config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, ({ name }) =>
        log.warn({ name }, 'database connection lost'),
      )
    : openSqlite(join(config.DOGLIFE_DATA_DIR, 'doglife.sqlite'));
  await migrate(db);
  await addStarterPlaces(db, now());
  return {
    config,
    db,
    log,
    now,
    signer: createSigner(config),
    mailer: createMailer(config, print),
    photos: folderStore(join(config.DOGLIFE_DATA_DIR, 'photos')),
    limits: createLimits(config),
    wakeups: new EventEmitter().setMaxListeners(0),
  };
}
