// The real expo-secure-store, over a native half that answers as its Swift and Kotlin do.
import { Platform } from 'react-native';
import { secrets } from '.';

const mockItems = new Map();
let mockIsLocked = false;

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const isIos = require('react-native').Platform.OS === 'ios';
  const coded = (code) => Object.assign(new Error(code), { code });
  return {
    // Only iOS has the constants.
    ...(isIos && { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 }),
    async setValueWithKeyAsync(value, key, { keychainAccessible = 5 }) {
      mockItems.set(key, { value, keychainAccessible });
    },
    async getValueWithKeyAsync(key) {
      const item = mockItems.get(key);
      if (isIos && mockIsLocked && item?.keychainAccessible === 5) throw coded('ERR_KEY_CHAIN');
      if (item?.fault) throw coded(item.fault);
      return item?.value ?? null;
    },
    deleteValueWithKeyAsync: async (key) => void mockItems.delete(key),
  };
});

test('gives back what was written last, until it is removed', async () => {
  expect(await secrets.read('token.v1')).toBeNull();
  await secrets.write('token.v1', 'first');
  await secrets.write('token.v1', 'second');
  expect(await secrets.read('token.v1')).toBe('second');
  await secrets.remove('token.v1');
  await secrets.remove('token.v1');
  expect(await secrets.read('token.v1')).toBeNull();
});

test('can be read while the phone is locked', async () => {
  await secrets.write('token.v1', 'value');
  mockIsLocked = true;
  expect(await secrets.read('token.v1')).toBe('value');
});

test('a value that can never be read again is absent, and a passing fault is not', async () => {
  const isAndroid = Platform.OS === 'android';
  mockItems.set('token.v1', { fault: isAndroid ? 'ERR_DECRYPT' : 'ERR_KEY_CHAIN' });
  const answer = await secrets.read('token.v1').catch(({ code }) => code);
  expect(answer).toBe(isAndroid ? null : 'ERR_KEY_CHAIN');
});
