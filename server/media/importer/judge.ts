// Whether a file holds what its name says. A file is refused on evidence, never on doubt.
import { ayahNumber, refOfNumber, type AyahRef } from '@core/reference';
import { JUZS, TOTAL_AYAHS } from '@core/surahs';
import { describeAyahs, describeHearing, isAyah } from '../../alignment/describe';
import type { Hearing, Reading } from '../../alignment/Hearing';
import { passagesOf, type Passage } from '../../alignment/passages';
import { OperatorError } from '../../OperatorError';
import type { Claim } from './claims';

/** Room for an isti'adhah and a basmala that were not made out. */
const OPENING_MS = 10_000;
/** Reciters move a juz's edge to where the sense allows. */
const JUZ_SLACK_AYAHS = 10;
const MOST_AYAHS_IN_A_BREATH = 4;
/** The shortest surahs have this many. */
const AYAHS_THAT_PROVE_A_SURAH = 3;

/** The file holds another ayah than its own, `shift` ayahs later. */
export class WrongAyah extends OperatorError {
  constructor(
    hearing: Hearing,
    readonly shift: number,
  ) {
    super(describeHearing(hearing));
  }
}

const spokenMs = (readings: Reading[]) =>
  readings.flatMap(({ words }) => words).reduce((sum, word) => sum + word.endMs - word.startMs, 0);

const longestOf = (readings: Reading[]) =>
  readings.toSorted((a, b) => +b.whole - +a.whole || spokenMs([b]) - spokenMs([a]))[0];

/** Ayahs that are read in one breath cannot be cut apart, so the file of each holds them all. */
const isOneBreath = (ayahs: Reading[], own: Reading) =>
  own.whole &&
  ayahs.length <= MOST_AYAHS_IN_A_BREATH &&
  ayahs
    .slice(1)
    .every(
      ({ line, words, pauseStartMs }, at) =>
        line === ayahs[at]!.line + 1 && words[0]!.startMs === pauseStartMs,
    );

/** Returns the ayah's reading, and in what way the file is cut wrongly, if it is. */
export function judgeAyahFile(hearing: Hearing, ref: AyahRef): { own: Reading; miscut?: string } {
  const line = ayahNumber(ref);
  const ayahs = hearing.readings.filter(isAyah);
  const own = longestOf(ayahs.filter((reading) => reading.line === line));
  const others = ayahs.filter((reading) => reading.line !== line);
  // In enough other sound, a few words can always be found that fit a little.
  const isDrowned =
    own && !own.sure && hearing.strayMs > spokenMs([own]) + (own.whole ? OPENING_MS : 0);
  if (isDrowned && others.length === 0)
    throw new OperatorError(describeHearing({ ...hearing, readings: [] }));
  if (!own || isDrowned || (spokenMs(others) > spokenMs([own]) && !isOneBreath(ayahs, own))) {
    const other = longestOf(others);
    throw other
      ? new WrongAyah(hearing, other.line - line)
      : new OperatorError(describeHearing(hearing));
  }

  const faults = others.map(
    ({ line, whole }) => `holds ${whole ? '' : 'part of '}${describeAyahs([line])}`,
  );
  if (own.lacksOpening) faults.push('starts after its ayah does');
  if (own.lacksEnding) faults.push('ends before its ayah does');
  return { own, miscut: faults.join(' and ') || undefined };
}

/** Some surahs open with the same words, so an ayah or two prove nothing in a file of others. */
function holdsSurah(passages: Passage[], surah: number): boolean {
  const countIn = (some: Passage[]) => some.reduce((sum, { ayahs }) => sum + ayahs.length, 0);
  const own = countIn(passages.filter((passage) => passage.surah === surah));
  return own >= Math.min(countIn(passages) / 2, AYAHS_THAT_PROVE_A_SURAH);
}

/** Whether the ayahs start about where the juz does, and make up most of it. */
function isJuz(lines: number[], juz: number): boolean {
  const [start, end = TOTAL_AYAHS] = JUZS.slice(juz - 1, juz + 1).map(({ startSurah, startAyah }) =>
    ayahNumber({ surah: startSurah, ayah: startAyah }),
  );
  if (start === undefined) return false;
  return Math.abs(lines[0]! - start) <= JUZ_SLACK_AYAHS && lines.length > (end - start) / 2;
}

function isNumberedOtherwise(passages: Passage[], number: number): boolean {
  const lines = passages.flatMap(({ ayahs }) => ayahs.map(({ line }) => line));
  if (lines.length > 1) return isJuz(lines, number);
  return [lines[0], refOfNumber(lines[0]!).ayah].includes(number);
}

/** For a file that is not named for one ayah. Returns what it holds. */
export function judgeLongFile(hearing: Hearing, claim: Claim, durationMs: number): Passage[] {
  const passages = passagesOf(hearing, durationMs);
  if (passages.length === 0) throw new OperatorError(describeHearing(hearing));
  const { surahs, number } = claim;
  const agrees = surahs.length === 0 || surahs.some((surah) => holdsSurah(passages, surah));
  if (agrees || (number && isNumberedOtherwise(passages, number))) return passages;
  throw new OperatorError(`${describeHearing(hearing)}, and not like surah ${surahs[0]}`);
}
