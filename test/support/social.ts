import { randomUUID } from 'node:crypto';
import { changeFriendship } from '@doglife/domain/api/friends';
import { must } from '../../packages/journal/test/support/device';
import { preparedPhoto } from './pictures';
import { change, syncAs } from './requests';

export const today = () => new Date().toISOString().slice(0, 10);

export const act = (owner, action, other, rest) =>
  owner.api.call(changeFriendship, {
    action,
    dogId: owner.dog.recordId,
    otherDogId: other.dog.recordId,
    date: today(),
    ...rest,
  });

export async function befriend(a, b) {
  must(await act(a, 'request', b));
  must(await act(b, 'accept', a));
}

/** The states of an owner's friendships, as sync gives them. */
export async function statesOf(owner) {
  return (await syncAs(owner)).rows.flatMap(({ kind, fields }) =>
    kind === 'friendship' && fields ? fields.state : [],
  );
}

export const setVisibility = (owner, record, visibility, from) =>
  syncAs(owner, [
    change(record, { op: 'edit', changes: { visibility }, replaced: { visibility: from } }),
  ]);

/** Saves a record that `build` makes around a new photo, and uploads the photo. */
export async function withPhoto(owner, build) {
  const photo = { id: randomUUID(), width: 8, height: 6 };
  const record = build(photo);
  await syncAs(owner, [record]);
  must(await owner.api.uploadPhoto(photo.id, new Blob([(await preparedPhoto()).files.full])));
  return { ...record, photoId: photo.id };
}
