import { isTooShort } from '@doglife/domain/walks/rules';
import { FOOTPRINT_TOPICS, listFootprints } from '@doglife/journal/footprints/footprints';
import { deleteWalk, editWalk, type Walk } from '@doglife/journal/walks/walks';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { StoryFields } from '@/features/entries/story-fields';
import { useDraftPicker } from '@/features/photos/use-photo-picker';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { type Draft, useDraft } from '@/session/use-draft';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Paw } from '@/ui/paw';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WalkOverview } from './walk-overview';
import { useWalkValues, type WalkValues } from './walk-values';
import { type OutingProps, WithOuting } from './with-outing';

export const SummaryScreen = () => <WithOuting screen={Summary} />;

function Summary(props: OutingProps) {
  // The editor's draft, so that a note that was never saved here is waiting there.
  const draft = useDraft(`walk ${props.walk.id}`, useWalkValues(props));
  return draft && <SummaryForm {...props} draft={draft} />;
}

/** The walk is already saved. The note and photos are an edit of it. */
function SummaryForm({ walk, outing, draft }: OutingProps & { draft: Draft<WalkValues> }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const picker = useDraftPicker(draft);
  const { text, photos, seen } = draft.values;
  const done = () =>
    action.run(() => editWalk(journal, seen ?? walk, { text, photos }, draft.key), goBack);
  const discard = () =>
    action.run(() => draft.discard().then(() => deleteWalk(journal, walk.outingId)), goBack);
  return (
    <Screen
      left={null}
      title={t('walks.saved')}
      notice={
        <>
          {isTooShort(walk) && (
            <Banner
              icon="alert"
              text={t('walks.tooShort')}
              action={{ label: t('common.discard'), onPress: discard }}
            />
          )}
          <ErrorBanner text={action.error} />
        </>
      }
      footer={
        <Button
          large
          label={t('common.done')}
          busy={action.isBusy}
          disabled={picker.isBusy}
          onPress={done}
        />
      }
    >
      <WalkOverview walk={walk} outing={outing} />
      {outing.dogIds.map((dogId) => (
        <Earned key={dogId} dogId={dogId} walk={walk} />
      ))}
      <StoryFields
        draft={draft}
        picker={picker}
        label={t('walks.note')}
        error={action.errorOf('text')}
      />
    </Screen>
  );
}

function Earned({ dogId, walk }: { dogId: string; walk: Walk }) {
  const { t } = useTranslation();
  const name = useDogNames()([dogId]);
  const { data } = useJournalQuery(
    ['footprint-day', dogId, walk.date],
    FOOTPRINT_TOPICS,
    (journal) => listFootprints(journal, dogId, [walk.date]),
  );
  const count = data?.[0]?.earned.find(
    ({ source }) => source.kind === 'walk' && source.outingId === walk.outingId,
  )?.amount;
  if (!count) return null;
  return (
    <Row gap="xs">
      {Array.from({ length: count }, (_, index) => (
        <Paw key={index} size={24} />
      ))}
      <Text variant="label" colour="accent">
        {t('walks.earned', { name, count })}
      </Text>
    </Row>
  );
}
