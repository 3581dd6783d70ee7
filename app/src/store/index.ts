// Makes the store. Only start-up calls this; everything else is handed the result.
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { logProblem } from '@/failures/log';
import { storedAccount } from './account';
import { deviceApi, serverApi } from './api';
import { storedCatalog } from './catalog';
import { storedDownloads } from './downloads';
import { storedListening } from './listening';
import { storedNoteDrafts } from './noteDrafts';
import { nowPlayingReducer } from './nowPlaying';
import { storedPlace } from './place';
import { storedSettings } from './settings';
import { persist, type StorageOptions } from './storage/persist';
import type { StoredSlice } from './storage/StoredSlice';
import { storedTranslations } from './translations';

/** Resolves once everything saved has been read back. */
export async function createStore(options: StorageOptions) {
  const kept: Pick<ReturnType<typeof persist>, 'follow'>[] = [];
  function keep<State>(stored: StoredSlice<State>) {
    const { reducer, follow } = persist(stored, options);
    kept.push({ follow });
    return reducer;
  }

  const listeners = createListenerMiddleware({
    onError: (error) => logProblem('running a listener', error),
  });
  const store = configureStore({
    reducer: combineReducers({
      settings: keep(storedSettings),
      listening: keep(storedListening),
      place: keep(storedPlace),
      catalog: keep(storedCatalog),
      account: keep(storedAccount),
      translations: keep(storedTranslations),
      downloads: keep(storedDownloads),
      noteDrafts: keep(storedNoteDrafts),
      nowPlaying: nowPlayingReducer,
      deviceApi: deviceApi.reducer,
      serverApi: serverApi.reducer,
    }),
    middleware: (defaults) =>
      // redux-persist's own actions carry functions.
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(deviceApi.middleware, serverApi.middleware),
    // By default an answer waits for the next frame before any screen hears of it.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  kept.forEach(({ follow }) => follow(store));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
