import { addDays, firstOfMonth } from '@doglife/domain/local-date';
import type { Dog } from '@doglife/journal/dogs/dogs';
import {
  FOOTPRINT_TOPICS,
  type FootprintDay,
  listFootprints,
} from '@doglife/journal/footprints/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openMoment } from '@/features/entries/open-moment';
import { WithRecord } from '@/features/shell/with-record';
import { useWalkFormat } from '@/features/walks/use-walk-format';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { useJournalQuery } from '@/session/queries';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { MonthGrid } from './month-grid';

export function FootprintsScreen() {
  return <WithRecord kind="dog">{(dog) => <Footprints dog={dog} />}</WithRecord>;
}

function Footprints({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first, setFirst] = useState(firstOfMonth(today()));
  const dates = Array.from({ length: 31 }, (_, index) => addDays(first, index)).filter(
    (date) => firstOfMonth(date) === first,
  );
  const { data } = useJournalQuery(
    ['footprint-month', dog.id, first],
    FOOTPRINT_TOPICS,
    (journal) => listFootprints(journal, dog.id, dates),
  );
  const days = data ?? dates.map((date) => ({ date, amount: 0, earned: [] }));
  const earned = days.flatMap((day) => day.earned).reverse();
  return (
    <Screen title={t('walks.footprintsOf', { name: dog.name })}>
      <Card gap="xs" style={{ padding: SPACE.s }}>
        <Row>
          <IconButton
            icon="back"
            label={t('walks.previousMonth')}
            onPress={() => setFirst(firstOfMonth(addDays(first, -1)))}
          />
          <Text variant="heading" centred style={{ flex: 1 }}>
            {format.month(first)}
          </Text>
          <IconButton
            icon="forward"
            label={t('walks.nextMonth')}
            disabled={first >= firstOfMonth(today())}
            onPress={() => setFirst(firstOfMonth(addDays(first, 31)))}
          />
        </Row>
        <MonthGrid first={first} days={days} />
      </Card>
      <Column>
        {data && earned.length === 0 && <Text centred>{t('walks.noFootprints')}</Text>}
        {earned.map((each) => (
          <EarnedRow key={each.source.id} {...each} />
        ))}
      </Column>
      <Text variant="caption" colour="inkSoft">
        {t('walks.rules')}
      </Text>
    </Screen>
  );
}

function EarnedRow({ source, amount }: FootprintDay['earned'][number]) {
  const { t } = useTranslation();
  const { totals } = useWalkFormat();
  const details = [
    useFormat().day(source.date),
    source.syncState === 'local' && t('walks.onlyHere'),
  ];
  return (
    <ListRow
      title={t(`walks.source-${source.kind}`, {
        totals: source.kind === 'walk' ? totals(source) : '',
      })}
      detail={details.filter(Boolean).join(' · ')}
      leading={<Text variant="title" colour="accent">{`+${amount}`}</Text>}
      onPress={source.kind === 'friendship' ? undefined : () => openMoment(source)}
    />
  );
}
