import {
  addDog,
  button,
  cards,
  choose,
  expectPhotosShown,
  field,
  photoFile,
  pickFiles,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { finish, openTab, walker } from './support/walking';

test('acceptance 3: 12 minutes and 1.4 km show as 12:00 and 1.40 km, and earn 2 footprints', async ({
  openDevice,
  server,
}) => {
  const { page, start, move } = await walker({ openDevice, server });
  const sent = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await expect(text(page, 'No walks yet')).toBeVisible();
  await review(page, 'walk-empty');
  await start();
  await move({ north: 700, seconds: 360 });
  await tap(page, 'Pee, Bori');
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^Walking.*0\.70 km/ }).click();
  await move({ east: 700, seconds: 360 });
  await pickFiles(page, 'Photo', await photoFile('view'));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await review(page, 'walk-live');
  await finish(page);

  for (const shown of [/^1\.40 km$/, /^12:00$/, 'Bori earned 2 footprints', 'Pee, Bori × 1'])
    await expect(text(page, shown)).toBeVisible();
  await review(page, 'walk-summary');
  await field(page, 'Note').fill('Along the river');
  await tap(page, 'Done');
  await expect(text(page, 'This week · 1 walk')).toBeVisible();
  await review(page, 'walk-history');
  await openTab(page, 'Home');
  await expect(cards(page)).toHaveText([/^Today1\.40 km · 12 minAlong the river3 years 1 month/]);
  await review(page, 'home-walk');
  await tap(page, 'Album');
  await expect(text(page, 'Bori’s album')).toBeVisible();
  await expectPhotosShown(page, 1);
  await tap(page, 'Back');
  await tap(page, '2 footprints');
  await expect(text(page, 'Walk, 1.40 km · 12 min')).toBeVisible();
  await review(page, 'footprints');
  expect(sent.join()).toMatch(/"distanceM":140\d/);
  expect(sent.join()).not.toMatch(/37\.5\d\d|127\.00|"lat"/);
});

test('acceptance 4: with location denied, Start is disabled and Settings is pointed to', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await page.context().grantPermissions([]);
  await signUp(page, server);
  await addDog(page, 'Bori');
  await openTab(page, 'Walk');
  await expect(text(page, 'Allow it in Settings')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await review(page, 'walk-denied');
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'Check again');
  await expect(button(page, 'Start')).toBeEnabled();
});

test('a walk survives a restart, asks if it was forgotten, is trimmed, and goes out and in as GPX', async ({
  openDevice,
  server,
}) => {
  const { page, start, move } = await walker({ openDevice, server });
  await start();
  await move({ north: 500, seconds: 300, stepSeconds: 30 });
  await expect(text(page, /^0\.50 km$/)).toBeVisible();
  await page.reload();
  await expect(text(page, 'The app was closed during this walk')).toBeVisible();
  await review(page, 'walk-interrupted');
  await move({ east: 800, seconds: 600, stepSeconds: 600 });
  await start('Continue');
  await move({ north: -500, seconds: 300, stepSeconds: 30 });
  await move({ north: 1, seconds: 900, stepSeconds: 180 });
  await expect(text(page, 'Still walking? You have not moved')).toBeVisible();
  await finish(page);
  await expect(text(page, 'Sniff time 14:59')).toBeVisible();

  await tap(page, 'Trim');
  await expect(text(page, /^10:00$/)).toBeVisible();
  await review(page, 'walk-trim');
  await tap(page, 'Trim');
  await tap(page, 'Done');
  await page.getByRole('button', { name: /^1\.00 km · 10 min/ }).click();
  await expect(page.getByRole('group', { name: 'Route of the walk' }).locator('path')).toHaveCount(
    2,
  );
  await review(page, 'walk-detail');
  const download = page.waitForEvent('download');
  await tap(page, 'Export GPX');
  const file = await (await download).path();
  await tap(page, 'Back');
  await pickFiles(page, 'Import GPX', file);
  await expect(text(page, 'You already have a walk at that time')).toBeVisible();

  await page.getByRole('button', { name: /^1\.00 km · 10 min/ }).click();
  await tap(page, 'Edit');
  await tap(page, 'Delete walk');
  await tap(page, 'Delete');
  await expect(text(page, 'No walks yet')).toBeVisible();
  await pickFiles(page, 'Import GPX', file);
  for (const shown of [/^1\.00 km$/, /^10:00$/]) await expect(text(page, shown)).toBeVisible();
});

test('a short walk is offered for discarding, and one entered by hand is checked', async ({
  openDevice,
  server,
}) => {
  const { page, start } = await walker({ openDevice, server });
  await start();
  await finish(page);
  await tap(page, 'Discard');
  await expect(text(page, 'No walks yet')).toBeVisible();

  await tap(page, 'Add by hand');
  await field(page, 'Minutes').fill('30');
  await field(page, 'Distance in km (optional)').fill('2400');
  await tap(page, 'Save');
  await expect(text(page, 'faster than 25 km/h').first()).toBeVisible();
  await review(page, 'walk-editor');
  await field(page, 'Distance in km (optional)').fill('2,4');
  await tap(page, 'Save');
  await page.getByRole('button', { name: /^2\.40 km · 30 min/ }).click();
  await tap(page, 'Edit');
  await field(page, 'Minutes').fill('45');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expect(button(page, '3 footprints')).toBeVisible();
  await tap(page, 'Settings');
  await choose(page, 'Miles');
  await choose(page, 'Dark');
  await tap(page, 'Back');
  await expect(cards(page)).toHaveText([/1\.49 mi · 45 min/]);

  await page.setViewportSize({ width: 320, height: 640 });
  await tap(page, 'Settings');
  await choose(page, '한국어');
  await tap(page, '뒤로');
  await openTab(page, '산책');
  await review(page, 'walk-history-ko-dark');
  await tap(page, '시작');
  await expect(text(page, 'GPS 좋음')).toBeVisible();
  await review(page, 'walk-live-ko-dark');
});
