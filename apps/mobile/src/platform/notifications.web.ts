import type * as Phone from './notifications';

// A page records nothing in the background, so it has nothing to tell from there.
export const allowQuietNotifications: typeof Phone.allowQuietNotifications = () =>
  Promise.resolve();
export const notifyNow: typeof Phone.notifyNow = () => Promise.resolve();

// The browser has the list of alerts, and no push.
export const pushToken: typeof Phone.pushToken = () => Promise.resolve(null);
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => undefined;

// Reminders show on Home.
export const hasNotifications: typeof Phone.hasNotifications = false;
export const planNotifications: typeof Phone.planNotifications = () => Promise.resolve();
export const askForNotifications: typeof Phone.askForNotifications = () => Promise.resolve();
export const areNotificationsAllowed: typeof Phone.areNotificationsAllowed = () =>
  Promise.resolve(false);
export const turnOnNotifications: typeof Phone.turnOnNotifications = () => Promise.resolve();
