import { join } from 'node:path';
import { testOnDemo } from './support/demo';
import { button, cards, expectPhotosShown, signIn, tap, text } from './support/steps';
import { expect, review } from './support/test';
import { openTab } from './support/walking';

const test = testOnDemo(join(process.env.FIELD_DATA, 'dogs'));

test('the demo with real photos has a lived-in household and an open report', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signIn(page, server, 'mina@example.com');
  await expect(button(page, /^\d{3} footprints/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['Bori', 'Choco']);
  await expectPhotosShown(cards(page).filter({ hasText: 'Carried the ball' }), 1);
  await review(page, 'demo');
  await openTab(page, 'Community');
  await tap(page, 'Reports');
  await expect(text(page, 'Spam or advertising × 1')).toBeVisible();
});
