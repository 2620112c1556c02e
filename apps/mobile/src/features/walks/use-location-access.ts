import { useCallback, useState } from 'react';
import { type LocationAccess, locationAccess } from '@/platform/location';
import { useWhenShown } from '@/ui/use-when-shown';

/** The permission, read again whenever the screen comes back into view, as from Settings. */
export function useLocationAccess() {
  const [access, setAccess] = useState<LocationAccess>('undecided');
  useWhenShown(useCallback(() => void locationAccess().then(setAccess, console.warn), []));

  async function ask(): Promise<LocationAccess> {
    const answer = await locationAccess(true);
    setAccess(answer);
    return answer;
  }
  return { access, ask, obstacle: access === 'granted' || access === 'undecided' ? null : access };
}
