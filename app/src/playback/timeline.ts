// Maps a position in a track to the step and word that are sounding.
import type { WordMark } from '@core/media';
import type { Step } from './plan';

/** The part of a track that one step takes. Times count from the track's start. */
export interface Segment {
  step: Step;
  startMs: number;
  endMs: number;
  speechStartMs: number;
  words?: WordMark[];
}

export interface Moment {
  index: number;
  word: WordMark | null;
  /** When the word or the segment next changes. */
  nextChangeMs: number;
}

/** A position before the first segment or after `lastIndex` is held at that segment. */
export function locate(segments: Segment[], lastIndex: number, positionMs: number): Moment {
  let index = 0;
  while (index < lastIndex && segments[index]!.endMs <= positionMs) index++;
  const { words = [], endMs } = segments[index]!;
  const begun = words.filter(([startMs]) => startMs <= positionMs).length;
  return { index, word: words[begun - 1] ?? null, nextChangeMs: words[begun]?.[0] ?? endMs };
}
