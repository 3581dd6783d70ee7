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
  STOPS,
  type ListeningOptions,
} from '@/playback/options';
import {
  isBetween,
  isBoolean,
  isOneOf,
  isShape,
  isString,
  orNull,
  persisted,
  type Check,
} from './persisted';

export interface Listening extends ListeningOptions {
  /** Null until the listener picks one. */
  reciterId: string | null;
  /** What the sleep timer was last set for. */
  sleepMinutes: number;
  /** Each word appears only once it has been recited. It lasts until the app is closed. */
  hideText: boolean;
}

const slice = createSlice({
  name: 'listening',
  initialState: {
    ...DEFAULT_OPTIONS,
    reciterId: null,
    sleepMinutes: 0,
    hideText: false,
  } as Listening,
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

const isCount: Check = (value) => value === REPEAT_FOREVER || isBetween(1, MAX_REPEATS)(value);

export const listeningReducer = persisted('listening', slice.reducer, {
  reciterId: orNull(isString),
  mode: isOneOf(PLAY_MODES),
  speed: isBetween(SPEED.min, SPEED.max),
  repeatCount: isCount,
  loopCount: isCount,
  buildUp: isBoolean,
  stopAt: isOneOf(STOPS),
  sleepMinutes: isBetween(0, Infinity),
  range: orNull(isRange),
  reciteBack: isOneOf(RECITE_BACK_FACTORS),
  // A timer that ran out while the app was closed is dropped.
  sleepAt: (value) => isBetween(Date.now(), Infinity)(value),
});
