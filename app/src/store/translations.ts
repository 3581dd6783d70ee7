// Which translations are installed, shown and heard.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, boolean, enums, nullable, string, type } from 'superstruct';
import { BUNDLED_EDITION, type InstalledEdition } from '@/quran/translations';
import { between, listOf, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

export const MAX_SHOWN = 3;

interface Translations {
  installed: InstalledEdition[];
  /** May name an edition whose text is still on its way. */
  shownIds: string[];
  /** False until the listener, or the first start, has said which to show. */
  shownChosen: boolean;
  /** Null until the listener picks one. */
  audioEditionId: string | null;
}

type State = { translations: Translations };

const initialState: Translations = {
  installed: [BUNDLED_EDITION],
  shownIds: [BUNDLED_EDITION.id],
  shownChosen: false,
  audioEditionId: null,
};

const slice = createSlice({
  name: 'translations',
  initialState,
  reducers: {
    editionInstalled(state, { payload }: PayloadAction<InstalledEdition>) {
      const at = state.installed.findIndex(({ id }) => id === payload.id);
      state.installed[at < 0 ? state.installed.length : at] = payload;
    },
    editionRemoved(state, { payload }: PayloadAction<string>) {
      state.shownChosen = true;
      state.installed = state.installed.filter(({ id }) => id !== payload);
      if (payload === BUNDLED_EDITION.id) state.installed.unshift(BUNDLED_EDITION);
      else state.shownIds = state.shownIds.filter((id) => id !== payload);
    },
    /** What is shown stays so until its text has come. */
    firstEditionAwaited({ shownIds }, { payload }: PayloadAction<string>) {
      shownIds.unshift(payload);
    },
    firstEditionsChosen(state, { payload }: PayloadAction<string[]>) {
      state.shownIds = payload;
      state.shownChosen = true;
    },
    editionShown(state, { payload }: PayloadAction<string>) {
      const { shownIds } = state;
      state.shownChosen = true;
      if (shownIds.length < MAX_SHOWN && !shownIds.includes(payload)) shownIds.push(payload);
    },
    editionHidden(state, { payload }: PayloadAction<string>) {
      state.shownChosen = true;
      state.shownIds = state.shownIds.filter((id) => id !== payload);
    },
    audioEditionChosen(state, { payload }: PayloadAction<string | null>) {
      state.audioEditionId = payload;
    },
  },
});

export const {
  editionInstalled,
  editionRemoved,
  firstEditionAwaited,
  firstEditionsChosen,
  editionShown,
  editionHidden,
  audioEditionChosen,
} = slice.actions;

const edition = type({
  id: string(),
  name: string(),
  language: string(),
  direction: enums(['ltr', 'rtl']),
  version: between(1, Infinity),
});

export const storedTranslations: StoredSlice<Translations> = {
  slice,
  fields: {
    installed: listOf<InstalledEdition>(edition, ({ id }) => id),
    shownIds: single(array(string())),
    shownChosen: single(boolean()),
    audioEditionId: single(nullable(string())),
  },
  migrations: [
    // Version 1 saved its default, the bundled English, as though it had been picked.
    ({ audioEditionId: id, ...saved }) => ({
      ...saved,
      audioEditionId: id === BUNDLED_EDITION.id ? null : id,
    }),
    // Whoever has used the app before keeps what they read.
    (saved) => ({ ...saved, shownChosen: true }),
  ],
};

export const selectShownEditions = createSelector(
  (state: State) => state.translations.installed,
  (state: State) => state.translations.shownIds,
  (installed, shownIds) => shownIds.flatMap((id) => installed.filter((one) => one.id === id)),
);
