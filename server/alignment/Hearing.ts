// What listening to a recording finds. It is plain data, which crosses threads and is cached.
import { TOTAL_AYAHS } from '@core/surahs';

/** The first of the formulas, which are numbered on from the last ayah. */
export const BASMALA_LINE = TOTAL_AYAHS + 1;

/** Ayah numbers, 1 to 6,236, both included. */
export interface Expectation {
  first: number;
  last: number;
}

interface TimedWord {
  /** One-based, in the Uthmani text of its ayah. */
  word: number;
  startMs: number;
  endMs: number;
}

/** One ayah or formula, as it was read once, with any going back that it took. */
export interface Reading {
  /** An ayah's number, or above 6,236 a formula's. */
  line: number;
  /** Cuts in the pauses on either side. */
  startMs: number;
  endMs: number;
  /** When the voice before it ended. The pause runs from here to the first word. */
  pauseStartMs: number;
  /** Where else a cut before it would be as good: the pause, and what is as quiet around it. */
  lullMs: [from: number, to: number];
  /** In the order heard. */
  words: TimedWord[];
  /** Every word of it was heard. */
  whole: boolean;
  /** The recording starts after its first word, or ends before its last. */
  lacksOpening: boolean;
  lacksEnding: boolean;
  /** Whole, and heard clearly enough to mark its words. */
  sure: boolean;
  /** Its distance from a free choice of phones, in nats. */
  misfit: number;
}

export interface Hearing {
  durationMs: number;
  silent: boolean;
  /** How long a voice is heard that is none of the readings. */
  strayMs: number;
  /** In the order heard. */
  readings: Reading[];
}
