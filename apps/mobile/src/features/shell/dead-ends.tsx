import { type ErrorBoundaryProps, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Themed } from './themed';

export function GoneScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState drawing="trail" title={t('common.goneTitle')} message={t('common.goneMessage')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Themed>
      <EmptyState drawing="dog" title={t('common.crashTitle')} message={t('common.crashMessage')}>
        <Button label={t('common.retry')} onPress={() => void retry()} />
        <Text variant="caption" colour="inkSoft" centred selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Themed>
  );
}
