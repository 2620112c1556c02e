import { useTranslation } from 'react-i18next';
import { openLocationSettings } from '@/platform/location';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

/** The way to the location setting. A browser has no link to it, so there it says where to look. */
export function LocationSettingsButton({ ask }: { ask: () => Promise<unknown> }) {
  const { t } = useTranslation();
  return (
    <>
      {!openLocationSettings && (
        <Text variant="caption" colour="inkSoft" centred>
          {t('walks.browserSettings')}
        </Text>
      )}
      <Button
        look="secondary"
        label={t(openLocationSettings ? 'walks.openSettings' : 'walks.checkAgain')}
        onPress={() => void (openLocationSettings ?? ask)().catch(console.warn)}
      />
    </>
  );
}
