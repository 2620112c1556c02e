// What the browser build has to get right by itself: its storage and its service worker.
import { addDog, addEntry, photoFile, signIn, signUp, tap, text } from './support/steps';
import { expect, test } from './support/test';

test('one browser holds the journals of six accounts', async ({ openDevice, server }) => {
  const page = await openDevice();
  for (let n = 0; n < 5; n++) {
    await signUp(page, server);
    await tap(page, 'Settings');
    for (const _ of [1, 2]) await tap(page, 'Sign out');
  }
  await signUp(page, server);
  await addDog(page, 'Bori');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Bori', exact: true })).toBeVisible();
});

test('a new device waits for its first pull, and keeps nothing of the API in a cache', async ({
  openDevice,
  server,
}) => {
  const [first, next] = [await openDevice(), await openDevice()];
  const email = await signUp(first, server);
  await addDog(first, 'Bori');
  await addEntry(first, 'A duck', { photos: [await photoFile('duck')] });

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await next.route('**/api/sync', (route) => answered.then(() => route.continue()));
  await signIn(next, server, email);
  await expect(text(next, 'Fetching your journal')).toBeVisible();
  await expect(text(next, 'Who is this journal about?')).toBeHidden();
  answer();
  await expect(text(next, 'A duck')).toBeVisible();

  await next.waitForFunction(() => navigator.serviceWorker.controller);
  await next.reload();
  await expect(next.getByTestId('photo-medium')).toBeVisible();
  const cached = await next.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.join()).toContain('index.html');
  expect(cached.join()).not.toContain('/api/');
});
