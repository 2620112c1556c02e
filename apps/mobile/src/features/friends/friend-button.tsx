import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/features/dogs/dog-avatar';
import { useDogNames, useKeptDogs } from '@/features/dogs/use-dogs';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FriendshipActions, useFriendAction, useFriendships } from './friendship-actions';

/** How each of the owner's dogs stands with this one, and the way for the others to ask. */
export function FriendButton({ otherDogId, hello }: { otherDogId: string; hello?: string }) {
  const { t } = useTranslation();
  const namesOf = useDogNames();
  const { act, error, isBusy } = useFriendAction(otherDogId, hello);
  const [isChoosing, setChoosing] = useState(false);
  const dogs = useKeptDogs() ?? [];
  const ties = useFriendships()?.filter((friendship) => friendship.otherDogId === otherDogId);
  if (!ties) return null;
  const askers = dogs.filter(
    ({ id, visibility }) =>
      visibility !== 'private' && !ties.some(({ dogIds }) => dogIds.includes(id)),
  );
  const ask = (dogId: string) => {
    setChoosing(false);
    act('request', dogId);
  };
  const [first] = askers;
  return (
    <>
      {ties.map((friendship) => (
        <Card key={friendship.id} padded gap="m">
          <Text variant="label" centred>
            {t(`neighbours.state-${friendship.state}`, { name: namesOf(friendship.dogIds) })}
          </Text>
          <FriendshipActions friendship={friendship} />
        </Card>
      ))}
      <ErrorBanner text={error} />
      {first && (
        <Button
          large={ties.length === 0}
          look={ties.length === 0 ? 'primary' : 'plain'}
          icon="friends"
          label={t(ties.length === 0 ? 'neighbours.request' : 'neighbours.requestOther')}
          busy={isBusy}
          onPress={() => (dogs.length > 1 ? setChoosing(true) : ask(first.id))}
        />
      )}
      {!first && ties.length === 0 && <Banner icon="private" text={t('neighbours.noAsker')} />}
      {isChoosing && (
        <Sheet title={t('neighbours.whoAsks')} onClose={() => setChoosing(false)}>
          {askers.map((dog) => (
            <ListRow
              key={dog.id}
              title={dog.name}
              leading={<DogAvatar photo={dog.photo} size={44} />}
              onPress={() => ask(dog.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
