// The listener's playback choices.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { compareRefs, isValidRef, type AyahRange, type AyahRef } from '@core/reference';
import {
  DEFAULT_OPTIONS,
  MAX_REPEATS,
  PLAY_MODES,
  RECITE_BACK_FACTORS,
  REPEAT_FOREVER,
  SPEED,
  type ListeningOptions,
} from '@/playback/options';
import { isBetween, isOneOf, isShape, isString, orNull, persisted, type Check } from './persisted';

export interface Listening extends ListeningOptions {
  /** Null until the listener picks one. */
  reciterId: string | null;
}

const slice = createSlice({
  name: 'listening',
  initialState: { ...DEFAULT_OPTIONS, reciterId: null } as Listening,
  reducers: {
    listeningChanged: (state, { payload }: PayloadAction<Partial<Listening>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { listeningChanged } = slice.actions;

export const isRef: Check = (value) => isValidRef(Object(value) as AyahRef);

const isRange: Check = (value) =>
  isShape({ from: isRef, to: isRef })(value) &&
  compareRefs((value as AyahRange).from, (value as AyahRange).to) <= 0;

export const listeningReducer = persisted('listening', slice.reducer, {
  reciterId: orNull(isString),
  mode: isOneOf(PLAY_MODES),
  speed: isBetween(SPEED.min, SPEED.max),
  repeatCount: (value) => value === REPEAT_FOREVER || isBetween(1, MAX_REPEATS)(value),
  range: orNull(isRange),
  reciteBack: isOneOf(RECITE_BACK_FACTORS),
  // A timer that ran out while the app was closed is dropped.
  sleepAt: (value) => isBetween(Date.now(), Infinity)(value),
});
