import { readFileSync } from 'node:fs';
import {
  addDog,
  addEntry,
  expectPhotosShown,
  goOffline,
  photoFile,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';

test('with the server out of reach, what is on the device still exports, and no cache holds anything of /api', async ({
  openDevice,
  server,
}) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  const email = await signUp(phone, server);
  await addDog(phone, 'Bori');
  await addEntry(phone, 'From the phone', { photos: [await photoFile('a')] });
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await signIn(tablet, server, email);
  await expectPhotosShown(tablet, 1);
  await addEntry(tablet, 'Only on the tablet', {
    photos: [await photoFile('b', { colour: 'teal' })],
    visibility: 'Private',
  });
  await tap(tablet, 'Settings');
  await expect(text(tablet, /On this device: \d+ MB\sPhotos on the server: 1 MB of/)).toBeVisible();

  const cached = await tablet.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.join()).toContain('/index.html');
  expect(cached.join()).not.toContain('/api/');

  await goOffline(tablet);
  await tap(tablet, 'Backup and export');
  await tap(tablet, 'Export my journal');
  await expect(text(tablet, /^Some photos are only on the server/)).toBeVisible();
  await review(tablet, 'export-offline');
  for (const name of ['Export what is on this device', 'Save again']) {
    const download = tablet.waitForEvent('download');
    await tap(tablet, name);
    expect(readFileSync(await (await download).path(), 'utf8')).toContain('<p>Only on the tablet');
  }
  await expect(text(tablet, /^1 more could not be had from the server/)).toBeVisible();
  await review(tablet, 'export-partial');
});
