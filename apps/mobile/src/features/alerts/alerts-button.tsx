import { listAlerts } from '@doglife/domain/api/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemote } from '@/session/remote';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** An alert comes with a change to a friendship, or with an event of its own. */
export const useAlerts = () =>
  useRemote(['alerts'], ({ api }) => api.call(listAlerts, {}), {
    topics: ['friendship', 'blocks', 'alerts', 'event:alerts'],
  });

export function AlertsButton() {
  const { t } = useTranslation();
  const { accent } = useColours();
  const count = useAlerts().data?.alerts.filter(({ isRead }) => !isRead).length ?? 0;
  return (
    <View>
      <IconButton
        icon="alerts"
        colour="inkSoft"
        label={count > 0 ? t('neighbours.alertsUnread', { count }) : t('neighbours.alerts')}
        onPress={() => router.push('/alerts')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={{
            position: 'absolute',
            top: 3,
            right: 2,
            minWidth: 18,
            paddingHorizontal: 4,
            borderRadius: RADIUS.pill,
            backgroundColor: accent,
            pointerEvents: 'none',
          }}
        >
          <Text variant="small" colour="onAccent" centred maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}
