/** Stands in for expo-notifications on Android, with the app in the foreground. */
export const android = { granted: true, prompts: 0, channels: new Map(), presented: new Map() };

export const AndroidImportance = { LOW: 4 };

let handler;

export const setNotificationHandler = (next) => void (handler = next);
export const setNotificationChannelAsync = async (id, channel) => void android.channels.set(id, channel);
export const getPermissionsAsync = async () => ({ granted: android.granted });
export const dismissNotificationAsync = async (id) => void android.presented.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...android.presented.values()].map((request) => ({ request }));

export async function requestPermissionsAsync() {
  if (android.channels.size > 0) android.prompts++;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const behaviour = await handler?.handleNotification({ request });
  if (android.granted && behaviour?.shouldShowList && android.channels.has(request.trigger.channelId)) {
    android.presented.set(request.identifier, request);
  }
}
