import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export const hasNotifications = true as boolean;

// With no handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: ({ request }) => {
    const isShown = !request.content.data?.onlyInBackground;
    return Promise.resolve({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    });
  },
});

/** Android shows its permission dialog only once a channel exists. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync('default', {
    name: 'Dog Life',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** On iOS this asks nothing: provisional notifications arrive quietly until the owner decides. */
export async function allowQuietNotifications(): Promise<void> {
  if (
    (await Notifications.getPermissionsAsync()).status !==
    Notifications.PermissionStatus.UNDETERMINED
  )
    return;
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowProvisional: true },
  });
}

/** Shows only while the app is in the background. */
export async function notifyNow(content: { title: string; body: string }): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { ...content, data: { onlyInBackground: true } },
    trigger: null,
  });
}

/** Null without permission, or in a build with no Expo project. With `ask`, it asks in full. */
export async function pushToken(ask: boolean): Promise<string | null> {
  const { projectId } = (Constants.expoConfig?.extra?.eas ?? {}) as { projectId?: string };
  if (!projectId) return null;
  await ensureChannel();
  if (!ask) await allowQuietNotifications();
  const { granted, ios } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  const isAllowed = granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isAllowed ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
}

/** Reports each tapped notification's data, first that of the one that started the app. */
export function onNotificationTap(open: (data: unknown) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export interface Planned {
  title: string;
  body: string;
  at: Date;
  data: Record<string, string>;
}

export async function askForNotifications(): Promise<void> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** False also for the provisional permission, whose notifications skip the lock screen. */
export const areNotificationsAllowed = async (): Promise<boolean> =>
  (await Notifications.getPermissionsAsync()).granted;

/** Asks, or opens the system's settings where it no longer may. */
export async function turnOnNotifications(): Promise<void> {
  const { canAskAgain } = await Notifications.getPermissionsAsync();
  await (canAskAgain ? askForNotifications() : Linking.openSettings());
}

/** Replaces everything that is planned. */
export async function planNotifications(planned: Planned[]): Promise<void> {
  if (planned.length > 0) await ensureChannel().then(allowQuietNotifications);
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, ...content } of planned) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content, sound: 'default' },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at },
    });
  }
}
