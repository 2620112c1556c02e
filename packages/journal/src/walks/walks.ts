import { localDateAt } from '@doglife/domain/local-date';
import type { WalkFields } from '@doglife/domain/records/walk';
import { fail, ok } from '@doglife/domain/result';
import { measureWalk, type Track } from '@doglife/domain/walks/meter';
import { type Span, trimTrack } from '@doglife/domain/walks/rules';
import { orCopiesOf } from '../households/place';
import type { Journal, Writer } from '../journal';
import { type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import { LIST, type Reader } from '../store/database';
import { dropDraft } from '../store/drafts';
import { readTrack, storeTrack, type WalkTrack } from './tracks';

export type Walk = JournalRecord<'walk'>;
export type NewWalk = Omit<WalkFields, 'outingId' | 'otherTexts'>;

/** One walk as its owner sees it: a record in each household that it spans, and its marks. */
export interface Outing {
  walks: Walk[];
  marks: JournalRecord<'care'>[];
  dogIds: string[];
}

export async function readOuting(db: Reader, outingId: string): Promise<Outing> {
  const records = await selectRecords<'walk' | 'care'>(
    db,
    `records r INDEXED BY records_by_outing WHERE kind IN ('walk', 'care') AND fields ->> 'outingId' = ?`,
    [outingId],
  );
  const walks = records.filter((record) => record.kind === 'walk');
  const marks = records.filter((record) => record.kind === 'care').sort((a, b) => a.at - b.at);
  return { walks, marks, dogIds: walks.flatMap(({ dogIds }) => dogIds) };
}

function totalsOf(track: Track) {
  const { distanceM, activeSeconds, sniffSeconds } = measureWalk(track);
  return { at: track.startedAt, endedAt: track.endedAt, distanceM, activeSeconds, sniffSeconds };
}

/** The ids of those dogs that still exist, by household. */
async function dogsByHousehold(db: Reader, dogIds: string[]): Promise<Map<string, string[]>> {
  const groups = await db.all<{ id: string; dogIds: string }>(
    `SELECT household_id AS id, json_group_array(id) AS dogIds FROM records
     WHERE id IN ${LIST} AND +kind = 'dog' GROUP BY 1`,
    [JSON.stringify(dogIds)],
  );
  return new Map(
    groups.map((group) => [group.id, dogIds.filter((id) => group.dogIds.includes(id))]),
  );
}

/** Returns the id of its first record. The records differ only in dogs, so all are valid or none. */
export async function createWalk(
  tx: Writer,
  outingId: string,
  walk: NewWalk,
  track?: WalkTrack,
): Promise<Saved> {
  const walkedIds: string[] = [];
  for (const dogId of walk.dogIds) walkedIds.push(...(await orCopiesOf(tx, [dogId])));
  let first: Saved | undefined;
  for (const dogIds of (await dogsByHousehold(tx, walkedIds)).values()) {
    const saved = await createRecord(tx, 'walk', { ...walk, dogIds, outingId, otherTexts: [] });
    if (!saved.ok) return saved;
    first ??= saved;
  }
  if (first && track) await storeTrack(tx, outingId, track);
  return first ?? fail({ code: 'no-dog', field: 'dogIds' });
}

/** A walk entered by hand. */
export function addWalk(journal: Journal, walk: NewWalk, draftKey?: string): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await createWalk(tx, tx.newId(), walk);
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}

/** `seen` is the walk as the editor first showed it. Returns the id of a record that remains. */
export function editWalk(
  journal: Journal,
  seen: Walk,
  wanted: Partial<NewWalk & Pick<Walk, 'otherTexts'>>,
  draftKey?: string,
): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await editOuting(tx, seen, wanted);
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}

/** Marks go with a dog that is taken off the walk, and with what lies outside `kept`. */
async function editOuting(
  tx: Writer,
  seen: Walk,
  wanted: Partial<NewWalk>,
  kept?: Span,
): Promise<Saved> {
  const outing = await readOuting(tx, seen.outingId);
  if (outing.walks.length === 0) return fail({ code: 'gone' });
  const groups = await dogsByHousehold(tx, wanted.dogIds ?? outing.dogIds);
  if (groups.size === 0) return fail({ code: 'no-dog', field: 'dogIds' });

  const ids: string[] = [];
  for (const [householdId, dogIds] of groups) {
    const walk = outing.walks.find((each) => each.householdId === householdId);
    const saved = walk
      ? await editRecord<'walk'>(
          tx,
          { ...seen, id: walk.id, dogIds: walk.dogIds },
          { ...wanted, dogIds },
        )
      : await createRecord(tx, 'walk', { ...seen, ...wanted, dogIds });
    if (!saved.ok) return saved;
    ids.push(saved.value);
  }

  const walking = [...groups.values()].flat();
  const isCut = (mark: Outing['marks'][number]) =>
    !walking.includes(mark.dogIds[0] ?? '') ||
    (!!kept && (mark.at < kept.startedAt || mark.at > kept.endedAt));
  for (const { kind, id } of [
    ...outing.walks.filter(({ id }) => !ids.includes(id)),
    ...outing.marks.filter(isCut),
  ]) {
    await deleteRecord(tx, kind, id);
  }
  return ok(ids.includes(seen.id) ? seen.id : (ids[0] ?? seen.id));
}

/** Cuts the route for good, and measures what is left. */
export function trimWalk(journal: Journal, walk: Walk, span: Span): Promise<Saved> {
  return journal.write(async (tx) => {
    const whole = await readTrack(tx, walk.outingId);
    if (!whole) return fail({ code: 'gone' });
    const track = { ...whole, ...trimTrack(whole, span) };
    const saved = await editOuting(tx, walk, totalsOf(track), span);
    if (saved.ok) await storeTrack(tx, walk.outingId, track);
    return saved;
  });
}

export function deleteWalk(journal: Journal, outingId: string): Promise<Saved> {
  return journal.write(async (tx) => {
    const { walks, marks } = await readOuting(tx, outingId);
    for (const { kind, id } of [...walks, ...marks]) {
      const deleted = await deleteRecord(tx, kind, id);
      if (!deleted.ok) return deleted;
    }
    await tx.run('DELETE FROM tracks WHERE outing_id = ?', [outingId]);
    return ok(outingId);
  });
}

/** A walk belongs to the day on which it began. */
export const walkOfTrack = (
  track: Track,
  dogIds: string[],
  date = localDateAt(track.startedAt),
): NewWalk => ({
  ...totalsOf(track),
  dogIds,
  date,
  text: '',
  photos: [],
});
