// Joins the download manager to the store and the devices. Load it with import().
import { downloadedFiles } from '@/device/files';
import { network } from '@/device/network';
import { onServer } from '@/device/serverUrl';
import { transfer } from '@/device/transfer';
import { createDownloadManager } from '@/downloads/manager';
import { requestMedia } from '@/library/requestMedia';
import { openTranslationTables } from '@/quran/translations';
import { store } from '.';
import { packDropped, packSaved, selectPacks } from './downloads';
import { editionInstalled, editionRemoved } from './translations';

/** Enough for the largest text on a slow line. */
const JSON_TIMEOUT_MS = 120_000;

const wifiOnly = () => store.getState().settings.wifiOnly;

export const problemListeners = new Set<(message: string) => void>();

export const manager = createDownloadManager({
  files: downloadedFiles,
  transfer,
  network,
  wifiOnly,
  resolveUrl: onServer,
  fetchText: async (url, signal) =>
    (await requestMedia(url, { signal, timeoutMs: JSON_TIMEOUT_MS })).text(),
  onProblem: (message) => problemListeners.forEach((listener) => listener(message)),
  records: {
    all: () => selectPacks(store.getState()),
    save: (pack) => store.dispatch(packSaved(pack)),
    drop: (id) => store.dispatch(packDropped(id)),
  },
  // In both, the store never lists an edition whose text is absent.
  editions: {
    async install({ id, name, language, direction }, { version, ayahs }) {
      await (await openTranslationTables()).replace(id, ayahs);
      store.dispatch(editionInstalled({ id, name, language, direction, version }));
    },
    async remove(id) {
      const tables = await openTranslationTables();
      store.dispatch(editionRemoved(id));
      await tables.remove(id);
    },
  },
});

let lastWifiOnly = wifiOnly();
store.subscribe(() => {
  if (wifiOnly() === lastWifiOnly) return;
  lastWifiOnly = wifiOnly();
  manager.reschedule();
});
