// Joins the download manager to the store and the devices. Load it with import().
import { AppState } from 'react-native';
import { downloadedFiles } from '@/device/files';
import { md5Of } from '@/device/md5';
import { network } from '@/device/network';
import { onServer } from '@/device/serverUrl';
import { stayAwake } from '@/device/stayAwake';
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

const selectFetching = (state: RootState) =>
  Object.values(selectPacks(state)).some((pack) => pack.state === 'downloading');

/** A phone suspends the app, and its downloads, when the screen times out. */
function keepScreenOn(store: AppStore): void {
  let release: (() => void) | undefined;
  const follow = (fetching: boolean) => {
    release?.();
    release = fetching ? stayAwake() : undefined;
  };
  follow(selectFetching(store.getState()));
  onChange(store, selectFetching, follow);
}

export function startDownloads(store: AppStore, onProblem: (problem: Failure) => void) {
  const manager = createDownloadManager({
    files: downloadedFiles,
    transfer,
    network,
    wifiOnly: () => selectWifiOnly(store.getState()),
    inForeground: () => AppState.currentState !== 'background',
    resolveUrl: onServer,
    md5Of,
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
  AppState.addEventListener('change', (state) => state === 'active' && manager.wake());
  keepScreenOn(store);
  return manager;
}
