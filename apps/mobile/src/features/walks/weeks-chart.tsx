import { listWeeks, WEEKS } from '@doglife/journal/walks/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/i18n/today';
import { useJournalQuery } from '@/session/queries';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useWalkFormat } from './use-walk-format';

const BAR_HEIGHT = 72;

/** The distance of the last weeks. A tap on one shows its totals. */
export function WeeksChart() {
  const { t } = useTranslation();
  const { accent, line } = useColours();
  const { shortDate } = useFormat();
  const { totals } = useWalkFormat();
  const [shownIndex, setShownIndex] = useState(WEEKS - 1);
  const day = useToday();
  const { data: weeks = [] } = useJournalQuery(['weeks', day], ['walk'], (journal) =>
    listWeeks(journal, day, WEEKS),
  );
  const shown = weeks[shownIndex];
  const longest = Math.max(1, ...weeks.map(({ distanceM }) => distanceM));
  const nameOf = (index: number) =>
    index === WEEKS - 1
      ? t('walks.thisWeek')
      : t('walks.weekOf', { date: shortDate(weeks[index]?.week ?? day) });
  return (
    <Card padded gap="m">
      <Column>
        <Text
          variant="small"
          colour="inkSoft"
        >{`${nameOf(shownIndex)} · ${t('dogs.walks', { count: shown?.count ?? 0 })}`}</Text>
        <Text variant="title">{shown ? totals(shown) : ' '}</Text>
      </Column>
      <Row gap="xs" style={{ height: BAR_HEIGHT + 24, alignItems: 'stretch' }}>
        {weeks.map((week, index) => (
          <Touchable
            key={week.week}
            label={`${nameOf(index)}: ${totals(week)}`}
            style={{ flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: 4 }}
            onPress={() => setShownIndex(index)}
          >
            <View
              style={{
                height: Math.max(4, (BAR_HEIGHT * week.distanceM) / longest),
                marginHorizontal: 6,
                borderRadius: 6,
                backgroundColor: index === shownIndex ? accent : line,
              }}
            />
            <Text
              variant="small"
              colour="inkSoft"
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={{ fontSize: 11 }}
            >
              {shortDate(week.week)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}
