// Which translations are installed, shown and heard.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { BUNDLED_EDITION, type InstalledEdition } from '@/quran/translations';
import type { RootState } from '.';

const slice = createSlice({
  name: 'translations',
  initialState: {
    installed: [BUNDLED_EDITION] as InstalledEdition[],
    shownIds: [BUNDLED_EDITION.id],
    audioEditionId: BUNDLED_EDITION.id,
  },
  reducers: {},
});

export const translationsReducer = slice.reducer;

export const selectShownEditions = createSelector(
  (state: RootState) => state.translations.installed,
  (state: RootState) => state.translations.shownIds,
  (installed, shownIds) => shownIds.flatMap((id) => installed.filter((one) => one.id === id)),
);
