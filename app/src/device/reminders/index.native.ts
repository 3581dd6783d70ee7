// Local notifications only: no push token is ever asked for.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/messages';
import type { Reminders } from './Reminders';

const CHANNEL_ID = 'reviews';
/** iOS refuses a time that has come, and counts in whole seconds. */
const SOONEST_MS = 2_000;

const answer = ({ granted }: { granted: boolean }) => (granted ? 'granted' : 'denied');

async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('study.reminder.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  permission: async () => answer(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android prompts only once the app has a channel.
    await makeChannel();
    return answer(await Notifications.requestPermissionsAsync());
  },

  async schedule(times) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (times.length > 0) await makeChannel();
    const content = { title: t('study.reminder.title'), body: t('study.reminder.body') };
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const date of times.filter((time) => time > Date.now() + SOONEST_MS)) {
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { type, date, channelId: CHANNEL_ID },
      });
    }
  },

  onTapped(listener) {
    const tapped = () => {
      // Otherwise the same tap would be reported to every later subscriber.
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    if (Notifications.getLastNotificationResponse()) tapped();
    return () => subscription.remove();
  },
};
