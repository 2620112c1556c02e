// The `doglife` command of this checkout, built first if it is stale.
import { resolve } from 'node:path';
import { build } from './build.mjs';

await build({ app: process.argv[2] === 'serve' });
// npm runs scripts in the package's folder, so a file's path is from where it was typed.
if (process.argv[2] === 'places' && process.argv[4]) {
  process.argv[4] = resolve(process.env.INIT_CWD ?? '.', process.argv[4]);
}
await import('../dist/doglife.js');
