// Bundles the app for both phones, which catches imports that only a browser accepts.
import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './run.mjs';

// Hermes's compiler is not shipped for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
run(
  'npx',
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    join(ROOT, 'dist/phones'),
    ...flags,
  ],
  { cwd: join(ROOT, 'apps/mobile'), env: EXPO_ENV },
);
