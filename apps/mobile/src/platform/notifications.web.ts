import type * as Phone from './notifications';

// A page records nothing in the background, so it has nothing to tell from there.
export const allowQuietNotifications: typeof Phone.allowQuietNotifications = () =>
  Promise.resolve();
export const notifyNow: typeof Phone.notifyNow = () => Promise.resolve();
