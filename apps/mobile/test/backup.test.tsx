import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { zipLikeAnArchiver } from '../../../test/backup/archiver';
import { filesIn } from '../../../test/support/files-in';
import { kill, launch, setUpPhones } from './support/app';
import { phone, unboxPhone } from './support/phone';

setUpPhones();

const jpeg = (background) =>
  host
    .sharp({ create: { width: 600, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();

const GPX = `<gpx><trk><trkseg>${Array.from(
  { length: 73 },
  (_, n) =>
    `<trkpt lat="${37.5 + n * 0.000175}" lon="127"><time>${new Date(Date.UTC(2026, 4, 2, 9, 0, n * 10)).toISOString()}</time></trkpt>`,
).join('')}</trkseg></trk></gpx>`;

async function writePrivateEntry(app) {
  await app.tap('New entry');
  phone.picked = [{ name: 'nap.jpg', bytes: await jpeg('tan') }];
  await app.tap('Photos');
  await app.until(() => app.screen.getByLabelText('Remove photo 1'));
  await app.type('What happened?', 'Only for me');
  await app.tap('Private', 'radio');
  await app.tap('Save');
  await app.tap('Keep it private');
  await app.see('On this device');
}

async function expectPhoto(app) {
  const image = await app.until(() =>
    app.screen.getByTestId('photo-medium', { includeHiddenElements: true }),
  );
  expect(
    await host.sharp(readFileSync(image.props.source.uri.replace('file://', ''))).metadata(),
  ).toMatchObject({ width: 600, height: 400 });
}

async function zippedAgain(zip) {
  const { names, read } = await require('@doglife/journal/archive/zip').readZip({
    size: zip.length,
    read: async (offset, length) => new Uint8Array(zip.subarray(offset, offset + length)),
  });
  const files = await Promise.all(names.map(async (name) => [`보리/${name}`, await read(name)]));
  return zipLikeAnArchiver([...files, ['__MACOSX/보리/._journal.json', 'x']]);
}

test('acceptance 11: after a reinstall, Restore brings back dogs, a private entry with its photo, and a walk path', async () => {
  const oldFolder = phone.folder;
  phone.cloud.isOn = false;
  let app = launch();
  const email = await app.signUpWithDog();
  await writePrivateEntry(app);
  await app.tap('Walk', 'tab');
  phone.picked = [{ name: 'walk.gpx', bytes: GPX }];
  await app.tap('Import GPX');
  const route = () => app.until(() => app.screen.UNSAFE_getByType('Polyline').props.coordinates);
  const path = await route();
  await app.tap('Back');
  await app.tap('Home', 'tab');
  await app.tap('Settings');
  await app.tap(/^Backup and export/);
  await app.see(/^iCloud is off on this device/);
  for (const [settings, words] of [
    [{ isOn: true, isOnline: false }, /files are waiting to upload/],
    [{ isOnline: true, freeBytes: 0 }, /iCloud or this phone is full/],
    [{ freeBytes: Infinity }, /^Backed up: Today, [^.]+\.$/],
  ]) {
    Object.assign(phone.cloud, settings);
    await app.tap('Back up now');
    await app.see(words);
  }

  kill();
  unboxPhone(join(oldFolder, 'icloud'));
  Object.assign(phone.cloud, { emptyListings: 10, downloadMs: 50 });
  app = launch();
  // The listing comes a quarter of an hour late, so the app's seconds are made milliseconds.
  const { setInterval: repeat } = globalThis;
  globalThis.setInterval = (work, ms) => repeat(work, ms < 1000 ? ms : ms / 1000);
  await app.signIn(email);
  await app.see('2 footprints');
  await app.see('A backup is in iCloud');
  await app.seeNo('Only for me');
  await app.tap('Restore');
  await app.see('Brought in. Records: 1, photos: 1, routes: 1.');
  await app.tap('Back');
  for (const words of ['Bori', 'Only for me', '3 footprints']) await app.see(words);
  await app.seeNo('A backup is in iCloud');
  await expectPhoto(app);
  await app.tap(/1\.40 km/);
  expect(await route()).toEqual(path);

  // The new phone backs up by itself, beside the old one's files.
  await app.until(() =>
    expect(
      readdirSync(join(oldFolder, 'icloud', phone.cloud.written[0].split('/')[0])),
    ).toHaveLength(3),
  );
  kill();
  rmSync(oldFolder, { recursive: true });
});

test('an export goes through the share sheet, outlives the account, and imports into a new one', async () => {
  const app = launch();
  const email = await app.signUpWithDog();
  await writePrivateEntry(app);
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.tap('Export first');
  await app.see(/^Backed up/);
  await app.tap('Export my journal');
  await app.see('The export has 1 photo. Check that the file was saved.');
  await app.tap('Save again');
  await app.until(() => expect(phone.shared).toEqual([phone.shared[0], phone.shared[0]]));
  await app.tap('Back');
  for (const [isOn, words] of [
    [false, /^iCloud is off, so its copy cannot be deleted/],
    [true, 'Continue with e-mail'],
  ]) {
    phone.cloud.isOn = isOn;
    await app.tap('Delete my account');
    await app.tap('Delete');
    await app.see(words);
  }
  const left = () =>
    readdirSync(phone.folder, { recursive: true }).filter((name) =>
      /\.(jpg|json|zip|db)$/.test(name),
    );
  await app.until(() => expect([left(), phone.keychain.size]).toEqual([[], 0]));

  await app.signUpWithDog(email);
  await app.tap('Settings');
  await app.tap(/^Backup and export/);
  const [zip] = phone.shared;
  async function choose(bytes) {
    phone.picked = [{ name: 'export.zip', bytes }];
    await app.tap('Choose an export');
  }
  await choose(zip.subarray(0, zip.length - 100));
  await app.see(/^This is not a Dog Life export, or it is cut short/);
  for (const [bytes, words] of [
    [await zippedAgain(zip), 'Brought in. Records: 2, photos: 1, routes: 0.'],
    [zip, 'Everything that could be read is already here.'],
  ]) {
    await choose(bytes);
    await app.tap('Only with my household');
    await app.see(words);
  }
});

test('erasing counts a walk under way, says that iCloud is off, and leaves no picture behind', async () => {
  let app = launch();
  await app.signUpWithDog();
  // A kill leaves the picker's copy of the original in the cache.
  await app.tap('New entry');
  phone.encoding = new Promise(() => undefined);
  phone.picked = [{ name: 'door.jpg', bytes: await jpeg('navy') }];
  await app.tap('Photos');
  const pictures = () =>
    ['cache', 'documents'].flatMap((name) => filesIn(join(phone.folder, name)));
  await app.until(() => expect(pictures()).toHaveLength(1));

  phone.cloud.isOn = false;
  app = launch();
  await app.tap('Walk', 'tab');
  await app.tap('Start');
  await app.see('Pause');
  await app.tap('Home', 'tab');
  await app.tap('Settings');
  await app.tap('Erase from this phone');
  await app.see(/Routes: 1\..*iCloud is off on this device/s);
  await app.tap('Erase and sign out');
  await app.see('Continue with e-mail');
  await app.until(() => expect([pictures(), phone.tracking]).toEqual([[], null]));
});
