import { randomUUID } from 'node:crypto';
import { picture } from '../../test/support/pictures';
import { expect } from './test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tap = (page, name) => button(page, name).last().click();
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const cards = (page) => page.getByRole('article');
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export async function photoFile(name, options) {
  return {
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await picture(options).jpeg().toBuffer(),
  };
}

export async function enterCode(page, server, email) {
  await field(page, 'E-mail').fill(email);
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await server.nextCodeFor(email));
  await tap(page, 'Sign in');
}

export async function signIn(page, server, email) {
  await tap(page, 'Continue with e-mail');
  await enterCode(page, server, email);
}

/** Signs in for the first time, and skips Add Dog. */
export async function signUp(page, server, email = newEmail(), nickname = 'Mina') {
  await signIn(page, server, email);
  await field(page, 'Nickname').fill(nickname);
  await tap(page, 'Continue');
  await tap(page, 'Skip');
  await expect(text(page, 'Who is this journal about?')).toBeVisible();
  return email;
}

export async function pickFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, name);
  await (await chooser).setFiles(files);
}

export async function addDog(page, name, { photo, visibility } = {}) {
  await tap(page, 'Add a dog');
  if (photo) {
    await pickFiles(page, 'Photos', photo);
    await expect(button(page, 'Remove photo')).toBeVisible();
  }
  await field(page, 'Name').fill(name);
  await tap(page, 'Breed: Choose a breed');
  await field(page, 'Search breeds').fill('corgi');
  await tap(page, 'Pembroke Welsh Corgi');
  await choose(page, 'Female');
  await page.getByLabel('Birth date (optional)').fill('2023-03-14');
  if (visibility) await choose(page, visibility);
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function addEntry(page, words, { photos = [], visibility } = {}) {
  await tap(page, 'New entry');
  if (photos.length > 0) {
    await pickFiles(page, 'Photos', photos);
    await expect(button(page, `Remove photo ${photos.length}`)).toBeVisible({ timeout: 90_000 });
  }
  await field(page, 'What happened?').fill(words);
  if (visibility) await choose(page, visibility);
  await tap(page, 'Save');
  if (visibility === 'Private') await tap(page, 'Keep it private');
  await expect(cards(page).filter({ hasText: words })).toBeVisible();
}

export async function openEditor(page, words) {
  await cards(page).getByText(words).click();
  await tap(page, 'Edit');
}

/** Cuts the network once the app is stored for offline use. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

export async function expectPhotosShown(scope, count) {
  const loaded = () =>
    scope
      .locator('img')
      .filter({ visible: true })
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(loaded).toBe(count);
}
