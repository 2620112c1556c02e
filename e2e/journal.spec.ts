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
  openEditor,
  photoFile,
  pickFiles,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';

test('acceptance 1: with no dogs Home is empty, and Bori starts with 0 footprints', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signUp(page, server);
  await review(page, 'home-no-dog');
  await addDog(page, 'Bori');
  await expect(button(page, '0 footprints')).toHaveText('0 footprints');
  await expect(button(page, 'Add your first moment')).toBeVisible();
  await review(page, 'home-empty');
});

test("acceptance 2: chips and albums show only each dog's own entries and photos", async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signUp(page, server);
  await addDog(page, 'Bori');
  await addEntry(page, 'Bori met a duck', { photos: [await photoFile('a'), await photoFile('b')] });
  await addDog(page, 'Coco');
  await addEntry(page, 'Coco had a bath', { photos: [await photoFile('c')] });

  for (const [name, words, photos] of [
    ['Bori', 'Bori met a duck', 2],
    ['Coco', 'Coco had a bath', 1],
  ]) {
    await choose(page, name);
    await expect(cards(page)).toHaveText([new RegExp(words)]);
    await tap(page, 'Album');
    await expect(text(page, `${name}’s album`)).toBeVisible();
    await expectPhotosShown(page, photos);
    await page.getByRole('button', { name: 'Photo 1 of' }).click();
    await expect(page.getByRole('dialog').getByText(words)).toBeVisible();
    await tap(page, 'Close');
    await tap(page, 'Back');
  }
});

test('acceptance 5: an entry saved offline is pending, and synced after reconnecting', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const email = await signUp(page, server);
  await addDog(page, 'Bori');
  await goOffline(page);
  await addEntry(page, 'No signal up here', { photos: [await photoFile('hill')] });
  await expect(cards(page).getByText('Pending')).toBeVisible();
  await expect(text(page, 'Offline.')).toBeVisible();
  await review(page, 'home-offline');

  await goOnline(page);
  await cards(page).getByText('No signal up here').click();
  await expect(text(page, 'Synced')).toBeVisible();
  const tablet = await openDevice();
  await signIn(tablet, server, email);
  await expect(cards(tablet)).toHaveText([/No signal up here/]);
  await expectPhotosShown(cards(tablet), 1);
});

test('with no network, dogs, entries, photos and drafts work and survive restarts', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signUp(page, server);
  await goOffline(page);
  await page.reload();
  await addDog(page, 'Bori', { photo: await photoFile('face') });
  await addEntry(page, 'Just for me', { photos: [await photoFile('a')], visibility: 'Private' });
  await tap(page, 'New entry');
  await pickFiles(page, 'Photos', [await photoFile('b')]);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'What happened?').fill('Half a thought');
  await review(page, 'entry-editor');

  await page.goto('/');
  await expect(cards(page)).toHaveText([/On this device.*Just for me/]);
  await tap(page, 'New entry');
  await expect(field(page, 'What happened?')).toHaveValue('Half a thought');
  await tap(page, 'Save');
  await expect(cards(page)).toHaveCount(2);
  await expectPhotosShown(cards(page), 2);

  await openEditor(page, 'Half a thought');
  await tap(page, 'Delete entry');
  await tap(page, 'Delete');
  await expect(cards(page)).toHaveCount(1);
  await tap(page, 'Edit Bori');
  await field(page, 'Weight in kg (optional)').fill('4,5');
  await tap(page, 'Save');
  await tap(page, 'Edit Bori');
  await expect(field(page, 'Weight in kg (optional)')).toHaveValue('4.5');
  await review(page, 'dog-editor');
  await tap(page, 'Delete dog');
  await expect(text(page, 'This also deletes 1 entry, 0 walks, 1 photo')).toBeVisible();
  await review(page, 'dog-delete');
  await tap(page, 'Delete');
  await expect(text(page, 'Who is this journal about?')).toBeVisible();
});

test('two devices keep both texts, and words written for an entry made private elsewhere', async ({
  openDevice,
  server,
}) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  const email = await signUp(phone, server);
  await addDog(phone, 'Bori');
  await addEntry(phone, 'At the pond');
  await signIn(tablet, server, email);

  await openEditor(tablet, 'At the pond');
  await field(tablet, 'What happened?').fill('A goose');
  await openEditor(phone, 'At the pond');
  await field(phone, 'What happened?').fill('A duck');
  await tap(phone, 'Save');
  await tap(tablet, 'Save');
  await expect(button(phone, 'Keep this one')).toHaveCount(2);
  await review(phone, 'entry-versions');
  await tap(phone, 'Keep both');
  await expect(button(tablet, 'Keep both')).toBeHidden();
  await expect(text(tablet, /A (duck|goose)\s+A (duck|goose)/)).toBeVisible();

  await goOffline(tablet);
  await tap(tablet, 'Edit');
  await field(tablet, 'What happened?').fill('Written in a tunnel');
  await tap(tablet, 'Save');
  await tap(tablet, 'Back');
  await tap(phone, 'Edit');
  await choose(phone, 'Private');
  await tap(phone, 'Save');
  await expect(text(phone, /removed from the server.*exist only here/)).toBeVisible();
  const withdrawn = phone.waitForResponse((response) =>
    response.request().postData()?.includes('"delete"'),
  );
  await tap(phone, 'Keep it private');
  await withdrawn;

  await goOnline(tablet);
  await tap(tablet, 'Review');
  await expect(text(tablet, 'Written in a tunnel')).toBeVisible();
  await review(tablet, 'unsent');
  await tap(tablet, 'Keep as a new entry');
  await tap(tablet, 'Save');
  await tap(tablet, 'Keep it private');
  await expect(text(tablet, 'All caught up')).toBeVisible();
  await tap(tablet, 'Back');
  await expect(cards(tablet)).toHaveText([/On this device.*Written in a tunnel/]);
  await expect(cards(phone)).toHaveText([/On this device.*duck/s]);
});
