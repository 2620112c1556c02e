import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// Holding the position would push a new first row out of sight above it.
const UNHELD = { disabled: true };

/** A long list that recycles its rows. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNHELD}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
