import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type LocationAccess, locationAccess } from '@/platform/location';

/** The permission, read again each time the owner comes back from Settings. */
export function useLocationAccess() {
  const [access, setAccess] = useState<LocationAccess>('undecided');
  useEffect(() => {
    const read = () => void locationAccess().then(setAccess, console.warn);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && read(),
    );
    read();
    return () => subscription.remove();
  }, []);

  async function ask(): Promise<LocationAccess> {
    const answer = await locationAccess(true);
    setAccess(answer);
    return answer;
  }
  return { access, ask };
}
