// A week in the app with real photos, which also counts the taps of what is done every day.
import { join } from 'node:path';
import {
  addDog,
  button,
  cards,
  choose,
  expectPhotosShown,
  field,
  goOffline,
  goOnline,
  newEmail,
  pickFiles,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { finish, openTab, walker } from './support/walking';

const photo = (name) => join(process.env.FIELD_DATA, 'dogs', `${name}.jpg`);

async function tapsOf(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => window.taps++;
  });
  await work();
  return page.evaluate(() => window.taps);
}

async function sharedLink(page) {
  await tap(page, 'Share the link');
  await expect(text(page, 'The link is copied.')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a week with two dogs, a partner, a friend, no signal and a new phone', async ({
  openDevice,
  server,
}) => {
  test.setTimeout(600_000);
  const { page, email, start, move, nextDay } = await walker(
    { openDevice, server },
    { photo: photo('corgi-a-0') },
  );
  await page.context().grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await openTab(page, 'Home');
  await addDog(page, 'Choco', { photo: photo('poodle-mix-0') });
  await choose(page, 'Bori');
  await tap(page, 'Not now');
  const [joon, sora] = [await openDevice(), await openDevice()];
  await signUp(joon, server, newEmail(), 'Joon');
  await signUp(sora, server, newEmail(), 'Sora');
  await addDog(sora, 'Mandu', { photo: photo('collie-0') });

  let day = 0;
  async function live(...photos) {
    await nextDay();
    await page.goto('/');
    await expect(button(page, 'Meal: not yet today')).toBeVisible();
    expect(await tapsOf(page, () => tap(page, 'Meal: not yet today'))).toBe(1);
    await expect(button(page, /^Meal: once today/)).toBeVisible();
    expect(await tapsOf(page, () => openTab(page, 'Walk').then(() => start()))).toBe(2);
    await move({ north: ++day % 2 ? 600 : -600, seconds: 360, stepSeconds: 30 });
    await move({ east: day % 2 ? 500 : -500, seconds: 300, stepSeconds: 30 });
    await finish(page);
    await review(page, `week/${day}-walk`);
    await tap(page, 'Done');
    await openTab(page, 'Home');
    const taps = await tapsOf(page, async () => {
      await tap(page, 'New entry');
      await pickFiles(page, 'Photos', photos.map(photo));
      await expect(button(page, `Remove photo ${photos.length}`)).toBeVisible();
      await tap(page, 'Save');
    });
    expect(taps, 'and one in the picker').toBe(3);
    await expectPhotosShown(cards(page).filter({ hasText: /^Today/ }), photos.length);
    await review(page, `week/${day}-home`);
  }

  await live('corgi-a-1');
  await tap(page, 'Settings');
  await tap(page, 'Household');
  await tap(page, 'Invite someone');
  await joon.goto(await sharedLink(page));
  await tap(joon, 'Join');

  await live('corgi-a-2', 'corgi-b-0');
  await openTab(page, 'Neighbourhood');
  await tap(page, 'Hello code');
  await sora.goto(await sharedLink(page));
  await tap(sora, 'Ask to be friends');
  await tap(page, 'Back');
  await tap(page, /^Friends(?!’)/);
  await tap(page, 'Accept');
  await expect(text(page, /^Friends with Bori/)).toBeVisible();

  await live('corgi-b-1');
  await openTab(page, 'Community');
  await tap(page, 'Write a post');
  await tap(page, 'Board: Choose a board');
  await tap(page, 'Health');
  await field(page, 'Title').fill('Is grass bad for her?');
  await field(page, 'Text').fill('She eats it on every walk.');
  await choose(page, 'Bori');
  await tap(page, 'Save');
  await tap(page, 'I agree');
  await expect(text(page, '0 comments')).toBeVisible();
  await sora.goto(page.url());
  await field(sora, 'Comment').fill('Mandu does it too');
  await tap(sora, 'Send');
  await tap(sora, 'I agree');
  await expect(text(page, 'Mandu does it too')).toBeVisible();
  await review(page, 'week/post');

  await live('corgi-b-2', 'poodle-mix-1', 'poodle-mix-2');
  await openTab(page, 'Places');
  await tap(page, 'Add a place');
  await field(page, 'Name').fill('Corner Café');
  await choose(page, 'Café');
  await tap(page, 'I am there now');
  await review(page, 'week/place');
  await tap(page, 'Save');
  await tap(page, 'Publish');
  await tap(page, 'Write a review');
  await choose(page, '4 stars');
  await review(page, 'week/review');
  await tap(page, 'Save');
  await expect(text(page, '4.0 of 5 from 1 review')).toBeVisible();

  await goOffline(page);
  await live('poodle-mix-3');
  await expect(text(page, 'Pending').first()).toBeVisible();
  await goOnline(page);
  await live('poodle-mix-4');
  await live('corgi-a-0');

  // Each day earns two for the walk and one for the entry, and the friend two.
  const next = await openDevice();
  await signIn(next, server, email);
  for (const device of [page, joon, next]) {
    await choose(device, 'Bori');
    await expect(button(device, '23 footprints')).toBeVisible();
  }
  await tap(next, 'Album');
  await expectPhotosShown(next, 10);
  await review(next, 'week/new-phone');
  await sora.goto('/friends/moments');
  await expect(cards(sora).first()).toContainText('Bori');
});
