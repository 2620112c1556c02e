import { doubtAbout } from '@doglife/domain/walks/rules';
import { AppState } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { receiveFixes, stopTracking } from '@/platform/location';
import { notifyNow } from '@/platform/notifications';
import { usePreferences } from '@/preferences/preferences';
import { currentRecorder, useRecording } from './recording';

/** The `confirmedAt` of the walk when it was last asked about, so that each doubt is raised once. */
let askedSince: number | undefined;
let isFirstBatch = true;

receiveFixes(async (fixes) => {
  const wasStartedForThis = isFirstBatch && AppState.currentState === 'background';
  isFirstBatch = false;
  const recorder = await currentRecorder();
  // The system brought the app back to deliver fixes, so the owner is still out walking.
  if (wasStartedForThis && useRecording.getState().walk?.wasKilledRunning) await recorder?.resume();
  await recorder?.addFixes(fixes);

  const { walk } = useRecording.getState();
  if (!walk || walk.isPaused) return wasStartedForThis ? stopTracking() : undefined;
  const doubt = doubtAbout(walk.measure, walk.confirmedAt, Date.now());
  if (!doubt || askedSince === walk.confirmedAt || usePreferences.getState().muted.includes('walk'))
    return;
  askedSince = walk.confirmedAt;
  await notifyNow({ title: i18n.t('walks.tracking'), body: i18n.t(`walks.doubt-${doubt}`) }).catch(
    console.warn,
  );
});
