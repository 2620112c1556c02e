import type { DogFields } from '@doglife/domain/records/dog';
import { listKeptHouseholds } from '../account';
import type { Journal } from '../journal';
import { type JournalRecord, selectRecords } from '../records/read';
import { createRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';
import { dropDraft } from '../store/drafts';

export type Dog = JournalRecord<'dog'>;
export type NewDog = Pick<DogFields, 'name' | 'breed' | 'sex'> &
  Partial<DogFields & { householdId: string }>;

/** Every household's dogs, in the order in which they were added. */
export function listDogs(db: Reader): Promise<Dog[]> {
  return selectRecords<'dog'>(
    db,
    `records r WHERE kind = 'dog' ORDER BY fields ->> 'createdAt', id`,
  );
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
    if (saved.ok) await dropDraft(tx, draftKey);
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
    const saved = await editRecord<'dog'>(tx, seen, wanted);
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}
