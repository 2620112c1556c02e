import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { launch, setOnline, setUpPhones } from './support/app';
import { phone } from './support/phone';

setUpPhones();

const MARKER = 'MarkerCamera';

const cameraPhoto = async (name) => ({
  name,
  bytes: await host
    .sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'tan' } })
    .withExif({ IFD0: { Make: MARKER }, IFD3: { GPSLatitude: '37/1 33/1 22/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer(),
});

async function sizeShown(app, size) {
  const { uri } = await app.until(() => app.photoSource(size));
  const { width, height } = await host.sharp(readFileSync(uri.replace('file://', ''))).metadata();
  return [width, height];
}

test('an entry with a photo, written offline, outlives a kill and a purged cache, and then syncs', async () => {
  let app = launch();
  await app.signUpWithDog();
  expect([...phone.keychain.values()]).toMatchObject([
    { keychainAccessible: 'after-first-unlock-this-device' },
  ]);
  setOnline(false);
  await app.tap('Add your first moment');
  phone.picked = [await cameraPhoto('park.jpg'), { name: 'list.jpg', bytes: 'milk, eggs' }];
  await app.tap('Photos');
  await app.see(/list.jpg was left out/);
  await app.type('What happened?', 'Bori met a duck');
  await app.tap(/^Date:/);
  const picker = await app.until(() => app.screen.UNSAFE_getByType('DatePicker'));
  // All of today can be chosen, whatever the time.
  expect(+picker.props.maximumDate).toBe(new Date(picker.props.value).setHours(23, 59, 59));
  app.fire(picker, 'valueChange', {}, new Date(2024, 1, 29, 23, 30));
  await app.tap('Done');
  await app.tap('Save');
  await app.see('Pending');

  for (const name of readdirSync(join(phone.folder, 'cache')))
    rmSync(join(phone.folder, 'cache', name), { recursive: true });
  app = launch();
  for (const words of ['February 29, 2024', 'Pending', /^Offline/]) await app.see(words);
  expect(await sizeShown(app, 'medium')).toEqual([1080, 1620]);

  setOnline(true);
  await app.tap(/Bori met a duck/);
  await app.see('Synced');
  expect(phone.requests.filter((request) => request.includes('filename='))).toHaveLength(1);
  expect(phone.requests.join()).not.toContain(MARKER);
  await app.tap('Back');
  await app.tap('Album');
  await app.tap(/Photo 1 of 1/);
  expect(await sizeShown(app, 'full')).toEqual([1707, 2560]);
});

test('private entries are explained once, and their footprint is marked as only on this phone', async () => {
  const app = launch();
  await app.signUpWithDog();
  async function savePrivate(text) {
    await app.tap('New entry');
    await app.type('What happened?', text);
    await app.tap('Private', 'radio');
    await app.tap('Save');
  }
  await savePrivate('First secret');
  await app.see(/exist only here/);
  await app.tap('Keep it private');
  await app.see('First secret');
  await savePrivate('Second secret');
  await app.see('Second secret');
  await app.tap('1 footprint');
  await app.see('Today · Only on this phone');
});

test('a locked keychain, a full disk and a refused camera lose nothing and sign nobody out', async () => {
  let app = launch();
  await app.signUpWithDog();
  phone.isLocked = true;
  app = launch();
  await app.see(/^Offline/);
  await app.tap('New entry');
  await app.type('What happened?', 'Half a thought');
  phone.picked = [await cameraPhoto('park.jpg'), { name: 'only-in-icloud.jpg' }];
  await app.tap('Photos');
  await app.see(/could not hand over/);
  phone.mayUseCamera = false;
  await app.tap('Camera');
  await app.see(/Allow the camera/);
  Object.assign(phone, { isFull: true, picked: [await cameraPhoto('park.jpg')] });
  await app.tap('Photos');
  await app.see(/This device is full/);
  expect(readdirSync(join(phone.folder, 'documents'), { recursive: true }).join()).not.toContain(
    '.jpg',
  );

  Object.assign(phone, { isFull: false, isLocked: false });
  app = launch();
  await app.tap('New entry');
  await app.until(() => app.screen.getByDisplayValue('Half a thought'));
  await app.tap('Save');
  await app.tap(/Half a thought/);
  await app.see('Synced');

  await app.tap('Back');
  setOnline(false);
  await app.signOut();
  expect(phone.keychain.size).toBe(1);
  setOnline(true);
  await app.until(() => expect(phone.keychain.size).toBe(0));
});
