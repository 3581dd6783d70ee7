// What runs once at launch, with or without a screen.
import { network } from '@/device/network';
import { store, storeRestored } from '.';
import { refreshCatalog } from './catalog';
import { startPlayback } from './playback';
import { startLibraryUpkeep } from './libraryUpkeep';

export const started = storeRestored.then(() => {
  startPlayback();
  void store.dispatch(refreshCatalog());
  network.subscribe(({ online }) => online && void store.dispatch(refreshCatalog()));
  startLibraryUpkeep();
});
