import type { Moment } from '@doglife/journal/timeline/timeline';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback } from 'react';
import { View } from 'react-native';
import { WalkLine } from '@/features/walks/walk-figures';
import { FAB_CLEARANCE } from '@/ui/button';
import { SPACE } from '@/ui/tokens';
import { MomentCard } from './moment-card';

const Gap = () => <View style={{ height: SPACE.l }} />;
const keyOf = ({ id }: Moment) => id;
// The list also asks about rows that it does not have.
const typeOf = (moment?: Moment) => moment && `${moment.kind} ${Math.min(moment.photos.length, 4)}`;
const NONE: Moment[] = [];
const PADDING = { paddingHorizontal: SPACE.l, paddingBottom: FAB_CLEARANCE };
// Holding the position would push a new entry out of sight above it.
const UNHELD = { disabled: true };

interface Props extends Partial<FlashListProps<Moment>> {
  moments: Moment[] | undefined;
  loadMore?: () => void;
  dogId?: string;
  ref?: Ref<FlashListRef<Moment>>;
}

export function MomentList({ moments, loadMore, dogId, ...props }: Props) {
  const renderItem = useCallback(
    ({ item }: { item: Moment }) => (
      <MomentCard moment={item} dogId={dogId}>
        {item.kind === 'walk' && <WalkLine walk={item} />}
      </MomentCard>
    ),
    [dogId],
  );
  return (
    <FlashList
      data={moments ?? NONE}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={UNHELD}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      {...props}
    />
  );
}
