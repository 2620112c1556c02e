import { acceptInvitation, createInvitation } from '@doglife/domain/api/households';
import { creation, refusalsOf, syncAs } from '../../../test/support/requests';
import { launch, setUpPhones } from './support/app';
import { signInElsewhere } from './support/others';

setUpPhones();

/** Bori and Dubu live with the owner, who also looks after Coco in someone else's household. */
async function sitterWithThreeDogs() {
  const app = launch();
  const sitter = await signInElsewhere(await app.signUpWithDog());
  const client = await signInElsewhere();
  const dubu = creation(sitter, 'dog', { name: 'Dubu', createdAt: Date.now() });
  const coco = creation(client, 'dog', { name: 'Coco' });
  await syncAs(sitter, [dubu]);
  await syncAs(client, [coco]);
  const invitation = await client.api.call(createInvitation, { id: client.account.householdId });
  await sitter.api.call(acceptInvitation, invitation.value);
  for (const name of ['Dubu', 'Coco']) await app.see(name);
  return { app, sitter, client, dubu, coco };
}

async function turnTo(app, name) {
  await app.tap(name, 'radio');
  await app.until(() => app.screen.getByRole('heading', { name }));
}

test('"All dogs" logs for the dogs of the shown dog\'s household, and for no other', async () => {
  const { app } = await sitterWithThreeDogs();
  await app.tap('All dogs', 'checkbox');
  await app.tap('Meal: not yet today');
  await app.see('Meal logged for Bori, Dubu.');

  await turnTo(app, 'Coco');
  await app.seeNo('All dogs');
  await app.tap('Meal: not yet today');
  await app.see('Meal logged for Coco.');
  for (const name of ['Dubu', 'Bori', 'Coco']) {
    await turnTo(app, name);
    await app.until(() => app.screen.getByLabelText(/^Meal: once today/));
  }
});

test("Home shows every dog's due reminders, and names the dog where it is another", async () => {
  const { app, sitter, client, dubu, coco } = await sitterWithThreeDogs();
  for (const [owner, dog, title, date] of [
    [sitter, dubu, 'Heartworm', '2020-01-01'],
    [sitter, dubu, 'Rabies', '2999-01-01'],
    [client, coco, 'Ear drops', '2020-01-02'],
  ]) {
    const fields = { dogIds: [dog.recordId], title, date, at: 1, every: null };
    expect(await refusalsOf(owner, creation(owner, 'reminder', fields))).toEqual([null]);
  }
  await turnTo(app, 'Bori');
  for (const words of ['Heartworm', 'Dubu · Due: January 1, 2020', 'Coco · Due: January 2, 2020'])
    await app.see(words);
  await app.seeNo('Rabies');

  await turnTo(app, 'Dubu');
  for (const words of ['Due: January 1, 2020', 'Ear drops']) await app.see(words);
});
