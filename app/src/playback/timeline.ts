// Maps a position in a track to the step and word that are sounding.
import type { WordMark } from '@core/media';
import { setOf, type PlaybackConfig } from './config';
import type { Words } from './options';
import { nextStep, sameStep, type Step } from './plan';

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

/**
 * A position before the first segment or after `lastIndex` is held at that segment. One segment gives
 * way to the next `earlyMs` before its end.
 */
export function locate(
  segments: Segment[],
  lastIndex: number,
  positionMs: number,
  earlyMs = 0,
): Moment {
  let index = 0;
  while (index < lastIndex && segments[index]!.endMs - earlyMs <= positionMs) index++;
  const { words = [], endMs } = segments[index]!;
  const begun = words.filter(([startMs]) => startMs <= positionMs).length;
  const leftAtMs = index < lastIndex ? endMs - earlyMs : endMs;
  return {
    index,
    word: words[begun - 1] ?? null,
    nextChangeMs: Math.min(words[begun]?.[0] ?? endMs, leftAtMs),
  };
}

const marks = (word: number) => (mark: WordMark) => mark[1] <= word && word <= mark[2];

/** A word with no mark of its own is heard with the one before it. */
export const wordStartMs = ({ words = [] }: Pick<Segment, 'words'>, word: number) =>
  (words.find(marks(word)) ?? words.filter((mark) => mark[2] < word).pop())?.[0];

/** When a run of words is heard. Where the reciter goes back, that is its last reading. */
export function phraseTimes(
  { words = [], endMs }: Pick<Segment, 'words' | 'endMs'>,
  [first, last]: Words,
): { startMs: number; endMs: number } | null {
  const lastIndex = (upTo: number, fits: (mark: WordMark) => boolean) =>
    words.slice(0, upTo).map(fits).lastIndexOf(true);
  const closing = lastIndex(words.length, (mark) => mark[1] <= last);
  const opening = lastIndex(closing + 1, (mark) => mark[1] <= first);
  if (closing < 0) return null;
  return { startMs: words[Math.max(0, opening)]![0], endMs: words[closing + 1]?.[0] ?? endMs };
}

/** Whether the segments are wanted one after another, just as the file has them. */
export const playsStraight = (config: PlaybackConfig, segments: Segment[]) =>
  segments.slice(1).every(({ step }, index) => {
    const before = segments[index]!.step;
    return (
      sameStep(step, nextStep(config, before)) && setOf(config, step) === setOf(config, before)
    );
  });
