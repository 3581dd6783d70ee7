// A browser has no keychain; storage private to our origin is the nearest thing.
import type { Secrets } from './Secrets';

export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
