import { combineSlices, configureStore, createDynamicMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { accountReducer } from './account';
import { catalogReducer } from './catalog';
import { downloadsReducer } from './downloads';
import { listeningReducer } from './listening';
import { nowPlayingReducer } from './nowPlaying';
import { placeReducer } from './place';
import { settingsReducer } from './settings';
import { studyReducer } from './study';
import { translationsReducer } from './translations';

/** Code that loads on demand adds its slices with `rootReducer.inject`. */
export const rootReducer = combineSlices({
  settings: settingsReducer,
  listening: listeningReducer,
  place: placeReducer,
  nowPlaying: nowPlayingReducer,
  catalog: catalogReducer,
  account: accountReducer,
  translations: translationsReducer,
  downloads: downloadsReducer,
  study: studyReducer,
});

export const lateMiddleware = createDynamicMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  // redux-persist's own actions carry functions.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(lateMiddleware.middleware),
});

/** Resolves once everything saved has been read back. */
export const storeRestored = new Promise<void>((resolve) => persistStore(store, null, resolve));

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = typeof store.dispatch;
