import { addDog, addEntry, signIn, signUp, tap, text } from './support/steps';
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

test('a new device waits for its first pull before it says that there are no dogs', async ({
  openDevice,
  server,
}) => {
  const [first, next] = [await openDevice(), await openDevice()];
  const email = await signUp(first, server);
  await addDog(first, 'Bori');
  await addEntry(first, 'A duck');

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await next.route('**/api/sync', (route) => answered.then(() => route.continue()));
  await signIn(next, server, email);
  await expect(text(next, 'Fetching your journal')).toBeVisible();
  await expect(text(next, 'Who is this journal about?')).toBeHidden();
  answer();
  await expect(text(next, 'A duck')).toBeVisible();
});
