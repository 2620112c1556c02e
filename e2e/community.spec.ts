import { METRES_PER_DEGREE } from '@doglife/domain/geo/position';
import {
  addDog,
  button,
  cards,
  choose,
  expectPhotosShown,
  field,
  goOffline,
  goOnline,
  photoFile,
  pickFiles,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

const MARKUP = `<img src=x onerror=alert(1)> '; -- %s {{count}}`;

async function member({ openDevice, server }, tab, options) {
  const page = await openDevice(options);
  const email = await signUp(page, server);
  await openTab(page, tab);
  return Object.assign(page, { email });
}

async function writePost(page, title, photos = []) {
  await tap(page, 'Write a post');
  await tap(page, 'Board: Choose a board');
  await tap(page, 'Health');
  await field(page, 'Title').fill(title);
  await field(page, 'Text').fill(MARKUP);
  if (photos.length > 0) {
    await pickFiles(page, 'Photos', photos);
    await expect(button(page, `Remove photo ${photos.length}`)).toBeVisible();
  }
  await tap(page, 'Save');
  await tap(page, 'I agree');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

const post = (page, title) => cards(page).filter({ hasText: title });

test('acceptance 8: a post and a comment on the Health board both show, with a count of 1', async ({
  openDevice,
  server,
}) => {
  const [mina, joon] = await Promise.all(
    [1, 2].map(() => member({ openDevice, server }, 'Community')),
  );
  await writePost(mina, '물설사가 멈추지 않아요', [await photoFile('a')]);
  await tap(joon, 'Boards');
  await field(joon, 'Search boards').fill('beagle');
  await tap(joon, 'Beagle');
  await expect(text(joon, 'Nothing here yet')).toBeVisible();
  await choose(joon, 'Health');
  await field(joon, 'Search titles').fill('설사');
  await post(joon, '물설사가').getByRole('button').click();
  await expect(text(joon, MARKUP)).toBeVisible();
  await expectPhotosShown(joon, 1);
  await field(joon, 'Comment').fill('See a vet today');
  await tap(joon, 'Send');
  await review(joon, 'rules');
  await tap(joon, 'I agree');
  await expect(text(joon, /^1 comment$/)).toBeVisible();
  await joon.getByRole('checkbox', { name: '0 likes' }).click();
  await expect(joon.getByRole('checkbox', { name: '1 like' })).toBeChecked();
  await tap(joon, 'More for Comment');
  await tap(joon, 'Edit');
  await field(joon, 'Edit comment').fill('See a vet soon');
  await tap(joon, 'Send');
  await expect(cards(joon)).toHaveText([/See a vet soon/]);
  await review(joon, 'post');

  await mina.goto('/');
  await tap(mina, 'Alerts, 1 unread');
  await mina.getByRole('button', { name: /^Mina commented on your post/ }).click();
  await expect(cards(mina)).toHaveText([/See a vet soon/]);
  await mina.goto('/community');
  await expect(post(mina, '물설사가')).toContainText(/Health.*1 comment.*1 like/s);
  await review(mina, 'community');

  await goOffline(mina);
  await expect(text(mina, 'Offline. This is what was last loaded.')).toBeVisible();
  await tap(mina, 'Write a post');
  await field(mina, 'Title').fill('Written offline');
  await expect(button(mina, 'Save')).toBeDisabled();
  await review(mina, 'post-editor');
  await tap(mina, 'Cancel');
  await goOnline(mina);
  await mina.reload();
  await tap(mina, 'Write a post');
  await expect(field(mina, 'Title')).toHaveValue('Written offline');
  await mina.goto('/community');
  await post(mina, '물설사가').getByRole('button').click();
  await tap(mina, 'More for Post');
  await tap(mina, 'Edit');
  await field(mina, 'Text').fill('She is well again');
  await tap(mina, 'Save');
  await expect(text(mina, /^1 comment$/)).toBeVisible();
  await expect(text(mina, 'She is well again')).toBeVisible();
  await tap(mina, 'More for Post');
  for (const _ of [1, 2]) await tap(mina, 'Delete');
  await expect(mina.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(post(mina, '물설사가')).toHaveCount(0);
});

test('acceptance 9: a place 10 m from one of the same name brings the duplicate prompt', async ({
  openDevice,
  server,
}) => {
  const at = (north) => ({ latitude: 37.5441 + north / METRES_PER_DEGREE, longitude: 127.0375 });
  const page = await member({ openDevice, server }, 'Home', {
    permissions: ['geolocation'],
    geolocation: at(0),
  });
  await addDog(page, 'Bori');
  await openTab(page, 'Places');
  await expect(text(page, '서울숲')).toBeVisible();
  const describePlace = async (name) => {
    await tap(page, 'Add a place');
    await field(page, 'Name').fill(name);
    await choose(page, 'Café');
    await tap(page, 'I am there now');
    await choose(page, 'Small, to 10 kg');
    await review(page, 'place-editor');
    await tap(page, 'Save');
  };
  await describePlace('<b>Maru Café</b>');
  await tap(page, 'Publish');
  await tap(page, 'I agree');
  await expect(text(page, 'Café · No rating')).toBeVisible();
  await expect(page.locator('.leaflet-marker-icon').getByText('<b>Maru Café</b>')).toBeVisible();
  for (const [label, stars] of [
    ['Write a review', '2 stars'],
    ['Edit my review', '4 stars'],
  ]) {
    await tap(page, label);
    await choose(page, stars);
    await tap(page, 'Save');
    await expect(cards(page).getByRole('img')).toHaveAccessibleName(stars);
  }
  await expect(text(page, '4.0 of 5 from 1 review')).toBeVisible();
  await review(page, 'place');

  await page.context().setGeolocation(at(10));
  await page.goto('/places');
  await expect(text(page, 'Café · 0.01 km')).toBeVisible();
  await review(page, 'places');
  await describePlace('maru cafe');
  await expect(page.getByRole('dialog')).toContainText(/Is it this one\?.*Maru Café/);
  await review(page, 'place-duplicate');
  await page.getByRole('dialog').getByText('Maru Café').click();
  await expect(button(page, 'Edit my review')).toBeVisible();

  await page.goto('/places');
  await describePlace('Maru Cafe 2');
  await tap(page, 'No, add mine anyway');
  await tap(page, 'More for Place');
  await tap(page, 'Edit');
  await field(page, 'Name').fill('Upstairs');
  await tap(page, 'Save');
  await tap(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Upstairs' })).toBeVisible();
  await page.goto('/places');
  await field(page, 'Search places').fill('UPST');
  await expect(text(page, 'Upstairs')).toBeVisible();
  await expect(text(page, 'Maru Café')).toBeHidden();
  await tap(page, 'Clear');
  await expect(text(page, 'Maru Café')).toBeVisible();

  await page.goto('/');
  await tap(page, 'Edit Bori');
  await field(page, 'Weight in kg (optional)').fill('12');
  await tap(page, 'Save');
  await openTab(page, 'Places');
  await expect(text(page, 'Maru Café')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Fits my dogs' }).click();
  await expect(text(page, 'Maru Café')).toBeHidden();
  await expect(page.getByRole('button', { name: /서울숲.*unknown/ })).toBeVisible();

  await goOffline(page);
  await choose(page, '10 km');
  await choose(page, 'Vet');
  await expect(text(page, 'places that come with the app')).toBeVisible();
  await text(page, '24시 청담우리 동물병원').click();
  await expect(button(page, 'Directions')).toBeVisible();
});

test('acceptance 10: three reports hide a post from others and list it under Reports', async ({
  openDevice,
  server,
}) => {
  const author = await member({ openDevice, server }, 'Community');
  await writePost(author, 'Puppies for sale');
  const readers = await Promise.all(
    [1, 2, 3].map(() => member({ openDevice, server }, 'Community')),
  );
  for (const reader of readers) {
    await post(reader, 'Puppies for sale').getByRole('button').click();
    await tap(reader, 'More for Post');
    await tap(reader, 'Report');
    await tap(reader, 'Spam or advertising');
    await expect(text(reader, 'A moderator will look at it')).toBeVisible();
  }
  const [reader, moderator] = readers;
  await reader.reload();
  await expect(text(reader, 'Nothing here')).toBeVisible();
  await author.reload();
  await expect(text(author, 'Hidden from others')).toBeVisible();

  expect(server.doglife('moderator', 'add', moderator.email.toUpperCase())).toContain(
    'is a moderator',
  );
  await moderator.goto('/community');
  await tap(moderator, 'Reports');
  await expect(post(moderator, 'Puppies for sale')).toContainText(
    /Hidden from others.*Spam or advertising × 3/s,
  );
  await review(moderator, 'reports');
  await tap(moderator, 'Restore');
  await expect(text(moderator, 'Nothing waits for a decision')).toBeVisible();
  await reader.reload();
  await expect(reader.getByRole('heading', { name: 'Puppies for sale' })).toBeVisible();

  await reader.setViewportSize({ width: 320, height: 640 });
  await reader.goto('/settings');
  await choose(reader, 'Dark');
  await choose(reader, '한국어');
  await tap(reader, '개인정보, 규칙, 문의');
  await expect(text(reader, '운영자가 연락처를 등록하지 않았어요')).toBeVisible();
  await review(reader, 'about-ko-dark');
  await reader.goto('/places');
  await expect(text(reader, '남산공원')).toBeVisible();
  await review(reader, 'places-ko-dark');
});
