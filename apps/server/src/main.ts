import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { readConfig } from './config';
import { serve } from './serve';

program.name('doglife').description("The server of a dog owner's journal");

program
  .command('serve')
  .description('run the API and the browser app; docs/server.md lists the settings')
  .action(async () => {
    const builtApp = fileURLToPath(new URL('web', import.meta.url));
    const config = readConfig({ DOGLIFE_WEB_DIR: builtApp, ...process.env });
    if (!config.ok) return program.error(config.problem);

    const server = await serve(config.value, { now: Date.now, print: console.log }).catch(
      (error: NodeJS.ErrnoException) =>
        program.error(
          error.code === 'EADDRINUSE'
            ? `PORT: ${config.value.PORT} is in use. Stop what uses it, or choose another.`
            : [error.message, (error.cause as Error | undefined)?.message]
                .filter(Boolean)
                .join('\n'),
        ),
    );
    console.log(`Dog Life is running at ${server.url}`);
    if (!config.value.SMTP_URL) console.log('No SMTP_URL is set, so sign-in codes appear here.');
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  });

await program.parseAsync();
