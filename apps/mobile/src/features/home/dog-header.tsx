import type { Dog } from '@doglife/journal/dogs/dogs';
import { FOOTPRINT_TOPICS, footprintTotal } from '@doglife/journal/footprints/footprints';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TodayStrip } from '@/features/care/today-strip';
import { DogAvatar } from '@/features/dogs/dog-avatar';
import { useBreedName } from '@/features/dogs/use-dogs';
import { useIsMine } from '@/features/household/use-households';
import { RecordHiddenBadge } from '@/features/moderation/hidden-badge';
import { OptInCard } from '@/features/neighbours/opt-in';
import { Memories } from '@/features/story/memories';
import { RefusalBanner, SyncBadge } from '@/features/sync/sync-badge';
import { SameWalkOffer } from '@/features/walks/same-walk';
import { useFormat } from '@/i18n/format';
import { useJournalQuery } from '@/session/queries';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Paw } from '@/ui/paw';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function DogHeader({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const facts = [
    useBreedName()(dog),
    format.age(dog),
    dog.diedOn && t('story.remembered', { date: format.date(dog.diedOn) }),
  ];
  const isMine = useIsMine();
  const { data: count } = useJournalQuery(['footprints', dog.id], FOOTPRINT_TOPICS, (journal) =>
    footprintTotal(journal, dog.id),
  );
  return (
    <Column gap="l" style={styles.header}>
      <Row gap="l">
        <DogAvatar photo={dog.photo} size={92} />
        <Column grow gap="xs" style={{ alignItems: 'flex-start' }}>
          <Text variant="display" role="heading" style={{ maxWidth: '100%' }}>
            {dog.name}
          </Text>
          <Text variant="caption" colour="inkSoft">
            {facts.filter(Boolean).join('\n')}
          </Text>
          <SyncBadge record={dog} />
          <RecordHiddenBadge id={dog.id} />
        </Column>
        <Column>
          <IconButton
            icon="search"
            colour="inkSoft"
            label={t('story.find')}
            onPress={() => router.push(`/dogs/${dog.id}/find`)}
          />
          {isMine(dog) && (
            <IconButton
              icon="edit"
              colour="inkSoft"
              label={t('dogs.editNamed', { name: dog.name })}
              onPress={() => router.push(`/dogs/${dog.id}/edit`)}
            />
          )}
        </Column>
      </Row>
      <RefusalBanner record={dog} />
      <Row wrap>
        <Touchable
          label={t('dogs.footprints', { count: count ?? 0 })}
          style={styles.footprints}
          onPress={() => router.push(`/dogs/${dog.id}/footprints`)}
        >
          <Paw />
          <Text variant="label" colour="accent">
            {count === undefined ? ' ' : t('dogs.footprints', { count })}
          </Text>
        </Touchable>
        <Button
          look="secondary"
          icon="album"
          label={t('dogs.album')}
          style={{ flexGrow: 1 }}
          onPress={() => router.push(`/dogs/${dog.id}/album`)}
        />
      </Row>
      {!dog.diedOn && <TodayStrip dog={dog} />}
      <SameWalkOffer />
      <Memories dog={dog} />
      <OptInCard once />
    </Column>
  );
}

const useStyles = makeStyles(({ accentWash }) => ({
  header: { paddingTop: SPACE.m, paddingBottom: SPACE.s },
  footprints: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    backgroundColor: accentWash,
  },
}));
