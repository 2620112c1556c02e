import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/ui/notice';
import { LocationSettingsButton } from './location-settings-button';
import type { useLocationAccess } from './use-location-access';

/** What keeps a walk from being measured, if anything, and the way to mend it. */
export function LocationObstacle({ obstacle, ask }: ReturnType<typeof useLocationAccess>) {
  const { t } = useTranslation();
  return (
    obstacle && (
      <>
        <ErrorBanner text={t(`walks.${obstacle}`)} />
        <LocationSettingsButton ask={ask} />
      </>
    )
  );
}
