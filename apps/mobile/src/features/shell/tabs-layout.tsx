import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePush } from '@/features/alerts/use-push';
import { useReminderNotifications } from '@/features/care/use-reminders';
import { usePresence } from '@/features/neighbours/use-presence';
import { LiveWalkBar } from '@/features/walks/live-walk-bar';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useKeptLink } from './use-kept-link';

const TABS = [
  { name: 'index', icon: 'home', label: 'common.home' },
  { name: 'walk', icon: 'walk', label: 'walks.walk' },
  { name: 'neighbourhood', icon: 'neighbourhood', label: 'neighbours.tab' },
  { name: 'community', icon: 'community', label: 'community.tab' },
  { name: 'places', icon: 'places', label: 'places.tab' },
] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The tabs are always under whatever else is open.
  usePresence();
  usePush();
  useReminderNotifications();
  useKeptLink();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <View role="navigation">
          {state.routes[state.index]?.name !== 'walk' && <LiveWalkBar />}
          <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
            {TABS.map(({ name, icon, label }) => {
              const isShown = state.routes[state.index]?.name === name;
              const colour = isShown ? 'accent' : 'inkSoft';
              return (
                <Touchable
                  key={name}
                  role="tab"
                  label={t(label)}
                  aria-selected={isShown}
                  style={styles.tab}
                  onPress={() => navigation.navigate(name)}
                >
                  <Icon name={icon} size={24} colour={colour} />
                  <Text
                    variant="small"
                    colour={colour}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.label}
                  >
                    {t(label)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles(({ card, line }) => ({
  bar: { flexDirection: 'row', backgroundColor: card, borderTopWidth: 1, borderColor: line },
  tab: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  label: { fontSize: 11 },
}));
