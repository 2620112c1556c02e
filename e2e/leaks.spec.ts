import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cellOf } from '@doglife/domain/geo/cell';
import sharp from 'sharp';
import { cameraPhoto, EXIF_MARKER } from '../test/support/pictures';
import { recordRequests } from './support/requests';
import {
  addEntry,
  button,
  cards,
  choose,
  field,
  goOffline,
  goOnline,
  openEditor,
  pickFiles,
  tap,
  text,
} from './support/steps';
import { expect, test } from './support/test';
import { finish, openTab, walker } from './support/walking';

/** Digits that nothing else produces by chance, and that a walk due north keeps. */
const HOME = { lat: 41.735791, lng: -93.246813 };
const SECRETS = [
  /41\.7[34]\d/,
  /93\.24\d/,
  /\b4173\d{5}\b/,
  /93246813/,
  /private-words/,
  /draft-words/,
  /taken-back/,
  /2019-09-19/,
  new RegExp(EXIF_MARKER),
];

const photo = async (width) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await cameraPhoto({ width }),
});

test("after a day of use, no request, file or log of the server's holds a position, private words or EXIF", async ({
  openDevice,
  server,
}) => {
  const { page, start, move } = await walker({ openDevice, server }, HOME);
  const requests = await recordRequests(page);
  await start();
  await move({ north: 300, seconds: 240, stepSeconds: 30 });
  await tap(page, 'Poop, Bori');
  await pickFiles(page, 'Photo', await photo(640));
  await expect(button(page, 'Photo 1')).toBeVisible();

  await openTab(page, 'Home');
  await tap(page, 'Show');
  await expect(button(page, 'Show')).toBeHidden();
  const presence = () =>
    requests
      .filter(({ url }) => url.endsWith('/presence'))
      .map(({ body }) => JSON.parse(body).cell);
  expect(presence(), 'no presence during a walk').toEqual([null]);
  await openTab(page, 'Walk');
  await finish(page);
  await tap(page, 'Done');
  await expect
    .poll(presence)
    .toEqual([null, expect.stringMatching(new RegExp(`^${cellOf(HOME).slice(0, 4)}..$`))]);
  await openTab(page, 'Neighbourhood');
  await expect(text(page, 'No neighbours yet')).toBeVisible();
  await openTab(page, 'Places');
  await choose(page, '10 km');
  await expect(text(page, 'No places here yet')).toBeVisible();
  expect(requests.map(({ url }) => url).join()).toContain('/places/search');

  await openTab(page, 'Home');
  await addEntry(page, 'private-words', { photos: [await photo(222)], visibility: 'Private' });
  await goOffline(page);
  await addEntry(page, 'taken-back', { photos: [await photo(222)] });
  await openEditor(page, 'taken-back');
  await choose(page, 'Private');
  await tap(page, 'Save');
  await tap(page, 'Keep it private');
  await expect(cards(page).getByText('On this device')).toHaveCount(2);
  await goOnline(page);
  await addEntry(page, 'shared-words', { photos: [await photo(640)], visibility: 'Public' });
  await expect(cards(page).getByText('Pending')).toHaveCount(0);
  await tap(page, 'Album');
  await tap(page, 'Import photos');
  await pickFiles(page, 'Choose photos', await photo(444));
  await page.getByLabel('Date', { exact: true }).fill('2019-09-19');
  await tap(page, 'Date 1 photo');
  await tap(page, 'Save 1 photo');
  await tap(page, 'Meal: not yet today');
  await tap(page, 'Search and calendar');
  await field(page, 'Search your journal').fill('private-words');
  await expect(cards(page)).toHaveCount(1);
  await tap(page, 'Back');
  await tap(page, 'New entry');
  await field(page, 'What happened?').fill('draft-words');

  const uploads = requests
    .filter(({ url }) => url.includes('/photos/'))
    .filter(({ body }) => body.length > 0);
  expect(
    await Promise.all(uploads.map(async ({ body }) => (await sharp(body).metadata()).height)),
  ).toEqual([640, 640]);
  const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  );
  const places = {
    requests: requests.map(({ url, body }) => url + body.toString('latin1')).join('\n'),
    files: files
      .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'))
      .join('\n'),
    log: server.printed.join('\n'),
  };
  for (const place of ['requests', 'files'])
    expect(places[place], 'the search sees what is there').toContain('shared-words');
  for (const [place, content] of Object.entries(places))
    expect(
      SECRETS.filter((secret) => secret.test(content)),
      place,
    ).toEqual([]);
});
