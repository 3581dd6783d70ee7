// Joins the download manager to the store and the devices. Load it with import().
import { downloadedFiles } from '@/device/files';
import { network } from '@/device/network';
import { onServer } from '@/device/serverUrl';
import { transfer } from '@/device/transfer';
import { createDownloadManager } from '@/downloads/manager';
import type { Failure } from '@/failures/Failure';
import { fetchText } from '@/library/fetchText';
import { openTranslationTables } from '@/quran/translations';
import type { AppStore, RootState } from '.';
import { packDropped, packSaved, selectPacks } from './downloads';
import { onChange } from './listen';
import { editionInstalled, editionRemoved } from './translations';

const selectWifiOnly = (state: RootState) => state.settings.wifiOnly;

export function startDownloads(store: AppStore, onProblem: (problem: Failure) => void) {
  const manager = createDownloadManager({
    files: downloadedFiles,
    transfer,
    network,
    wifiOnly: () => selectWifiOnly(store.getState()),
    resolveUrl: onServer,
    fetchText,
    onProblem,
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
  onChange(store, selectWifiOnly, manager.reschedule);
  return manager;
}
