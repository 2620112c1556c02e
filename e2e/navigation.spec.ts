import { addDog, button, signUp, tap } from './support/steps';
import { expect, review, test } from './support/test';

test('covered screens keep their size, and the keyboard passes them by', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signUp(page, server);
  await addDog(page, 'Bori');
  const screens = page.getByRole('main', { includeHidden: true });
  // The Walk tab is made ready behind Home.
  await expect(page.getByLabel('Start', { exact: true })).toBeAttached();

  await button(page, 'Settings').focus();
  const reached = new Set();
  for (let n = 0; n < 40; n++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('New entry');
  expect(reached).not.toContain('Start');

  await tap(page, 'Settings');
  await expect(screens).toHaveCount(3);
  await expect(screens.filter({ visible: true })).toHaveCount(1);
  const heights = await screens.evaluateAll((all) => all.map((each) => each.offsetHeight));
  expect(Math.min(...heights)).toBeGreaterThan(700);
});

test('the keyboard scrolls a screen that holds only text', async ({ openDevice, server }) => {
  const page = await openDevice({ viewport: { width: 320, height: 480 } });
  await signUp(page, server);
  await addDog(page, 'Bori');
  await tap(page, 'Settings');
  await tap(page, 'Privacy, rules and contact');
  await review(page, 'text-only');
  await button(page, 'Back').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('PageDown');
  await expect.poll(() => page.evaluate(() => document.activeElement.scrollTop)).toBeGreaterThan(0);
});
