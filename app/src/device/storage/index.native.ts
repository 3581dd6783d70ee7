import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValues } from './KeyValues';

export const keyValues: KeyValues = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  // A phone runs one copy of the app.
  onChangeElsewhere() {},
};
