import { member } from '../../../test/support/community';
import { launch, leaveAndReturn, setUpPhones, tapNotification } from './support/app';
import { smallPhoto } from './support/media';
import { signInElsewhere } from './support/others';
import { phone } from './support/phone';

setUpPhones();

const requestsWith = (text) => phone.requests.filter((request) => request.includes(text)).length;
const accessToken = () => JSON.parse([...phone.keychain.values()][0].value).accessToken;

test('coming back to the app refreshes the screen in view, and sends no cell for a tab behind it', async () => {
  const position = { latitude: 37.5665, longitude: 126.978 };
  Object.assign(phone.location, { status: 'granted', position });
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Neighbourhood', 'tab');
  await app.see('No neighbours yet');
  await app.tap('Community', 'tab');
  await app.see('Nothing here yet');
  expect(requestsWith('/neighbourhood/search')).toBe(1);

  await (await member({ signIn: signInElsewhere })).post({ title: 'Written meanwhile' });
  leaveAndReturn();
  await app.see('Written meanwhile');

  await app.tap('Places', 'tab');
  await app.see('남산공원');
  phone.location.position = { latitude: 37.52, longitude: 127.115 };
  leaveAndReturn();
  await app.see('올림픽공원');
  expect(requestsWith('/neighbourhood/search')).toBe(1);
});

test('the photos of a list that stays open take up a renewed token', async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Community', 'tab');
  await app.tap('Health', 'radio');
  await app.tap('Write a post');
  await app.type('Title', 'Itchy ears');
  await app.type('Text', 'Any advice?');
  phone.picked = [await smallPhoto()];
  await app.tap('Photos');
  await app.until(() => app.screen.getByLabelText('Remove photo 1'));
  for (const name of ['Save', 'I agree']) await app.tap(name);
  await app.see('No comments yet.');
  await app.tap('Back');
  const sent = () => app.photoSource('small').headers.Authorization;
  await app.until(() => expect(sent()).toBe(`Bearer ${accessToken()}`));

  phone.expiredToken = accessToken();
  app.fire(app.screen.getByText('Itchy ears'), 'refresh');
  await app.until(() => expect(accessToken()).not.toBe(phone.expiredToken));
  await app.until(() => expect(sent()).toBe(`Bearer ${accessToken()}`));
});

test('a tap on "Still walking?" closes what covers the walk, and reminders stay planned until sign-out', async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Walk', 'tab');
  await app.tap('Start');
  await app.see('Pause');
  await app.tap('Home', 'tab');
  for (const name of ['Today’s care, weight and reminders', 'Add a reminder']) await app.tap(name);
  await app.type('What for', 'Heartworm');
  await app.tap('Months', 'radio');
  await app.tap('Save');
  await app.see('Caring for Bori');
  const planned = (count) => app.until(() => expect(phone.plannedNotifications.length).toBe(count));
  await planned(60);

  tapNotification({ data: { onlyInBackground: true } });
  await app.see('Pause');
  expect(require('expo-router').router.canDismiss()).toBe(false);
  await app.tap('Home', 'tab');
  await app.seeNo('Pause');
  tapNotification({ data: { onlyInBackground: true } });
  await app.see('Pause');

  tapNotification(phone.plannedNotifications[0]);
  await app.see('Caring for Bori');

  // Android ends a stopped app's screens, and leaves its process running.
  app.screen.unmount();
  await new Promise(setImmediate);
  expect(phone.plannedNotifications.length).toBe(60);
  await launch().signOut();
  await planned(0);
});

test('Settings offers the notification permission, and registers for push once a refusal is undone', async () => {
  phone.notificationAccess = { status: 'denied', granted: false };
  const app = launch();
  await app.signUpWithDog();
  const { Linking } = require('react-native');
  Linking.openSettings.mockResolvedValue();
  for (const name of ['Settings', 'Allow']) await app.tap(name);
  await app.until(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(requestsWith(phone.pushToken)).toBe(0);

  phone.notificationAccess = { status: 'granted', granted: true };
  leaveAndReturn();
  await app.seeNo(/arrive silently/);
  await app.until(() => expect(requestsWith(phone.pushToken)).toBe(1));

  phone.notificationAccess = { status: 'undetermined', granted: false, ios: { status: 3 } };
  leaveAndReturn();
  await app.tap('Allow');
  await app.seeNo(/arrive silently/);
  expect(phone.notificationAccess.granted).toBe(true);
});
