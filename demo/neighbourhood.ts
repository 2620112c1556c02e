import { saveComment, savePost, setLike } from '@doglife/domain/api/community';
import { reportContent } from '@doglife/domain/api/moderation';
import { savePlace, saveReview } from '@doglife/domain/api/places';
import type { Position } from '@doglife/domain/geo/position';
import { addDays, localDateAt } from '@doglife/domain/local-date';
import { contribute } from '@doglife/journal/contribute';
import { addDog } from '@doglife/journal/dogs/dogs';
import { addEntry } from '@doglife/journal/entries/entries';
import { actOnFriendship } from '@doglife/journal/friendships';
import type { Journal } from '@doglife/journal/journal';
import { joinNeighbourhood } from '@doglife/journal/neighbourhood';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { done, person, photoOf, type Stage } from './person';

// Everyone here is made up, and so are the places.
const NEIGHBOURS = [
  {
    name: 'Sora',
    dog: 'Mandu',
    boardId: 'health',
    title: 'Itchy paws after every walk?',
    body: 'Mandu licks his front paws for an hour when we come in. We see the vet on Friday. What did you ask yours?',
    place: ['Maru Café', 'cafe'],
  },
  {
    name: 'Daniel',
    dog: 'Pepper',
    boardId: 'training',
    title: 'What finally fixed our recall',
    body: 'A long line, cheese, and never calling her only to go home.',
    place: ['Willow Dog Run', 'park'],
  },
  {
    name: '하늘',
    dog: '콩이',
    boardId: 'food',
    title: '입 짧은 강아지 사료 바꾸기',
    body: '일주일에 걸쳐 조금씩 섞어 주니 잘 먹어요.',
    place: ['골목 동물병원', 'vet'],
  },
  {
    name: 'Alexandra-Sophie',
    dog: 'Sir Waffles Biscuits',
    boardId: 'free-talk',
    title: 'Cheapest leads and collars anywhere, message me today for a very special price',
    body: 'Buy now.',
    place: ['The Extraordinarily Long-Named Riverside Terrace Restaurant', 'restaurant'],
  },
] as const;

/** Neighbours, two friends and a request, posts, places with reviews, and one open report. */
export async function makeNeighbourhood(
  stage: Stage,
  { mina, dogId }: { mina: Journal; dogId: string },
  home: Position,
) {
  await done(joinNeighbourhood(mina, home));
  const today = localDateAt(Date.now());
  for (const [
    n,
    {
      name,
      dog,
      place: [placeName, category],
      ...post
    },
  ] of [...NEIGHBOURS.entries()].reverse()) {
    const owner = await person(stage, `neighbour${n + 1}@example.com`, name);
    const photo = (index: number) => photoOf(owner, stage, n + 2, index);
    const theirs = await done(
      addDog(owner, {
        name: dog,
        breed: 'mixed',
        sex: 'm',
        birthDate: addDays(today, -400 * (n + 1)),
        photo: await photo(0),
      }),
    );
    await done(
      addEntry(owner, {
        dogIds: [theirs],
        date: addDays(today, -n),
        text: 'A good long morning outside.',
        photos: [await photo(1)],
        visibility: 'public',
      }),
    );
    await done(syncNow(owner));
    await done(joinNeighbourhood(owner, { ...home, lat: home.lat + (n === 3 ? 0.0055 : 0) }));
    if (n !== 2)
      await done(actOnFriendship(owner, 'request', { dogId: theirs, otherDogId: dogId }));
    if (n < 2) await done(actOnFriendship(mina, 'accept', { dogId, otherDogId: theirs }));

    const postId = await done(
      contribute(owner, savePost, {
        ...post,
        id: owner.newId(),
        photos: n === 0 ? [await photo(0)] : [],
      }),
    );
    if (n === 3)
      await done(mina.api.call(reportContent, { type: 'post', id: postId, reason: 'spam' }));
    else {
      await done(
        contribute(mina, saveComment, {
          id: mina.newId(),
          postId,
          body: 'Thank you, we had the same with Bori.',
        }),
      );
      await done(mina.api.call(setLike, { id: postId, isLiked: true }));
    }
    const rules = {
      sizeLimit: 'any',
      maxWeightKg: null,
      indoorAllowed: n !== 1,
      leashRequired: n !== 1,
    } as const;
    const at = { lat: home.lat + (n - 1) * 0.002, lng: home.lng + (n % 2 ? 0.004 : -0.003) };
    const placeId = await done(
      contribute(owner, savePlace, {
        ...rules,
        ...at,
        id: owner.newId(),
        name: placeName,
        category,
        address: '',
        photos: [await photo(1)],
      }),
    );
    await done(
      contribute(owner, saveReview, {
        id: owner.newId(),
        placeId,
        rating: 5 - (n % 2),
        text: 'A water bowl came before we had sat down.',
      }),
    );
  }
}
