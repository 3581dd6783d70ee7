import type { KeyValues } from './KeyValues';

export const keyValues: KeyValues = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  onChangeElsewhere(key, listener) {
    addEventListener('storage', (event) => event.key === key && listener());
    // A page kept for the Back button hears no events meanwhile.
    addEventListener('pageshow', (event) => event.persisted && listener());
  },
};
