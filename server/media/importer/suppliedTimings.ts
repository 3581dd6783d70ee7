// Published timings are kept wherever they agree with what is heard.
import type { WordMark } from '@core/media';
import type { Reading } from '../../alignment/Hearing';

/** A late mark clips a looped phrase, so it is allowed less than an early one. */
const [LATE_MS, EARLY_MS] = [100, 250];
/** The search places a boundary to within two frames. */
const SLACK_MS = 40;

export const heardMarks = ({ sure, words }: Reading): WordMark[] | undefined =>
  sure ? words.map(({ word, startMs }) => [startMs, word, word]) : undefined;

/** Whether the marks are on the words that were heard, one by one, and in time with them. */
export function marksAgree(marks: WordMark[], { words, pauseStartMs }: Reading): boolean {
  return (
    marks.length === words.length &&
    words.every(({ word, startMs }, at) => {
      const [markMs, first, last] = marks[at]!;
      const earliestMs = Math.min(startMs - EARLY_MS, words[at - 1]?.endMs ?? pauseStartMs);
      return first === word && last === word && earliestMs <= markMs && markMs <= startMs + LATE_MS;
    })
  );
}

/** A cut must lie in the pause before its ayah. */
export const cutAgrees = (cutMs: number, { lullMs: [fromMs, toMs] }: Reading) =>
  fromMs - SLACK_MS <= cutMs && cutMs <= toMs + SLACK_MS;
