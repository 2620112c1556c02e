import { writeGpx } from '@doglife/domain/walks/gpx';
import type { Track } from '@doglife/domain/walks/meter';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { MomentScreen } from '@/features/entries/moment-screen';
import { Story } from '@/features/entries/story';
import { SyncBadge } from '@/features/sync/sync-badge';
import { shareDocument } from '@/platform/documents';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { CountedOnce } from './same-walk';
import { WalkOverview } from './walk-overview';
import { type OutingProps, WithOuting } from './with-outing';

export const WalkScreen = () => <WithOuting screen={WalkDetail} />;

function WalkDetail({ walk, outing }: OutingProps) {
  const { t } = useTranslation();
  const action = useAction();
  const names = useDogNames()(outing.dogIds);
  const { track } = outing;
  const share = (route: Track) =>
    shareDocument(
      `walk-${walk.date}.gpx`,
      'application/gpx+xml',
      writeGpx(route, { date: walk.date, name: names }),
    );
  return (
    <MomentScreen moment={walk} dogIds={outing.dogIds}>
      <WalkOverview walk={walk} outing={outing} />
      <CountedOnce walk={walk} />
      <Story moment={walk} />
      {walk.syncState !== 'synced' && (
        <Row>
          <SyncBadge record={walk} />
        </Row>
      )}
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
    </MomentScreen>
  );
}
