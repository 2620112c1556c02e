// The `doglife` command of this checkout, built first if it is stale.
import { resolve } from 'node:path';
import { build } from './build.mjs';

await build({ app: process.argv[2] === 'serve' });
// npm runs scripts in the package's folder, where the data stays. Other paths are from where they were typed.
process.env.DOGLIFE_DATA_DIR = resolve(process.env.DOGLIFE_DATA_DIR || 'data');
if (process.argv[2] !== 'serve') process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/doglife.js');
