// The server's catalogue. The last one seen is kept, so pickers and playback work offline.
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { array, assert, nullable, string, type } from 'superstruct';
import { listedCatalog } from '@core/listedCatalog';
import type { Catalog, Reciter } from '@core/media';
import { keepDownloaded } from '@/downloads/keepDownloaded';
import { fetchText } from '@/library/fetchText';
import { serverApi } from './api';
import { selectPacks, type WithDownloads } from './downloads';
import type { WithListening } from './listening';
import { same, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

const PREFERRED_RECITER = 'alafasy';

interface CatalogState {
  /** Null until the server has been reached once. */
  seen: Catalog | null;
}

export type WithCatalog = { catalog: CatalogState } & WithDownloads;

const catalogSchema = type({
  reciters: array(type({ id: string(), baseUrl: string(), coverage: array() })),
  editions: array(type({ id: string(), language: string() })),
});

export const catalogApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Fetches it into the slice, where screens read it. */
    catalog: build.query<Catalog, void>({
      query: () => async () => {
        const catalog: unknown = JSON.parse(await fetchText('/catalog'));
        assert(catalog, catalogSchema);
        return catalog;
      },
    }),
  }),
});

/** Dispatching it answers a result whose `isSuccess` says whether the server was reached. */
export const refreshCatalog = () =>
  catalogApi.endpoints.catalog.initiate(undefined, { forceRefetch: true, subscribe: false });

const slice = createSlice({
  name: 'catalog',
  initialState: { seen: null } as CatalogState,
  reducers: {},
  extraReducers: (on) =>
    on.addMatcher(catalogApi.endpoints.catalog.matchFulfilled, (state, { payload }) => {
      // An unchanged catalogue keeps its identity, so nothing is redrawn or saved again.
      state.seen = copyWithStructuralSharing(original(state)!.seen, payload);
    }),
});

export const storedCatalog: StoredSlice<CatalogState> = {
  slice,
  fields: { seen: single(nullable(catalogSchema)) },
};

const LISTED = listedCatalog();

/** What can be fetched. */
export const selectServed = (state: WithCatalog): Catalog => state.catalog.seen ?? LISTED;

/** What can be played: what the server has, and what is downloaded. */
export const selectCatalog = createSelector(selectServed, selectPacks, keepDownloaded, {
  // A pack's progress changes every second, and must not redraw what reads this.
  memoizeOptions: { resultEqualityCheck: same },
  devModeChecks: { identityFunctionCheck: 'never' },
});

/** The listener's reciter if he can be played, else Alafasy, else the first that can. */
export function selectReciter(state: WithCatalog & WithListening): Reciter | undefined {
  const { reciters } = selectCatalog(state);
  const held = (id: string | null) => reciters.find((one) => one.available && one.id === id);
  return (
    held(state.listening.reciterId) ??
    held(PREFERRED_RECITER) ??
    reciters.find(({ available }) => available)
  );
}
