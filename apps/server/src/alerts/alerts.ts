import { randomUUID } from 'node:crypto';
import { type Alert, type AlertTarget, MAX_ALERTS } from '@doglife/domain/api/alerts';
import type { Viewer } from '../auth/sign-ins';
import { selectSeen } from '../community/read';
import type { Db } from '../db/db';
import { keeping } from '../db/dialect';
import { cardOf, readDogs, type StoredDog } from '../neighbours/dogs';
import { maySeeCard, sightOf } from '../neighbours/sight';
import type { Services } from '../services';
import type { AlertTables } from './tables';

type Words = Record<'en' | 'ko', string>;
type NewAlert = Pick<
  AlertTables['alerts'],
  'user_id' | 'type' | 'subject_id' | 'source_id' | 'created_at'
>;

/** Queues the pushes in the same transaction as the alert, so that none is lost. */
async function raise(tx: Db, alert: NewAlert, words: Words, data: AlertTarget) {
  const id = randomUUID();
  await tx
    .insertInto('alerts')
    .values({ ...alert, id, is_read: 0 })
    .execute();
  const devices = await tx
    .selectFrom('sign_ins')
    .innerJoin('push_tokens', 'push_tokens.sign_in_id', 'sign_ins.id')
    .select(['token', 'language', 'muted'])
    .where('user_id', '=', alert.user_id)
    .modifyEnd(keeping(tx, 'push_tokens'))
    .execute();
  for (const { token, language, muted } of devices) {
    if (muted.includes(alert.type === 'comment' ? 'comments' : 'friends')) continue;
    const message = JSON.stringify({ body: words[language], data, sound: 'default' });
    await tx
      .insertInto('push_queue')
      .values({
        id: randomUUID(),
        alert_id: id,
        token,
        message,
        attempts: 0,
        due_at: alert.created_at,
      })
      .execute();
  }
}

export function raiseFriendAlert(
  tx: Db,
  {
    type,
    from,
    to,
    at,
  }: { type: 'request' | 'accepted'; from: StoredDog; to: StoredDog; at: number },
): Promise<void> {
  const words = {
    request: {
      en: `${from.name} wants to be friends with ${to.name}.`,
      ko: `${from.name}에게서 ${to.name}에게 친구 요청이 왔어요.`,
    },
    accepted: {
      en: `${from.name} and ${to.name} are now friends.`,
      ko: `${from.name}, ${to.name} 둘이 친구가 되었어요.`,
    },
  };
  return raise(
    tx,
    { user_id: to.keeperId, type, subject_id: to.id, source_id: from.id, created_at: at },
    words[type],
    { type, id: from.id },
  );
}

/** The push leaves the comment's words out, since it cannot be taken back if they are hidden. */
export function raiseCommentAlert(
  tx: Db,
  {
    userId,
    postId,
    commentId,
    nickname,
    at,
  }: { userId: string; postId: string; commentId: string; nickname: string; at: number },
): Promise<void> {
  const words = {
    en: `${nickname} commented on your post.`,
    ko: `${nickname}님이 내 글에 댓글을 남겼어요.`,
  };
  return raise(
    tx,
    { user_id: userId, type: 'comment', subject_id: postId, source_id: commentId, created_at: at },
    words,
    { type: 'comment', id: postId },
  );
}

/** An alert is listed only while the viewer may see what it tells of. */
export async function alertsOf({ db, now }: Services, viewer: Viewer): Promise<Alert[]> {
  const rows = await db
    .selectFrom('alerts')
    .selectAll()
    .where('user_id', '=', viewer.id)
    .orderBy('created_at', 'desc')
    .limit(MAX_ALERTS)
    .execute();
  if (rows.length === 0) return [];
  const sourceIds = rows.map((row) => row.source_id);
  const sight = await sightOf(db, viewer.id);
  const dogs = await readDogs(db, sourceIds);
  const comments = await selectSeen(db, viewer).where('c.id', 'in', sourceIds).execute();
  return rows.flatMap(({ id, type, subject_id, source_id, created_at: at, is_read }): Alert[] => {
    const alert = { id, at, isRead: is_read === 1 };
    const dog = dogs.get(source_id);
    const comment = comments.find((row) => row.id === source_id);
    if (type !== 'comment')
      return dog && maySeeCard(sight, dog)
        ? [{ ...alert, type, ownDogId: subject_id, dog: cardOf(dog, now()) }]
        : [];
    return comment
      ? [{ ...alert, type, postId: subject_id, nickname: comment.nickname ?? '' }]
      : [];
  });
}
