import { launch, setUpPhones } from './support/app';
import { smallPhoto } from './support/media';
import { phone } from './support/phone';

setUpPhones();

test('a post with a photo is sent and shown with the token, and a place is pinned on the map and opened in Maps', async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Community', 'tab');
  await app.tap('Write a post');
  await app.tap('Board: Choose a board');
  await app.see('Health');
  expect(
    app.screen
      .getAllByRole('button', { name: /^(Maltese|Food|Mixed)$/ })
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Maltese', 'Food', 'Mixed']);
  await app.tap('Health');
  await app.type('Title', 'Itchy ears');
  await app.type('Text', 'Any advice?');
  phone.picked = [await smallPhoto()];
  await app.tap('Photos');
  await app.until(() => app.screen.getByLabelText('Remove photo 1'));
  await app.tap('Save');
  await app.tap('I agree');
  await app.see('No comments yet.');
  const { uri, headers } = await app.until(() => app.photoSource('medium'));
  expect((await host.fetch(uri, { headers })).headers.get('content-type')).toBe('image/jpeg');

  await app.tap('Back');
  await app.tap('Places', 'tab');
  await app.see('남산공원');
  await app.tap('Add a place');
  await app.type('Name', 'Maru');
  await app.tap('Café', 'radio');
  app.fire(app.screen.UNSAFE_getAllByType('Map').at(-1), 'press', {
    nativeEvent: { coordinate: { latitude: 37.5, longitude: 127.25 } },
  });
  await app.see('Maru');
  await app.tap('Save');
  await app.tap('Publish');
  const { Linking } = require('react-native');
  Linking.openURL.mockResolvedValue();
  await app.tap('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=37.5,127.25');
});

test("with location off, places are those within the radius of the map's centre", async () => {
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Places', 'tab');
  await app.see('남산공원');
  await app.seeNo('서울숲');

  const seoulForest = { latitude: 37.543, longitude: 127.042 };
  app.fire(app.screen.UNSAFE_getByType('Map'), 'regionChangeComplete', seoulForest);
  await app.see('서울숲');
  // 3.3 km away.
  const vet = '24시 청담우리 동물병원';
  for (const name of ['남산공원', vet]) await app.seeNo(name);
  await app.tap('10 km', 'radio');
  await app.see(vet);
});
