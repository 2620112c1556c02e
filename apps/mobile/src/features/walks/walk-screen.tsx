import { writeGpx } from '@doglife/domain/walks/gpx';
import type { Track } from '@doglife/domain/walks/meter';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { Story } from '@/features/entries/story';
import { RefusalBanner, SyncBadge } from '@/features/sync/sync-badge';
import { useFormat } from '@/i18n/format';
import { shareDocument } from '@/platform/documents';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WalkOverview } from './walk-overview';
import { type OutingProps, WithOuting } from './with-outing';
import { useAuthorOf, useIsMine } from '@/features/household/use-households';
import { CountedOnce } from './same-walk';

export const WalkScreen = () => <WithOuting screen={WalkDetail} />;

function WalkDetail({ walk, outing }: OutingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction();
  const names = useDogNames()(outing.dogIds);
  const [isMine, authorOf] = [useIsMine(), useAuthorOf()];
  const { track } = outing;
  const share = (route: Track) =>
    shareDocument(
      `walk-${walk.date}.gpx`,
      'application/gpx+xml',
      writeGpx(route, { date: walk.date, name: names }),
    );
  return (
    <Screen
      right={
        isMine(walk) && (
          <Button
            look="plain"
            icon="edit"
            label={t('common.edit')}
            onPress={() => router.push(`/walks/${walk.id}/edit`)}
          />
        )
      }
      notice={<RefusalBanner record={walk} />}
    >
      <Column gap="s" style={{ alignItems: 'flex-start' }}>
        <Text variant="label" colour="accent">
          {[names, format.time(walk.at), authorOf(walk)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="display" role="heading">
          {format.date(walk.date)}
        </Text>
        <SyncBadge record={walk} />
      </Column>
      <WalkOverview walk={walk} outing={outing} />
      <CountedOnce walk={walk} />
      <Story moment={walk} />
      <ErrorBanner text={action.error} />
      {!!track?.fixes.length && (
        <Row wrap>
          <Button
            look="secondary"
            icon="trim"
            label={t('walks.trim')}
            style={{ flexGrow: 1 }}
            onPress={() => router.push(`/walks/${walk.id}/trim`)}
          />
          <Button
            look="secondary"
            icon="share"
            label={t('walks.export')}
            style={{ flexGrow: 1 }}
            onPress={() => action.run(() => share(track))}
          />
        </Row>
      )}
    </Screen>
  );
}
