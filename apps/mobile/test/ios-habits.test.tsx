import { DARK } from '@/ui/tokens';
import { launch, setUpPhones } from './support/app';
import { smallPhoto } from './support/media';
import { phone } from './support/phone';

setUpPhones();

test('VoiceOver is told of errors and confirmations, of what a switch and a map are, and can leave a sheet', async () => {
  const app = launch();
  const spoken = require('react-native').AccessibilityInfo.announceForAccessibility;
  await app.tap('Continue with e-mail');
  await app.tap('Send code');
  const error = await app.until(() => app.screen.getByRole('alert'));
  await app.until(() => expect(spoken).toHaveBeenLastCalledWith(error.props.children));
  await app.tap('Back');
  await app.signUpWithDog();
  await app.tap('Meal: not yet today');
  await app.until(() => expect(spoken).toHaveBeenLastCalledWith('Meal logged for Bori.'));

  await app.tap('Settings');
  const toggle = await app.until(() => app.screen.getByLabelText('Reminders'));
  expect(toggle.props.accessibilityLabel).toBe('Reminders');
  await app.tap('Sign out');
  app.fire(await app.see('Sign out?'), 'accessibilityEscape');
  await app.seeNo('Sign out?');

  await app.tap('Back');
  await app.tap('Places', 'tab');
  await app.until(() => app.screen.getByRole('img', { name: 'Map of places' }));
});

test('a long text leaves scrolling to its form, and a sheet puts the keyboard away', async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('New entry');
  await app.type('What happened?', 'Half a thought');
  expect(app.screen.getByLabelText('What happened?').props.scrollEnabled).toBe(false);
  const dismiss = jest.spyOn(require('react-native').Keyboard, 'dismiss');
  await app.tap('Cancel');
  await app.until(() => expect(dismiss).toHaveBeenCalled());
});

test('the status bar shows over a photo, and the ground behind sliding screens follows the theme', async () => {
  const app = launch();
  await app.signUpWithDog();
  const barStyle = () =>
    app.screen.UNSAFE_getAllByType(require('react-native').StatusBar).at(-1).props.barStyle;
  await app.tap('New entry');
  phone.picked = [await smallPhoto()];
  await app.tap('Photos');
  await app.until(() => app.screen.getByLabelText('Remove photo 1'));
  for (const name of ['Save', 'Photo 1 of 1']) await app.tap(name);
  await app.until(() => expect(barStyle()).toBe('light-content'));
  app.fire(await app.see('Photo 1 of 1'), 'accessibilityEscape');
  await app.until(() => expect(barStyle()).toBe('dark-content'));

  await app.tap('Settings');
  await app.tap('Dark', 'radio');
  const grounds = () =>
    app.screen
      .UNSAFE_getAllByType(require('react-native-screens').ScreenStack)
      .map(({ props }) => props.nativeContainerStyle.backgroundColor);
  await app.until(() => expect(grounds()).toEqual([DARK.paper, DARK.paper]));
});

test('Save waits for photos that the closed picker is still fetching', async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('New entry');
  await app.type('What happened?', 'From last summer');
  let finishFetching;
  phone.fetchingPicked = new Promise((resolve) => (finishFetching = resolve));
  phone.picked = [await smallPhoto()];
  await app.tap('Photos');
  await app.until(() => app.screen.getByRole('button', { name: 'Save', disabled: true }));
  finishFetching();
  await app.tap('Save');
  await app.until(() => app.screen.getByLabelText('Photo 1 of 1'));
});
