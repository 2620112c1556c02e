import type { Dog } from '@doglife/journal/dogs/dogs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WithRecord } from '@/features/shell/with-record';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { DayLog } from './day-log';
import { ReminderRow } from './reminder-row';
import { useReminders } from './use-reminders';
import { Weights } from './weights';

export function CareScreen() {
  return <WithRecord kind="dog">{(dog) => <Care dog={dog} />}</WithRecord>;
}

function Care({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const reminders = useReminders()?.filter(({ dogIds }) => dogIds.includes(dog.id));
  return (
    <Screen title={t('care.title', { name: dog.name })}>
      <DayLog dog={dog} />
      {!dog.diedOn && (
        <Section
          title={t('care.reminders')}
          message={reminders?.length === 0 ? t('care.noReminders') : undefined}
        >
          {reminders?.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} editable />
          ))}
          <Button
            look="secondary"
            icon="add"
            label={t('care.addReminder')}
            onPress={() => router.push(`/reminders/new?dogId=${dog.id}`)}
          />
        </Section>
      )}
      <Weights dog={dog} />
    </Screen>
  );
}
