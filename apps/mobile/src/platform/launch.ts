import { Appearance } from 'react-native';

/** Resolves when this copy of the app may open the journal. A phone only ever runs one. */
export function claimDevice(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}

/** Tells the system's own controls, such as the keyboard and date picker, how the app looks. */
export function applyAppearance({
  theme,
}: {
  theme: 'system' | 'light' | 'dark';
  language: string;
}): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
