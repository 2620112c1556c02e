import {
  addDog,
  addEntry,
  button,
  cards,
  choose,
  enterCode,
  field,
  newEmail,
  photoFile,
  pickFiles,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';

test('signing in explains a bad address, a wrong code, no network and a short nickname', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const email = newEmail();
  await expect(button(page, 'Continue with e-mail')).toBeVisible();
  await review(page, 'welcome');
  await tap(page, 'Continue with e-mail');
  await field(page, 'E-mail').fill('mina at example');
  await tap(page, 'Send code');
  await expect(text(page, 'Enter an e-mail address')).toBeVisible();
  await field(page, 'E-mail').fill(email.toUpperCase());
  await page.context().setOffline(true);
  await tap(page, 'Send code');
  await expect(text(page, 'Try again later')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Send code');

  const code = await server.nextCodeFor(email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await tap(page, 'Sign in');
  await expect(text(page, 'That code is not right')).toBeVisible();
  await review(page, 'code');
  await field(page, 'Code').fill(code);
  await tap(page, 'Sign in');
  await field(page, 'Nickname').fill('M');
  await tap(page, 'Continue');
  await expect(text(page, 'A nickname has 2 to 16')).toBeVisible();
  await field(page, 'Nickname').fill('미나');
  await tap(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Add a dog' })).toBeVisible();
  await tap(page, 'Breed: Choose a breed');
  await field(page, 'Search breeds').fill('푸들');
  await expect(button(page, 'Toy Poodle')).toBeVisible();
  await review(page, 'breeds');
});

test('the entry editor names what is wrong and loses nothing', async ({ openDevice, server }) => {
  const page = await openDevice();
  await signUp(page, server);
  await addDog(page, '<b>{{name}}</b>');
  await tap(page, 'New entry');
  await tap(page, 'Save');
  await expect(text(page, 'Write something or add a photo.').first()).toBeVisible();

  const photos = await Promise.all(Array.from({ length: 9 }, (_, n) => photoFile(`${n}`)));
  photos.splice(4, 0, {
    name: 'list.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('milk, eggs'),
  });
  await pickFiles(page, 'Photos', photos);
  await expect(text(page, 'list.jpg was left out. It is not a photo')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(9);

  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = () => {
      Object.assign(FileSystemFileHandle.prototype, { createWritable });
      return Promise.reject(new DOMException('', 'QuotaExceededError'));
    };
  });
  await pickFiles(page, 'Photos', [await photoFile('tenth')]);
  await expect(text(page, 'tenth.jpg was left out. This device is full')).toBeVisible();

  await field(page, 'What happened?').fill('가'.repeat(2001));
  await tap(page, 'Save');
  await expect(text(page, '2001 / 2000')).toBeVisible();
  await expect(text(page, 'over its limit').first()).toBeVisible();
  await review(page, 'entry-errors');
  await tap(page, 'Cancel');
  await tap(page, 'Keep editing');
  await field(page, 'What happened?').fill('<img src=x onerror=alert(1)> $t(common.save)');
  await tap(page, 'Save');
  await expect(cards(page)).toContainText(['+5']);
  await expect(cards(page)).toContainText(['<img src=x onerror=alert(1)> $t(common.save)']);
});

test('a refused write shows as failed, and Retry sends it', async ({ openDevice, server }) => {
  const page = await openDevice({ serviceWorkers: 'block' });
  await signUp(page, server);
  await addDog(page, 'Bori');
  await page.route('**/api/sync', (route) =>
    route.continue({
      postData: route.request().postData().replace('"imported":false', '"imported":0'),
    }),
  );
  await addEntry(page, 'Turned away');
  await expect(cards(page).getByText('Failed')).toBeVisible();
  await review(page, 'home-failed');
  await page.unroute('**/api/sync');
  await tap(page, 'Retry');
  await cards(page).getByText('Turned away').click();
  await expect(text(page, 'Synced')).toBeVisible();
});

test('an ended sign-in and a sign-out erase nothing, and another account sees none of it', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const email = await signUp(page, server);
  await addDog(page, 'Bori');
  await page.context().clearCookies();
  await addEntry(page, 'Written while signed out');
  await tap(page, 'Sign in');
  await enterCode(page, server, email);
  await expect(cards(page)).toHaveText([/^TodayWritten while signed out\d+ years/]);
  await addEntry(page, 'Only here', { visibility: 'Private' });

  const signOut = async () => {
    await tap(page, 'Settings');
    await tap(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  };
  await signOut();
  await signUp(page, server);
  await signOut();
  await signIn(page, server, email);
  await expect(cards(page)).toHaveCount(2);

  const second = await page.context().newPage();
  await second.goto('/');
  await expect(text(second, 'open in another tab')).toBeVisible();
  await page.close();
  await expect(cards(second)).toHaveCount(2);

  await second.setViewportSize({ width: 320, height: 640 });
  await tap(second, 'Settings');
  await choose(second, 'Dark');
  await choose(second, '한국어');
  await review(second, 'settings-ko-dark');
  await tap(second, '뒤로');
  await expect(button(second, '발자국 1개')).toBeVisible();
  await review(second, 'home-ko-dark');
});
