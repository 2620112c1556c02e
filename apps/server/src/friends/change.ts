import type { ParsedInputOf } from '@doglife/domain/api/endpoint';
import {
  type changeFriendship,
  DECLINE_DAYS,
  MAX_FRIENDS_PER_DOG,
} from '@doglife/domain/api/friends';
import { daysBetween } from '@doglife/domain/local-date';
import { raiseFriendAlert } from '../alerts/alerts';
import type { Viewer } from '../auth/sign-ins';
import { notFound, Refusal } from '../http/refusal';
import { readDogs, type StoredDog } from '../neighbours/dogs';
import { maySeeCard, sightOf } from '../neighbours/sight';
import type { Services } from '../services';
import { type Commit, commitTo } from '../sync/commit';
import { isHelloFor } from './hello';
import { dropSides, readSide, setSide } from './sides';

type Input = ParsedInputOf<typeof changeFriendship>;

/** Each action does nothing unless the pair is in the state that it ends, so all are safe to repeat. */
export async function applyFriendAction(
  services: Services,
  viewer: Viewer,
  input: Input,
): Promise<Refusal | null> {
  const ids = [input.dogId, input.otherDogId];
  const found = await readDogs(services.db, ids);
  if (found.get(input.dogId)?.keeperId !== viewer.id) return notFound();

  const refusal = await commitTo(
    services,
    viewer.id,
    [...found.values()].map((dog) => dog.householdId),
    async (commit) => {
      // Read again under the locks: a dog may have been deleted or made private meanwhile.
      const dogs = await readDogs(commit.tx, ids);
      const [dog, other] = ids.map((id) => dogs.get(id));
      const isEnding = input.action !== 'request' && input.action !== 'accept';
      if (!dog || !other) return isEnding ? null : notFound();
      const pair = { dog, other, when: whenOf(input.date, services.now()) };
      return isEnding ? end(commit, pair, input) : befriend(commit, services, pair, input);
    },
  );
  services.wakeups.emit('push');
  return refusal;
}

interface Pair {
  dog: StoredDog;
  other: StoredDog;
  when: { date: string; at: number };
}

/** The date goes into the other household's journal too, so a wrong clock's is not taken. */
function whenOf(date: string, at: number) {
  const today = new Date(at).toISOString().slice(0, 10);
  return { date: Math.abs(daysBetween(today, date)) <= 1 ? date : today, at };
}

async function befriend(
  commit: Commit,
  services: Services,
  { dog, other, when }: Pair,
  input: Input,
): Promise<Refusal | null> {
  const { tx } = commit;
  if (other.keeperId === dog.keeperId)
    return new Refusal(409, 'own-dog', 'Dogs of one owner are family already.');
  const hasHello = isHelloFor(services, other.id, input.hello);
  if (!maySeeCard(await sightOf(tx, dog.keeperId), other, hasHello)) return notFound();
  if (dog.visibility === 'private' || dog.isHidden)
    return new Refusal(409, 'private-dog', 'A private dog cannot make friends.');

  const mine = await readSide(tx, dog.id, other.id);
  const theirs = await readSide(tx, other.id, dog.id);
  if (mine?.state === 'accepted') return null;
  const isAsked = theirs?.state === 'sent';
  if (!isAsked && (input.action === 'accept' || other.diedOn)) return notFound();
  if (!isAsked && theirs?.state === 'received') return null;
  const own = await tx
    .selectFrom('friendships')
    .select('other_dog_id')
    .where('dog_id', '=', dog.id)
    .where('state', 'in', ['sent', 'accepted'])
    .execute();
  if (own.length >= MAX_FRIENDS_PER_DOG) {
    return new Refusal(
      409,
      'too-many-friends',
      `A dog can have ${MAX_FRIENDS_PER_DOG} friends and open requests.`,
    );
  }

  await setSide(commit, dog, other, isAsked ? 'accepted' : 'sent', when, hasHello);
  // After a decline the request looks sent, as the first one still does, but is not delivered.
  if (theirs?.state === 'declined' && when.at - theirs.changed_at < DECLINE_DAYS * 86_400_000)
    return null;
  await setSide(commit, other, dog, isAsked ? 'accepted' : 'received', when);
  await raiseFriendAlert(tx, {
    type: isAsked ? 'accepted' : 'request',
    to: other,
    from: dog,
    at: when.at,
  });
  return null;
}

async function end(commit: Commit, { dog, other, when }: Pair, { action }: Input): Promise<null> {
  const mine = await readSide(commit.tx, dog.id, other.id);
  const theirs = await readSide(commit.tx, other.id, dog.id);
  if (
    (action === 'remove' && mine?.state === 'accepted') ||
    (action === 'cancel' && mine?.state === 'sent')
  ) {
    await dropSides(commit, theirs?.state === 'declined' ? [mine] : [mine, theirs]);
    commit.decide({ type: 'unfriended', dogId: dog.id, otherDogId: other.id });
  }
  if (action === 'decline' && mine?.state === 'received') {
    await dropSides(commit, [mine]);
    await setSide(commit, dog, other, 'declined', when);
  }
  return null;
}
