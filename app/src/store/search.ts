// What Search reads before it can answer. The texts stay in the searcher, out of the store.
import { createSelector } from '@reduxjs/toolkit';
import { toFailure, type Failure } from '@/failures/Failure';
import { searcher } from '@/quran/search';
import type { InstalledEdition } from '@/quran/translations';
import type { Note } from '@/study/notes';
import type { RootState } from '.';
import { deviceApi } from './api';
import { inStudy } from './study';
import { selectShownEditions } from './translations';

/** A snippet comes from the first edition that matches, so those on show come first. */
export const selectSearchedEditions = createSelector(
  selectShownEditions,
  (state: RootState) => state.translations.installed,
  (shown, installed) => [...new Set([...shown, ...installed])],
);

const NO_LIMIT = -1;

export const searchApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    /** Answers the editions that could not be read. */
    searchReady: build.query<{ name: string; failure: Failure }[], InstalledEdition[]>({
      query: (editions) => async () =>
        (await searcher.prepare(editions)).map(({ edition, error }) => ({
          name: edition.name,
          failure: toFailure(error, 'notRead'),
        })),
    }),
    allNotes: build.query<Note[], void>({
      query: () => inStudy(({ notes }) => notes.list(NO_LIMIT)),
      providesTags: ['Notes'],
    }),
  }),
});
