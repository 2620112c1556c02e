import { CareFields } from '@doglife/domain/records/care';
import { logCare, readDay, undoCare } from '@doglife/journal/care/care';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivingDogs } from '@/features/dogs/use-dogs';
import { useToday } from '@/i18n/today';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ReminderRow } from './reminder-row';
import { Tally } from './tally';
import { useReminders } from './use-reminders';

const UNDO_MS = 8000;

export const useDay = (dogId: string, date: string) =>
  useJournalQuery(['day', dogId, date], ['care', 'walk'], (db) => readDay(db, dogId, date)).data;

/** Answers "has she been fed and walked?", and logs with one tap. */
export function TodayStrip({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const today = useToday();
  const living = useLivingDogs() ?? [];
  // A sitter's breakfast at home must not mark a client's dog as fed.
  const dogs = living.filter(
    ({ id, householdId, copyOf }) => id === dog.id || (householdId === dog.householdId && !copyOf),
  );
  const day = useDay(dog.id, today);
  // Every dog's, so that none is missed behind a chip.
  const due = useReminders()?.filter(
    ({ dogIds, dueOn, lastDone }) =>
      living.some(({ id }) => dogIds.includes(id)) &&
      ((dueOn && dueOn <= today) || lastDone?.date === today),
  );
  const isForAll = usePreferences(({ caresForAll }) => caresForAll) && dogs.length > 1;
  const [last, setLast] = useState<{ text: string; ids: string[] } | null>(null);
  const [tapped, setTapped] = useState<CareFields['type']>();
  useEffect(() => {
    const timer = last && setTimeout(() => setLast(null), UNDO_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [last]);

  function log(type: CareFields['type']) {
    const cared = isForAll ? dogs : [dog];
    const text = t('care.logged', {
      what: t(`care.${type}`),
      names: cared.map(({ name }) => name).join(', '),
    });
    setTapped(type);
    action.run(
      () =>
        logCare(
          journal,
          type,
          cared.map(({ id }) => id),
        ),
      (ids) => setLast({ text, ids }),
    );
  }
  return (
    <Card role="group" aria-label={t('common.today')} gap="xs" style={{ padding: SPACE.s }}>
      <Row>
        <Touchable
          label={t('care.open')}
          style={{ flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s }}
          onPress={() => router.push(`/dogs/${dog.id}/care`)}
        >
          <Text variant="heading">{t('common.today')}</Text>
          <Icon name="forward" size={18} colour="inkSoft" />
        </Touchable>
        {dogs.length > 1 && (
          <Chip
            role="checkbox"
            label={t('care.allDogs')}
            selected={isForAll}
            onPress={() => usePreferences.setState({ caresForAll: !isForAll })}
          />
        )}
      </Row>
      <Row gap="xs" style={{ alignItems: 'stretch' }}>
        {CareFields.entries.type.options.map((type) => (
          <Tally
            key={type}
            icon={type}
            name={t(`care.${type}`)}
            records={day?.care.filter((care) => care.type === type)}
            isBusy={action.isBusy && type === tapped}
            onPress={() => log(type)}
          />
        ))}
        <Tally
          icon="walk"
          name={t('care.walk')}
          records={day?.walks}
          onPress={() => router.navigate('/walk')}
        />
      </Row>
      <ErrorBanner text={action.error} />
      {last && (
        <Banner
          icon="check"
          text={last.text}
          action={{
            label: t('care.undo'),
            onPress: () =>
              action.run(
                () => undoCare(journal, last.ids),
                () => setLast(null),
              ),
          }}
        />
      )}
      {!!due?.length && (
        <Column style={{ paddingHorizontal: SPACE.s }}>
          {due.map((reminder) => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              isOfOtherDog={!reminder.dogIds.includes(dog.id)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
