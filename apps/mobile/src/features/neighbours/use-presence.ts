import { refreshPresence } from '@doglife/journal/neighbourhood';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRecording } from '@/features/walks/recording';
import { currentPosition } from '@/platform/location';
import { useJournal } from '@/session/journal-provider';

/** For an owner who has agreed, reports their cell when the app opens and when a walk ends. */
export function usePresence(): void {
  const journal = useJournal();
  useEffect(() => {
    const report = () => void refreshPresence(journal, currentPosition).catch(journal.reportError);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && report());
    const stopFollowingWalk = useRecording.subscribe(
      ({ walk }, before) => before.walk && !walk && report(),
    );
    report();
    return () => {
      appState.remove();
      stopFollowingWalk();
    };
  }, [journal]);
}
