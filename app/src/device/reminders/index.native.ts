// Local notifications only: no push token is ever asked for.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/messages';
import type { Reminders } from './Reminders';

const CHANNEL_ID = 'reviews';

const answer = ({ granted }: { granted: boolean }) => (granted ? 'granted' : 'denied');

export const reminders: Reminders = {
  permission: async () => answer(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android prompts only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('study.reminder.channel'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return answer(await Notifications.requestPermissionsAsync());
  },

  async schedule(times) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const content = { title: t('study.reminder.title'), body: t('study.reminder.body') };
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const date of times) {
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { type, date, channelId: CHANNEL_ID },
      });
    }
  },
};
