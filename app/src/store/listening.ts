// The listener's playback choices.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  boolean,
  define,
  enums,
  literal,
  nullable,
  number,
  refine,
  string,
  type,
  union,
} from 'superstruct';
import { compareRefs, isValidRef, type AyahRef } from '@core/reference';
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
import { between, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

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

export const ayahRef = define<AyahRef>('ayah', (value) => isValidRef(Object(value)));

const range = refine(
  type({ from: ayahRef, to: ayahRef }),
  'in order',
  ({ from, to }) => compareRefs(from, to) <= 0,
);

const count = single(union([literal(REPEAT_FOREVER), between(1, MAX_REPEATS)]));

export const storedListening: StoredSlice<Listening> = {
  slice,
  perTab: true,
  fields: {
    reciterId: single(nullable(string())),
    mode: single(enums(PLAY_MODES)),
    speed: single(between(SPEED.min, SPEED.max)),
    repeatCount: count,
    loopCount: count,
    buildUp: single(boolean()),
    stopAt: single(enums(STOPS)),
    sleepMinutes: single(between(0, Infinity)),
    range: single(nullable(range)),
    reciteBack: single(enums(RECITE_BACK_FACTORS)),
    // A timer that ran out while the app was closed is dropped.
    sleepAt: single(nullable(refine(number(), 'ahead', (time) => time >= Date.now()))),
  },
};

export type WithListening = { listening: Listening };
