import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker';
import { useLivingDogs } from '@/features/dogs/use-dogs';
import { allowQuietNotifications } from '@/platform/notifications';
import { usePreferences } from '@/preferences/preferences';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { LocationObstacle } from './location-obstacle';
import { withRecorder } from './use-live-walk';
import { useLocationAccess } from './use-location-access';

/** The dogs of the last walk, or all of them before the first. */
export function useWalkDogIds(): string[] {
  const lastIds = usePreferences((preferences) => preferences.walkDogIds);
  const ids = useLivingDogs()?.map(({ id }) => id) ?? [];
  const chosen = ids.filter((id) => lastIds.includes(id));
  return chosen.length > 0 ? chosen : ids;
}

export function StartCard() {
  const { t } = useTranslation();
  const action = useAction();
  const dogIds = useWalkDogIds();
  const permission = useLocationAccess();

  async function start() {
    if ((await permission.ask()) !== 'granted') return;
    await withRecorder((recorder) => recorder.start(dogIds));
    allowQuietNotifications().catch(console.warn);
  }

  return (
    <Card padded gap="l">
      <DogPicker
        livingOnly
        label={t('walks.who')}
        dogIds={dogIds}
        onChange={(walkDogIds) => walkDogIds.length > 0 && usePreferences.setState({ walkDogIds })}
      />
      <LocationObstacle {...permission} />
      <ErrorBanner text={action.error} />
      <Button
        large
        icon="play"
        label={t('walks.start')}
        disabled={!!permission.obstacle || dogIds.length === 0}
        busy={action.isBusy}
        onPress={() => action.run(start)}
      />
    </Card>
  );
}
