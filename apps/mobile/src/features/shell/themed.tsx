import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { applyAppearance } from '@/platform/launch';
import { usePreferences } from '@/preferences/preferences';
import { ColoursContext, useColours } from '@/ui/theme';
import { COLUMN_WIDTH, DARK, LIGHT } from '@/ui/tokens';

/** The router paints the ground that shows around a screen while it slides. */
const ROUTER_LIGHT = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT.paper },
};
const ROUTER_DARK = { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK.paper } };

/** The chosen theme, and the centred column that the app is in a wide window. */
export function Themed({ children }: { children: ReactNode }) {
  const theme = usePreferences((preferences) => preferences.theme);
  const { language } = useTranslation().i18n;
  const system = useColorScheme();
  const isDark = (theme === 'system' ? system : theme) === 'dark';
  const colours = isDark ? DARK : LIGHT;
  useEffect(() => applyAppearance({ theme, language }), [theme, language]);
  return (
    <ColoursContext value={colours}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: colours.paper }}>
        <View style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}>
          <ThemeProvider value={isDark ? ROUTER_DARK : ROUTER_LIGHT}>{children}</ThemeProvider>
        </View>
      </View>
    </ColoursContext>
  );
}

export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColours().paper } };
}
