import type * as Phone from './location';

const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'undecided' } as const;

export const locationAccess: typeof Phone.locationAccess = async (ask = false) => {
  const access = ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
  if (!ask || access !== 'undecided') return access;
  // A browser asks only when a position is wanted. The time-out starts after the answer.
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      ({ code, PERMISSION_DENIED }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: 1000 },
    ),
  );
};

export const openLocationSettings: typeof Phone.openLocationSettings = null;

let receive: Parameters<typeof Phone.receiveFixes>[0] | undefined;
let watchId: number | undefined;

export const receiveFixes: typeof Phone.receiveFixes = (receiver) => {
  receive = receiver;
};

export const startTracking: typeof Phone.startTracking = () => {
  watchId ??= navigator.geolocation.watchPosition(
    // With no cached positions, the page's clock is the fix's time, and agrees with the pauses.
    ({ coords }) =>
      void receive?.([
        { t: Date.now(), lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
      ]),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return Promise.resolve();
};

export const stopTracking: typeof Phone.stopTracking = () => {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
  return Promise.resolve();
};

export const currentPosition: typeof Phone.currentPosition = async () => {
  if ((await locationAccess()) !== 'granted') return null;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: 10_000, maximumAge: 60_000 },
    ),
  );
};
