// Runs one of the TypeScript tools, after installing and building what it needs.
import { build } from './build.mjs';
import { start } from './run.mjs';

await build();
start(process.execPath, ['--import', 'tsx', ...process.argv.slice(2)], { shell: false });
