import { phone } from './testing/nativeNotifications';
import { act, configure, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import { startApp } from '@/startApp';
import { settingsChanged } from '@/store/settings';
import { reminders } from '.';

jest.mock('@/device/database', () => require('@/device/database/testing'));
jest.mock('@/library/fetchText');
configure({ asyncUtilTimeout: 30_000 });

const DAY_MS = 86_400_000;

beforeEach(() => {
  Object.assign(phone, { status: 'undetermined', prompts: 0, lastResponse: null });
  phone.channels.clear();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('prompts once, and only when asked to (allowed: %s)', async (willAllow, answer) => {
  phone.willAllow = willAllow;
  expect([await reminders.permission(), phone.prompts]).toEqual(['denied', 0]);
  expect(await reminders.requestPermission()).toBe(answer);
  expect([await reminders.requestPermission(), phone.prompts]).toEqual([answer, 1]);
});

test('replaces the reminders, and one whose time has come costs no other', async () => {
  const now = Date.now();
  await reminders.schedule([now + 3 * DAY_MS]);
  await reminders.schedule([now, now + DAY_MS]);
  const [only, ...others] = phone.scheduled.values();
  expect([only.timestamp, others]).toEqual([now + DAY_MS, []]);
  // Settings that a backup restored come without the channel.
  expect(phone.channels.has(only.channelId)).toBe(Platform.OS === 'android');
});

test('a tap opens Memorize, at launch and while the app runs', async () => {
  const tab = (name, selected?) => screen.findByRole('tab', { name, selected });
  const starting = startApp();
  (await starting).store.dispatch(settingsChanged({ reminders: true }));
  phone.tapReminder();
  const launched = render(<App starting={starting} />);
  await tab('Memorize', true);
  launched.unmount();

  render(<App starting={starting} />);
  await tab('Quran', true);
  await act(async () => {});
  await tab('Quran', true);
  act(() => phone.tapReminder());
  await tab('Memorize', true);
});
