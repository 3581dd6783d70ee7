// Takes, with their times and their cuts.
import { FRAME_MS, type Frames } from '../acoustics/Frames';
import type { Reading } from '../Hearing';
import { firstWordOf, opensLine } from '../text/script';
import { isSure } from './confidence';
import { lullAround, quietestFrame, utterancesIn } from './cuts';
import { misfitOf } from './heardWords';
import { isWhole, type Take } from './takes';

const LONGEST_LOOSE_END = 1000 / FRAME_MS;
const TOUCHING = 100 / FRAME_MS;

/** The cuts after one take and before the next. They are one cut unless something else is said. */
function gapBetween(frames: Frames, before: Take | undefined, after: Take | undefined) {
  const from = before?.words.at(-1)!.endFrame ?? 0;
  const to = after?.words[0]!.startFrame ?? frames.quietness.length;
  // A short sound that runs on from a word, or into one, is a part of it that the search let go.
  const isPartOfWord = ([first, end]: [number, number]) =>
    end - first < LONGEST_LOOSE_END &&
    ((before && first - from < TOUCHING) || (after && to - end < TOUCHING));
  const said = utterancesIn(frames, from, to).filter((utterance) => !isPartOfWord(utterance));
  const pauseStart = said.at(-1)?.[1] ?? from;
  const shared = !before ? 0 : !after ? to : quietestFrame(frames, from, to);
  return {
    closing: said[0] ? quietestFrame(frames, from, said[0][0]) : shared,
    opening: said[0] ? quietestFrame(frames, pauseStart, to) : shared,
    pauseStart,
    lull: lullAround(frames, pauseStart, to),
    strayFrames: said.reduce((total, [first, end]) => total + end - first, 0),
  };
}

/** One before each take, and one after the last. */
export const gapsOf = (takes: Take[], frames: Frames) =>
  [...takes, undefined].map((take, at) => gapBetween(frames, takes[at - 1], take));

export function readingsOf(takes: Take[], frames: Frames) {
  const gaps = gapsOf(takes, frames);
  const readings = takes.map((take, at): Reading => ({
    line: take.line,
    startMs: gaps[at]!.opening * FRAME_MS,
    endMs: gaps[at + 1]!.closing * FRAME_MS,
    pauseStartMs: gaps[at]!.pauseStart * FRAME_MS,
    lullMs: [gaps[at]!.lull[0] * FRAME_MS, gaps[at]!.lull[1] * FRAME_MS],
    words: take.words.map(({ word, startFrame, endFrame }) => ({
      word: word - firstWordOf(take.line) + 1,
      startMs: startFrame * FRAME_MS,
      endMs: endFrame * FRAME_MS,
    })),
    whole: isWhole(take),
    lacksOpening: take.words.every(({ word }) => word > firstWordOf(take.line)),
    lacksEnding: !take.words.some(({ word, finished }) => finished && opensLine(word + 1)),
    sure: isSure(take),
    misfit: Number(misfitOf(take.words).toFixed(2)),
  }));
  const strayMs = gaps.reduce((total, { strayFrames }) => total + strayFrames * FRAME_MS, 0);
  return { readings, strayMs };
}
