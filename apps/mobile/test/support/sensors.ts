import { phone, subscribe } from './phone';

const PermissionStatus = { UNDETERMINED: 'undetermined', DENIED: 'denied', GRANTED: 'granted' };

/** An approximate permission also reports "granted". */
const permission = async () => ({
  status: phone.location.status,
  ios: { accuracy: phone.location.accuracy },
});

export const location = {
  PermissionStatus,
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: async () => phone.location.servicesOn,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    if (phone.location.status === 'undetermined') phone.location.status = phone.location.answer;
    return permission();
  },
  getCurrentPositionAsync: async () =>
    phone.location.position ? { coords: phone.location.position } : new Promise(() => undefined),
  async startLocationUpdatesAsync(_, options) {
    if (phone.location.status !== 'granted') throw new Error('Location permission is required.');
    phone.tracking = { pausesUpdatesAutomatically: true, ...options };
  },
  async stopLocationUpdatesAsync() {
    if (!phone.tracking) throw new Error('Task not found.');
    phone.tracking = null;
  },
};

export const taskManager = {
  defineTask: (_, task) => void (phone.run.task = task),
  isTaskRegisteredAsync: async () => !!phone.tracking,
};

export const notifications = {
  PermissionStatus,
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { AUTHORIZED: 2, PROVISIONAL: 3 },
  setNotificationHandler: (handler) => void (phone.run.notificationHandler = handler),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({
    ...phone.notificationAccess,
    canAskAgain: phone.notificationAccess.status !== 'denied',
  }),
  /** A provisional permission does not report "granted". */
  requestPermissionsAsync: async (wanted) =>
    (phone.notificationAccess = wanted?.ios.allowProvisional
      ? { status: 'undetermined', granted: false, ios: { status: 3 } }
      : { status: 'granted', granted: true, ios: { status: 2 } }),
  getExpoPushTokenAsync: async ({ projectId }) =>
    projectId && phone.isOnline
      ? { data: phone.pushToken }
      : Promise.reject(new Error('No token.')),
  getLastNotificationResponse: () =>
    phone.tappedNotification && {
      notification: { request: { content: phone.tappedNotification } },
    },
  clearLastNotificationResponse: () => void (phone.tappedNotification = null),
  addNotificationResponseReceivedListener: (listener) =>
    subscribe(phone.run.tapListeners, listener),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: async ({ content, trigger }) =>
    void (trigger
      ? phone.plannedNotifications.push({ ...content, ...trigger })
      : phone.notifications.push(content)),
  cancelAllScheduledNotificationsAsync: async () => void (phone.plannedNotifications = []),
};
