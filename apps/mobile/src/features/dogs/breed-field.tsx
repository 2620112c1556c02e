import { searchBreeds } from '@doglife/domain/breeds/breeds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Icon } from '@/ui/icon';
import { SelectField } from '@/ui/select-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Touchable } from '@/ui/touchable';
import { useBreedName } from './use-dogs';

export function BreedField({
  value,
  error,
  onChange,
}: {
  value: string;
  error?: string;
  onChange: (breed: string) => void;
}) {
  const { t } = useTranslation();
  const nameOf = useBreedName();
  const [query, setQuery] = useState<string | null>(null);
  const found = query === null ? [] : searchBreeds(query).map(({ id }) => id);
  const choose = (breed: string) => {
    setQuery(null);
    onChange(breed);
  };
  return (
    <>
      <SelectField
        label={t('dogs.breed')}
        value={value ? nameOf({ breed: value }) : null}
        placeholder={t('dogs.chooseBreed')}
        error={error}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet tall title={t('dogs.breed')} onClose={() => setQuery(null)}>
          <TextField
            label={t('dogs.searchBreeds')}
            hint={found.length === 0 ? t('dogs.noBreed') : undefined}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            enterKeyHint="search"
          />
          <FlatList
            data={found.length > 0 ? found : ['mixed', 'other']}
            keyExtractor={String}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: breed }) => (
              <Touchable
                label={nameOf({ breed })}
                style={{ flexDirection: 'row', alignItems: 'center' }}
                onPress={() => choose(breed)}
              >
                <Text style={{ flex: 1 }}>{nameOf({ breed })}</Text>
                {breed === value && <Icon name="check" colour="accent" />}
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
