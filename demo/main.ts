import { resolve } from 'node:path';
import { isPosition } from '@doglife/domain/geo/position';
import { program } from 'commander';
import { DEMO_HOME, startDemo } from './demo';

const { photos, at } = program
  .name('npm run demo --')
  .option('--photos <folder>', 'use these pictures in place of the drawings')
  .option(
    '--at <lat,lng>',
    'where the neighbours and places are',
    `${DEMO_HOME.lat},${DEMO_HOME.lng}`,
  )
  .parse()
  .opts<{ photos?: string; at: string }>();
const [lat = NaN, lng = NaN, ...rest] = at.split(/[,; ]+/).map(Number);
if (rest.length > 0 || !isPosition({ lat, lng }))
  program.error('--at: write it as 37.5563,126.9226.');

console.log('Making a year of moments.');
const demo = await startDemo({
  photos: photos && resolve(process.env.INIT_CWD ?? '.', photos),
  home: { lat, lng },
  // Nothing else from the environment, which may name a real database.
  settings: { PORT: process.env.PORT ?? '8788', DOGLIFE_TILE_URL: process.env.DOGLIFE_TILE_URL },
  print: console.log,
}).catch((error: Error) => program.error(error.message));
console.log(`The demo is running at ${demo.url}
Sign in as mina@example.com, who is also a moderator, or as her partner joon@example.com.
The code appears here. The neighbours live at ${at}; --at moves them to you.`);
let closing: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => void (closing ??= demo.close()));
