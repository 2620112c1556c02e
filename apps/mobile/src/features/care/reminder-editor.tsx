import { REMINDER_TITLE_MAX, RepeatUnit } from '@doglife/domain/records/reminder';
import { parseTypedNumber } from '@doglife/domain/typed-number';
import { deleteOwn, saveReminder } from '@doglife/journal/care/reminders';
import type { JournalRecord } from '@doglife/journal/records/read';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { DeleteButton } from '@/features/shell/delete-button';
import { WithRecord } from '@/features/shell/with-record';
import { today } from '@/i18n/today';
import { askForNotifications } from '@/platform/notifications';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { useDraft } from '@/session/use-draft';
import { Choice } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { EditorScreen } from '@/ui/editor-screen';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

const REPEATS = ['once', ...RepeatUnit.options] as const;

export const NewReminderScreen = () => <ReminderForm reminder={null} />;

export const EditReminderScreen = () => (
  <WithRecord kind="reminder" isEditor>
    {(reminder) => <ReminderForm reminder={reminder} />}
  </WithRecord>
);

function ReminderForm({ reminder }: { reminder: JournalRecord<'reminder'> | null }) {
  const { t } = useTranslation();
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  const journal = useJournal();
  const action = useAction();
  const repeat: (typeof REPEATS)[number] = reminder?.every?.unit ?? 'once';
  const draft = useDraft(`reminder ${reminder?.id ?? 'new'}`, {
    seen: reminder,
    title: reminder?.title ?? '',
    dogIds: reminder?.dogIds ?? (dogId ? [dogId] : []),
    date: reminder?.date ?? today(),
    unit: repeat,
    count: String(reminder?.every?.count ?? 1),
  });
  if (!draft) return null;
  const {
    change,
    values: { seen, unit, count, ...fields },
  } = draft;
  const every = unit === 'once' ? null : { unit, count: parseTypedNumber(count) ?? NaN };

  function onSaved() {
    askForNotifications().catch(console.warn);
    goBack();
  }
  return (
    <EditorScreen
      title={t(seen ? 'care.editReminder' : 'care.addReminder')}
      draft={draft}
      action={action}
      onSave={() =>
        action.run(() => saveReminder(journal, seen, { ...fields, every }, draft.key), onSaved)
      }
    >
      <TextField
        label={t('care.what')}
        placeholder={t('care.whatExample')}
        limit={REMINDER_TITLE_MAX}
        error={action.errorOf('title')}
        value={fields.title}
        onChangeText={(title) => change({ title })}
      />
      <DogPicker
        livingOnly
        dogIds={fields.dogIds}
        error={action.errorOf('dogIds')}
        onChange={(dogIds) => change({ dogIds })}
      />
      <DateField
        ahead
        label={t('care.firstDue')}
        error={action.errorOf('date')}
        value={fields.date}
        onChange={(date) => change({ date: date ?? '' })}
      />
      <Choice
        label={t('care.repeat')}
        options={REPEATS}
        labelOf={(option) => t(`care.repeat-${option}`)}
        value={unit}
        onChange={(unit) => change({ unit })}
      />
      {every && (
        <TextField
          label={t(`care.every-${every.unit}`)}
          inputMode="numeric"
          error={action.errorOf('every.count')}
          value={count}
          onChangeText={(count) => change({ count })}
        />
      )}
      <Text variant="caption" colour="inkSoft">
        {t('care.reminderHint')}
      </Text>
      {seen && (
        <DeleteButton
          label={t('care.deleteReminder')}
          title={t('care.deleteReminder')}
          message={t('care.deleteReminderMessage')}
          remove={() => deleteOwn(journal, seen)}
          onDeleted={() => void draft.discard().finally(goBack)}
        />
      )}
    </EditorScreen>
  );
}
