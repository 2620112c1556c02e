import { unzip } from '../test/formats/samples';
import { picture } from '../test/support/pictures';
import { recordRequests } from './support/requests';
import {
  addDog,
  addEntry,
  button,
  cards,
  expectPhotosShown,
  field,
  photoFile,
  pickFiles,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

const taken = async (time, colour, tag = 'DateTimeOriginal') => ({
  name: `${colour}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await picture({ colour })
    .withExif({ IFD2: { [tag]: time } })
    .jpeg()
    .toBuffer(),
});

test('years of photos are reviewed, resumed and found again, and a memorial keeps them', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice({ timezoneId: 'Pacific/Kiritimati' });
  await page.clock.setFixedTime('2026-03-14T10:00+14:00');
  await signUp(page, server);
  await addDog(page, 'Bori', { visibility: 'Friends' });
  await expect(text(page, 'Bori turns 3 today. Happy birthday!')).toBeVisible();
  const files = [
    await taken('2024:03:14 23:00:00', 'tan'),
    await taken('2024:03:14 00:10:00', 'peru'),
    await taken('2013:07:02 12:00:00', 'teal', 'DateTimeDigitized'),
    await photoFile('scan'),
  ];
  await tap(page, 'Import photos');
  await pickFiles(page, 'Choose photos', files.slice(1));
  await tap(page, 'Discard this import');
  await tap(page, 'Discard');
  await pickFiles(page, 'Choose photos', files.slice(0, 2));
  await expect(button(page, 'Save 2 photos')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Save 2 photos')).toBeVisible();
  const requests = await recordRequests(page);
  await pickFiles(page, 'Choose more', [
    ...files,
    { name: 'list.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('milk') },
  ]);
  for (const words of [
    '2 photos were here already',
    'list.jpg was left out',
    'When were these taken?',
  ])
    await expect(text(page, words)).toBeVisible();
  await review(page, 'import');
  await page.getByLabel('Date', { exact: true }).fill('2023-05-05');
  await tap(page, 'Date 1 photo');
  await expect(text(page, 'When were these taken?')).toBeHidden();
  await tap(page, 'Change the date, July 2, 2013');
  await page.getByLabel('Date', { exact: true }).fill('2023-07-02');
  await review(page, 'import-redate');
  await tap(page, 'Date 1 photo');
  await expect(text(page, 'July 2, 2023')).toBeVisible();
  await tap(page, 'Save 4 photos');
  await expect(text(page, 'On this day, 2 years ago')).toBeVisible();
  await expect(cards(page).first()).toContainText(/March 14, 2024.*On this device.*1 year/);
  await expect(button(page, '0 footprints')).toBeVisible();
  await review(page, 'home-memories');
  expect(
    requests.filter(({ url, body }) => url.includes('/photos/') || body.includes('imported')),
  ).toEqual([]);

  await tap(page, 'New entry');
  await pickFiles(page, 'Photos', await taken('2025:12:24 18:00:00', 'navy'));
  await tap(page, 'Use that date');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2025-12-24');
  await field(page, 'What happened?').fill('Snow at the café');
  await tap(page, 'Save');
  await tap(page, 'Search and calendar');
  await expect(button(page, 'July 2023')).toBeEnabled();
  await review(page, 'calendar');
  await tap(page, 'July 2023');
  await expect(cards(page).first()).toContainText('July 2, 2023');
  await tap(page, 'Back');
  await field(page, 'Search your journal').fill('CAFE');
  await expect(cards(page)).toHaveText([/December 24, 2025.*Snow at the café/]);
  await review(page, 'search');
  await tap(page, 'Back');

  await tap(page, 'Edit Bori');
  await page.getByLabel('Adoption day (optional)').fill('2024-03-14');
  await field(page, 'Weight in kg (optional)').fill('11,4');
  await tap(page, 'Bori has died');
  await page.getByLabel('The last day').fill('2026-01-20');
  await review(page, 'memorial-field');
  await tap(page, 'Save');
  await expect(text(page, /2 years 10 months\sIn loving memory/)).toBeVisible();
  await expect(button(page, 'Meal: not yet today')).toBeHidden();
  await expect(text(page, 'Bori came home 2 years ago today.')).toBeVisible();
  await review(page, 'home-memorial');
  await tap(page, 'Care and weights');
  for (const words of ['Tuesday, January 20', '11.4 kg'])
    await expect(text(page, words)).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Walk');
  await expect(button(page, 'Start')).toBeDisabled();
});

test("acceptance 12: a deleted account's posts are gone for others, and its export opens and imports", async ({
  openDevice,
  server,
}, info) => {
  const [mina, tablet, joon] = [await openDevice(), await openDevice(), await openDevice()];
  const [email] = await Promise.all([signUp(mina, server), signUp(joon, server)]);
  await addDog(mina, 'Bori');
  await addEntry(mina, '<script>alert(1)</script> stays text', { photos: [await photoFile('a')] });
  await signIn(tablet, server, email);
  await addEntry(tablet, 'Only on the tablet', {
    photos: [await photoFile('b', { colour: 'teal' })],
    visibility: 'Private',
  });
  await openTab(mina, 'Community');
  await tap(mina, 'Write a post');
  await tap(mina, 'Board: Choose a board');
  await tap(mina, 'Health');
  await field(mina, 'Title').fill('A post that will go');
  await field(mina, 'Text').fill('Text');
  await tap(mina, 'Save');
  await tap(mina, 'I agree');
  await tap(mina, 'Back');
  await openTab(joon, 'Community');
  await field(joon, 'Search titles').fill('will go');
  await expect(text(joon, 'A post that will go')).toBeVisible();

  await openTab(mina, 'Home');
  await tap(mina, 'Settings');
  await tap(mina, 'Delete account');
  await review(mina, 'delete-account');
  await tap(mina, 'Delete my account');
  await tap(mina, 'Delete');
  await expect(button(mina, 'Continue with e-mail')).toBeVisible();
  await openTab(joon, 'Home');
  await openTab(joon, 'Community');
  await expect(text(joon, 'A post that will go')).toBeHidden();

  await expect(text(tablet, /^This account was deleted/)).toBeVisible();
  await tap(tablet, 'Export');
  const download = tablet.waitForEvent('download');
  await tap(tablet, 'Export my journal');
  const zipPath = await (await download).path();
  await review(tablet, 'backup');
  await unzip(zipPath, info.outputPath());
  const reader = await (await tablet.context().browser().newContext({ offline: true })).newPage();
  await reader.goto(`file://${info.outputPath('index.html')}`);
  await expect(reader.locator('article p')).toHaveText([
    '<script>alert(1)</script> stays text',
    'Only on the tablet',
  ]);
  await expectPhotosShown(reader, 2);
  await review(reader, 'export-page');
  await reader.context().close();

  await openTab(joon, 'Home');
  await tap(joon, 'Settings');
  await tap(joon, 'Backup and export');
  await pickFiles(joon, 'Choose an export', zipPath);
  await tap(joon, 'Only with my household');
  await expect(text(joon, 'Brought in. Records: 3, photos: 2, routes: 0.')).toBeVisible();
  await tap(joon, 'Back');
  await tap(joon, 'Erase from this phone');
  await expect(text(joon, /Private entries: 1\./)).toBeVisible();
  await tap(joon, 'Erase and sign out');
  await expect(button(joon, 'Continue with e-mail')).toBeVisible();

  // The tablet's own journal is rescued into the next account with that address.
  await tap(tablet, 'Back');
  await tap(tablet, 'Settings');
  await tap(tablet, 'Sign out');
  await tap(tablet, 'Sign out');
  await signUp(tablet, server, email);
  await tap(tablet, 'Review');
  await tap(tablet, 'Bring it into this account');
  await tap(tablet, 'Share as before');
  await expect(text(tablet, /^Brought in. Records: 3/)).toBeVisible();
});
