import { phone } from './phone';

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
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: async ({ content }) => void phone.notifications.push(content),
};
