// Where Continue leads, and the last place in other recent surahs.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, intersection, type } from 'superstruct';
import { nextRef, sameRef, type AyahRef } from '@core/reference';
import type { Place } from '@/playback/options';
import { ayahRef } from './listening';
import { between, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

const RECENT_SURAHS = 4;

interface Places {
  /** One for each surah, the latest first. */
  recent: Place[];
}

function moveOn(state: Places, place: Place): void {
  // A surah that ran on into this one is finished, and would only push a wanted place out.
  const isLeft = (one: Place, index: number) =>
    one.surah === place.surah || (index === 0 && sameRef(nextRef(one) ?? one, place));
  const others = state.recent.filter((one, index) => !isLeft(one, index));
  state.recent = [place, ...others].slice(0, RECENT_SURAHS);
}

const slice = createSlice({
  name: 'place',
  initialState: { recent: [] } as Places,
  reducers: {
    placeHeard: (state, { payload }: PayloadAction<Place>) => moveOn(state, payload),
    placeRead: (state, { payload }: PayloadAction<AyahRef>) =>
      moveOn(state, { ...payload, positionMs: 0 }),
    /** Looking an ayah up counts only while there is no place to lose. */
    placeOpened(state, { payload }: PayloadAction<AyahRef>) {
      if (state.recent.length === 0) moveOn(state, { ...payload, positionMs: 0 });
    },
    /** A position means nothing in another reciter's recording. */
    positionsForgotten: ({ recent }) => recent.forEach((place) => (place.positionMs = 0)),
  },
});

export const { placeHeard, placeOpened, placeRead, positionsForgotten } = slice.actions;

export const selectContinue = ({ place }: { place: Places }) => place.recent[0] ?? null;

export const storedPlace: StoredSlice<Places> = {
  slice,
  perTab: true,
  fields: {
    recent: single(array(intersection([ayahRef, type({ positionMs: between(0, Infinity) })]))),
  },
  migrations: [
    (saved) => {
      const { heard, read } = saved as { heard?: Place | null; read?: AyahRef | null };
      const readElsewhere = read && read.surah !== heard?.surah && { ...read, positionMs: 0 };
      return { recent: [heard, readElsewhere].filter(Boolean) };
    },
  ],
};
