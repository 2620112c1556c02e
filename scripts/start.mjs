import { build } from './build.mjs';

await build();
process.argv.splice(2, 0, 'serve');
await import('../dist/doglife.js');
