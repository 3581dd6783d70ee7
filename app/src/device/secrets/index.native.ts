import * as SecureStore from 'expo-secure-store';
import { logProblem } from '@/failures/log';
import type { Secrets } from './Secrets';

// Readable while the phone is locked, when the app may be running to play; never in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android throws for good once its key no longer fits a value, which nobody could then replace. */
function absentIfLost(error: { code?: string }): null {
  if (error.code !== 'ERR_DECRYPT') throw error;
  logProblem('reading a secret', error);
  return null;
}

export const secrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(key, options).catch(absentIfLost),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
