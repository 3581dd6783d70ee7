// What the listener can choose about playback.
import type { AyahRange, AyahRef } from '@core/reference';

export const PLAY_MODES = ['recitation', 'translation', 'both'] as const;
export const SPEED = { min: 0.5, max: 2, step: 0.05 };
export const MAX_REPEATS = 10;
export const REPEAT_FOREVER = -1;
export const STOPS = ['never', 'surah', 'juz'] as const;
export const RECITE_BACK_FACTORS = [0, 0.5, 1, 2] as const;

export interface ListeningOptions {
  mode: (typeof PLAY_MODES)[number];
  speed: number;
  /** Total plays of each ayah, or REPEAT_FOREVER. */
  repeatCount: number;
  /** Loops when set. */
  range: AyahRange | null;
  /** Total passes through the range, or REPEAT_FOREVER. */
  loopCount: number;
  /** The first pass builds the range up: 1; 2; 1 and 2; 3; 1 to 3; and so on. */
  buildUp: boolean;
  /** Where playback stops by itself when there is no loop. */
  stopAt: (typeof STOPS)[number];
  /** The pause after each recitation, as a multiple of its length; 0 is off. */
  reciteBack: (typeof RECITE_BACK_FACTORS)[number];
  /** Epoch milliseconds. */
  sleepAt: number | null;
}

export const DEFAULT_OPTIONS: ListeningOptions = {
  mode: 'recitation',
  speed: 1,
  repeatCount: 1,
  range: null,
  loopCount: REPEAT_FOREVER,
  buildUp: false,
  stopAt: 'never',
  reciteBack: 0,
  sleepAt: null,
};

export interface Place extends AyahRef {
  /** From the start of the ayah's recitation. */
  positionMs: number;
}

/** The first and last of a run of words in an ayah, from 1. */
export type Words = [first: number, last: number];

/** Words that are looped in place of their ayah. */
export interface Phrase {
  ref: AyahRef;
  words: Words;
}

/** A range played once, apart from the listener's own place and options. */
export interface Passage {
  range: AyahRange;
  reciterId?: string;
  repeatCount?: number;
}
