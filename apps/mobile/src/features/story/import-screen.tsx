import { fail, ok } from '@doglife/domain/result';
import { EntryVisibility, type Visibility } from '@doglife/domain/visibility';
import {
  IMPORT_TOPIC,
  listStagedDays,
  MAX_PHOTOS_PER_PICK,
  reviewStaged,
  saveStaged,
  stagePhotos,
  type Staging,
} from '@doglife/journal/photos/import';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { selectDog, useSelectedDog } from '@/features/dogs/use-dogs';
import { DeleteButton } from '@/features/shell/delete-button';
import { useProblemText } from '@/i18n/problems';
import { pickPhotos } from '@/platform/photos';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { useLongAction } from '@/session/use-long-action';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/tokens';
import { StagedDayCard } from './staged-day';

const NAMED_FAILURES = 5;

/** Years of photos at once. What has been read waits here, also after a kill, until it is saved. */
export function ImportScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const saving = useAction();
  const reading = useLongAction<Staging>();
  const problemText = useProblemText();
  const dog = useSelectedDog();
  const { data: days } = useJournalQuery(['staged'], [IMPORT_TOPIC], listStagedDays);
  const [chosenIds, setDogIds] = useState<string[] | null>(null);
  const [visibility, setVisibility] = useState<Visibility>('private');
  const dogIds = chosenIds ?? (dog ? [dog.id] : []);
  const count = days?.reduce((sum, { date, photos }) => sum + (date ? photos.length : 0), 0) ?? 0;
  const { progress, result } = reading;
  const read = progress ? progress.added + progress.duplicates + progress.failed.length : 0;

  const pick = () =>
    reading.start(async (options) => {
      const picked = await pickPhotos('library', MAX_PHOTOS_PER_PICK);
      if (!picked.ok) return picked;
      return picked.value.length > MAX_PHOTOS_PER_PICK
        ? fail({ code: 'too-many-picked' })
        : ok(await stagePhotos(journal, picked.value, options));
    });
  function onSaved() {
    if (dogIds[0] && !dogIds.includes(dog?.id ?? '')) selectDog(dogIds[0]);
    if (days?.every(({ date }) => date)) router.dismissTo('/');
  }
  const save = () => saving.run(() => saveStaged(journal, { dogIds, visibility }), onSaved);
  const leaveAllOut = () =>
    reviewStaged(journal, days?.flatMap(({ photos }) => photos) ?? [], null);
  const failures =
    result?.failed
      .slice(0, NAMED_FAILURES)
      .map(({ name, code }) => t('entries.skipped', { name, reason: problemText({ code }) })) ?? [];
  if (result && result.failed.length > NAMED_FAILURES)
    failures.push(t('story.moreFailed', { count: result.failed.length - NAMED_FAILURES }));

  return (
    <Screen
      hasList
      title={t('story.import')}
      notice={
        <>
          {reading.isBusy && progress && (
            <Progress
              label={t('story.reading', { read, total: progress.total })}
              done={read / progress.total}
              onStop={reading.stop}
            />
          )}
          {!!result?.duplicates && (
            <Banner icon="check" text={t('story.duplicates', { count: result.duplicates })} />
          )}
          <ErrorBanner text={reading.error ?? saving.error ?? failures.join('\n')} />
        </>
      }
      footer={
        count > 0 && (
          <Button
            large
            label={t('story.saveImport', { count })}
            busy={saving.isBusy}
            disabled={reading.isBusy}
            onPress={save}
          />
        )
      }
    >
      {days?.length === 0 ? (
        <EmptyState
          drawing="photos"
          title={t('story.importTitle')}
          message={t('story.importMessage')}
        >
          <Button
            large
            icon="album"
            label={t('story.choose')}
            busy={reading.isBusy}
            onPress={pick}
          />
        </EmptyState>
      ) : (
        <List
          data={days}
          keyExtractor={({ date }) => date ?? ''}
          contentContainerStyle={{ padding: SPACE.l, paddingTop: SPACE.s }}
          ListHeaderComponent={
            <Column gap="l" style={{ paddingBottom: SPACE.l }}>
              <DogPicker dogIds={dogIds} onChange={setDogIds} />
              <Choice
                label={t('entries.visibility')}
                options={EntryVisibility.options}
                labelOf={(option) => t(`entries.visibility-${option}`)}
                hint={t(
                  visibility === 'private'
                    ? 'entries.privateMessage'
                    : `entries.hint-${visibility}`,
                )}
                value={visibility}
                onChange={setVisibility}
              />
              <Button
                look="secondary"
                icon="add"
                label={t('story.chooseMore')}
                busy={reading.isBusy}
                onPress={pick}
              />
              {!reading.isBusy && (
                <DeleteButton
                  label={t('story.discardImport')}
                  title={t('story.discardImportTitle')}
                  message={t('story.discardImportMessage')}
                  confirmLabel={t('common.discard')}
                  remove={leaveAllOut}
                />
              )}
            </Column>
          }
          renderItem={({ item }) => <StagedDayCard key={item.date} day={item} />}
        />
      )}
    </Screen>
  );
}
