import type { Account } from '@doglife/domain/account';
import { createQueue } from '@doglife/journal/store/queue';
import { openRecorder, type Recorder, type Recording } from '@doglife/journal/walks/recorder';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/i18n/i18n';
import { startTracking, stopTracking } from '@/platform/location';
import { openAccount } from '@/session/open-account';
import { useSession } from '@/session/session';

/** The signed-in account's live walk, for every screen. */
export const useRecording = create<{ walk: Recording | null; isTrackingBroken: boolean }>(() => ({
  walk: null,
  isTrackingBroken: false,
}));

/** Well under what a kill could be missed by, and rare enough to cost nothing. */
const HEARTBEAT_MS = 10_000;

const recorders = new Map<string, Promise<Recorder>>();
const walks = new Map<string, Recording | null>();
const inTurn = createQueue();
let heartbeat: ReturnType<typeof setInterval> | undefined;
let isTracking: boolean | undefined;

/** Null when nobody is signed in. Screens and the location task share it. */
export async function currentRecorder(): Promise<Recorder | null> {
  const { account } = useSession.getState();
  return account && recorderOf(account);
}

function recorderOf(account: Account): Promise<Recorder> {
  const show = (walk: Recording | null) => {
    walks.set(account.id, walk);
    publish();
  };
  const recorder =
    recorders.get(account.id) ??
    openAccount(account).then(({ journal }) => openRecorder(journal, show));
  recorders.set(account.id, recorder);
  recorder.catch(() => recorders.delete(account.id));
  return recorder;
}

function publish() {
  useRecording.setState({ walk: walks.get(useSession.getState().account?.id ?? '') ?? null });
}

/** Location runs exactly while a walk does. A registration outlives the app, so each start checks. */
function matchTracking(): Promise<void> {
  return inTurn(async () => {
    const isRunning = useRecording.getState().walk?.isPaused === false;
    if (isRunning === isTracking && !useRecording.getState().isTrackingBroken) return;
    isTracking = isRunning;
    clearInterval(heartbeat);
    useRecording.setState({ isTrackingBroken: false });
    if (!isRunning) return stopTracking().catch(console.warn);
    heartbeat = setInterval(
      () =>
        void currentRecorder()
          .then((recorder) => recorder?.addFixes([]))
          .catch(console.warn),
      HEARTBEAT_MS,
    );
    await startTracking({
      title: i18n.t('walks.tracking'),
      body: i18n.t('walks.trackingBody'),
    }).catch(() => useRecording.setState({ isTrackingBroken: true }));
  });
}

/** While the screens are up: opens each account's walk, and pauses it at sign-out. */
export function followSignIn(): () => void {
  const open = () => void currentRecorder().then(publish).catch(console.error).then(matchTracking);
  const stopFollowingWalk = useRecording.subscribe(({ walk }, before) => {
    if (walk?.isPaused !== before.walk?.isPaused) void matchTracking();
  });
  const stopFollowingAccount = useSession.subscribe(({ account, erasing }, { account: before }) => {
    for (const { id } of erasing) for (const kept of [recorders, walks]) kept.delete(id);
    if (account?.id === before?.id) return;
    if (before && erasing.every(({ id }) => id !== before.id))
      recorderOf(before)
        .then((recorder) => recorder.pause())
        .catch(console.error);
    open();
  });
  // Tracking that could not start is tried again when the owner comes back from Settings.
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void matchTracking(),
  );
  open();
  return () => {
    appState.remove();
    stopFollowingWalk();
    stopFollowingAccount();
  };
}
