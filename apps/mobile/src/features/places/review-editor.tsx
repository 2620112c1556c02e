import { type Review, REVIEW_MAX, saveReview } from '@doglife/domain/api/places';
import { contribute } from '@doglife/journal/contribute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContribution } from '@/features/community/use-contribution';
import { WithRemote } from '@/features/shell/with-remote';
import { useJournal } from '@/session/journal-provider';
import { type Draft, useDraft } from '@/session/use-draft';
import { EditorScreen } from '@/ui/editor-screen';
import { goBack } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { RatingField } from './rating-field';
import { usePlace } from './use-places';

type Values = Pick<Review, 'id' | 'rating' | 'text'> & { placeId: string };

export const ReviewScreen = () => (
  <WithRemote remote={usePlace()}>
    {(place) => (
      <ReviewEditor
        key={place.myReview?.id}
        placeId={place.id}
        name={place.name}
        mine={place.myReview}
      />
    )}
  </WithRemote>
);

function ReviewEditor({
  placeId,
  name,
  mine,
}: {
  placeId: string;
  name: string;
  mine: Review | null;
}) {
  const [id] = useState(useJournal().newId);
  const draft = useDraft<Values>(`review ${placeId}`, {
    id,
    rating: 0,
    text: '',
    ...mine,
    placeId,
  });
  return draft && <ReviewForm name={name} draft={draft} />;
}

function ReviewForm({ name, draft }: { name: string; draft: Draft<Values> }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { values, change } = draft;
  const { action, isOffline, submit, notices } = useContribution(
    draft,
    () => contribute(journal, saveReview, values),
    goBack,
  );
  return (
    <EditorScreen
      keepsDraft={isOffline}
      title={name}
      draft={draft}
      action={action}
      isWaiting={isOffline}
      onSave={submit}
    >
      {notices}
      <RatingField
        error={action.errorOf('rating')}
        value={values.rating}
        onChange={(rating) => change({ rating })}
      />
      <TextField
        multiline
        label={t('places.reviewText')}
        limit={REVIEW_MAX}
        error={action.errorOf('text')}
        value={values.text}
        onChangeText={(text) => change({ text })}
      />
    </EditorScreen>
  );
}
