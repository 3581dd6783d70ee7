// The whole app, driven through search, saved data, memorization and settings.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Dimensions, Platform } from 'react-native';
import { App } from '@/App';
import { startApp } from '@/startApp';
import { openStudy } from '@/study/openStudy';

jest.mock('@/device/database', () => require('@/device/database/testing'));
jest.mock('@/device/newUuid', () => ({ newUuid: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(({ trigger }) => mockPending.push(trigger.date)),
  cancelAllScheduledNotificationsAsync: jest.fn(() => mockPending.splice(0)),
}));
// Counts the draws of the Reader's rows, each of which makes one bar.
jest.mock('@/components/AyahBar', () => ({
  AyahBar: jest.fn(jest.requireActual('@/components/AyahBar').AyahBar),
}));
jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
configure({ asyncUtilTimeout: 20_000 });
globalThis.fetch = () => Promise.reject(new Error('No catalogue here'));

const mockPending = [];

const starting = startApp();
let store;
beforeAll(async () => {
  await jest.advanceTimersByTimeAsync(100);
  ({ store } = await starting);
});

async function operate(finding, event = 'press', ...data) {
  const control = await finding;
  fireEvent(control, event, ...data);
  await act(() => jest.advanceTimersByTimeAsync(500));
}
const press = (name, role = 'button') =>
  operate(screen.findByRole(role, { name, disabled: false }));
const fill = (label, text) => operate(screen.findByLabelText(label), 'changeText', text);

beforeEach(async () => {
  render(<App starting={starting} />);
  await screen.findByTestId('surah-1');
});

test('search marks the match and opens the Reader there', async () => {
  await press(/Search/, 'tab');
  await fill('Search the Quran', 'الکوثر');
  expect(await screen.findByTestId('search-count')).toHaveTextContent('1 result');
  expect(screen.getByTestId('match')).toHaveTextContent(/^ٱلْكَوْثَرَ$/);
  await operate(screen.findByTestId('result-108-1'));
  expect(await screen.findByTestId('ayah-108-1')).toBeOnTheScreen();
});

test('quick-jump suggests a surah by its name, and opens the first', async () => {
  await fill('Go to an ayah', 'kausar 2');
  expect(await screen.findByTestId('place-108-2')).toHaveTextContent(/Al-Kawthar 108:2/);
  await operate(screen.findByTestId('quick-jump'), 'submitEditing');
  expect(await screen.findByTestId('ayah-108-2')).toBeOnTheScreen();
});

test('a bookmark redraws no row, and is listed on Home', async () => {
  const { AyahBar } = require('@/components/AyahBar');
  await operate(screen.findByTestId('surah-1'));
  await screen.findByTestId('ayah-1-2');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  AyahBar.mockClear();
  await press('Bookmark 1:2', 'checkbox');
  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Bookmark 1:2',
  );
  expect(AyahBar).not.toHaveBeenCalled();

  await press('Back');
  await press('Bookmarks', 'tab');
  expect(await screen.findByTestId('bookmark-1-2')).toBeOnTheScreen();
  await press('Remove 1:2');
  expect(await screen.findByText('Long-press an ayah to save it')).toBeOnTheScreen();
});

test('a note that fails to save says so and stays in the editor', async () => {
  const { notes } = await openStudy();
  jest.spyOn(notes, 'save').mockRejectedValueOnce(new Error('disk is full'));
  await operate(screen.findByTestId('surah-1'));
  await operate(screen.findByTestId('ayah-1-1'), 'longPress');
  await press('Add note');
  await fill('Note', 'Begin here');
  await press('Save');
  expect(await screen.findByText(/not saved.*disk is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Begin here');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Note on 1:1' })).toBeOnTheScreen();
});

test('reminders ask only when switched on, explain a denial and follow the reviews', async () => {
  await press(/Memorize/, 'tab');
  await press('New plan');
  await fill('Name', 'Sincerity');
  await fill('From ayah', '112:2');
  await fill('To ayah', '112:2');
  await press('Create plan');
  await press(/Settings/, 'tab');
  await screen.findByText('Review reminders');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Review reminders', 'switch');
  expect(await screen.findByText(/Allow them for Quran Audio/)).toBeOnTheScreen();
  expect([store.getState().settings.reminders, mockPending]).toEqual([false, []]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );

  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await press('Review reminders', 'switch');
  expect(new Date(mockPending[0])).toEqual(new Date(2027, 0, 7, 9));

  await press(/Memorize/, 'tab');
  await press(/^Sincerity/);
  for (const step of [/Start session/, 'Recalled', 'Done', /Review early/, /Reveal/, 'Recalled']) {
    await press(step);
  }
  expect(await screen.findByText('112:2 comes back in 3 days, on 9 Jan 2027')).toBeOnTheScreen();
  expect(new Date(mockPending[0])).toEqual(new Date(2027, 0, 9, 9));
  await press('Done');
  await press('Back');

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press(/Settings/, 'tab');
  expect(screen.getByRole('switch', { name: 'Review reminders' })).not.toBeChecked();
  expect(mockPending).toEqual([]);
});

test('settings change the preview, and lead to the credits', async () => {
  await press(/Settings/, 'tab');
  const increment = { nativeEvent: { actionName: 'increment' } };
  await operate(screen.findByLabelText('Font size'), 'accessibilityAction', increment);
  await press('Indigo', 'radio');
  expect(screen.getByTestId('settings-preview')).toHaveStyle({
    fontSize: 27 * Dimensions.get('window').fontScale,
  });
  expect(store.getState().settings.themeColor).toBe('#3D52A0');
  await press(/Credits/);
  expect(await screen.findByRole('link', { name: 'tanzil.net' })).toBeOnTheScreen();
});
