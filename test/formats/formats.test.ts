import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listPosts } from '@doglife/domain/api/community';
import { mergeArchives } from '@doglife/journal/archive/merge';
import { openExport } from '@doglife/journal/archive/sources';
import { restoreBackup } from '@doglife/journal/backup/restore';
import { listDogs } from '@doglife/journal/dogs/dogs';
import { footprintTotal } from '@doglife/journal/footprints/footprints';
import { ensurePhoto } from '@doglife/journal/photos/files';
import { readTrack } from '@doglife/journal/walks/tracks';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../apps/server/src/backup/restore';
import { must } from '../../packages/journal/test/support/device';
import { sqliteDriver } from '../../scripts/node-ports';
import { cloudOn } from '../support/cloud';
import { scratchFolder } from '../support/folders';
import { asFile, phoneOf, recordsOf, syncInOrder, textsOf } from '../support/journals';
import { startServer } from '../support/server';
import { unzip, wireOf } from './samples';

const SAMPLES = join(import.meta.dirname, 'samples');
const EMAIL = 'mina@example.com';

async function expectWhole(journal, { withPhotos = true } = {}) {
  const [dog] = await listDogs(journal);
  expect([dog.name, await textsOf(journal), await footprintTotal(journal, dog.id)]).toEqual([
    '보리',
    ['Private', 'Shared', 'Unsent'],
    3,
  ]);
  for (const kind of ['care', 'weight', 'reminder', 'done'])
    expect(await recordsOf(journal, kind)).toHaveLength(1);
  expect(
    (await readTrack(journal, (await recordsOf(journal, 'walk'))[0].outingId)).fixes,
  ).toHaveLength(73);
  for (const { photos } of withPhotos ? await recordsOf(journal, 'entry') : [])
    for (const { id } of photos) must(await ensurePhoto(journal, id, 'full'));
}

describe.each(readdirSync(SAMPLES))('what %s stored', (name) => {
  async function open(settingsOf = () => ({})) {
    const folder = await unzip(join(SAMPLES, name), scratchFolder());
    const server = await startServer(settingsOf(folder));
    onTestFinished(server.close);
    return { folder, server };
  }

  test("the server's database and the phone's open, and sync what was waiting", async () => {
    const { folder, server } = await open((folder) => ({
      DOGLIFE_DATA_DIR: join(folder, 'server'),
      DATABASE_URL: '',
    }));
    const [phone, fresh] = [
      await phoneOf(server, EMAIL, { driver: sqliteDriver(join(folder, 'phone.sqlite')) }),
      await phoneOf(server, EMAIL),
    ];
    await syncInOrder(phone, fresh);
    await expectWhole(phone, { withPhotos: false });
    expect(await textsOf(fresh)).toEqual(['Shared', 'Unsent']);
    must(await ensurePhoto(fresh, (await listDogs(fresh))[0].photo.id, 'full'));
  });

  test("the server's backup and the iCloud backup restore", async () => {
    const { folder, server } = await open();
    must(await restore(server.services, join(folder, 'server-backup'), { privacyLog: false }));
    const phone = await phoneOf(server, EMAIL);
    must(await restoreBackup(phone, cloudOn(join(folder, 'icloud'))));
    await expectWhole(phone);
    expect(must(await phone.api.call(listPosts, { query: 'post' })).items).toMatchObject([
      { title: 'A post' },
    ]);
  });

  test('the export imports', async () => {
    const { folder, server } = await open();
    const phone = await phoneOf(server);
    must(
      await mergeArchives(phone, [
        must(await openExport(asFile(readFileSync(join(folder, 'export.zip'))))),
      ]),
    );
    await expectWhole(phone);
  });

  test('the wire format has lost nothing, and requires nothing new of an old app', async () => {
    const { folder, server } = await open();
    const [before, now] = [
      new Set(JSON.parse(readFileSync(join(folder, 'wire.json'), 'utf8'))),
      new Set(await wireOf(server)),
    ];
    expect([...before].filter((fact) => !now.has(fact))).toEqual([]);
    const owner = (fact) =>
      fact
        .split(' ')
        .slice(0, fact.startsWith('route') ? 3 : 2)
        .join(' ');
    const known = new Set([...before].map(owner));
    expect(
      [...now].filter(
        (fact) =>
          /(^record|requestBody).* required /.test(fact) &&
          known.has(owner(fact)) &&
          !before.has(fact),
      ),
    ).toEqual([]);
  });
});
