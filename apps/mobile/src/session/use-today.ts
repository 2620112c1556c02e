import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { today } from '@/i18n/format';

/** Today's date, which changes at midnight and when the app comes back on another day. */
export function useToday(): string {
  const [date, setDate] = useState(today);
  useEffect(() => {
    const update = () => setDate(today());
    const timer = setTimeout(update, new Date(Date.now()).setHours(24, 0, 1) - Date.now());
    const appState = AppState.addEventListener('change', update);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [date]);
  return date;
}
