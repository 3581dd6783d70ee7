// Heard words, grouped by the ayah or formula that they belong to.
import { TOTAL_AYAHS } from '@core/surahs';
import { isFormula, lineOf, wordCountOf } from '../text/script';
import type { HeardWord } from './heardWords';

export interface Take {
  line: number;
  /** Its own words. Those of other ayahs that were read while going back are not among them. */
  words: HeardWord[];
}

/** How many takes later a reciter may still come back to an ayah. */
const FURTHEST_RETURN = 12;

export const isAyahTake = ({ line }: Take) => line <= TOTAL_AYAHS;

export function isWhole({ line, words }: Take): boolean {
  const finished = new Set(words.filter((heard) => heard.finished).map(({ word }) => word));
  return finished.size === wordCountOf(line);
}

/** The last take of the same ayah, provided that all the ayahs in between are read again after it. */
function lastReturn(takes: Take[], at: number): number {
  const { line } = takes[at]!;
  let last = at;
  for (let other = at + 1; other < takes.length && other <= last + FURTHEST_RETURN; other++) {
    if (!isAyahTake(takes[other]!)) break;
    if (takes[other]!.line !== line) continue;
    const later = takes.slice(other + 1, other + 1 + 2 * FURTHEST_RETURN);
    const isReadAgain = (take: Take) =>
      take.line <= line || !isWhole(take) || later.some((t) => t.line === take.line && isWhole(t));
    if (takes.slice(last + 1, other).every(isReadAgain)) last = other;
  }
  return last;
}

/**
 * A reciter who goes back over an ayah's end is still on the earlier ayah, until the later one is
 * begun for the last time. So each ayah is one stretch, which holds its last complete reading.
 */
export function takesOf(words: HeardWord[]): Take[] {
  const runs: Take[] = [];
  for (const heard of words) {
    const [line, run] = [lineOf(heard.word), runs.at(-1)];
    if (run?.line === line && !(isFormula(heard.word) && isWhole(run))) run.words.push(heard);
    else runs.push({ line, words: [heard] });
  }
  const takes: Take[] = [];
  for (let at = 0; at < runs.length; at++) {
    const { line } = runs[at]!;
    const own = runs.slice(at, (at = lastReturn(runs, at)) + 1).filter((run) => run.line === line);
    takes.push({ line, words: own.flatMap((run) => run.words) });
  }
  return takes;
}
