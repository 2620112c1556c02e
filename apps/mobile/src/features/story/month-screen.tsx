import { isLocalDate } from '@doglife/domain/local-date';
import { endOfMonth } from '@doglife/journal/timeline/search';
import { listTimeline, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { useLocalSearchParams } from 'expo-router';
import { MomentList } from '@/features/entries/moment-list';
import { GoneScreen } from '@/features/shell/dead-ends';
import { useFormat } from '@/i18n/format';
import { useMoments } from '@/session/queries';
import { Screen } from '@/ui/screen';

/** A dog's timeline, from the end of a month back. */
export function MonthScreen() {
  const format = useFormat();
  const { id, month } = useLocalSearchParams<{ id: string; month: string }>();
  const page = useMoments(['month', id, month], MOMENT_TOPICS, (db, before) =>
    listTimeline(db, id, before ?? endOfMonth(month)),
  );
  if (!isLocalDate(`${month}-01`)) return <GoneScreen />;
  return (
    <Screen hasList title={format.month(`${month}-01`)}>
      {page.moments && <MomentList {...page} dogId={id} />}
    </Screen>
  );
}
