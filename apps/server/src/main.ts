import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fail, ok, type Result } from '@doglife/domain/result';
import { program } from 'commander';
import { version } from '../../../package.json';
import { setSuspended } from './accounts/standing';
import { backUp } from './backup/back-up';
import { restore, type RestoreOptions } from './backup/restore';
import { checkStore } from './check-services';
import { type Config, readConfig } from './config';
import { setRole } from './moderation/role';
import { importPlaces } from './places/import';
import { CLOSE_GRACE_MS, serve } from './serve';
import { closeServices, openServices, type Services, sqlitePath } from './services';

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
  const isBuiltApp = (folder: string) => existsSync(join(folder, 'index.html'));
  const config = readConfig(process.env);
  if (!config.ok) return program.error(config.problem);
  const given = config.value.DOGLIFE_WEB_DIR;
  if (given && !isBuiltApp(given))
    program.error("DOGLIFE_WEB_DIR: Name the folder that holds the browser app's index.html.");
  const folder = given ?? fileURLToPath(new URL('web', import.meta.url));
  return { ...config.value, DOGLIFE_WEB_DIR: isBuiltApp(folder) ? folder : undefined };
}

/** Opening a database that is not there would make an empty one. */
function settingsOfServer(): Config {
  const config = settings();
  if (!config.DATABASE_URL && !existsSync(sqlitePath(config)))
    program.error(
      `DOGLIFE_DATA_DIR: There is no ${sqlitePath(config)}. Use the settings that the server runs with.`,
    );
  return config;
}

function stopWith(error: Error): never {
  return program.error(
    [error.message, (error.cause as Error | undefined)?.message].filter(Boolean).join('\n'),
  );
}

/** Runs a task on the server's data, which may be serving meanwhile, and prints what it says. */
async function onData(
  config: Config,
  task: (services: Services) => Promise<Result<string[], string>>,
) {
  const services = await openServices(config, surroundings).catch(stopWith);
  const result = await task(services)
    .finally(() => closeServices(services))
    .catch(stopWith);
  if (result.ok) console.log(result.value.join('\n'));
  else program.error(result.problem);
}

const onAccount =
  (done: string, change: (services: Services, userId: string) => Promise<unknown>) =>
  (address: string) =>
    onData(settingsOfServer(), async (services) => {
      await checkStore(services);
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

program
  .name('doglife')
  .version(version)
  .description("The server of a dog owner's journal. docs/server.md lists its settings.");

program
  .command('serve')
  .description('run the API and the browser app')
  .action(async () => {
    const config = settings();
    const server = await serve(config, surroundings, true).catch(stopWith);
    // A signal may come twice, from the terminal and from npm.
    const signalled = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    console.log(`Dog Life is running at ${server.url}`);
    if (!config.SMTP_URL) console.log('No SMTP_URL is set, so sign-in codes appear here.');
    await signalled;
    // Whatever waits for a service that hangs is taken up again at the next start.
    setTimeout(() => program.error('Stopped with work under way.'), CLOSE_GRACE_MS + 1000).unref();
    await server.close();
  });

program
  .command('backup <folder>')
  .description('copy the database and the photos into a new folder, also while serving')
  .action((folder: string) => onData(settingsOfServer(), (services) => backUp(services, folder)));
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
    onData(settings(), (services) => restore(services, folder, options)),
  );

const moderator = program.command('moderator').description('grant or take back the moderator role');
moderator
  .command('add <address>')
  .description('make an account a moderator')
  .action(onAccount('is a moderator', (services, id) => setRole(services, id, 'moderator')));
moderator
  .command('remove <address>')
  .description('make it an owner again')
  .action(onAccount('is no moderator', (services, id) => setRole(services, id, 'owner')));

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
  .action((file: string) => onData(settings(), (services) => importPlaces(services, file)));

await program.parseAsync();
