// What runs once at launch, with or without a screen.
import { network } from '@/device/network';
import { store, storeRestored } from '.';
import { refreshCatalog } from './catalog';

export const started = storeRestored.then(() => {
  void store.dispatch(refreshCatalog());
  network.subscribe(({ online }) => online && void store.dispatch(refreshCatalog()));
});
