import type { Dog } from '@doglife/journal/dogs/dogs';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import { Labelled } from '@/ui/field';
import { Row } from '@/ui/layout';
import { DogAvatar } from './dog-avatar';
import { selectDog, useDogs } from './use-dogs';

function DogChip({
  dog,
  ...props
}: {
  dog: Dog;
  selected: boolean;
  role: 'radio' | 'checkbox';
  onPress: () => void;
}) {
  const { t } = useTranslation();
  // Whoever joins a household again has both the dog and their own copy of her.
  const isTwin = useDogs()?.some(({ id }) => id === dog.copyOf);
  const label = isTwin ? t('household.ownCopy', { name: dog.name }) : dog.name;
  return <Chip label={label} leading={<DogAvatar photo={dog.photo} size={32} />} {...props} />;
}

/** Chooses the dog that Home shows. */
export function DogSwitcher({ dogs, shown, wrap }: { dogs: Dog[]; shown: Dog; wrap?: boolean }) {
  const { t } = useTranslation();
  return (
    <Row
      wrap={wrap}
      role="radiogroup"
      aria-label={t('dogs.dogs')}
      style={{ justifyContent: 'center' }}
    >
      {dogs.map((dog) => (
        <DogChip
          key={dog.id}
          role="radio"
          dog={dog}
          selected={dog.id === shown.id}
          onPress={() => selectDog(dog.id)}
        />
      ))}
    </Row>
  );
}

interface Props {
  label?: string;
  dogIds: string[];
  error?: string;
  /** Leaves out dogs who have died. */
  livingOnly?: boolean;
  onChange: (dogIds: string[]) => void;
}

/** One or more of the owner's dogs. */
export function DogPicker({ label, dogIds, error, livingOnly, onChange }: Props) {
  const { t } = useTranslation();
  const dogs = useDogs()?.filter(({ diedOn }) => !livingOnly || !diedOn) ?? [];
  const toggle = (dogId: string) =>
    onChange(dogs.flatMap(({ id }) => (dogIds.includes(id) !== (id === dogId) ? id : [])));
  return (
    <Labelled label={label ?? t('dogs.dogs')} error={error}>
      <Row wrap>
        {dogs.map((dog) => (
          <DogChip
            key={dog.id}
            role="checkbox"
            dog={dog}
            selected={dogIds.includes(dog.id)}
            onPress={() => toggle(dog.id)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
