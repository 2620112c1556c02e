import { join } from 'node:path';
import { filesIn } from '../../../test/support/files-in';
import { launch, setUpPhones } from './support/app';
import { smallPhoto } from './support/media';
import { phone } from './support/phone';

setUpPhones();

test('a reminder is planned as notifications, follows Done and its switch, and photos are imported by their EXIF day', async () => {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date(2031, 0, 31, 8).getTime());
  const app = launch();
  await app.signUpWithDog();
  await app.tap('Meal: not yet today');
  await app.tap('Today’s care, weight and reminders');
  await app.tap(/^8:00/);
  await app.tap(/^Time:/);
  const picker = await app.until(() => app.screen.UNSAFE_getByType('DatePicker'));
  app.fire(picker, 'valueChange', {}, new Date(2001, 0, 1, 6, 45));
  await app.tap('Done');
  await app.tap('Save');
  await app.see(/^6:45/);

  await app.tap('Add a reminder');
  await app.type('What for', 'Heartworm');
  await app.tap('Months', 'radio');
  await app.tap('Save');
  const planned = (...dates) =>
    app.until(() =>
      expect(phone.plannedNotifications.slice(0, 2).map(({ date }) => date)).toEqual(dates),
    );
  await planned(new Date(2031, 0, 31, 9), new Date(2031, 1, 28, 9));
  expect(phone.notificationAccess.granted).toBe(true);
  expect(
    await phone.run.notificationHandler.handleNotification({ request: { content: { data: {} } } }),
  ).toMatchObject({ shouldShowBanner: true });
  await app.tap('Done');
  await planned(new Date(2031, 1, 28, 9), new Date(2031, 2, 31, 9));
  await app.tap('Back');
  await app.tap('Settings');
  for (const label of ['Reminders', 'Friend requests'])
    app.fire(await app.until(() => app.screen.getByLabelText(label)), 'valueChange', false);
  await planned();
  await app.until(() => expect(phone.requests.join()).toContain('"muted":["friends"]'));

  await app.tap('Import photos');
  const photo = async (background, DateTimeOriginal) => ({
    ...(await smallPhoto(background)),
    exif: { DateTimeOriginal },
  });
  phone.picked = [
    await photo('tan', '2019:12:31 23:30:00'),
    await photo('tan'),
    await photo('red'),
  ];
  await app.tap('Choose photos');
  for (const words of ['December 31, 2019', 'When were these taken?', /^1 photo was here already/])
    await app.see(words);
  // The picker's originals are gone.
  expect(filesIn(join(phone.folder, 'cache'))).toEqual([]);
  await app.tap('Leave out 1');
  await app.seeNo('December 31, 2019');
});

test("the import asks Android's picker for no more photos than it allows", async () => {
  jest.resetModules();
  jest.replaceProperty(require('react-native').Platform, 'OS', 'android');
  const open = jest.spyOn(require('expo-image-picker'), 'launchImageLibraryAsync');
  await require('@/platform/photos').pickPhotos('library', 2000);
  expect(open).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 100 }));
});
