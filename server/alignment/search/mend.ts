// A second try at ayahs that the search lost, where the ayahs around them say that they must be.
// It is told the text, and may not leave it.
import { refOfNumber } from '@core/reference';
import { getSurah, TOTAL_AYAHS } from '@core/surahs';
import { FRAME_MS, type Frames } from '../acoustics/Frames';
import { forgiveHeldSounds } from '../acoustics/heldSounds';
import type { Expectation } from '../Hearing';
import { STATE_COUNT } from '../text/phones';
import { firstWordOf, isFormula, lineOf } from '../text/script';
import { bestPath, USUAL_PRICES } from './bestPath';
import { evidenceOf, isCutOff, isPlausible, isSure } from './confidence';
import { utterancesIn } from './cuts';
import { Graph } from './Graph';
import { heardWords, misfitOf } from './heardWords';
import { isAyahTake, isWhole, takesOf, type Take } from './takes';

const INSISTENT = {
  ...USUAL_PRICES,
  stray: 6,
  breakOff: 100,
  formula: 50,
  beam: 300,
  jumpBeam: 60,
};
/** In misfit. */
const CLEARLY_BETTER = 0.4;
const LONGEST_AYAH_FRAMES = (10 * 60_000) / FRAME_MS;
const MOST_LOST_AYAHS = 8;
/** Before the first ayah heard and after the last, only the surah's own edge vouches for them. */
const MOST_LOST_AT_AN_EDGE = 3;

const surahOf = (line: number) => refOfNumber(line).surah;

/** The ayahs that are due between two sure ones, either of which may be the recording's edge. */
function linesBetween(
  before?: Take,
  after?: Take,
  expected?: Expectation,
): Expectation | undefined {
  const within = (most: number, first: number, last: number) =>
    first <= last && last - first < most ? { first, last } : undefined;
  if (before && after && surahOf(before.line) === surahOf(after.line)) {
    return within(MOST_LOST_AYAHS, before.line + 1, after.line - 1);
  }
  const isOneAyah = expected && expected.first === expected.last;
  if (isOneAyah || (!before && !after)) {
    const isHeard = [before, after].some((take) => take?.line === expected?.first);
    return expected && !isHeard
      ? within(MOST_LOST_AYAHS, expected.first, expected.last)
      : undefined;
  }
  if (after) {
    const { ayah } = refOfNumber(after.line);
    if (ayah > 1) return within(MOST_LOST_AT_AN_EDGE, after.line - ayah + 1, after.line - 1);
  }
  if (!before) return undefined;
  const { surah, ayah } = refOfNumber(before.line);
  return within(
    MOST_LOST_AT_AN_EDGE,
    before.line + 1,
    before.line - ayah + getSurah(surah).ayahCount,
  );
}

function insist(frames: Frames, from: number, to: number, { first, last }: Expectation): Take[] {
  const costs = forgiveHeldSounds(frames.costs.slice(from * STATE_COUNT, to * STATE_COUNT));
  const graph = new Graph(
    (word) => isFormula(word) || (lineOf(word) >= first && lineOf(word) <= last),
  );
  const entry = { firstWord: firstWordOf(first), lastWord: firstWordOf(first), price: 0 };
  const words = heardWords(bestPath(costs, [entry], INSISTENT, graph), costs);
  return takesOf(
    words.map((word) => ({
      ...word,
      startFrame: word.startFrame + from,
      endFrame: word.endFrame + from,
    })),
  );
}

function holdsAll(takes: Take[], { first, last }: Expectation): boolean {
  const ayahs = takes.filter(isAyahTake);
  return (
    ayahs.length === last - first + 1 &&
    ayahs.every((take, at) => take.line === first + at && isWhole(take))
  );
}

/** The ayahs, if the stretch holds them all when it is made to. */
function tryLines(frames: Frames, from: number, to: number, lines: Expectation): Take[] {
  const takes = insist(frames, from, to, lines);
  const ayahs = takes.filter(isAyahTake);
  if (!holdsAll(ayahs, lines) || !ayahs.every(isPlausible) || ayahs.some(isCutOff)) return [];
  return takes.filter((take) => isWhole(take) && isPlausible(take));
}

const misfitIn = (takes: Take[]) =>
  misfitOf(takes.filter(isAyahTake).flatMap(({ words }) => words));

/** A file of one ayah has no neighbours to vouch for it, so it must fit about as well as they do. */
function tryAmongNeighbours(frames: Frames, from: number, to: number, line: number): Take[] {
  return [line, line - 1, line + 1]
    .filter((one) => one >= 1 && one <= TOTAL_AYAHS)
    .map((one) => tryLines(frames, from, to, { first: one, last: one }))
    .reduce((best, rival) => (misfitIn(rival) + CLEARLY_BETTER < misfitIn(best) ? rival : best));
}

function mendGap(
  frames: Frames,
  found: Take[],
  before?: Take,
  after?: Take,
  expected?: Expectation,
) {
  const lines = linesBetween(before, after, expected);
  if (!lines) return found;
  const from = before?.words.at(-1)!.endFrame ?? 0;
  const to = after?.words[0]!.startFrame ?? frames.quietness.length;
  const hasVoice = found.length > 0 || utterancesIn(frames, from, to).length > 0;
  const isTooLong = to - from > (lines.last - lines.first + 1) * LONGEST_AYAH_FRAMES;
  if (holdsAll(found, lines) || !hasVoice || isTooLong) return found;
  const isAlone = !before && !after && lines.first === lines.last;
  const forced = isAlone
    ? tryAmongNeighbours(frames, from, to, lines.first)
    : tryLines(frames, from, to, lines);
  // Part of the right ayah, clearly heard, outweighs the whole of another that barely fits.
  const isOutweighed =
    !holdsAll(forced, lines) && found.length > 0 && evidenceOf(found) >= evidenceOf(forced);
  return forced.length > 0 && !isOutweighed ? forced : found;
}

export function mended(takes: Take[], frames: Frames, expected?: Expectation): Take[] {
  const result: Take[] = [];
  let [before, between]: [Take | undefined, Take[]] = [undefined, []];
  for (const take of [...takes, undefined]) {
    if (take && !(isAyahTake(take) && isSure(take))) {
      between.push(take);
      continue;
    }
    result.push(...mendGap(frames, between, before, take, expected), ...(take ? [take] : []));
    [before, between] = [take, []];
  }
  return result;
}
