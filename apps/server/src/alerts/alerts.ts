import { randomUUID } from 'node:crypto';
import { type Alert, type AlertTarget, MAX_ALERTS } from '@doglife/domain/api/alerts';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import { cardOf, readDogs, type StoredDog } from '../neighbours/dogs';
import { maySeeCard, sightOf } from '../neighbours/sight';
import type { Services } from '../services';

const WORDS = {
  en: {
    request: (from: string, to: string) => `${from} wants to be friends with ${to}.`,
    accepted: (from: string, to: string) => `${from} and ${to} are now friends.`,
  },
  ko: {
    request: (from: string, to: string) => `${from}에게서 ${to}에게 친구 요청이 왔어요.`,
    accepted: (from: string, to: string) => `${from}, ${to} 둘이 친구가 되었어요.`,
  },
};

/** Tells a dog's keeper, and queues the pushes in the same transaction, so that none is lost. */
export async function raiseAlert(
  tx: Db,
  { type, from, to, at }: { type: Alert['type']; from: StoredDog; to: StoredDog; at: number },
): Promise<void> {
  const id = randomUUID();
  await tx
    .insertInto('alerts')
    .values({
      id,
      user_id: to.keeperId,
      type,
      own_dog_id: to.id,
      dog_id: from.id,
      created_at: at,
      is_read: 0,
    })
    .execute();
  const devices = await tx
    .selectFrom('sign_ins')
    .innerJoin('push_tokens', 'push_tokens.sign_in_id', 'sign_ins.id')
    .select(['token', 'language'])
    .where('user_id', '=', to.keeperId)
    .execute();
  const data: AlertTarget = { type, dogId: from.id };
  for (const { token, language } of devices) {
    const message = JSON.stringify({
      body: WORDS[language][type](from.name, to.name),
      data,
      sound: 'default',
    });
    await tx
      .insertInto('push_queue')
      .values({ id: randomUUID(), alert_id: id, token, message, attempts: 0, due_at: at })
      .execute();
  }
}

export async function alertsOf({ db, now }: Services, viewer: Viewer): Promise<Alert[]> {
  const rows = await db
    .selectFrom('alerts')
    .selectAll()
    .where('user_id', '=', viewer.id)
    .orderBy('created_at', 'desc')
    .limit(MAX_ALERTS)
    .execute();
  if (rows.length === 0) return [];
  const [sight, dogs] = [
    await sightOf(db, viewer.id),
    await readDogs(
      db,
      rows.map((row) => row.dog_id),
    ),
  ];
  return rows.flatMap(({ id, type, own_dog_id: ownDogId, created_at: at, ...row }) => {
    const dog = dogs.get(row.dog_id);
    return dog && maySeeCard(sight, dog)
      ? [{ id, type, ownDogId, at, dog: cardOf(dog, now()), isRead: row.is_read === 1 }]
      : [];
  });
}
