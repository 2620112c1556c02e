import { addDays } from '@doglife/domain/local-date';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openMoment } from '@/features/entries/open-moment';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { useWalkFormat } from '@/features/walks/use-walk-format';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/i18n/today';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Correction } from './correction';
import { useDay } from './today-strip';

/** What was done on a day, and by whom. */
export function DayLog({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isMine = useIsMine();
  const authorOf = useAuthorOf();
  const { totals } = useWalkFormat();
  // Until another day is chosen, it follows today over midnight.
  const [chosen, setDate] = useState(dog.diedOn);
  const date = chosen ?? today;
  const [openId, setOpenId] = useState<string | null>(null);
  const day = useDay(dog.id, date);
  const records = day && [...day.care, ...day.walks].sort((a, b) => a.at - b.at);
  return (
    <Card style={{ padding: SPACE.s }}>
      <Row>
        <IconButton
          icon="back"
          label={t('care.previousDay')}
          onPress={() => setDate(addDays(date, -1))}
        />
        <Text variant="heading" role="heading" centred style={{ flex: 1 }}>
          {format.day(date)}
        </Text>
        <IconButton
          icon="forward"
          label={t('care.nextDay')}
          disabled={date >= today}
          onPress={() => setDate(addDays(date, 1))}
        />
      </Row>
      <Column style={{ padding: SPACE.s }}>
        {records?.length === 0 && (
          <Text colour="inkSoft" centred>
            {t('care.nothing')}
          </Text>
        )}
        {records?.map((record) => {
          const detail = [format.time(record.at), authorOf(record)].filter(Boolean).join(' · ');
          if (record.kind === 'walk')
            return (
              <ListRow
                key={record.id}
                title={totals(record)}
                detail={detail}
                leading={<Icon name="walk" colour="accent" />}
                onPress={() => openMoment(record)}
              />
            );
          return (
            <Column key={record.id}>
              <ListRow
                title={t(`care.${record.type}`)}
                detail={detail}
                leading={<Icon name={record.type} colour="accent" />}
                onPress={
                  isMine(record)
                    ? () => setOpenId(openId === record.id ? null : record.id)
                    : undefined
                }
              />
              {openId === record.id && <Correction care={record} onDone={() => setOpenId(null)} />}
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}
