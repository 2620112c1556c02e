import { type Fields, type Kind, photosOf } from '@doglife/domain/records/kinds';
import { PHOTOS_MAX } from '@doglife/domain/records/moment';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import { mayWrite, parseFields, parseWritten } from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import { applyEdit, type Copy, type Edit, reconcile } from '@doglife/domain/sync/merge';
import {
  descendsFrom,
  extendTrail,
  holdsMutation,
  missedByWithdrawal,
} from '@doglife/domain/sync/trail';
import type { Household, Mutation, Refusal, Row } from '@doglife/domain/sync/wire';
import { isLateDog } from '../households/former-keepers';
import { withOthersPortrait } from '../households/portraits';
import { followRescue, rescuedPlaceOf } from '../households/rescue';
import type { Commit } from './commit';
import { removeDog } from './remove-dog';

type Write = Exclude<Mutation, { op: 'delete' }>;

export interface Writer {
  id: string;
  homeId: string;
  households: Household[];
}

/**
 * Applies one mutation, whose record is loaded. Null means that it is done. After a restore has lost
 * a rescue, one device may bring the record back under its old id and another under its new one.
 */
export async function applyMutation(
  commit: Commit,
  writer: Writer,
  mutation: Mutation,
): Promise<Refusal | null> {
  const { recordId: id, householdId, kind } = mutation;
  const rescued = rescuedPlaceOf({ userId: writer.id, homeId: writer.homeId }, mutation);
  if (rescued && !commit.get(id) && writer.households.some((each) => each.id === householdId)) {
    await commit.load([rescued.recordId]);
    if (commit.get(rescued.recordId))
      commit.put({ id, householdId, kind, authorId: FORMER_MEMBER, trail: '', fields: null });
  }
  const refusal = await applyInPlace(commit, writer, mutation);
  if (rescued && mutation.op === 'delete' && (!refusal || refusal === 'not-a-member')) {
    await commit.load([rescued.recordId]);
    await applyInPlace(commit, writer, { ...mutation, ...rescued });
  }
  return refusal;
}

async function applyInPlace(
  commit: Commit,
  writer: Writer,
  mutation: Mutation,
): Promise<Refusal | null> {
  const { id: writerId, households } = writer;
  const { recordId: id, householdId, kind } = mutation;
  const household = households.find((each) => each.id === householdId);
  const stored = commit.get(id);
  const hasMovedOut = stored?.authorId === FORMER_MEMBER && !stored.fields;
  if (!household || hasMovedOut) {
    const followed = await followRescue(commit, writerId, mutation);
    if (followed) return applyMutation(commit, writer, followed);
    return household ? 'gone' : 'not-a-member';
  }
  if (stored && (stored.householdId !== householdId || stored.kind !== kind)) return 'forbidden';
  const { keeperId } = household;
  const authorId = stored?.authorId ?? (kind === 'dog' ? keeperId : writerId);
  const row: Row = stored ?? { id, householdId, kind, authorId, trail: '', fields: null };
  const isOffer = mutation.op === 'offer';
  const isTheirs = mayWrite(writerId, { kind, authorId }, keeperId);
  if (!isTheirs && !(await isLateDog(commit, writerId, mutation))) {
    // Every member offers the dogs again, since a device cannot know whether its user once kept them.
    if (kind === 'dog' && stored && 'fields' in mutation) return null;
    return kind === 'dog' && isOffer ? 'missing' : 'forbidden';
  }

  const isTombstone = stored && !stored.fields;
  if (mutation.op === 'delete') return isTombstone ? null : remove(commit, row, writerId, mutation);
  // What is offered again was accepted once, and a deletion is meant to take it.
  if (isTombstone) return isOffer && !missedByWithdrawal(row, mutation.trail) ? null : 'gone';

  const next = nextCopy(row, mutation);
  if (!next.ok) return next.problem;
  if (!next.value) return null;
  let fields = await checkReferences(commit, row, next.value.fields, writerId);
  if (!fields.ok && kind === 'dog' && isOffer)
    fields = ok(await withOthersPortrait(commit.tx, household, next.value.fields));
  // Only the keeper shows a dog to anyone outside the household.
  const closed = !isTheirs && { visibility: 'private' };
  if (fields.ok)
    commit.put({ ...row, trail: next.value.trail, fields: { ...fields.value, ...closed } });
  else if (fields.problem === 'dog-gone' && isOffer) {
    // Where someone else deleted the dog, the refusal has the phone rescue the record.
    const isOwnDoing = next.value.fields.dogIds?.every(
      (dogId) => commit.get(dogId)?.authorId === writerId,
    );
    if (isOwnDoing) return remove(commit, row, writerId, {});
  }
  return fields.ok ? null : fields.problem;
}

/** What the record becomes, or null if it already holds this change. */
function nextCopy({ fields, trail }: Row, mutation: Write): Result<Copy | null, Refusal> {
  const { kind, id } = mutation;
  // After a restore the receipt may be lost while another device has brought the change back.
  if (holdsMutation(trail, id)) return ok(null);
  if (mutation.op !== 'edit') {
    const isOffer = mutation.op === 'offer';
    const given = parseShared(isOffer ? parseFields : parseWritten, kind, mutation.fields);
    if (!given) return fail('invalid');
    // For the same reason a creation can find its record there, and is then merged like an offer.
    const theirs = { fields: given, trail: isOffer ? mutation.trail : extendTrail('', id) };
    const next = fields ? reconcile({ fields, trail }, theirs, id) : theirs;
    return ok(next.trail === trail ? null : next);
  }
  if (!fields) return fail('missing');
  const edit = parseEdit(kind, fields, mutation);
  return edit
    ? ok({ fields: applyEdit(fields, edit), trail: extendTrail(trail, id) })
    : fail('invalid');
}

/** A private entry has no place on the server, whatever a client says. */
function parseShared(parse: typeof parseFields, kind: Kind, given: Fields): Fields | null {
  const parsed = parse(kind, given);
  const fields: Fields | null = parsed.ok ? parsed.value : null;
  return kind === 'entry' && fields?.visibility === 'private' ? null : fields;
}

function parseEdit(kind: Kind, current: Fields, { changes, replaced }: Edit): Edit | null {
  const wanted = parseShared(parseFields, kind, { ...current, ...changes });
  const seen = parseFields(kind, { ...current, ...replaced });
  if (!wanted || !seen.ok || (changes.photos?.length ?? 0) > PHOTOS_MAX) return null;
  const names = Object.keys(changes).filter((name) => Object.hasOwn(wanted, name));
  const pick = (fields: Fields) => Object.fromEntries(names.map((name) => [name, fields[name]]));
  return { changes: pick(wanted), replaced: pick(seen.value) };
}

/** Keeps the dogs that still exist, and lets a record name only the writer's own photos. */
async function checkReferences(
  commit: Commit,
  row: Row,
  fields: Fields,
  writerId: string,
): Promise<Result<Fields, Refusal>> {
  const named = photosOf(row.fields).map(({ id }) => id);
  const added = photosOf(fields).flatMap(({ id }) => (named.includes(id) ? [] : id));
  const photos = added.length > 0 ? await commit.photos(added) : [];
  if (photos.some((photo) => photo && photo.ownerId !== writerId)) return fail('photo-not-yours');
  if (!fields.dogIds) return ok(fields);

  await commit.load(fields.dogIds);
  const dogs = fields.dogIds.map((id) => commit.get(id));
  // Another household's dog is answered like one that does not exist.
  if (dogs.some((dog) => dog?.kind !== 'dog' || dog.householdId !== row.householdId))
    return fail('missing');
  const dogIds = fields.dogIds.filter((_, index) => dogs[index]?.fields);
  // A change that names only deleted dogs leaves the record with the dogs that it has.
  const kept = dogIds.length > 0 ? dogIds : row.fields?.dogIds;
  return kept ? ok({ ...fields, dogIds: kept }) : fail('dog-gone');
}

async function remove(
  commit: Commit,
  row: Row,
  writerId: string,
  { seen, trail = '' }: { seen?: string; trail?: string },
): Promise<Refusal | null> {
  if (seen && row.kind === 'entry' && row.fields && !descendsFrom(seen, row.trail)) {
    // It is being made private: close it to others now, and delete it once the phone has the rest.
    commit.put({ ...row, fields: { ...row.fields, visibility: 'household' } });
    return 'changed';
  }
  if (row.kind === 'dog') await removeDog(commit, row, writerId);
  else commit.put({ ...row, trail: seen ?? trail, fields: null });
  return null;
}
