import { localTimeAt } from '@doglife/domain/local-date';
import { fail } from '@doglife/domain/result';
import { parseTypedWalk } from '@doglife/domain/walks/by-hand';
import { addWalk, deleteWalk, editWalk } from '@doglife/journal/walks/walks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { useDogs } from '@/features/dogs/use-dogs';
import { StoryFields } from '@/features/entries/story-fields';
import { useDraftPicker } from '@/features/photos/use-photo-picker';
import { DeleteButton } from '@/features/shell/delete-button';
import { today } from '@/i18n/today';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { type Draft, useDraft } from '@/session/use-draft';
import { DateField } from '@/ui/date-field';
import { EditorScreen } from '@/ui/editor-screen';
import { goBack } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useWalkDogIds } from './start-card';
import { typedWalkOf, useWalkValues, type WalkValues } from './walk-values';
import { type OutingProps, WithOuting } from './with-outing';

export const NewWalkScreen = () => (useDogs() ? <NewWalk /> : null);
export const EditWalkScreen = () => <WithOuting screen={EditWalk} isEditor />;

function NewWalk() {
  const [now] = useState(Date.now);
  const unit = usePreferences((preferences) => preferences.distanceUnit);
  const blank = {
    date: today(),
    time: localTimeAt(now),
    minutes: '',
    distance: '',
    text: '',
    photos: [],
    seen: null,
  };
  const draft = useDraft<WalkValues>('walk new', { ...blank, unit, dogIds: useWalkDogIds() });
  return draft && <WalkForm draft={draft} />;
}

function EditWalk(props: OutingProps) {
  const draft = useDraft(`walk ${props.walk.id}`, useWalkValues(props));
  return draft && <WalkForm draft={draft} hasRoute={!!props.outing.lines.length} />;
}

/** With a route, the figures come from it and change by trimming. */
function WalkForm({ draft, hasRoute }: { draft: Draft<WalkValues>; hasRoute?: boolean }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const picker = useDraftPicker(draft);
  const { values, change } = draft;
  const { seen, dogIds, text, photos, date, time, minutes, distance, unit } = values;

  async function save() {
    const story = { dogIds, text, photos };
    // Figures that were not retyped keep their exact seconds and metres.
    const shown = seen && typedWalkOf(seen, unit);
    const isMoved = date !== shown?.date || time !== shown.time;
    const isRetimed = minutes !== shown?.minutes;
    const isRemeasured = distance !== shown?.distance;
    if (seen && !isMoved && !isRetimed && !isRemeasured)
      return editWalk(journal, seen, story, draft.key);
    const typed = parseTypedWalk(values);
    if (!typed.ok) return typed;
    if (date > today()) return fail({ code: 'future-date', field: 'date' });
    if (!seen) return addWalk(journal, { ...story, ...typed.value, sniffSeconds: 0 }, draft.key);
    const { at, endedAt, activeSeconds, distanceM } = typed.value;
    const figures = {
      ...((isMoved || isRetimed) && { date, at, endedAt }),
      ...(isRetimed && { activeSeconds, sniffSeconds: 0 }),
      ...(isRemeasured && { distanceM }),
    };
    return editWalk(journal, seen, { ...story, ...figures }, draft.key);
  }

  const leave = (id: string) => (seen && id !== seen.id ? router.dismissTo('/walk') : goBack());
  return (
    <EditorScreen
      title={t(seen ? 'walks.edit' : 'walks.addTitle')}
      draft={draft}
      action={action}
      isWaiting={picker.isBusy}
      onSave={() => action.run(save, leave)}
    >
      <DogPicker
        dogIds={dogIds}
        error={action.errorOf('dogIds')}
        onChange={(dogIds) => change({ dogIds })}
      />
      {!hasRoute && (
        <>
          <TextField
            label={t('walks.duration')}
            inputMode="decimal"
            error={action.errorOf('activeSeconds')}
            value={minutes}
            onChangeText={(minutes) => change({ minutes })}
          />
          <TextField
            label={t('walks.distanceIn', { unit })}
            inputMode="decimal"
            error={action.errorOf('distanceM')}
            value={distance}
            onChangeText={(distance) => change({ distance })}
          />
          <DateField
            label={t('entries.date')}
            error={action.errorOf('date')}
            value={date}
            onChange={(date) => change({ date: date ?? '' })}
          />
          <DateField
            mode="time"
            label={t('walks.startTime')}
            error={action.errorOf('at')}
            value={time}
            onChange={(time) => change({ time: time ?? '' })}
          />
        </>
      )}
      <StoryFields
        draft={draft}
        picker={picker}
        label={t('walks.note')}
        error={action.errorOf('text')}
      />
      {seen && (
        <DeleteButton
          label={t('walks.delete')}
          title={t('walks.deleteTitle')}
          message={t('walks.deleteMessage')}
          remove={() => deleteWalk(journal, seen.outingId)}
          onDeleted={() => void draft.discard().finally(() => router.dismissTo('/walk'))}
        />
      )}
    </EditorScreen>
  );
}
