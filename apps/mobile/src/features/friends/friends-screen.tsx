import { listFriendDogs } from '@doglife/domain/api/friends';
import type { Friendship } from '@doglife/journal/friendships';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { CardAvatar, openDog } from '@/features/neighbours/dog-card';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useRemote } from '@/session/remote';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { FriendshipActions, useFriendships } from './friendship-actions';

const ORDER: Friendship['state'][] = ['received', 'accepted', 'sent'];

/** The friendships are in the journal; only the other dogs' names and photos are fetched. */
export function FriendsScreen() {
  const { t } = useTranslation();
  const namesOf = useDogNames();
  const friendships = useFriendships();
  const remote = useRemote(['friend-dogs'], ({ api }) => api.call(listFriendDogs, {}));
  const isReady = friendships && (remote.data ?? remote.problem ?? friendships.length === 0);
  const items = isReady
    ? ORDER.flatMap((state) => friendships.filter((each) => each.state === state))
    : undefined;
  return (
    <Screen hasList title={t('neighbours.friends')} notice={<StaleNotice remote={remote} />}>
      <RemoteList
        remote={remote}
        items={items}
        empty={
          <EmptyState
            drawing="dog"
            title={t('neighbours.friendsEmptyTitle')}
            message={t('neighbours.friendsEmptyMessage')}
          >
            <Button
              icon="hello"
              label={t('neighbours.hello')}
              onPress={() => router.push('/friends/hello')}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => {
          const dog = remote.data?.dogs.find(({ id }) => id === item.otherDogId);
          return (
            <Column gap="s" style={{ paddingBottom: SPACE.s }}>
              {item.state !== items?.[index - 1]?.state && (
                <Text variant="heading" style={{ paddingTop: SPACE.m }}>
                  {t(`neighbours.section-${item.state}`)}
                </Text>
              )}
              <ListRow
                title={dog?.name ?? t('neighbours.unknownDog')}
                detail={t(`neighbours.state-${item.state}`, { name: namesOf(item.dogIds) })}
                leading={<CardAvatar dog={dog} size={56} />}
                onPress={dog && (() => openDog(dog.id))}
              />
              {(item.state !== 'accepted' || !dog) && (
                <FriendshipActions key={item.id} friendship={item} />
              )}
            </Column>
          );
        }}
      />
    </Screen>
  );
}
