import { useState } from 'react';
import { FlatList } from 'react-native';
import { Icon } from './icon';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface PickerProps {
  label: string;
  searchLabel: string;
  value: string;
  /** The options for a query, and what to say about them. */
  search: (query: string) => { options: string[]; hint?: string };
  labelOf: (option: string) => string;
  onChange: (option: string) => void;
}

/** One of many options, which can be searched. */
export function PickerSheet({
  label,
  searchLabel,
  value,
  search,
  labelOf,
  onChange,
  onClose,
}: PickerProps & { onClose: () => void }) {
  const [query, setQuery] = useState('');
  const { options, hint } = search(query);
  const choose = (option: string) => {
    onClose();
    onChange(option);
  };
  return (
    <Sheet tall title={label} onClose={onClose}>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {!!hint && (
        <Text variant="caption" colour="inkSoft">
          {hint}
        </Text>
      )}
      <FlatList
        data={options}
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
  );
}
