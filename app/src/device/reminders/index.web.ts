// A browser cannot notify at a set time without a push service.
import type { Reminders } from './Reminders';

export const reminders: Reminders = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  schedule: async () => undefined,
  onTapped: () => () => {},
};
