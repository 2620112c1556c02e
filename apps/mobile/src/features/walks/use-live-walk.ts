import { activeMs } from '@doglife/domain/walks/meter';
import { doubtAbout } from '@doglife/domain/walks/rules';
import type { Recorder, Recording } from '@doglife/journal/walks/recorder';
import { useEffect, useState } from 'react';
import { currentRecorder } from './recording';

export async function withRecorder<Value>(
  work: (recorder: Recorder) => Promise<Value>,
): Promise<Value> {
  const recorder = await currentRecorder();
  if (!recorder) throw new Error('Walk screens are shown only when someone is signed in.');
  return work(recorder);
}

/** What changes about a live walk each second, fix or no fix. */
export function useLiveFigures(walk: Recording) {
  const [tick, setTick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const now = Math.max(tick, walk.confirmedAt);
  return {
    activeSeconds: Math.max(
      walk.measure.activeSeconds,
      Math.floor(activeMs({ ...walk, endedAt: now }) / 1000),
    ),
    silentSeconds: (now - Math.max(walk.lastFix?.t ?? 0, walk.confirmedAt)) / 1000,
    doubt: walk.isPaused ? null : doubtAbout(walk.measure, walk.confirmedAt, now),
  };
}
