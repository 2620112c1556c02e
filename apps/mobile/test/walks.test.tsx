import { METRES_PER_DEGREE } from '@doglife/domain/geo/position';
import { launch, leaveAndReturn, setUpPhones } from './support/app';
import { smallPhoto } from './support/media';
import { phone } from './support/phone';

setUpPhones();

let [now, north] = [0, 0];
beforeEach(() => {
  [now, north] = [new Date(2026, 4, 5, 9).getTime(), 0];
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});

const fix = (accuracy = 5) => ({
  timestamp: now,
  coords: { latitude: 37.5 + north / METRES_PER_DEGREE, longitude: 127, accuracy, speed: -1 },
});
const deliver = (...locations) => phone.run.task({ data: { locations }, error: null });

/** Fixes come as a phone gives them: in overlapping batches, repeated, late, and among errors. */
async function walk(metres, seconds) {
  const fixes = [fix()];
  for (let step = 0; step < seconds / 5; step++) {
    [now, north] = [now + 5000, north + (metres * 5) / seconds];
    fixes.push(fix(), { ...fix(-1), timestamp: now - 1 });
  }
  const stale = {
    timestamp: now - 86_400_000,
    coords: { latitude: 35, longitude: 129, accuracy: 5 },
  };
  await Promise.all([
    deliver(stale, ...fixes.slice(9)),
    phone.run.task({ data: null, error: { code: 0 } }),
    deliver(...fixes.slice(0, 20)),
  ]);
}

async function startWalking(app) {
  await app.tap('Walk', 'tab');
  await app.tap('Start');
  await app.until(() =>
    expect(phone.tracking).toMatchObject({
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      accuracy: 6,
    }),
  );
}

test('a walk goes on with the keychain locked, comes back after a kill, and leaves no task', async () => {
  let app = launch();
  await app.signUpWithDog();
  await startWalking(app);
  phone.isLocked = true;
  await walk(500, 300);
  await app.tap('Poop, Bori');
  await app.see('Poop 1');

  [now, north] = [now + 3_600_000, north + 800];
  app = launch();
  await app.tap(/Paused/);
  for (const words of [/The app was closed/, '0.50 km', '05:00']) await app.see(words);
  await app.until(() => expect(phone.tracking).toBeNull());
  await app.tap('Continue');
  await app.until(() => expect(phone.tracking).not.toBeNull());
  await walk(500, 300);
  await app.tap('Finish');
  await app.tap('Finish and save');
  for (const words of [
    'Walk saved',
    '1.00 km',
    '10:00',
    'Bori earned 2 footprints',
    'Poop, Bori × 1',
  ])
    await app.see(words);
  expect(app.screen.UNSAFE_getAllByType('Polyline')).toHaveLength(2);
  expect(phone.tracking).toBeNull();

  await app.tap('Done');
  await app.tap(/^1.00 km · 10 min/);
  await app.tap('Export GPX');
  await app.until(() => expect(phone.shared).toHaveLength(1));
  await app.tap('Back');
  phone.picked = [{ name: 'walk.gpx', bytes: phone.shared[0] }];
  await app.tap('Import GPX');
  await app.see(/You already have a walk/);
});

test('woken in the background, the app records with no screens and asks about a long stillness once', async () => {
  let app = launch();
  await app.signUpWithDog();
  await startWalking(app);
  await walk(300, 200);
  launch('background');
  now += 5000;
  await deliver(fix());
  await walk(300, 200);
  await walk(0, 600);
  await walk(0, 60);
  expect(phone.notifications).toMatchObject([{ body: expect.stringContaining('Still walking?') }]);

  app = launch();
  await app.see(/^0.60 km/);
  await app.tap(/Paused/);
  await app.tap('Continue');
  await app.until(() => expect(phone.tracking).not.toBeNull());
  await app.tap('Home', 'tab');
  await app.signOut();
  await app.until(() => expect(phone.tracking).toBeNull());
});

test('each obstacle to location has its own explanation, and a discarded walk leaves no task', async () => {
  let app = launch();
  await app.signUpWithDog();
  phone.location.answer = 'denied';
  await app.tap('Walk', 'tab');
  await app.tap('Start');
  await app.see(/may not use your location/);
  app.screen.getByRole('button', { name: 'Start', disabled: true });
  const { Linking } = require('react-native');
  Linking.openSettings.mockResolvedValue();
  await app.tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const returnWith = (location) => {
    Object.assign(phone.location, location);
    leaveAndReturn();
  };
  returnWith({ status: 'granted', accuracy: 'reduced' });
  await app.see(/Turn on Precise Location/);
  returnWith({ accuracy: 'full', servicesOn: false });
  await app.see(/Location Services are off/);
  returnWith({ servicesOn: true });
  await startWalking(app);
  await app.tap('Pause');
  await app.see('Resume');
  await app.tap('Finish');
  await app.tap('Discard');
  await app.see('No walks yet');
  expect(phone.tracking).toBeNull();

  phone.tracking = { leftBy: 'an earlier run' };
  app = launch();
  await app.until(() => expect(phone.tracking).toBeNull());
});

test('a short walk may be kept', async () => {
  const app = launch();
  await app.signUpWithDog();
  await startWalking(app);
  await walk(60, 45);
  for (const name of ['Finish', 'Finish and save']) await app.tap(name);
  await app.see(/Keep it, or discard it/);
  await app.tap('Done');
  await app.see('This week · 1 walk');
});

test('continuing asks again for a permission that has run out, and Finish waits for a photo', async () => {
  let app = launch();
  await app.signUpWithDog();
  await startWalking(app);
  await walk(300, 200);
  Object.assign(phone.location, { status: 'undetermined', answer: 'denied' });
  app = launch();
  await app.tap(/Paused/);
  await app.tap('Continue');
  for (const words of [/may not use your location/, 'Open Settings', /The app was closed/])
    await app.see(words);

  phone.location.status = 'granted';
  await app.tap('Continue');
  await app.until(() => expect(phone.tracking).not.toBeNull());
  await app.tap('Pause');
  await app.see('Resume');
  let finishEncoding;
  phone.encoding = new Promise((resolve) => (finishEncoding = resolve));
  phone.picked = [await smallPhoto()];
  await app.tap('Photo');
  await app.until(() => app.screen.getByRole('button', { name: 'Finish', disabled: true }));
  finishEncoding();
  await app.tap('Finish');
  await app.until(() => app.screen.getByLabelText('Remove photo 1'));
});
