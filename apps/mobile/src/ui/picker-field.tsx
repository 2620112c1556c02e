import { useState } from 'react';
import { FlatList } from 'react-native';
import { Icon } from './icon';
import { SelectField } from './select-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { Touchable } from './touchable';

interface Props {
  label: string;
  searchLabel: string;
  placeholder: string;
  value: string;
  error?: string;
  /** The options for a query, and what to say about them. */
  search: (query: string) => { options: string[]; hint?: string };
  labelOf: (option: string) => string;
  onChange: (option: string) => void;
}

/** One of many options, chosen in a sheet that can be searched. */
export function PickerField({
  label,
  searchLabel,
  placeholder,
  value,
  error,
  search,
  labelOf,
  onChange,
}: Props) {
  const [query, setQuery] = useState<string | null>(null);
  const found = query === null ? null : search(query);
  const choose = (option: string) => {
    setQuery(null);
    onChange(option);
  };
  return (
    <>
      <SelectField
        label={label}
        value={value ? labelOf(value) : null}
        placeholder={placeholder}
        error={error}
        onPress={() => setQuery('')}
      />
      {found && (
        <Sheet tall title={label} onClose={() => setQuery(null)}>
          <TextField
            label={searchLabel}
            hint={found.hint}
            value={query ?? ''}
            onChangeText={setQuery}
            autoCorrect={false}
            enterKeyHint="search"
          />
          <FlatList
            data={found.options}
            keyExtractor={String}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => (
              <Touchable
                label={labelOf(item)}
                style={{ flexDirection: 'row', alignItems: 'center' }}
                onPress={() => choose(item)}
              >
                <Text style={{ flex: 1 }}>{labelOf(item)}</Text>
                {item === value && <Icon name="check" colour="accent" />}
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
