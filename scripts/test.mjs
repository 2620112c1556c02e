// Runs one set of suites by name, after installing and building what they need.
import { resolve } from 'node:path';
import { installBrowser } from './browser.mjs';
import { build } from './build.mjs';
import { installPackages } from './install.mjs';
import { ROOT, run } from './run.mjs';

const [name, ...words] = process.argv.slice(2);
const npx = (command, env) => run('npx', command, { env });

async function inBrowser(flags, env) {
  await build();
  await installBrowser();
  npx(['playwright', 'test', ...flags], env);
}

async function onPhone(flags) {
  await build({ app: false });
  run('npx', ['jest', ...flags], { cwd: resolve(ROOT, 'apps/mobile') });
}

const SUITES = {
  async all() {
    npx(['vitest', 'run', '--project', 'packages', '--project', 'server']);
    await onPhone([]);
    // The rest would take this past ten minutes on two cores.
    await inBrowser(['journal.spec', 'walks.spec']);
  },
  phone: () => onPhone(words),
  browser: () => inBrowser(words),
  async acceptance() {
    await onPhone(['backup', '--testNamePattern', 'acceptance']);
    await inBrowser(['--grep', 'acceptance']);
  },
  postgres: () =>
    run('node', ['scripts/with-postgres.mjs', 'npx', 'vitest', 'run', '--project', 'server'], {
      env: { SEEDS: '5' },
    }),
  simulation: () =>
    npx(['vitest', 'run', '--reporter=dot', 'test/sync/simulation'], { SEEDS: words[0] ?? '2000' }),
  async faults() {
    await build({ app: false });
    npx(['vitest', 'run', '--project', 'long', 'faults', ...words]);
  },
  package: () => npx(['vitest', 'run', '--project', 'long', 'package', ...words]),
  async screenshots() {
    await inBrowser([], {
      DEMO_PHOTOS: words[0] && resolve(process.env.INIT_CWD ?? '.', words[0]),
      SCREENSHOTS: resolve(ROOT, 'screenshots'),
      TOUR: '1',
    });
    // Only our own drawings go into the README.
    if (!words[0]) run('node', ['scripts/draw-strip.mjs']);
  },
  async field() {
    if (!words[0])
      throw new Error('Name the folder of public test data: npm run test:field -- FOLDER');
    await inBrowser(words.slice(1), { FIELD_DATA: resolve(process.env.INIT_CWD ?? '.', words[0]) });
  },
};

installPackages();
await SUITES[name]();
