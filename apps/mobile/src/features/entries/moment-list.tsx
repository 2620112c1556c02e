import type { Moment } from '@doglife/journal/timeline/timeline';
import { useTranslation } from 'react-i18next';
import { useDogNames, useDogs } from '@/features/dogs/use-dogs';
import { useAuthorOf } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { FAB_CLEARANCE } from '@/ui/button';
import { List, type ListProps } from '@/ui/list';
import { SPACE } from '@/ui/tokens';
import { isBareWalk, MomentCard } from './moment-card';

const keyOf = ({ id }: Moment) => id;
// The list also asks about rows that it does not have.
const typeOf = (moment?: Moment) =>
  moment && (isBareWalk(moment) ? 'bare' : Math.min(moment.photos.length, 4));
const NONE: Moment[] = [];
const PADDING = { paddingHorizontal: SPACE.l, paddingBottom: FAB_CLEARANCE };

interface Props extends Partial<ListProps<Moment>> {
  moments: Moment[] | undefined;
  loadMore?: () => void;
  /** The dog whose timeline it is. */
  dogId?: string;
}

export function MomentList({ moments, loadMore, dogId, ...props }: Props) {
  // Read here, once, since each row would otherwise subscribe to all of these.
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useDogNames();
  const authorOf = useAuthorOf();
  const dogs = useDogs();

  function renderItem({ item }: { item: Moment }) {
    const dog = dogs?.find(({ id }) => id === dogId);
    const day = format.day(item.date);
    const names = namesOf(item.dogIds.filter((id) => id !== dogId));
    const details = [
      isBareWalk(item) ? day : dog && format.age(dog, item.date),
      names && (dog ? t('entries.with', { names }) : names),
      authorOf(item),
    ];
    return <MomentCard moment={item} day={day} details={details.filter(Boolean).join(' · ')} />;
  }
  return (
    <List
      data={moments ?? NONE}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      contentContainerStyle={PADDING}
      onEndReached={loadMore}
      {...props}
    />
  );
}
