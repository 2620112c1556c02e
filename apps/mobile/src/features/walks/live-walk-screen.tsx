import { PHOTOS_MAX } from '@doglife/domain/records/moment';
import { MAX_ACCURACY_M } from '@doglife/domain/walks/meter';
import type { Recording } from '@doglife/journal/walks/recorder';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { useDogs } from '@/features/dogs/use-dogs';
import { usePhotoPicker } from '@/features/photos/use-photo-picker';
import { DeleteButton } from '@/features/shell/delete-button';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Badge, Banner, ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { SPACE } from '@/ui/tokens';
import { LocationObstacle } from './location-obstacle';
import { MarkButtons } from './mark-buttons';
import { useRecording } from './recording';
import { useLiveFigures, withRecorder } from './use-live-walk';
import { useLocationAccess } from './use-location-access';
import { clock } from './use-walk-format';
import { WalkFigures } from './walk-figures';
import { WalkMap } from './walk-map';

const STALE_SECONDS = 20;
const GOOD_ACCURACY_M = 12;

export function LiveWalkScreen({ walk }: { walk: Recording }) {
  const { t } = useTranslation();
  const action = useAction();
  const { activeSeconds, silentSeconds, doubt } = useLiveFigures(walk);
  const isTrackingBroken = useRecording((recording) => recording.isTrackingBroken);
  const hasLostItsDogs = useDogs()?.every(({ id }) => !walk.dogIds.includes(id));
  const [otherDogIds, setOtherDogIds] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);

  const permission = useLocationAccess();
  const picker = usePhotoPicker({
    max: PHOTOS_MAX,
    taken: walk.photos.length,
    onAdd: (photo) => withRecorder((recorder) => recorder.addPhoto(photo)),
  });

  const pause = () => action.run(() => withRecorder((recorder) => recorder.pause()));
  // A permission given "once" has run out if the app was closed meanwhile.
  const resume = () =>
    action.run(async () => {
      if ((await permission.ask()) === 'granted')
        await withRecorder((recorder) => recorder.resume());
    });
  const finish = () =>
    action.run(
      () => withRecorder((recorder) => recorder.finish(otherDogIds[0] ? otherDogIds : undefined)),
      (id) => router.push(`/walks/${id}/summary`),
    );

  const marks = [...walk.marks, ...walk.photos.map(({ at }) => ({ type: 'photo', at }))];
  return (
    <Screen
      isTab
      title={t(walk.isPaused ? 'walks.paused' : 'walks.walking')}
      right={
        !walk.isPaused && (
          <Signal accuracyM={walk.lastFix?.accuracyM} silentSeconds={silentSeconds} />
        )
      }
      notice={
        <>
          {walk.isInterrupted && <Banner icon="check" text={t('walks.interrupted')} />}
          <LocationObstacle {...permission} />
          {walk.hasUnsavedFixes && <ErrorBanner text={t('walks.unsaved')} />}
          {doubt && (
            <Banner
              icon="alert"
              text={t(`walks.doubt-${doubt}`)}
              action={{ label: t('walks.yes'), onPress: resume }}
            />
          )}
          <ErrorBanner
            text={action.error ?? (isTrackingBroken ? t('walks.notTracking') : undefined)}
          />
        </>
      }
      footer={
        <Row>
          <Button
            large
            look="secondary"
            label={t('walks.finish')}
            disabled={picker.isBusy}
            onPress={walk.isPaused ? finish : () => setAsking(true)}
          />
          {walk.isPaused ? (
            <Button
              large
              icon="play"
              label={t(walk.isInterrupted ? 'common.continue' : 'walks.resume')}
              style={{ flex: 1 }}
              onPress={resume}
            />
          ) : (
            <Button
              large
              icon="pause"
              label={t('walks.pause')}
              style={{ flex: 1 }}
              onPress={pause}
            />
          )}
        </Row>
      }
    >
      <WalkFigures {...walk.measure} activeSeconds={activeSeconds} />
      <WalkMap
        lines={walk.measure.lines}
        marks={marks}
        follow={walk.isPaused ? null : walk.lastFix}
        style={{ flexGrow: 1, minHeight: 140 }}
      />
      {hasLostItsDogs ? (
        <>
          <DogPicker
            dogIds={otherDogIds}
            error={t('household.walkLostDogs')}
            onChange={setOtherDogIds}
          />
          <DeleteButton
            label={t('walks.delete')}
            title={t('walks.deleteTitle')}
            message={t('walks.deleteMessage')}
            remove={() => withRecorder((recorder) => recorder.discard())}
          />
        </>
      ) : (
        <MarkButtons walk={walk} picker={picker} />
      )}
      {isAsking && (
        <Confirm
          title={t('walks.finishTitle')}
          message={t('walks.finishMessage')}
          action={t('walks.finishConfirm')}
          keep={t('walks.keepWalking')}
          onClose={() => setAsking(false)}
          onConfirm={finish}
        />
      )}
    </Screen>
  );
}

function Signal({ accuracyM, silentSeconds }: { accuracyM?: number; silentSeconds: number }) {
  const { t } = useTranslation();
  let quality: 'none' | 'good' | 'fair' | 'poor' | 'stale' = 'none';
  if (silentSeconds > STALE_SECONDS) quality = 'stale';
  else if (accuracyM !== undefined && (accuracyM < 0 || accuracyM > MAX_ACCURACY_M))
    quality = 'poor';
  else if (accuracyM !== undefined) quality = accuracyM <= GOOD_ACCURACY_M ? 'good' : 'fair';
  return (
    <Row style={{ paddingRight: SPACE.s }}>
      <Badge
        icon="signal"
        text={t(`walks.gps-${quality}`, { time: clock(silentSeconds) })}
        isProblem={quality === 'poor' || quality === 'stale'}
      />
    </Row>
  );
}
