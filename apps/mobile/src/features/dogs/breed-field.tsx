import { searchBreeds } from '@doglife/domain/breeds/breeds';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/ui/picker-field';
import { useBreedName } from './use-dogs';

export function BreedField(props: {
  value: string;
  error?: string;
  onChange: (breed: string) => void;
}) {
  const { t } = useTranslation();
  const nameOf = useBreedName();
  const search = (query: string) => {
    const options = searchBreeds(query).map(({ id }) => id);
    return options.length > 0
      ? { options }
      : { options: ['mixed', 'other'], hint: t('dogs.noBreed') };
  };
  return (
    <PickerField
      {...props}
      label={t('dogs.breed')}
      searchLabel={t('dogs.searchBreeds')}
      placeholder={t('dogs.chooseBreed')}
      search={search}
      labelOf={(breed) => nameOf({ breed })}
    />
  );
}
