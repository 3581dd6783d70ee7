// How far apart two Latin spellings of an Arabic name sound. English, French, Turkish, Indonesian
// and South Asian habits each write the same sound their own way.

/** One letter per sound: capitals stand for sh, th, dh and kh. */
// prettier-ignore
const SOUNDS: [RegExp, string][] = [
  [/dsch|dj/g, 'j'], [/sch|sh|ch|sy(?=[aeiou])/g, 'S'], [/th|ts/g, 'T'], [/dh|dz/g, 'D'],
  [/kh/g, 'K'], [/gh/g, 'g'], [/ph/g, 'f'], [/ee/g, 'i'], [/oo|ou/g, 'u'], [/(.)\1/g, '$1'],
];

const VOWELS = 'aeiou';
const COST = { alike: 0.15, vowel: 0.45, weak: 0.35, finalH: 0.1, other: 1 };
// prettier-ignore
const ALIKE = new Set(
  ['ae', 'ei', 'ou', 'iy', 'uw', 'ow', 'vw', 'vu', 'kq', 'ck', 'cq', 'cj', 'gj', 'Ts', 'Tt', 'Dz',
    'Dd', 'dz', 'Kh', 'Kk', 'KS', 'Ss'].flatMap((pair) => [pair, pair[1]! + pair[0]!]),
);

function swapCost(a: string, b: string): number {
  if (a === b) return 0;
  if (ALIKE.has(a + b)) return COST.alike;
  return VOWELS.includes(a) && VOWELS.includes(b) ? COST.vowel : COST.other;
}

export interface Sounds {
  letters: string;
  /** What it costs to leave out each of them. */
  skips: number[];
}

/** `spelling` is in the letters a to z. */
export function soundsOf(spelling: string): Sounds {
  const letters = SOUNDS.reduce((all, [written, sound]) => all.replace(written, sound), spelling);
  const skips = [...letters].map((sound, at) => {
    if (at === letters.length - 1 && /[aei]h$/.test(letters)) return COST.finalH;
    return VOWELS.includes(sound) || (at > 0 && sound === 'y') ? COST.weak : COST.other;
  });
  return { letters, skips };
}

/**
 * The edit distance from `typed` to the whole of `name`, and to its nearest beginning. It gives up,
 * with Infinity, once both must be over `limit`.
 */
export function soundDistance(typed: Sounds, name: Sounds, limit: number) {
  let row = [0];
  name.skips.forEach((skip, at) => row.push(row[at]! + skip));
  for (const [typedAt, skip] of typed.skips.entries()) {
    const next = [row[0]! + skip];
    name.skips.forEach((nameSkip, at) => {
      const swapped = row[at]! + swapCost(typed.letters[typedAt]!, name.letters[at]!);
      next.push(Math.min(swapped, row[at + 1]! + skip, next[at]! + nameSkip));
    });
    if (Math.min(...next) > limit) return { whole: Infinity, beginning: Infinity };
    row = next;
  }
  return { whole: row.at(-1)!, beginning: Math.min(...row) };
}
