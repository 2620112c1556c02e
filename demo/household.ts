import { acceptInvitation, createInvitation } from '@doglife/domain/api/households';
import { addDays, addMonths, localDateAt, noonOf } from '@doglife/domain/local-date';
import { readAccount } from '@doglife/journal/account';
import { logCare } from '@doglife/journal/care/care';
import { saveReminder } from '@doglife/journal/care/reminders';
import { logWeight } from '@doglife/journal/care/weights';
import { addDog } from '@doglife/journal/dogs/dogs';
import { addEntry } from '@doglife/journal/entries/entries';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { addWalk } from '@doglife/journal/walks/walks';
import { done, nth, person, photoOf, type Stage } from './person';

const MOMENTS = [
  'Carried the ball all the way round the park and would not hand it over once.',
  'Met a duck. Both were surprised.',
  'Slept through the thunderstorm with one paw on my foot.',
  'Found the only puddle in the whole neighbourhood.',
  'Waited at the door from five o’clock, as always.',
  'Learned to give the other paw. Now offers both.',
  '한강에서 노을을 봤다. 집에 가기 싫다고 버텼다.',
  'A bath. We are not on speaking terms.',
  'The baker has started keeping a biscuit by the till.',
  'Stole one sock from each pair. A collector, not a thief.',
  'Sat in the car for ten minutes in case we were going somewhere.',
  'Barked at a pumpkin until it gave up.',
  'First swim! More splashing than swimming.',
];

/** Mina and Joon, with two dogs and a year behind them. */
export async function makeHousehold(stage: Stage) {
  const mina = await person(stage, 'mina@example.com', 'Mina');
  const joon = await person(stage, 'joon@example.com', 'Joon');
  const today = localDateAt(Date.now());
  const dogIds = [
    await done(
      addDog(mina, {
        name: 'Bori',
        breed: 'mixed',
        breedName: 'Jindo mix',
        sex: 'f',
        birthDate: addMonths(addDays(today, -9), -40),
        photo: await photoOf(mina, stage, 0, 0),
        createdAt: 1,
      }),
    ),
    await done(
      addDog(mina, {
        name: 'Choco',
        breed: 'mixed',
        sex: 'm',
        birthDate: addMonths(addDays(today, -20), -86),
        photo: await photoOf(mina, stage, 1, 0),
        createdAt: 2,
      }),
    ),
  ] as const;
  const invitation = await done(
    callAndSync(mina, createInvitation, { id: (await readAccount(mina)).householdId }),
  );
  await done(callAndSync(joon, acceptInvitation, invitation));

  const dates = [
    ...Array.from({ length: 40 }, (_, n) => addDays(today, -n * 9)),
    addMonths(today, -12),
  ];
  for (const [n, date] of dates.entries()) {
    const writer = n % 3 === 2 ? joon : mina;
    const dog = n % 4 === 1 ? 1 : 0;
    const photos = [];
    for (let k = 0; k < nth([1, 2, 3, 1, 0], n + (n === 40 ? 3 : 0)); k++)
      photos.push(await photoOf(writer, stage, dog, n + k + 1));
    await done(
      addEntry(writer, {
        dogIds: [nth(dogIds, dog)],
        date,
        text: nth(MOMENTS, n),
        photos,
        visibility: n % 2 ? 'friends' : 'public',
      }),
    );
  }
  for (let n = 0; n < 365; n += n < 60 ? 1 : 3) {
    const date = addDays(today, -n);
    const at = Math.min(noonOf(date).setHours(7, 30), Date.now() - 3_600_000);
    const distanceM = 900 + ((n * 617) % 2300);
    const totals = {
      at,
      endedAt: at + distanceM * 900,
      distanceM,
      activeSeconds: Math.round(distanceM * 0.9),
      sniffSeconds: 180,
    };
    await done(
      addWalk(n % 2 ? joon : mina, { ...totals, dogIds: [...dogIds], date, text: '', photos: [] }),
    );
  }
  for (let n = 11; n >= 0; n--)
    await done(
      logWeight(mina, dogIds[0], addMonths(today, -n), 11.4 - n / 10 + nth([0, 0.15, -0.1], n)),
    );
  await done(logCare(joon, 'meal', [...dogIds]));
  await done(
    saveReminder(mina, null, {
      dogIds: [...dogIds],
      title: 'Heartworm tablet',
      date: addDays(today, 3),
      every: { count: 1, unit: 'months' },
    }),
  );
  for (const journal of [joon, mina]) await done(syncNow(journal));
  return { mina, dogId: dogIds[0] };
}
