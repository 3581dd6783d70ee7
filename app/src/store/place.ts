// Where Continue leads.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { intersection, nullable, type } from 'superstruct';
import type { AyahRef } from '@core/reference';
import type { Place } from '@/playback/options';
import { ayahRef, listeningChanged } from './listening';
import { between, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

interface Places {
  heard: Place | null;
  read: AyahRef | null;
}

const slice = createSlice({
  name: 'place',
  initialState: { heard: null, read: null } as Places,
  reducers: {
    placeHeard(state, { payload }: PayloadAction<Place>) {
      state.heard = payload;
    },
    placeOpened(state, { payload }: PayloadAction<AyahRef>) {
      state.read ??= payload;
    },
    placeRead(state, { payload }: PayloadAction<AyahRef>) {
      state.read = payload;
    },
  },
  extraReducers: (on) =>
    on.addCase(listeningChanged, ({ heard }, { payload }) => {
      // A position means nothing in another reciter's recording.
      if (heard && payload.reciterId) heard.positionMs = 0;
    }),
});

export const { placeHeard, placeOpened, placeRead } = slice.actions;

export const storedPlace: StoredSlice<Places> = {
  slice,
  perTab: true,
  fields: {
    heard: single(nullable(intersection([ayahRef, type({ positionMs: between(0, Infinity) })]))),
    read: single(nullable(ayahRef)),
  },
};
