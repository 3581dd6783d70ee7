// One browser's local storage, as each of its tabs sees it.
import type { KeyValues } from '../KeyValues';

export function createBrowserStorage(saved = {}) {
  const texts = new Map<string, string>(Object.entries(saved));
  const listeners = [];
  const browser = {
    texts,
    full: false,
    /** A tab that is `frozen` hears of no change. */
    openTab({ frozen = false } = {}): KeyValues {
      const tab = {
        getItem: async (key) => texts.get(key) ?? null,
        async setItem(key, text) {
          if (browser.full) throw new Error('QuotaExceededError');
          texts.set(key, text);
          for (const other of listeners) {
            if (other.tab !== tab && other.key === key) setTimeout(other.listener);
          }
        },
        onChangeElsewhere: (key, listener) =>
          void (frozen || listeners.push({ tab, key, listener })),
      };
      return tab;
    },
  };
  return browser;
}
