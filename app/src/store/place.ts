// Where Continue leads.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AyahRef } from '@core/reference';
import type { Place } from '@/playback/options';
import { isRef, listeningChanged } from './listening';
import { isBetween, isShape, orNull, persisted } from './persisted';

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

export const placeReducer = persisted('place', slice.reducer, {
  heard: orNull((value) => isRef(value) && isShape({ positionMs: isBetween(0, Infinity) })(value)),
  read: orNull(isRef),
});
