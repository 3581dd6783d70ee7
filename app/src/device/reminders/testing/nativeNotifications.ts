// The native half of expo-notifications, as its Swift and Kotlin behave. Import it first.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

export const phone = {
  /** What the listener will answer if prompted. */
  willAllow: true,
  status: 'undetermined',
  prompts: 0,
  channels: new Map(),
  scheduled: new Map(),
  lastResponse: null,
  listeners: new Set<(response) => void>(),

  /** The response is kept until it is cleared, whether or not anybody is listening. */
  tapReminder() {
    phone.lastResponse = { notification: { request: { content: {} } } };
    phone.listeners.forEach((listener) => listener(phone.lastResponse));
  },
};

const permission = () => ({ status: phone.status, granted: phone.status === 'granted' });

const mockModules = {
  permissions: {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      if (phone.status === 'undetermined' && (!isAndroid || phone.channels.size > 0)) {
        phone.prompts++;
        phone.status = phone.willAllow ? 'granted' : 'denied';
      }
      return permission();
    },
  },
  channels: { setNotificationChannelAsync: async (id, channel) => phone.channels.set(id, channel) },
  scheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      // iOS counts whole seconds and refuses a time that has come. Android drops it.
      const hasCome = Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now();
      if (hasCome && !isAndroid) throw new Error('time interval must be greater than 0');
      if (!hasCome) phone.scheduled.set(id, { content, ...trigger });
      return id;
    },
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  },
  emitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
    addListener(_event, listener) {
      phone.listeners.add(listener);
      return { remove: () => phone.listeners.delete(listener) };
    },
    emit() {},
  },
};

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockModules.permissions);
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockModules.channels);
jest.mock('expo-notifications/build/NotificationScheduler', () => mockModules.scheduler);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockModules.emitter);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
