import { localDateAt } from '@doglife/domain/local-date';
import type { DogFields } from '@doglife/domain/records/dog';
import { listKeptHouseholds } from '../account';
import { createWeight } from '../care/weights';
import type { Journal, Writer } from '../journal';
import { getRecord, type JournalRecord, selectRecords } from '../records/read';
import { createRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';
import { dropDraft } from '../store/drafts';
import { listAlbum } from '../timeline/timeline';

export type Dog = JournalRecord<'dog'>;
export type NewDog = Pick<DogFields, 'name' | 'breed' | 'sex'> &
  Partial<DogFields & { householdId: string }>;

/**
 * Every household's dogs, in the order in which they were added. A private copy comes without the
 * keeper's portrait, so until it is given one it shows the newest photo of its album.
 */
export async function listDogs(db: Reader): Promise<Dog[]> {
  const dogs = await selectRecords<'dog'>(
    db,
    `records r WHERE kind = 'dog' ORDER BY fields ->> 'createdAt', fields ->> 'copyOf' NOT NULL, id`,
  );
  for (const copy of dogs.filter(({ copyOf, photo }) => copyOf && !photo))
    copy.photo = (await listAlbum(db, copy.id, null, 1)).moments[0]?.photos[0] ?? null;
  return dogs;
}

export function addDog(
  journal: Journal,
  { householdId, ...dog }: NewDog,
  draftKey?: string,
): Promise<Saved> {
  return journal.write(async (tx) => {
    const fields: DogFields = {
      breedName: '',
      birthDate: null,
      neutered: false,
      weightKg: null,
      photo: null,
      visibility: 'public',
      adoptedOn: null,
      diedOn: null,
      copyOf: null,
      createdAt: tx.now(),
      ...dog,
    };
    const kept = await listKeptHouseholds(tx);
    const home = kept.find(({ id }) => id === householdId) ?? kept[0];
    const saved = await createRecord(tx, 'dog', fields, { householdId: home?.id });
    if (saved.ok) await finishSaving(tx, saved.value, fields.weightKg, draftKey);
    return saved;
  });
}

/** `seen` is the dog as the form first showed it. */
export function editDog(
  journal: Journal,
  seen: Dog,
  wanted: Partial<DogFields>,
  draftKey?: string,
): Promise<Saved> {
  return journal.write(async (tx) => {
    // The photo that a copy shows may be a private entry's, which an edit must not name.
    const stored = (await getRecord(tx, 'dog', seen.id))?.photo ?? null;
    const { photo = seen.photo } = wanted;
    const saved = await editRecord<'dog'>(
      tx,
      { ...seen, photo: stored },
      { ...wanted, photo: photo?.id === seen.photo?.id ? stored : photo },
    );
    const newWeightKg = wanted.weightKg === seen.weightKg ? null : wanted.weightKg;
    if (saved.ok) await finishSaving(tx, seen.id, newWeightKg, draftKey);
    return saved;
  });
}

/** A weight typed into the profile is today's weighing. */
async function finishSaving(
  tx: Writer,
  dogId: string,
  weightKg?: number | null,
  draftKey?: string,
) {
  if (weightKg) await createWeight(tx, dogId, localDateAt(tx.now()), weightKg);
  await dropDraft(tx, draftKey);
}
