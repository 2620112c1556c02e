import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Runs when the screen comes into view: by navigation, or because the app returns to it. It also
 * runs when `work` changes, so wrap that in `useCallback`.
 */
export function useWhenShown(work: () => void): void {
  useFocusEffect(
    useCallback(() => {
      work();
      const appState = AppState.addEventListener('change', (state) => state === 'active' && work());
      return () => appState.remove();
    }, [work]),
  );
}
