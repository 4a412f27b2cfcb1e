import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Notice, Notifier } from '@/lib/reminders/notifier';

const CHANNEL_ID = 'expiry-reminders';

// iOS reports a date trigger as a number of seconds, so the time travels in the data as well.
const dataRule = z
  .object({ cardIds: z.array(z.string()), fireAt: z.number() })
  .catch({ cardIds: [], fireAt: 0 });

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function noticeOf({ identifier, content }: Notifications.NotificationRequest): Notice {
  return {
    id: identifier,
    title: content.title ?? '',
    text: content.body ?? '',
    ...dataRule.parse(content.data),
  };
}

/** Android asks for permission only once a channel exists. Creating it again keeps the user's choices. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Expiry reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  async schedule({ id, cardIds, fireAt, title, text }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body: text, sound: true, data: { cardIds, fireAt } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async permission() {
    const channel = await ensureChannel();
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') {
      return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
    }
    // Android says "denied" before it has asked, and `granted` while the app's main switch is off.
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  async askPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(noticeOf),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      Notifications.clearLastNotificationResponse();
      listener(noticeOf(response.notification.request));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
