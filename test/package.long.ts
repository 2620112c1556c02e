import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { must } from '../packages/journal/test/support/device';
import { scratchFolder } from './support/folders';
import { newDog, newPhoto, phoneOf, syncInOrder } from './support/journals';
import { startServerProcess } from './support/server-process';
import { withSignIn } from './support/sign-in';

const npm = (cwd, ...words) =>
  execFileSync('npm', words, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  tarball: (folder) =>
    join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder).trim()),
  // Of the last commit.
  git: () => `git+${pathToFileURL('.').href}`,
};

test.each(Object.keys(SOURCES))(
  'installed from the %s, doglife serves the API and the browser app',
  async (source) => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', SOURCES[source](folder));
    for (const name of ['expo', 'esbuild', 'typescript'])
      expect(existsSync(join(folder, 'node_modules', name)), name).toBe(false);
    const doglife = (word, env) =>
      spawnSync(join(folder, 'node_modules/.bin/doglife'), [word], {
        cwd: folder,
        env: { PATH: process.env.PATH, ...env },
        encoding: 'utf8',
      });
    expect(doglife('--help').stdout).toMatch(/serve.*backup.*restore.*moderator.*suspend.*places/s);
    expect(doglife('serve', { PORT: 'eighty' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('PORT: Set it to'),
    });

    const server = withSignIn(await startServerProcess(join(folder, 'node_modules/doglife')));
    onTestFinished(() => server.close());
    const script = /src="(.*?)"/.exec(await (await fetch(`${server.url}/settings`)).text())[1];
    expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');
    const phone = await phoneOf(server);
    const photo = await newPhoto(phone);
    await newDog(phone, 'Bori', { photo });
    await syncInOrder(phone);
    must(await phone.api.downloadPhoto(photo.id, 'small'));
  },
);
