import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const settings = ({ env, ...rest }) => ({
  cwd: ROOT,
  stdio: 'inherit',
  shell: process.platform === 'win32',
  env: { ...process.env, ...env },
  ...rest,
});

/** Runs a command to its end, and ends this process if it fails. */
export function run(command, words, options = {}) {
  const { status } = spawnSync(command, words, settings(options));
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts a command that ends when this process is told to. */
export function start(command, words, options = {}) {
  const child = spawn(command, words, settings(options));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (status) => (process.exitCode ||= status ?? 0));
  return child;
}
