import { boundsOf, cellOf } from '@doglife/domain/geo/cell';
import {
  addDog,
  addEntry,
  button,
  cards,
  choose,
  expectPhotosShown,
  field,
  goOffline,
  goOnline,
  newEmail,
  photoFile,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

/** Each test has a town of its own, since they share a server. */
async function owner({ openDevice, server }, name, [latitude, longitude], options) {
  const page = await openDevice({
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude, longitude },
  });
  await signUp(page, server);
  await addDog(page, name, options);
  return page;
}

async function showToNeighbours(page, name) {
  await expect(text(page, `Show ${name} to neighbours?`)).toBeVisible();
  await tap(page, 'Show');
  await expect(text(page, `Show ${name} to neighbours?`)).toBeHidden();
}

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('acceptance 6: a public dog in the next cell is listed, and no coordinates are shared', async ({
  openDevice,
  server,
}) => {
  const home = [37.566512, 126.978034];
  const next = [boundsOf(cellOf({ lat: home[0], lng: home[1] })).north + 0.001234, home[1]];
  const [mina, joon] = await Promise.all([
    owner({ openDevice, server }, 'Bori', home),
    owner({ openDevice, server }, 'Coco', next, { photo: await photoFile('face') }),
  ]);
  const traffic = [];
  for (const page of [mina, joon]) {
    page.on('request', (request) => traffic.push(request.url() + request.postData()));
    page.on(
      'response',
      (response) =>
        response.url().includes('neighbourhood') &&
        response.text().then((body) => traffic.push(body)),
    );
  }
  await addEntry(joon, 'For everyone', { photos: [await photoFile('a')], visibility: 'Public' });
  await addEntry(joon, 'For friends');
  await review(joon, 'home-opt-in');
  await openTab(mina, 'Neighbourhood');
  await expect(text(mina, 'No neighbours yet')).toBeVisible();

  await showToNeighbours(joon, 'Coco');
  await openTab(mina, 'Home');
  await openTab(mina, 'Neighbourhood');
  await expect(row(mina, 'Coco')).toBeVisible();
  await expect(text(mina, 'A few dogs')).toBeVisible();
  await review(mina, 'neighbourhood');
  await row(mina, 'Coco').click();
  await expect(cards(mina)).toHaveText([/For everyone/]);
  await expectPhotosShown(mina, 2);
  await review(mina, 'profile');
  expect(traffic.join()).toContain(cellOf({ lat: next[0], lng: next[1] }));
  expect(traffic.join()).not.toMatch(/37\.5\d\d|126\.9\d\d/);

  await openTab(joon, 'Neighbourhood');
  await tap(joon, 'See what neighbours see');
  await expect(cards(joon)).toHaveText([/For everyone/]);
  await review(joon, 'profile-preview');

  await goOffline(mina);
  await mina.goto('/neighbourhood');
  await expect(text(mina, 'Offline. This is what was last loaded.')).toBeVisible();
  await expect(row(mina, 'Coco')).toBeVisible();

  await joon.goto('/settings');
  await goOffline(joon);
  await choose(joon, 'Hidden');
  await expect(text(joon, 'Waiting for the network')).toBeVisible();
  await review(joon, 'settings');
  await goOnline(joon);
  await expect(text(joon, 'Waiting for the network')).toBeHidden();
  await goOnline(mina);
  await expect(text(mina, 'No neighbours yet')).toBeVisible();

  await mina.context().clearPermissions();
  await mina.context().grantPermissions([]);
  await mina.reload();
  await expect(text(mina, 'Location is off for Dog Life')).toBeVisible();
  await review(mina, 'neighbourhood-off');
});

test('acceptance 7: an accepted request makes both dogs friends, with 2 footprints each', async ({
  openDevice,
  server,
}) => {
  const town = [35.1796, 129.0756];
  const [mina, joon] = await Promise.all([
    owner({ openDevice, server }, 'Bori', town),
    owner({ openDevice, server }, 'Coco', town),
  ]);
  await showToNeighbours(joon, 'Coco');
  await addDog(mina, 'Dubu');
  await openTab(mina, 'Neighbourhood');
  await row(mina, 'Coco').click();
  await tap(mina, 'Ask to be friends');
  await row(mina.getByRole('dialog'), 'Bori').click();
  await expect(button(mina, 'Cancel request')).toBeVisible();

  await tap(joon, 'Alerts, 1 unread');
  await expect(row(joon, 'Bori wants to be friends with Coco')).toBeVisible();
  await review(joon, 'alerts');
  await row(joon, 'Bori wants to be friends with Coco').click();
  await expect(button(joon, 'Accept')).toBeVisible();
  await review(joon, 'friends');
  await tap(joon, 'Accept');
  await expect(row(joon, 'Bori')).toHaveText('BoriFriends with Coco');
  await expect(text(mina, 'Friends with Bori')).toBeVisible();
  await joon.goto('/');
  await expect(button(joon, '2 footprints')).toBeVisible();
  await expect(button(joon, 'Alerts')).toBeVisible();
  await addEntry(joon, 'For friends', { photos: [await photoFile('a')] });
  await expect(cards(joon).getByText('Pending')).toBeHidden();

  await tap(mina, 'Back');
  await tap(mina, 'Friends');
  await expect(row(mina, 'Coco')).toHaveText('CocoFriends with Bori');
  await tap(mina, 'Back');
  await tap(mina, 'Friends’ moments');
  await expect(cards(mina)).toHaveText([/Coco.*For friends/]);
  await expectPhotosShown(cards(mina), 1);
  await review(mina, 'feed');
  await mina.goto('/');
  await choose(mina, 'Bori');
  await expect(button(mina, '2 footprints')).toBeVisible();

  await mina.goto('/friends');
  await row(mina, 'Coco').click();
  await tap(mina, 'Block owner');
  await mina.getByRole('dialog').getByRole('button', { name: 'Block owner' }).click();
  await expect(text(mina, 'No friends yet')).toBeVisible();
  await expect(button(joon, '1 footprint')).toBeVisible();
  await mina.goto('/settings');
  await tap(mina, 'Blocked owners');
  await expect(text(mina, 'Coco’s owner')).toBeVisible();
  await review(mina, 'blocked');
  await tap(mina, 'Unblock');
  await expect(text(mina, 'You have blocked nobody')).toBeVisible();
});

test('opening the app moves a dog to its new area, where a friend is made and removed', async ({
  openDevice,
  server,
}) => {
  const town = [33.4996, 126.5312];
  const [mina, joon] = await Promise.all([
    owner({ openDevice, server }, 'Bori', town),
    owner({ openDevice, server }, 'Coco', [36.3504, 127.3845]),
  ]);
  await showToNeighbours(joon, 'Coco');
  await joon.context().setGeolocation({ latitude: town[0], longitude: town[1] });
  const moved = joon.waitForResponse('**/api/neighbourhood/presence');
  await joon.goto('/friends');
  await moved;
  await openTab(mina, 'Neighbourhood');
  await row(mina, 'Coco').click();
  await tap(mina, 'Ask to be friends');
  await tap(joon, 'Accept');
  for (const _ of [1, 2]) await tap(mina, 'Remove friend');
  await expect(text(joon, 'No friends yet')).toBeVisible();
  await expect(button(mina, 'Ask to be friends')).toBeVisible();
});

test('a hello link introduces a friends-only dog to someone who has yet to sign in', async ({
  openDevice,
  server,
}) => {
  const joon = await owner({ openDevice, server }, 'Coco', [0, 0], { visibility: 'Friends' });
  await openTab(joon, 'Neighbourhood');
  await tap(joon, 'Hello code');
  await tap(joon, 'Share the link');
  await expect(text(joon, 'The link is copied.')).toBeVisible();
  await review(joon, 'hello');
  const link = await joon.evaluate(() => navigator.clipboard.readText());

  const mina = await openDevice();
  await mina.goto(link);
  await signIn(mina, server, newEmail());
  await field(mina, 'Nickname').fill('Mina');
  await tap(mina, 'Continue');
  await expect(mina.getByRole('heading', { name: 'Coco' })).toBeVisible();
  await mina.goto('/');
  await addDog(mina, 'Bori');
  await mina.goto(link.split('?')[0]);
  await expect(text(mina, 'Not available')).toBeVisible();
  await mina.goto(link);
  await tap(mina, 'Ask to be friends');
  await joon.goto('/friends');
  await tap(joon, 'Decline');
  await expect(text(joon, 'No friends yet')).toBeVisible();
  await tap(mina, 'Cancel request');
  await expect(button(mina, 'Ask to be friends')).toBeVisible();

  await joon.setViewportSize({ width: 320, height: 640 });
  await joon.goto('/settings');
  await choose(joon, 'Dark');
  await choose(joon, '한국어');
  await joon.goto('/neighbourhood');
  await expect(text(joon, '아직 이웃이 없어요')).toBeVisible();
  await review(joon, 'neighbourhood-ko-dark');
});
