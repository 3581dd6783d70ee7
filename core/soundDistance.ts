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

/** `letters` are a to z. */
export const soundsOf = (letters: string) =>
  SOUNDS.reduce((sounds, [spelling, sound]) => sounds.replace(spelling, sound), letters);

function swapCost(a: string, b: string): number {
  if (a === b) return 0;
  if (ALIKE.has(a + b)) return COST.alike;
  return VOWELS.includes(a) && VOWELS.includes(b) ? COST.vowel : COST.other;
}

const skipCosts = (sounds: string) =>
  [...sounds].map((sound, at) => {
    if (at > 0 && at === sounds.length - 1 && /[aei]h$/.test(sounds)) return COST.finalH;
    return VOWELS.includes(sound) || (at > 0 && sound === 'y') ? COST.weak : COST.other;
  });

/** The edit distance from `typed` to the whole of `name`, and to its nearest beginning. */
export function soundDistance(typed: string, name: string) {
  const [typedSkips, nameSkips] = [skipCosts(typed), skipCosts(name)];
  let row = [0];
  nameSkips.forEach((skip, at) => row.push(row[at]! + skip));
  typedSkips.forEach((skip, typedAt) => {
    const next = [row[0]! + skip];
    nameSkips.forEach((nameSkip, at) => {
      const swapped = row[at]! + swapCost(typed[typedAt]!, name[at]!);
      next.push(Math.min(swapped, row[at + 1]! + skip, next[at]! + nameSkip));
    });
    row = next;
  });
  return { whole: row[name.length]!, beginning: Math.min(...row) };
}
