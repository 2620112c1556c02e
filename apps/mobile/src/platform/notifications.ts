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
