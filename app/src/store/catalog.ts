// The server's catalogue. The last one seen is kept, so pickers and playback work offline.
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { listedCatalog } from '@core/listedCatalog';
import type { Catalog, Reciter } from '@core/media';
import { requestMedia } from '@/library/requestMedia';
import type { RootState } from '.';
import { isListOf, isShape, isString, orNull, persisted } from './persisted';

const PREFERRED_RECITER = 'alafasy';

interface CatalogState {
  /** Null until the server has been reached once. */
  seen: Catalog | null;
  status: 'loading' | 'fresh' | 'unreachable';
}

const isCatalog = isShape({
  reciters: isListOf(isShape({ id: isString, baseUrl: isString, coverage: Array.isArray })),
  editions: isListOf(isShape({ id: isString, language: isString })),
});

export const refreshCatalog = createAsyncThunk('catalog/refresh', async () => {
  const catalog: unknown = await (await requestMedia('/catalog')).json();
  if (!isCatalog(catalog)) throw new Error('The answer is not a catalogue.');
  return catalog as Catalog;
});

const slice = createSlice({
  name: 'catalog',
  initialState: { seen: null, status: 'loading' } as CatalogState,
  reducers: {},
  extraReducers: (on) =>
    on
      .addCase(refreshCatalog.fulfilled, (state, { payload }) => ({
        ...state,
        seen: payload,
        status: 'fresh',
      }))
      .addCase(refreshCatalog.rejected, (state) => ({ ...state, status: 'unreachable' })),
});

export const catalogReducer = persisted('catalog', slice.reducer, { seen: orNull(isCatalog) });

const LISTED = listedCatalog();

export const selectCatalog = (state: RootState): Catalog => state.catalog.seen ?? LISTED;

/** The listener's reciter if the server has him, else Alafasy, else the first that it has. */
export function selectReciter(state: RootState): Reciter | undefined {
  const { reciters } = selectCatalog(state);
  const held = (id: string | null) => reciters.find((one) => one.available && one.id === id);
  return (
    held(state.listening.reciterId) ??
    held(PREFERRED_RECITER) ??
    reciters.find(({ available }) => available)
  );
}
