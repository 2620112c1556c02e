import { isDescribed } from '@doglife/domain/breeds/breeds';
import {
  BREED_NAME_MAX,
  DOG_NAME_MAX,
  type DogFields,
  impossibleDateOf,
} from '@doglife/domain/records/dog';
import { parseWeightKg } from '@doglife/domain/records/weight';
import { fail } from '@doglife/domain/result';
import { addDog, type Dog, editDog } from '@doglife/journal/dogs/dogs';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '@/features/care/use-weight-format';
import { HouseholdField } from '@/features/household/household-field';
import { PhotoButtons } from '@/features/photos/photos-field';
import { usePhotoPicker } from '@/features/photos/use-photo-picker';
import { WithRecord } from '@/features/shell/with-record';
import { today } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { type Draft, useDraft } from '@/session/use-draft';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { EditorScreen } from '@/ui/editor-screen';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { BreedField } from './breed-field';
import { DeleteDog } from './delete-dog';
import { DogAvatar } from './dog-avatar';
import { MemorialField } from './memorial-field';
import { selectDog } from './use-dogs';

interface Values extends Pick<
  DogFields,
  | 'name'
  | 'breed'
  | 'breedName'
  | 'birthDate'
  | 'neutered'
  | 'photo'
  | 'visibility'
  | 'adoptedOn'
  | 'diedOn'
> {
  sex: DogFields['sex'] | null;
  /** Absent until it is typed in. */
  weight?: string;
  householdId?: string;
  /** The dog as the form first showed it, so that only what was changed here is written. */
  seen: Dog | null;
}

const BLANK: Values = {
  name: '',
  breed: '',
  breedName: '',
  birthDate: null,
  adoptedOn: null,
  diedOn: null,
  sex: null,
  neutered: false,
  photo: null,
  visibility: 'public',
  seen: null,
};

export function NewDogScreen() {
  const draft = useDraft('dog', BLANK);
  return draft && <DogForm draft={draft} />;
}

export function EditDogScreen() {
  return (
    <WithRecord kind="dog" isEditor>
      {(dog) => <EditDog dog={dog} />}
    </WithRecord>
  );
}

function EditDog({ dog }: { dog: Dog }) {
  const draft = useDraft<Values>(`dog ${dog.id}`, { ...dog, seen: dog });
  return draft && <DogForm draft={draft} />;
}

function DogForm({ draft }: { draft: Draft<Values> }) {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const journal = useJournal();
  const action = useAction();
  const { values, change } = draft;
  const picker = usePhotoPicker({ max: 1, taken: 0, onAdd: (photo) => change({ photo }) });
  const { unit, typed } = useWeightFormat();
  const seenKg = values.seen?.weightKg ?? null;
  const { seen, weight = typed(seenKg), sex, ...rest } = values;

  async function save() {
    const problem = impossibleDateOf(values, today());
    if (problem) return fail(problem);
    const weightKg = weight === typed(seenKg) ? seenKg : parseWeightKg(weight, unit);
    // A missing sex is for the schema to refuse, in the form's order.
    const fields = { ...rest, sex: sex as DogFields['sex'], weightKg };
    return seen ? editDog(journal, seen, fields, draft.key) : addDog(journal, fields, draft.key);
  }

  function onSaved(id: string) {
    selectDog(id);
    goBack();
  }

  return (
    <EditorScreen
      title={t(seen ? 'dogs.edit' : 'dogs.add')}
      leaveLabel={first ? t('common.skip') : undefined}
      draft={draft}
      action={action}
      isWaiting={picker.isBusy}
      onSave={() => action.run(save, onSaved)}
    >
      <Column gap="xs" style={{ alignItems: 'center' }}>
        <DogAvatar photo={values.photo} size={120} />
        {values.photo && (
          <Button
            look="plain"
            label={t('dogs.removePhoto')}
            onPress={() => change({ photo: null })}
          />
        )}
      </Column>
      <PhotoButtons picker={picker} />
      {!seen && (
        <HouseholdField
          value={values.householdId}
          onChange={(householdId) => change({ householdId })}
        />
      )}
      <TextField
        label={t('dogs.name')}
        limit={DOG_NAME_MAX}
        error={action.errorOf('name')}
        value={values.name}
        onChangeText={(name) => change({ name })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BreedField
        value={values.breed}
        error={action.errorOf('breed')}
        onChange={(breed) =>
          change({ breed, breedName: isDescribed(breed) ? values.breedName : '' })
        }
      />
      {isDescribed(values.breed) && (
        <TextField
          label={t('dogs.breedName')}
          limit={BREED_NAME_MAX}
          error={action.errorOf('breedName')}
          value={values.breedName}
          onChangeText={(breedName) => change({ breedName })}
        />
      )}
      <Choice
        label={t('dogs.sex')}
        options={['f', 'm'] as const}
        labelOf={(option) => t(`dogs.sex-${option}`)}
        error={action.errorOf('sex')}
        value={sex}
        onChange={(sex) => change({ sex })}
      />
      <Choice
        label={t('dogs.neutered')}
        options={['yes', 'no'] as const}
        labelOf={(option) => t(`dogs.neutered-${option}`)}
        value={values.neutered ? 'yes' : 'no'}
        onChange={(option) => change({ neutered: option === 'yes' })}
      />
      <DateField
        optional
        label={t('dogs.birthDate')}
        error={action.errorOf('birthDate')}
        value={values.birthDate}
        onChange={(birthDate) => change({ birthDate })}
      />
      <DateField
        optional
        label={t('story.adoptedOn')}
        error={action.errorOf('adoptedOn')}
        value={values.adoptedOn}
        onChange={(adoptedOn) => change({ adoptedOn })}
      />
      <TextField
        label={t('dogs.weight', { unit })}
        inputMode="decimal"
        error={action.errorOf('weightKg')}
        value={weight}
        onChangeText={(weight) => change({ weight })}
      />
      <Choice
        label={t('dogs.visibility')}
        options={['public', 'friends', 'private'] as const}
        labelOf={(option) => t(`dogs.visibility-${option}`)}
        hint={t(`dogs.hint-${values.visibility}`)}
        value={values.visibility}
        onChange={(visibility) => change({ visibility })}
      />
      {seen && (
        <MemorialField
          name={seen.name}
          value={values.diedOn}
          error={action.errorOf('diedOn')}
          onChange={(diedOn) => change({ diedOn })}
        />
      )}
      {seen && <DeleteDog dog={seen} onDeleted={() => void draft.discard().finally(goBack)} />}
    </EditorScreen>
  );
}
