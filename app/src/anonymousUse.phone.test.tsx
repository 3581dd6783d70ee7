// Watches every way out of JavaScript while the whole app runs with its real libraries.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const SERVER = 'https://quran.test';
process.env.EXPO_PUBLIC_SERVER_URL = SERVER;

// The real NetInfo, over a native module that says nothing of reachability, as on iOS.
jest.unmock('@react-native-community/netinfo');
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
});
jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });

const requested = [];
globalThis.fetch = async (url) => {
  requested.push(String(url));
  throw new Error('Unreachable');
};
globalThis.XMLHttpRequest = function () {
  return { open: (_method, url) => requested.push(url), setRequestHeader() {}, send() {} };
};
globalThis.WebSocket = function (url) {
  requested.push(url);
};

test('anonymous use asks our server for the catalogue, and nobody for anything else', async () => {
  const { App } = require('./App');
  const starting = require('./startApp').startApp();
  render(<App starting={starting} />);
  await screen.findByTestId('surah-1');
  const tabs = screen.getAllByRole('tab', { name: /Search|Memorize|Community|Settings/ });
  for (const tab of tabs) {
    fireEvent.press(tab);
    await act(() => jest.advanceTimersByTimeAsync(30_000));
  }
  fireEvent.press(screen.getByRole('tab', { name: /Community/ }));
  await screen.findByText(/^Sign in to share/);
  const { playback } = (await starting).services;
  act(() => playback.playFrom({ surah: 1, ayah: 1 }));
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(new Set(requested)).toEqual(new Set([`${SERVER}/catalog`]));
});
