import type { Fix } from '@doglife/domain/walks/line';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

export type LocationAccess = 'undecided' | 'granted' | 'denied' | 'approximate' | 'services-off';

const TASK = 'walk';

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
