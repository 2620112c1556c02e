import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fail, ok, type Result } from '@doglife/domain/result';
import { program } from 'commander';
import { setSuspended } from './accounts/standing';
import { type Config, readConfig } from './config';
import { importPlaces } from './places/import';
import { serve } from './serve';
import { closeServices, openServices, type Services, SQLITE_FILE } from './services';
import { backUp } from './backup/back-up';
import { restore, type RestoreOptions } from './backup/restore';

/** The lines of one turn of the event loop go out in one write. */
function print(line: string) {
  if (!process.stdout.writableCorked) {
    process.stdout.cork();
    setImmediate(() => process.stdout.uncork());
  }
  process.stdout.write(`${line}\n`);
}
// A closed log does not stop the server.
process.stdout.on('error', () => undefined);

const surroundings = { now: Date.now, print };

function settings(): Config {
  const config = readConfig({
    DOGLIFE_WEB_DIR: fileURLToPath(new URL('web', import.meta.url)),
    ...process.env,
  });
  return config.ok ? config.value : program.error(config.problem);
}

function stopWith(error: Error): never {
  return program.error(
    [error.message, (error.cause as Error | undefined)?.message].filter(Boolean).join('\n'),
  );
}

/** Runs a task on the server's data, which may be serving meanwhile, and prints what it says. */
async function onData(task: (services: Services) => Promise<Result<string[], string>>) {
  const services = await openServices(settings(), surroundings).catch(stopWith);
  const result = await task(services)
    .finally(() => closeServices(services))
    .catch(stopWith);
  if (result.ok) console.log(result.value.join('\n'));
  else program.error(result.problem);
}

const onAccount =
  (done: string, change: (services: Services, userId: string) => Promise<unknown>) =>
  (address: string) =>
    onData(async (services) => {
      const email = address.trim().toLowerCase();
      const user = await services.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      if (!user) return fail(`No account has the address ${email}. It must sign in once first.`);
      await change(services, user.id);
      return ok([`${email} ${done}.`]);
    });

const setRole =
  (role: 'owner' | 'moderator') =>
  ({ db }: Services, id: string) =>
    db.updateTable('users').set({ role }).where('id', '=', id).execute();

program
  .name('doglife')
  .description("The server of a dog owner's journal. docs/server.md lists its settings.");

program
  .command('serve')
  .description('run the API and the browser app')
  .action(async () => {
    const config = settings();
    const server = await serve(config, surroundings, true).catch(stopWith);
    console.log(`Dog Life is running at ${server.url}`);
    if (!config.SMTP_URL) console.log('No SMTP_URL is set, so sign-in codes appear here.');
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  });

program
  .command('backup <folder>')
  .description('copy the database and the photos into a new folder, also while serving')
  .action((folder: string) => {
    const { DATABASE_URL, DOGLIFE_DATA_DIR } = settings();
    const file = resolve(DOGLIFE_DATA_DIR, SQLITE_FILE);
    // Opening it would make an empty one, and the backup of that would look like a success.
    if (!DATABASE_URL && !existsSync(file))
      program.error(
        `DOGLIFE_DATA_DIR: There is no ${file}. Use the settings that the server runs with.`,
      );
    return onData((services) => backUp(services, folder));
  });
program
  .command('restore <folder>')
  .description(
    'verify a backup and put it into the database and photo store that the settings name',
  )
  .option('--replace', 'replace the accounts that are there; stop the server first')
  .option(
    '--privacy-log <folder>',
    "on a new machine: a copy of the old server's privacy-log folder",
  )
  .option(
    '--no-privacy-log',
    'do without it; what was deleted or blocked since the backup comes back',
  )
  .action((folder: string, options: RestoreOptions) =>
    onData((services) => restore(services, folder, options)),
  );

const moderator = program.command('moderator').description('grant or take back the moderator role');
moderator
  .command('add <address>')
  .description('make an account a moderator')
  .action(onAccount('is a moderator', setRole('moderator')));
moderator
  .command('remove <address>')
  .description('make it an owner again')
  .action(onAccount('is no moderator', setRole('owner')));

program
  .command('suspend <address>')
  .description('sign an account out and keep it out')
  .action(onAccount('is suspended', (services, id) => setSuspended(services, id, true)));
program
  .command('unsuspend <address>')
  .description('let it sign in again')
  .action(onAccount('may sign in', (services, id) => setSuspended(services, id, false)));

program
  .command('places')
  .description('manage dog-friendly places')
  .command('import <file>')
  .description('add the places of a CSV or GeoJSON file that are not there yet')
  .action((file: string) => onData((services) => importPlaces(services, file)));

await program.parseAsync();
