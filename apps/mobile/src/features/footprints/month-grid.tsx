import { addDays, dateParts, daysBetween } from '@doglife/domain/local-date';
import { weekOf } from '@doglife/domain/walks/rules';
import type { FootprintDay } from '@doglife/journal/footprints/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/layout';
import { Paw } from '@/ui/paw';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';

/** A month from Monday to Sunday, with a paw print on each day that earned some. */
export function MonthGrid({ first, days }: { first: string; days: FootprintDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const monday = weekOf(first);
  return (
    <View style={styles.grid}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text key={index} aria-hidden variant="small" colour="inkSoft" centred style={styles.cell}>
          {format.weekday(addDays(monday, index))}
        </Text>
      ))}
      <View style={{ width: `${daysBetween(monday, first) * 14.28}%` }} />
      {days.map(({ date, amount }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${format.date(date)}, ${t('dogs.footprints', { count: amount })}`}
          style={styles.cell}
        >
          <View style={[styles.day, amount > 0 && styles.earned]}>
            <Text variant="small" colour="inkSoft" maxFontSizeMultiplier={1.2}>
              {dateParts(date).day}
            </Text>
            {amount > 0 && (
              <Row style={{ gap: 1 }}>
                <Paw size={14} />
                <Text variant="small" colour="accent" maxFontSizeMultiplier={1.2}>
                  {amount}
                </Text>
              </Row>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ accentWash }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', padding: 2 },
  day: { height: 46, alignItems: 'center', paddingTop: 4, borderRadius: 12 },
  earned: { backgroundColor: accentWash },
}));
