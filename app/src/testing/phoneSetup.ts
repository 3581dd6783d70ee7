// Stand-ins for the native modules that every screen needs.
import 'react-native-gesture-handler/jestSetup';
import '@/device/player/testing/nativeTrackPlayer';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@/device/assets', () => ({
  readTextAsset: async (path: string) => require('node:fs').readFileSync(path, 'utf8'),
}));
