// A translation's ayahs are long and short where the Arabic's are, so a shift shows in the lengths.
import { refAt } from './rows';

/** A stretch of texts, from 0, of which each belongs `by` places earlier. */
export interface Shift {
  from: number;
  count: number;
  by: number;
}

const OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];
/** Costs are negative log likelihoods: a shift must be e to this power likelier than none. */
const CHANGE_COST = 16;
const SURE_MARGIN = 6;
/** Some translators give one text to several ayahs, or add a paragraph of comment. */
const WORST_COST = 3;
const SPREAD = { least: 0.15, ofRealText: 0.3 };
const MIN_CORRELATION = 0.5;
/** Fewer translated ayahs than this show nothing by their lengths. */
const MIN_TRANSLATED = 100;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The scale is set by the ayahs that have a text, since an edition may cover only some. */
function standardised(lengths: number[], texts: string[]) {
  const logs = lengths.map((length) => (length > 0 ? Math.log(length + 1) : NaN));
  const known = logs.filter((log, at) => texts[at] !== '' && !Number.isNaN(log));
  const centre = mean(known);
  const spread = Math.sqrt(mean(known.map((log) => (log - centre) ** 2)));
  return { spread, scores: logs.map((log) => (log - centre) / spread) };
}

/** `arabic` has the length of each of the 6,236 ayahs. */
export function lengthFit(texts: string[], arabic: number[]) {
  const isRepeat = (text: string, at: number) => text === texts[at - 1] || text === texts[at + 1];
  const own = standardised(
    texts.map((text, at) => (isRepeat(text, at) ? 0 : text.length)),
    texts,
  );
  const expected = standardised(arabic, texts).scores;
  const isTelling =
    own.spread > SPREAD.ofRealText && texts.filter(Boolean).length >= MIN_TRANSLATED;
  const gap = (at: number, by: number) => own.scores[at]! - (expected[at - by] ?? Infinity);

  // Each block's nearest fit gives the scatter, wherever the shifts may be.
  const blockScatter = (from: number) =>
    Math.min(
      ...OFFSETS.map((by) => {
        const gaps = texts.slice(from, from + 50).map((_, at) => gap(from + at, by) ** 2);
        return mean(gaps.filter(Number.isFinite)) || 1;
      }),
    );
  const blocks = Array.from({ length: Math.ceil(texts.length / 50) }, (_, at) => at * 50).filter(
    (from) => texts.slice(from, from + 50).some(Boolean),
  );
  const variance = Math.max(SPREAD.least ** 2, mean(blocks.map(blockScatter)));
  const cost = (at: number, by: number) =>
    isTelling ? Math.min(WORST_COST, gap(at, by) ** 2 / (2 * variance)) || 0 : 0;

  /** The likeliest offset of every text, by the Viterbi algorithm. */
  function likeliestOffsets(): number[] {
    let totals = OFFSETS.map((by): number => (by === 0 ? 0 : CHANGE_COST));
    const cameFrom = texts.map((_, at) => {
      const least = Math.min(...totals);
      const from = totals.map((total, state) =>
        total <= least + CHANGE_COST ? state : totals.indexOf(least),
      );
      totals = OFFSETS.map((by, i) => Math.min(totals[i]!, least + CHANGE_COST) + cost(at, by));
      return from;
    });
    let state = totals.indexOf(Math.min(...totals));
    const offsets = cameFrom.reverse().map((from) => {
      const by = OFFSETS[state]!;
      state = from[state]!;
      return by;
    });
    return offsets.reverse();
  }

  return {
    /** False for sorted lines, or another book. Made-up texts of one length tell nothing. */
    followsArabic: !isTelling || 1 - variance / 2 > MIN_CORRELATION,

    shifts(): Shift[] {
      const shifts: Shift[] = [];
      likeliestOffsets().forEach((by, at, offsets) => {
        if (by === 0) return;
        if (by === offsets[at - 1]) shifts.at(-1)!.count += 1;
        else shifts.push({ from: at, count: 1, by });
      });
      return shifts;
    },

    /** Whether the texts from `from` up to `to` are surely in their places. */
    confirms(from: number, to: number): boolean {
      const total = (by: number) =>
        texts.slice(from, to).reduce((sum, _, at) => sum + cost(from + at, by), 0);
      return [1, -1].every((by) => total(by) - total(0) > SURE_MARGIN);
    },
  };
}

export const describeShift = ({ from, count, by }: Shift) =>
  `the texts of about ${refAt(from)} to ${refAt(from + count - 1)} seem to stand ` +
  `${Math.abs(by)} ${Math.abs(by) === 1 ? 'ayah' : 'ayahs'} too ${by > 0 ? 'late' : 'early'}`;
