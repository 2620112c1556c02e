// Uses nothing but Node, since it runs before anything is installed.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const packagesIn = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8')).packages;

export function installPackages() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`Dog Life needs Node 20.19 or newer, and this is ${process.versions.node}.`);
    process.exit(1);
  }
  // npm writes this file last, so an interrupted install does not have it.
  const INSTALLED = 'node_modules/.package-lock.json';
  const installed = existsSync(join(ROOT, INSTALLED)) ? packagesIn(INSTALLED) : null;
  const isCurrent = ([path, wanted]) =>
    !path || wanted.optional || installed?.[path]?.version === wanted.version;
  if (installed && Object.entries(packagesIn('package-lock.json')).every(isCurrent)) return;
  console.log('Installing packages. The first time, this takes a few minutes.');
  run('npm', [installed ? 'install' : 'ci', '--include=dev', '--no-audit'], {
    env: { DOGLIFE_BUILDS_LATER: '1' },
  });
}
