import {
  AndroidImportance,
  dismissNotificationAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { i18n } from '@/locales/i18n';
import type { Figure } from '@/widgets/face';

import { asOf, type Notifier } from './notifier';

/** Names the channel and the notification. Posting under the same name replaces it. */
const NAME = 'status-mirror';

function createChannel() {
  return setNotificationChannelAsync(NAME, {
    name: i18n.t('widgets.channel'),
    importance: AndroidImportance.LOW,
    showBadge: false,
  });
}

export async function askToNotify(): Promise<void> {
  // Android 13 shows its prompt only to an app that has a channel.
  await createChannel();
  await requestPermissionsAsync();
}

export function createOngoingNotifier(): Notifier {
  let isWanted = false;
  // In the foreground a post comes back through here, possibly after it has been cleared.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: isWanted,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function post(items: readonly Figure[]) {
    isWanted = true;
    await scheduleNotificationAsync({
      identifier: NAME,
      content: {
        // expo-notifications cannot set a timeout, so after a kill only this shows that the numbers are old.
        title: asOf(Date.now()),
        body: items.map(({ label, text }) => `${label} ${text}`).join(' · '),
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: NAME },
    });
  }

  return {
    async show(items) {
      if (!(await getPermissionsAsync()).granted) return;
      await createChannel();
      await post(items);
    },
    async update(items) {
      const presented = await getPresentedNotificationsAsync();
      if (presented.some(({ request }) => request.identifier === NAME)) await post(items);
    },
    clear() {
      isWanted = false;
      return dismissNotificationAsync(NAME);
    },
  };
}
