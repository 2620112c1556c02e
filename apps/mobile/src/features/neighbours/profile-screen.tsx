import { blockOwner } from '@doglife/domain/api/friends';
import { type DogCard, getDogCard, listDogEntries } from '@doglife/domain/api/neighbours';
import { Id } from '@doglife/domain/values';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useDogs } from '@/features/dogs/use-dogs';
import { FriendButton } from '@/features/friends/friend-button';
import { ItemMenu } from '@/features/moderation/item-menu';
import { GoneScreen } from '@/features/shell/dead-ends';
import { NotLoadedYet, StaleNotice } from '@/features/shell/remote-list';
import { useJournal } from '@/session/journal-provider';
import { useRemote } from '@/session/remote';
import { useAction } from '@/session/use-action';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Banner, ErrorBanner } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { CardAvatar, useCardFacts } from './dog-card';
import { nextEntries, SharedEntries } from './shared-entries';

export function ProfileScreen() {
  const { id, hello } = useLocalSearchParams<{ id: string; hello?: string }>();
  const dogs = useDogs();
  if (!v.is(Id, id)) return <GoneScreen />;
  return dogs && <Profile id={id} hello={hello} isOwn={dogs.some((dog) => dog.id === id)} />;
}

/** One's own dog is shown exactly as the server hands it to a stranger. */
function Profile({ id, hello, isOwn }: { id: string; hello?: string; isOwn: boolean }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const [isAsking, setAsking] = useState(false);
  const topics = isOwn ? ['dog', 'entry'] : undefined;
  const card = useRemote(
    ['card', id],
    ({ api }) => api.call(getDogCard, { id, hello, asStranger: isOwn }),
    { topics },
  );
  const entries = useRemote(
    ['entries', id],
    ({ api }, before) => api.call(listDogEntries, { id, before, asStranger: isOwn }),
    { topics, nextOf: nextEntries },
  );
  const dog = card.data;

  async function block() {
    const blocked = await journal.api.call(blockOwner, { dogId: id, hello });
    if (!blocked.ok) return blocked;
    journal.announce('blocks');
    await syncNow(journal, 'records');
  }

  return (
    <Screen
      hasList
      right={
        dog &&
        !isOwn && (
          <>
            <IconButton
              icon="block"
              colour="inkSoft"
              label={t('neighbours.block')}
              onPress={() => setAsking(true)}
            />
            <ItemMenu type="dog" item={{ id }} hello={hello} />
          </>
        )
      }
      notice={
        <>
          {isOwn && <Banner icon="preview" text={t('neighbours.previewNotice')} />}
          <StaleNotice remote={card} />
          <ErrorBanner text={action.error} />
        </>
      }
    >
      {dog === undefined && <NotLoadedYet remote={card} />}
      {dog === null && (
        <EmptyState
          drawing="trail"
          title={t('neighbours.hiddenTitle')}
          message={t(isOwn ? 'neighbours.previewHidden' : 'neighbours.hiddenMessage')}
        />
      )}
      {dog && (
        <SharedEntries
          remote={entries}
          isOwn={isOwn}
          header={
            <Column gap="l" style={{ paddingBottom: SPACE.xl }}>
              <Portrait dog={dog} hello={hello} />
              {!isOwn && <FriendButton otherDogId={id} hello={hello} />}
            </Column>
          }
          empty={
            <Text colour="inkSoft" centred>
              {t('neighbours.noMoments')}
            </Text>
          }
        />
      )}
      {isAsking && dog && (
        <Confirm
          destructive
          title={t('neighbours.blockTitle', { name: dog.name })}
          message={t('neighbours.blockMessage')}
          action={t('neighbours.block')}
          onClose={() => setAsking(false)}
          onConfirm={() => action.run(block, goBack)}
        />
      )}
    </Screen>
  );
}

function Portrait({ dog, hello }: { dog: DogCard; hello?: string }) {
  return (
    <Column gap="xs" style={{ alignItems: 'center' }}>
      <CardAvatar dog={dog} size={132} hello={hello} />
      <Text variant="display" role="heading" centred>
        {dog.name}
      </Text>
      <Text colour="inkSoft" centred>
        {useCardFacts()(dog)}
      </Text>
    </Column>
  );
}
