import { type LocalDate, localDateAt } from '@doglife/domain/local-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const today = (): LocalDate => localDateAt(Date.now());

const listeners = new Set<() => void>();
function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** For what is on the screen, which is drawn again only when something that it uses has changed. */
export const useToday = (): LocalDate => useSyncExternalStore(subscribe, today);

/** Moves it at midnight, and when the app comes back on another day. Returns the way to stop. */
export function followToday(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function update() {
    const now = Date.now();
    for (const listener of listeners) listener();
    clearTimeout(timer);
    // Sooner too, since the zone can change and a sleeping device stops its timers.
    timer = setTimeout(update, Math.min(60_000, new Date(now).setHours(24, 0, 1) - now));
  }
  update();
  const appState = AppState.addEventListener('change', update);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}
