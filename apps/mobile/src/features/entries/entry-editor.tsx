import type { EntryFields } from '@doglife/domain/records/entry';
import { fail } from '@doglife/domain/result';
import { EntryVisibility } from '@doglife/domain/visibility';
import { addEntry, deleteEntry, editEntry, type Entry } from '@doglife/journal/entries/entries';
import { discardFailedWrite } from '@doglife/journal/sync/failed-writes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { selectDog, useDogs, useSelectedDog } from '@/features/dogs/use-dogs';
import { useDraftPicker } from '@/features/photos/use-photo-picker';
import { DeleteButton } from '@/features/shell/delete-button';
import { WithRecord } from '@/features/shell/with-record';
import { useFailedWrites } from '@/features/sync/sync-notices';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useRecord } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { type Draft, useDraft } from '@/session/use-draft';
import { Choice } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { EditorScreen } from '@/ui/editor-screen';
import { Banner } from '@/ui/notice';
import { goBack } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { StoryFields } from './story-fields';

interface Values extends Pick<EntryFields, 'dogIds' | 'date' | 'text' | 'photos' | 'visibility'> {
  /** The entry as the editor first showed it, so that only what was changed here is written. */
  seen: Entry | null;
}

/** With `unsent`, it starts from a failed write, which saving then replaces. */
export function NewEntryScreen() {
  const { unsent: unsentId } = useLocalSearchParams<{ unsent?: string }>();
  const dogs = useDogs();
  const dog = useSelectedDog();
  const writes = useFailedWrites();
  if (!dogs || !writes) return null;
  const unsent = writes.find(({ recordId }) => recordId === unsentId);
  const initial: Values = {
    dogIds: dog ? [dog.id] : [],
    date: unsent?.date ?? today(),
    text: unsent?.text ?? '',
    photos: unsent?.photos ?? [],
    // Who was meant to see a failed write is no longer known.
    visibility: unsent ? 'private' : 'friends',
    seen: null,
  };
  return (
    <EntryEditor draftKey={`entry ${unsentId ?? 'new'}`} initial={initial} unsentId={unsentId} />
  );
}

export function EditEntryScreen() {
  return (
    <WithRecord kind="entry" isEditor>
      {(entry) => (
        <EntryEditor draftKey={`entry ${entry.id}`} initial={{ ...entry, seen: entry }} />
      )}
    </WithRecord>
  );
}

function EntryEditor({
  draftKey,
  initial,
  unsentId,
}: {
  draftKey: string;
  initial: Values;
  unsentId?: string;
}) {
  const draft = useDraft(draftKey, initial);
  return draft && <EntryForm draft={draft} unsentId={unsentId} />;
}

function EntryForm({ draft, unsentId }: { draft: Draft<Values>; unsentId?: string }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const picker = useDraftPicker(draft);
  const { takenOn } = picker;
  const format = useFormat();
  const { knowsPrivate, dogId } = usePreferences();
  const [isAsking, setAsking] = useState(false);
  const { values, change } = draft;
  const { seen, dogIds, date, text, photos, visibility } = values;
  const isGone = useRecord('entry', seen?.id ?? '').data === null && !!seen && !action.isBusy;

  async function write() {
    if (date > today() && date !== seen?.date) return fail({ code: 'future-date', field: 'date' });
    const fields = { dogIds, date, text, photos, visibility };
    const saved = await (seen && !isGone
      ? editEntry(journal, seen, fields, draft.key)
      : addEntry(journal, fields, draft.key));
    if (saved.ok && unsentId) await discardFailedWrite(journal, unsentId);
    return saved;
  }

  function save() {
    action.run(write, (id) => {
      if (visibility === 'private') usePreferences.setState({ knowsPrivate: true });
      if (dogIds[0] && !dogIds.includes(dogId ?? '')) selectDog(dogIds[0]);
      // Under a new id, the screen that this editor was opened from has nothing left to show.
      if (seen && id !== seen.id) router.dismissTo('/');
      else goBack();
    });
  }

  const isWithdrawn =
    visibility === 'private' && !!seen && seen.visibility !== 'private' && !isGone;
  const warnings = [
    isWithdrawn && t('entries.withdrawMessage'),
    visibility === 'private' && !knowsPrivate && t('entries.privateMessage'),
  ].filter(Boolean);
  return (
    <EditorScreen
      title={t(seen ? 'entries.edit' : 'entries.new')}
      draft={draft}
      action={action}
      isWaiting={picker.isBusy}
      onSave={warnings.length > 0 ? () => setAsking(true) : save}
    >
      {isGone && <Banner icon="alert" text={`${t('problems.gone')} ${t('entries.saveAsNew')}`} />}
      <StoryFields
        draft={draft}
        picker={picker}
        label={t('entries.text')}
        error={action.errorOf('text')}
      />
      <DogPicker
        dogIds={dogIds}
        error={action.errorOf('dogIds')}
        onChange={(dogIds) => change({ dogIds })}
      />
      <DateField
        label={t('entries.date')}
        error={action.errorOf('date')}
        value={date}
        onChange={(date) => change({ date: date ?? '' })}
      />
      {!!takenOn && takenOn !== date && takenOn <= today() && (
        <Banner
          icon="calendar"
          text={t('story.takenOn', { date: format.date(takenOn) })}
          action={{ label: t('story.useDate'), onPress: () => change({ date: takenOn }) }}
        />
      )}
      <Choice
        label={t('entries.visibility')}
        options={EntryVisibility.options}
        labelOf={(option) => t(`entries.visibility-${option}`)}
        hint={t(`entries.hint-${visibility}`)}
        value={visibility}
        onChange={(visibility) => change({ visibility })}
      />
      {seen && (
        <DeleteButton
          label={t('entries.delete')}
          title={t('entries.deleteTitle')}
          message={t('entries.deleteMessage')}
          remove={() => deleteEntry(journal, seen.id)}
          onDeleted={() => void draft.discard().finally(() => router.dismissTo('/'))}
        />
      )}
      {isAsking && (
        <Confirm
          title={t('entries.privateTitle')}
          message={warnings.join(' ')}
          action={t('entries.privateConfirm')}
          onClose={() => setAsking(false)}
          onConfirm={save}
        />
      )}
    </EditorScreen>
  );
}
