// What the screens share of the study database, which is the only lasting copy.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AyahRef } from '@core/reference';
import type { RootState } from '.';

/** The marks on the Reader's rows. */
interface SurahMarks {
  surah: number;
  bookmarked: number[];
  noteIds: Record<number, string>;
}

const slice = createSlice({
  name: 'study',
  initialState: { revision: 0, marks: null as SurahMarks | null },
  reducers: {
    /** Whatever shows saved data reads it again. */
    studyChanged: (state) => ({ ...state, revision: state.revision + 1 }),
    marksRead: (state, { payload }: PayloadAction<SurahMarks>) => ({ ...state, marks: payload }),
  },
});

export const { studyChanged, marksRead } = slice.actions;
export const studyReducer = slice.reducer;

export const selectIsBookmarked = ({ study: { marks } }: RootState, { surah, ayah }: AyahRef) =>
  marks?.surah === surah && marks.bookmarked.includes(ayah);

export const selectNoteId = ({ study: { marks } }: RootState, { surah, ayah }: AyahRef) =>
  marks?.surah === surah ? marks.noteIds[ayah] : undefined;
