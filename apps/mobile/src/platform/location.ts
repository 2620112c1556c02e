import type { Position } from '@doglife/domain/geo/position';
import type { Fix } from '@doglife/domain/walks/line';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

export type LocationAccess = 'undecided' | 'granted' | 'denied' | 'approximate' | 'services-off';

const TASK = 'walk';
const POSITION_TIMEOUT_MS = 10_000;

/** With `ask`, an undecided permission is asked for. While-in-use is all that a walk needs. */
export async function locationAccess(ask = false): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
  const { status, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undecided';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Null where no link can open the settings. */
export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** To be called once, as the bundle loads. */
export function receiveFixes(receive: (fixes: Fix[]) => Promise<void>): void {
  // An error comes with no data, and does not end the walk.
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    receive(
      (data?.locations ?? []).map(({ timestamp, coords }) => ({
        t: timestamp,
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy ?? -1,
      })),
    ),
  );
}

/** `notice` is what Android shows while it records. Safe to repeat. */
export async function startTracking(notice: { title: string; body: string }): Promise<void> {
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    // Natively this is on unless given, and a long sniff would end the updates.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });
}

export async function stopTracking(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** Roughly where the phone is, or null. It never asks for permission. */
export async function currentPosition(): Promise<Position | null> {
  if (!['granted', 'approximate'].includes(await locationAccess())) return null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The library's call has no time-out of its own.
  const tooLate = new Promise<null>(
    (resolve) => (timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null)),
  );
  const found = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(() => null),
    tooLate,
  ]);
  clearTimeout(timer);
  return found && { lat: found.coords.latitude, lng: found.coords.longitude };
}
