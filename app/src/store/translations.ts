// Which translations are installed, shown and heard.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BUNDLED_EDITION, type InstalledEdition } from '@/quran/translations';
import type { RootState } from '.';
import { isBetween, isListOf, isOneOf, isShape, isString, persisted } from './persisted';

export const MAX_SHOWN = 3;

const slice = createSlice({
  name: 'translations',
  initialState: {
    installed: [BUNDLED_EDITION] as InstalledEdition[],
    /** May name an edition whose text is still on its way. */
    shownIds: [BUNDLED_EDITION.id],
    audioEditionId: BUNDLED_EDITION.id,
  },
  reducers: {
    editionInstalled(state, { payload }: PayloadAction<InstalledEdition>) {
      const at = state.installed.findIndex(({ id }) => id === payload.id);
      state.installed[at < 0 ? state.installed.length : at] = payload;
    },
    editionRemoved(state, { payload }: PayloadAction<string>) {
      state.installed = state.installed.filter(({ id }) => id !== payload);
      if (payload === BUNDLED_EDITION.id) state.installed.unshift(BUNDLED_EDITION);
      else state.shownIds = state.shownIds.filter((id) => id !== payload);
    },
    editionShown({ shownIds }, { payload }: PayloadAction<string>) {
      if (shownIds.length < MAX_SHOWN && !shownIds.includes(payload)) shownIds.push(payload);
    },
    editionHidden(state, { payload }: PayloadAction<string>) {
      state.shownIds = state.shownIds.filter((id) => id !== payload);
    },
    audioEditionChosen(state, { payload }: PayloadAction<string>) {
      state.audioEditionId = payload;
    },
  },
});

export const { editionInstalled, editionRemoved, editionShown, editionHidden, audioEditionChosen } =
  slice.actions;

export const translationsReducer = persisted('translations', slice.reducer, {
  installed: isListOf(
    isShape({
      id: isString,
      name: isString,
      language: isString,
      direction: isOneOf(['ltr', 'rtl']),
      version: isBetween(1, Infinity),
    }),
  ),
  shownIds: isListOf(isString),
  audioEditionId: isString,
});

export const selectShownEditions = createSelector(
  (state: RootState) => state.translations.installed,
  (state: RootState) => state.translations.shownIds,
  (installed, shownIds) => shownIds.flatMap((id) => installed.filter((one) => one.id === id)),
);
