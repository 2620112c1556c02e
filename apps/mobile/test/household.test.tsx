import { rmSync } from 'node:fs';
import { kill, launch, setUpPhones } from './support/app';
import { phone, unboxPhone } from './support/phone';

setUpPhones();

async function invitationLink() {
  const app = launch();
  // The router's test library replaces this with one that drops the query.
  require('expo-linking').createURL = jest.requireActual('expo-linking').createURL;
  require('expo-constants').default.executionEnvironment = 'bare';
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await app.signUpWithDog();
  for (const name of ['Settings', 'Household', 'Invite someone', 'Share the link'])
    await app.tap(name);
  kill();
  rmSync(phone.folder, { recursive: true });
  return share.mock.calls[0][0].message;
}

test("one phone's link brings a newcomer in on another, who keeps a walk that outlasts the membership", async () => {
  const url = await invitationLink();
  expect(url).toMatch(/^doglife:\/\/household\/join\?code=[0-9a-f]{32}$/);

  unboxPhone();
  const app = launch();
  await app.see('Continue with e-mail');
  for (const [, listener] of require('react-native').Linking.addEventListener.mock.calls)
    listener({ url });
  await app.signIn('joon@example.com');
  await app.type('Nickname', 'Joon');
  await app.tap('Continue');
  await app.see('Mina invites you');
  await app.tap('Join');
  await app.tap('Walk: not yet today');
  await app.tap('Start');
  await app.tap('Pause');

  require('expo-router').router.push('/household');
  await app.tap('Leave');
  await app.see('Leave this household?');
  await app.tap('Leave');
  await app.see('Your household');
  await app.tap('Back');
  await app.see(/^This walk’s dog has left your journal/);
  await app.tap('Finish');
  await app.until(() => expect(phone.requests.join()).toMatch(/"copyOf":"\w.*"kind":"walk"/));
});
