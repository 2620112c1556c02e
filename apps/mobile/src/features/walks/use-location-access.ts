import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { type LocationAccess, locationAccess } from '@/platform/location';

/** The permission, read again whenever the screen comes back into view, as from Settings. */
export function useLocationAccess() {
  const [access, setAccess] = useState<LocationAccess>('undecided');
  useFocusEffect(
    useCallback(() => {
      const read = () => void locationAccess().then(setAccess, console.warn);
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && read(),
      );
      read();
      return () => subscription.remove();
    }, []),
  );

  async function ask(): Promise<LocationAccess> {
    const answer = await locationAccess(true);
    setAccess(answer);
    return answer;
  }
  return { access, ask, obstacle: access === 'granted' || access === 'undecided' ? null : access };
}
