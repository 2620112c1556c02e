import { isBlank } from '@doglife/domain/text';
import { listMonths, searchMoments } from '@doglife/journal/timeline/search';
import { MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentList } from '@/features/entries/moment-list';
import { useFormat } from '@/i18n/format';
import { useJournalQuery, useMoments } from '@/session/queries';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Search, and while nothing is typed a calendar of the dog's months. */
export function FindScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  return (
    <Screen
      hasList
      title={t('story.find')}
      notice={
        <Column style={{ paddingBottom: SPACE.s }}>
          <SearchField label={t('story.search')} value={typed} onChange={setTyped} />
        </Column>
      }
    >
      {isBlank(query) ? <Calendar /> : <Results query={query} />}
    </Screen>
  );
}

function Results({ query }: { query: string }) {
  const { t } = useTranslation();
  const page = useMoments(['search', query], MOMENT_TOPICS, (db, before) =>
    searchMoments(db, query, before),
  );
  return (
    <MomentList
      {...page}
      ListEmptyComponent={
        page.moments && (
          <EmptyState
            drawing="trail"
            title={t('story.noMatchTitle')}
            message={t('story.noMatchMessage')}
          />
        )
      }
    />
  );
}

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

function Calendar() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const styles = useStyles();
  const format = useFormat();
  const { data: months } = useJournalQuery(['months', id], MOMENT_TOPICS, (db) =>
    listMonths(db, id),
  );
  return (
    <List
      data={[...new Set(months?.map((month) => month.slice(0, 4)))]}
      extraData={months}
      keyExtractor={String}
      contentContainerStyle={{ paddingHorizontal: SPACE.l }}
      ListEmptyComponent={
        months && (
          <EmptyState
            drawing="photos"
            title={t('story.noMonthsTitle')}
            message={t('story.noMonthsMessage')}
          />
        )
      }
      renderItem={({ item: year }) => (
        <Column gap="s" style={{ paddingVertical: SPACE.m }}>
          <Text variant="title" role="heading">
            {year}
          </Text>
          <Row wrap gap="xs">
            {MONTHS.map((number) => `${year}-${number}`).map((month, index) => {
              const isFilled = !!months?.includes(month);
              return (
                <Touchable
                  key={index}
                  label={format.month(`${month}-01`)}
                  disabled={!isFilled}
                  style={[styles.month, isFilled && styles.filled]}
                  onPress={() => router.push(`/dogs/${id}/month?month=${month}`)}
                >
                  <Text variant="label" colour={isFilled ? 'accent' : 'inkSoft'}>
                    {format.monthName(`${month}-01`)}
                  </Text>
                </Touchable>
              );
            })}
          </Row>
        </Column>
      )}
    />
  );
}

const useStyles = makeStyles(({ accentWash }) => ({
  month: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  filled: { backgroundColor: accentWash },
}));
