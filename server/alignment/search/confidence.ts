// How far what the search found can be believed. It always finds something: among 6,236 ayahs a few
// words fit any sound a little.
import { BASMALA_LINE, type Expectation } from '../Hearing';
import { isFormula, opensPassage } from '../text/script';
import { misfitOf } from './heardWords';
import { isAyahTake, isWhole, type Take } from './takes';

/** Misfits, in nats. The right text is usually near 1. */
const SURE = 2.5;
/** What the best of the wrong texts usually gets. */
const CHANCE = 2.6;
/** Text that is expected is doubted only beyond this. */
const [HOPELESS, HOPELESS_IF_CHANTED] = [3.2, 4.4];
const CHANTED_FRAME_COST = 1.8;
/** The states of a passage, times how much better than chance they fit. */
const ENOUGH_EVIDENCE = 25;

export const isSure = (take: Take) => isWhole(take) && misfitOf(take.words) < SURE;

/** For text that was expected. A slow chant may blur its consonants, but its vowels still fit. */
export function isPlausible({ words }: Take): boolean {
  const frames = words.reduce((sum, { startFrame, endFrame }) => sum + endFrame - startFrame, 0);
  const frameCost = words.reduce((sum, { cost }) => sum + cost, 0) / frames;
  return misfitOf(words) < (frameCost < CHANTED_FRAME_COST ? HOPELESS_IF_CHANTED : HOPELESS);
}

/** A search that may not stop early rushes through the words that a recording lacks. */
export const isCutOff = ({ words }: Take) =>
  [words[0]!, words.at(-1)!].some(
    (word) =>
      word.endFrame - word.startFrame < 1.5 * word.states && misfitOf([word]) > HOPELESS_IF_CHANTED,
  );

export const evidenceOf = (takes: Take[]) =>
  takes
    .flatMap(({ words }) => words)
    .reduce((sum, { states, misfit }) => sum + states * CHANCE - misfit, 0);

/** Takes that lead one into the next, and so vouch for each other. */
function chainsOf(takes: Take[]): Take[][] {
  const chains: Take[][] = [];
  for (const take of takes) {
    const last = chains.at(-1)?.at(-1);
    const due = last && last.words.at(-1)!.word + 1;
    const follows = due === take.words[0]!.word && !isFormula(due);
    if (follows) chains.at(-1)!.push(take);
    else chains.push([take]);
  }
  return chains;
}

/** An echo or a breath at a passage's edge is easily taken for the start of the next ayah. */
const isLooseEnd = (take: Take, chain: Take[], at: number) =>
  chain.length > 1 &&
  (at === 0 || at === chain.length - 1) &&
  !isWhole(take) &&
  (evidenceOf([take]) < ENOUGH_EVIDENCE / 2 || !take.words.some(({ finished }) => finished));

export function believable(takes: Take[], expected?: Expectation): Take[] {
  const isExpected = ({ line }: Take) => line === expected?.first;
  const opensSurah = (take: Take) => {
    const next = takes[takes.indexOf(take) + 1];
    return take.line === BASMALA_LINE && next !== undefined && opensPassage(next.words[0]!.word);
  };
  return chainsOf(takes).flatMap((chain) => {
    if (!isAyahTake(chain[0]!)) {
      return chain.filter(
        (take) => isSure(take) || (isWhole(take) && opensSurah(take) && isPlausible(take)),
      );
    }
    // A stretch that may start and end anywhere has many more chances to fit.
    if (evidenceOf(chain) >= (chain.some(isWhole) ? 1 : 2.5) * ENOUGH_EVIDENCE)
      return chain.filter((take, at) => !isLooseEnd(take, chain, at));
    return chain.filter(
      (take) => isExpected(take) && (isSure(take) || evidenceOf([take]) > ENOUGH_EVIDENCE / 2),
    );
  });
}
