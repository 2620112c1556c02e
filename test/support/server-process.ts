import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startPushService } from './push-service';

/** The built server as its own process, on a free loopback port, with its terminal read. */
export async function startServerProcess(root = '.', settings = {}, log = 'keep-log') {
  const dataDir = settings.DOGLIFE_DATA_DIR ?? mkdtempSync(join(tmpdir(), 'doglife-'));
  const pushService = await startPushService();
  const env = {
    EXPO_BASE_URL: pushService.url,
    PATH: process.env.PATH,
    PORT: '0',
    DOGLIFE_DATA_DIR: dataDir,
    DOGLIFE_TILE_URL: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [join(root, 'dist/doglife.js'), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const terminal = createInterface(child.stdout);
  const ended = new AbortController();
  child.on('exit', () => ended.abort());
  const [printed, unread] = [[], []];
  terminal.on('line', (line) => {
    printed.push(line);
    if (!line.startsWith('{')) unread.push(line);
  });

  /** The rest of the next line that starts this way. */
  async function nextLine(start) {
    for (;;) {
      const index = unread.findIndex((line) => line.startsWith(start));
      if (index >= 0) return unread.splice(index, 1)[0].slice(start.length);
      await once(terminal, 'line', { signal: ended.signal });
    }
  }

  const url = await nextLine('Dog Life is running at ');
  if (log === 'discard-log') {
    terminal.close();
    child.stdout.resume();
  }
  return {
    pushService,
    printed,
    dataDir,
    url,
    doglife: (...words) =>
      execFileSync(process.execPath, [join(root, 'dist/doglife.js'), ...words], {
        env,
        encoding: 'utf8',
      }),
    nextCodeFor: (email) => nextLine(`Sign-in code for ${email}: `),

    pid: child.pid,
    async close(signal = 'SIGTERM') {
      pushService.close();
      if (child.kill(signal)) await once(child, 'exit');
      if (!settings.DOGLIFE_DATA_DIR) rmSync(dataDir, { recursive: true });
    },
  };
}
