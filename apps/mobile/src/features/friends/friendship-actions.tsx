import type { FriendAction } from '@doglife/domain/api/friends';
import { actOnFriendship, type Friendship, listFriendships } from '@doglife/journal/friendships';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerPush } from '@/features/alerts/use-push';
import { useKeptDogs } from '@/features/dogs/use-dogs';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Confirm } from '@/ui/sheet';

export const useFriendships = () =>
  useJournalQuery(['friendships'], ['friendship'], listFriendships).data;

export function useFriendAction(otherDogId: string, hello?: string) {
  const journal = useJournal();
  const action = useAction();
  const act = (name: FriendAction, dogId: string) =>
    action.run(
      () => actOnFriendship(journal, name, { dogId, otherDogId, hello }),
      // Now there is an answer worth being told of.
      () => (name === 'request' || name === 'accept') && offerPush(journal),
    );
  return { ...action, act };
}

/** What can be done with a friendship in its present state. */
export function FriendshipActions({
  friendship: { state, dogIds, otherDogId },
}: {
  friendship: Friendship;
}) {
  const { t } = useTranslation();
  const { act, error, isBusy } = useFriendAction(otherDogId);
  const [isAsking, setAsking] = useState(false);
  const [dogId = ''] = dogIds;
  if (!useKeptDogs()?.some(({ id }) => id === dogId)) return null;
  const button = (name: FriendAction, onPress: () => void = () => act(name, dogId)) => (
    <Button
      look={name === 'accept' ? 'primary' : 'secondary'}
      label={t(`neighbours.${name}`)}
      disabled={isBusy}
      style={{ flexGrow: 1 }}
      onPress={onPress}
    />
  );
  return (
    <>
      <ErrorBanner text={error} />
      <Row wrap>
        {state === 'received' && button('decline')}
        {state === 'received' && button('accept')}
        {state === 'sent' && button('cancel')}
        {state === 'accepted' && button('remove', () => setAsking(true))}
      </Row>
      {isAsking && (
        <Confirm
          destructive
          title={t('neighbours.removeTitle')}
          message={t('neighbours.removeMessage')}
          action={t('neighbours.remove')}
          onClose={() => setAsking(false)}
          onConfirm={() => act('remove', dogId)}
        />
      )}
    </>
  );
}
