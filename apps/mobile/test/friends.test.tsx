import { changeFriendship } from '@doglife/domain/api/friends';
import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { cellOf } from '@doglife/domain/geo/cell';
import { creation, syncAs } from '../../../test/support/requests';
import { launch, setOnline, setUpPhones, theServer } from './support/app';
import { signInElsewhere } from './support/others';
import { phone } from './support/phone';

setUpPhones();

const HOME = { lat: 37.566512, lng: 126.978034 };

/** Another owner, with a public dog called Coco in the same cell. */
async function neighbour() {
  const owner = await signInElsewhere();
  const dog = creation(owner, 'dog', { name: 'Coco' });
  await syncAs(owner, [dog]);
  await owner.api.call(reportPresence, { cell: cellOf(HOME), join: true });
  return { ...owner, dogId: dog.recordId };
}

test('neighbours show as cells, and a pushed request opens Friends from a cold start', async () => {
  phone.location.position = { latitude: HOME.lat, longitude: HOME.lng };
  phone.location.accuracy = 'reduced';
  const coco = await neighbour();
  let app = launch();
  await app.signUpWithDog();
  await app.tap('Show');
  await app.seeNo('Show Bori to neighbours?');
  await app.tap('Neighbourhood', 'tab');
  await app.see('A few dogs');
  expect(app.screen.UNSAFE_getAllByType('Polygon')).toHaveLength(9);
  expect(phone.requests.join()).not.toMatch(/37\.5\d\d|126\.9\d\d/);
  await app.tap('Hello code');
  await app.until(() => app.screen.getByLabelText('QR code of the link'));

  const [bori] = (await coco.api.call(searchNeighbourhood, { cell: cellOf(HOME) })).value.dogs;
  await coco.api.call(changeFriendship, {
    action: 'request',
    dogId: coco.dogId,
    otherDogId: bori.id,
    date: '2026-05-01',
  });
  const { sent } = theServer().pushService;
  await app.until(() =>
    expect(sent).toMatchObject([
      { to: phone.pushToken, body: 'Coco wants to be friends with Bori.' },
    ]),
  );

  phone.tappedNotification = sent[0];
  app = launch();
  await app.tap('Accept');
  await app.see('Friends with Bori');
  expect(phone.tappedNotification).toBeNull();

  setOnline(false);
  app = launch();
  await app.see('2 footprints');
  await app.tap('Neighbourhood', 'tab');
  for (const words of [/^Offline. This is what/, 'Coco']) await app.see(words);
});
