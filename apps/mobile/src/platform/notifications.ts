import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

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
  await Notifications.scheduleNotificationAsync({ content, trigger: null });
}

/** Null without permission, or in a build with no Expo project. With `ask`, it asks in full. */
export async function pushToken(ask: boolean): Promise<string | null> {
  const { projectId } = (Constants.expoConfig?.extra?.eas ?? {}) as { projectId?: string };
  if (!projectId) return null;
  // Android shows its permission dialog only once a channel exists.
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Dog Life',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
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
