import {
  addDog,
  addEntry,
  button,
  cards,
  choose,
  field,
  goOffline,
  goOnline,
  newEmail,
  signIn,
  signUp,
  tap,
  text,
} from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

const open = (page, name) => page.getByRole('button', { name }).click();

async function addWalk(page) {
  await openTab(page, 'Walk');
  await tap(page, 'Add by hand');
  await field(page, /minutes/i).fill('30');
  await field(page, /^Distance/).fill('2');
  await tap(page, 'Save');
  await openTab(page, 'Home');
}

test('a partner joins by link, shares the day, counts a walk once, and keeps their words when removed', async ({
  openDevice,
  server,
}) => {
  const [mina, joon] = [
    await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] }),
    await openDevice(),
  ];
  await signUp(mina, server);
  await addDog(mina, 'Bori', { visibility: 'Friends' });
  await tap(mina, 'Settings');
  await review(mina, 'settings');
  await tap(mina, 'Household');
  await tap(mina, 'Invite someone');
  await expect(mina.getByRole('img', { name: 'Invitation code' })).toBeVisible();
  await review(mina, 'invite');
  await tap(mina, 'Share the link');
  const withdrawnLink = await mina.evaluate(() => navigator.clipboard.readText());
  await tap(mina, 'Withdraw all invitations');
  await expect(text(mina, 'No link that you have sent works any more.')).toBeVisible();
  await tap(mina, 'Invite someone');
  await tap(mina, 'Share the link');
  await joon.goto(await mina.evaluate(() => navigator.clipboard.readText()));
  await tap(mina, 'Close');
  await signIn(joon, server, newEmail());
  await field(joon, 'Nickname').fill('Joon');
  await tap(joon, 'Continue');
  await expect(text(joon, 'Mina invites you')).toBeVisible();
  await review(joon, 'join');
  await tap(joon, 'Join');
  await expect(joon.getByRole('heading', { name: 'Bori', exact: true })).toBeVisible();
  await expect(button(joon, 'Edit Bori')).toBeHidden();
  await expect(button(mina, 'Options for Joon')).toBeVisible();
  await review(mina, 'household');
  await tap(mina, 'Back');
  await tap(mina, 'Back');

  await tap(joon, 'Add a dog');
  await expect(text(joon, /^This dog will not be in Mina’s household/)).toBeVisible();
  await review(joon, 'member-adds-dog');
  await tap(joon, 'Cancel');
  await tap(joon, 'Meal: not yet today');
  await expect(button(mina, /^Meal: once today/)).toBeVisible();
  await Promise.all([mina, joon].map(addWalk));
  await expect(button(mina, '5 footprints')).toBeVisible();
  await review(joon, 'same-walk');
  await tap(joon, 'Count it once');
  await expect(button(mina, '3 footprints')).toBeVisible();
  await expect(text(mina, 'Was this the same walk?')).toBeHidden();
  await addEntry(joon, 'She stole a sock');
  await cards(mina).filter({ hasText: 'by Joon' }).getByText('She stole a sock').click();
  await expect(button(mina, 'Edit')).toBeHidden();
  await tap(mina, 'Back');

  await goOffline(joon);
  await addEntry(joon, 'Written in the lift');
  await tap(mina, 'Settings');
  await tap(mina, 'Household');
  await tap(mina, 'Options for Joon');
  await tap(mina, 'Remove from household');
  await tap(mina, 'Remove from household');
  await expect(button(mina, 'Options for Joon')).toBeHidden();
  await goOnline(joon);
  await expect(button(joon, 'Edit Bori')).toBeVisible();
  for (const words of ['She stole a sock', 'Written in the lift'])
    await expect(cards(joon).filter({ hasText: words })).toBeVisible();
  await expect(text(joon, /^You no longer share Bori/)).toBeVisible();
  await review(joon, 'removed');
  await tap(joon, 'OK');
  await expect(text(joon, /^You no longer share Bori/)).toBeHidden();

  // By pasting this time, and then Mina hands over and leaves.
  await tap(mina, 'Invite someone');
  await tap(mina, 'Share the link');
  await tap(joon, 'Settings');
  await tap(joon, 'Household');
  await tap(joon, 'Join a household');
  await field(joon, 'Invitation link').fill(withdrawnLink);
  await tap(joon, 'Continue');
  await expect(text(joon, /^This is not an invitation/)).toBeVisible();
  await field(joon, 'Invitation link').fill(
    await mina.evaluate(() => navigator.clipboard.readText()),
  );
  await tap(joon, 'Continue');
  await tap(joon, 'Join');
  await expect(joon.getByRole('radio', { name: 'Bori (your copy)' })).toBeVisible();
  await tap(mina, 'Close');
  await tap(mina, 'Options for Joon');
  await tap(mina, 'Make keeper');
  await tap(mina, 'Make keeper');
  await expect(text(mina, 'Joon’s household')).toBeVisible();
  await expect(text(mina, 'Your household')).toBeHidden();
  await tap(mina, 'Leave');
  await tap(mina, 'Leave');
  await expect(text(mina, 'Joon’s household')).toBeHidden();
});

test('care is logged with one tap and corrected, pounds read back, and a reminder is due on Home until done', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await page.clock.setFixedTime('2026-05-06T10:00+09:00');
  await signUp(page, server);
  for (const name of ['Choco', 'Bori']) await addDog(page, name, { visibility: 'Friends' });
  await tap(page, 'Pee: not yet today');
  await tap(page, 'Undo');
  await expect(button(page, 'Pee: not yet today')).toBeVisible();
  await page.getByRole('checkbox', { name: 'All dogs' }).click();
  await tap(page, 'Meal: not yet today');
  await expect(text(page, /^Meal logged for (Choco, Bori|Bori, Choco)/)).toBeVisible();
  await tap(page, 'Meds: not yet today');

  await tap(page, 'Today’s care, weight and reminders');
  await open(page, /^Meal 10:00/);
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await tap(page, 'Save');
  await expect(page.getByLabel('Time', { exact: true })).toBeHidden();
  await open(page, /^Meds 10:00/);
  await page.getByLabel('Time', { exact: true }).fill('23:30');
  await page.getByLabel('Day', { exact: true }).fill('2026-05-05');
  await review(page, 'correction');
  await tap(page, 'Save');
  await tap(page, 'Previous day');
  await expect(page.getByRole('button', { name: /^Meds 11:30\sPM/ })).toBeVisible();

  await tap(page, 'Add a weight');
  await choose(page, 'Pounds');
  await review(page, 'weight-form');
  await tap(page, 'Cancel');
  for (const [weight, date] of [
    ['23,7', '2026-01-10'],
    ['24 lbs 14 oz', '2026-03-02'],
    ['24.35', '2026-05-06'],
  ]) {
    await tap(page, 'Add a weight');
    await field(page, 'Weight in lb').fill(weight);
    await page.getByLabel('Date', { exact: true }).fill(date);
    await tap(page, 'Save');
  }
  await expect(
    page.getByRole('img', { name: 'Weight over time, between 23.7 lb and 24.875 lb' }),
  ).toBeVisible();
  await expect(text(page, '24.35 lb')).toBeVisible();
  await tap(page, 'Add a reminder');
  await field(page, 'What for').fill('Heartworm tablet');
  await choose(page, 'Months');
  await page.getByRole('checkbox', { name: 'Choco' }).click();
  await review(page, 'reminder');
  await tap(page, 'Save');
  await expect(text(page, /^(Choco, Bori|Bori, Choco) · Due: Today/)).toBeVisible();
  await review(page, 'care');
  await tap(page, 'Back');
  await expect(button(page, /^Meal: once today, at 7:30/)).toBeVisible();
  await review(page, 'home-today');
  await tap(page, 'Done');
  await expect(text(page, /Next: Sat, Jun 6/)).toBeVisible();

  // Moved to a later day and ticked off by mistake, it can still be undone the day after.
  await tap(page, 'Today’s care, weight and reminders');
  await tap(page, 'Edit Heartworm tablet');
  await field(page, 'What for').fill('Rabies');
  await page.getByLabel('First due').fill('2026-11-03');
  await choose(page, 'Years');
  await tap(page, 'Save');
  await tap(page, 'Done');
  await expect(text(page, /Next: November 3, 2027/)).toBeVisible();
  await page.clock.setFixedTime('2026-05-07T10:00+09:00');
  await page.reload();
  await tap(page, 'Undo Rabies');
  await expect(text(page, /Next: Tue, Nov 3/)).toBeVisible();
  await tap(page, 'Edit Rabies');
  await tap(page, 'Delete reminder');
  await tap(page, 'Delete');
  await expect(text(page, /^For a vaccine/)).toBeVisible();
});

test("a hand-over undoes the old keeper's unsent change to a dog, and Home says so", async ({
  openDevice,
  server,
}) => {
  const mina = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  const [tablet, joon] = [await openDevice(), await openDevice()];
  const email = await signUp(mina, server);
  await addDog(mina, 'Bori');
  await signIn(tablet, server, email);
  await tap(tablet, 'Edit Bori');
  await goOffline(tablet);
  await field(tablet, 'Name').fill('Kong');
  await tap(tablet, 'Save');
  await expect(button(tablet, 'Edit Kong')).toBeVisible();

  for (const label of ['Settings', 'Household', 'Invite someone', 'Share the link'])
    await tap(mina, label);
  await joon.goto(await mina.evaluate(() => navigator.clipboard.readText()));
  await signIn(joon, server, newEmail());
  await field(joon, 'Nickname').fill('Joon');
  await tap(joon, 'Continue');
  await tap(joon, 'Join');
  for (const label of ['Close', 'Options for Joon', 'Make keeper', 'Make keeper'])
    await tap(mina, label);
  await expect(text(mina, 'Joon’s household')).toBeVisible();

  await goOnline(tablet);
  const notice = text(tablet, /^What you changed or deleted for Bori was undone/);
  await expect(notice).toBeVisible();
  await expect(tablet.getByRole('heading', { name: 'Bori', exact: true })).toBeVisible();
  await review(tablet, 'overruled');
  await tap(tablet, 'OK');
  await expect(notice).toBeHidden();
});
