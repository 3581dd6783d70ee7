// Ayah references and ranges. Everything is one-based.
import { getSurah, SURAHS, TOTAL_AYAHS } from './surahs';

export interface AyahRef {
  surah: number;
  ayah: number;
}

/** Inclusive at both ends; may cross surahs. */
export interface AyahRange {
  from: AyahRef;
  to: AyahRef;
}

export const NO_SUCH_AYAH = 'No such ayah';

const AYAHS_BEFORE: number[] = [];
SURAHS.reduce((total, { ayahCount }) => (AYAHS_BEFORE.push(total), total + ayahCount), 0);

export const isValidRef = ({ surah, ayah }: AyahRef) =>
  Number.isInteger(ayah) && ayah >= 1 && ayah <= (SURAHS[surah - 1]?.ayahCount ?? 0);

export const formatRef = ({ surah, ayah }: AyahRef) => `${surah}:${ayah}`;

/** "Al-Baqarah 2:255" */
export const nameRef = (ref: AyahRef) => `${getSurah(ref.surah).nameTranslit} ${formatRef(ref)}`;

/** "2:255", "36:1–5" or "113:1–114:6" */
export function formatRange({ from, to }: AyahRange): string {
  if (sameRef(from, to)) return formatRef(from);
  return `${formatRef(from)}–${from.surah === to.surah ? to.ayah : formatRef(to)}`;
}

export const sameRef = (a: AyahRef, b: AyahRef) => a.surah === b.surah && a.ayah === b.ayah;

export const compareRefs = (a: AyahRef, b: AyahRef) => a.surah - b.surah || a.ayah - b.ayah;

export const inRange = (ref: AyahRef, { from, to }: AyahRange) =>
  compareRefs(from, ref) <= 0 && compareRefs(ref, to) <= 0;

export const wholeSurah = (surah: number): AyahRange => ({
  from: { surah, ayah: 1 },
  to: { surah, ayah: getSurah(surah).ayahCount },
});

/** The ayah's number in the whole Quran, 1 to 6,236. */
export const ayahNumber = ({ surah, ayah }: AyahRef) => (AYAHS_BEFORE[surah - 1] ?? NaN) + ayah;

export function refOfNumber(number: number): AyahRef {
  if (!(number >= 1 && number <= TOTAL_AYAHS)) throw new RangeError(`${NO_SUCH_AYAH}: ${number}`);
  const surah = AYAHS_BEFORE.filter((before) => before < number).length;
  return { surah, ayah: number - AYAHS_BEFORE[surah - 1]! };
}

export function nextRef({ surah, ayah }: AyahRef): AyahRef | null {
  if (ayah < getSurah(surah).ayahCount) return { surah, ayah: ayah + 1 };
  return surah < SURAHS.length ? { surah: surah + 1, ayah: 1 } : null;
}

export function previousRef({ surah, ayah }: AyahRef): AyahRef | null {
  if (ayah > 1) return { surah, ayah: ayah - 1 };
  return surah > 1 ? { surah: surah - 1, ayah: getSurah(surah - 1).ayahCount } : null;
}

export function refsInRange({ from, to }: AyahRange): AyahRef[] {
  const refs: AyahRef[] = [];
  for (let ref: AyahRef | null = from; ref && compareRefs(ref, to) <= 0; ref = nextRef(ref)) {
    refs.push(ref);
  }
  return refs;
}

const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// The zero of each script's ten digits: Arabic, Persian, N'Ko, ten of South Asia, Thai, Lao, Tibetan,
// Burmese, Shan, Khmer, Mongolian, Javanese, Rohingya and Adlam.
// prettier-ignore
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0xa9d0, 0x10d30, 0x1e950,
];
const TYPED = /^(\d+)(?:(?:\s*[:.,/\u060c\u066b]\s*|\s+)(\d+)(?:\s*[-–—]\s*\d+)?)?$/;

function plainDigit(sign: string): string {
  const code = sign.codePointAt(0)!;
  const zero = ZEROS.find((one) => code >= one && code <= one + 9);
  return zero ? String(code - zero) : sign;
}

/** Typed numbers in ASCII digits, whichever keyboard they came from. */
export const inPlainDigits = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u{1e959}]/gu, plainDigit)
    .trim();

/** Reads a reference as people type it: "2:255", "2 255", "٢:٢٥٥", "36:1-5" or just "4". */
export function parseRef(typed: string): AyahRef | null {
  const match = TYPED.exec(inPlainDigits(typed));
  if (!match) return null;
  const ref = { surah: Number(match[1]), ayah: Number(match[2] ?? 1) };
  return isValidRef(ref) ? ref : null;
}

const isBareNumber = (typed: string) => /^\d+$/.test(inPlainDigits(typed));

const parseWithin = (typed: string, surah?: number) =>
  parseRef(surah && isBareNumber(typed) ? `${surah}:${typed}` : typed);

const endOfSurah = (ref: AyahRef | null) => ref && wholeSurah(ref.surah).to;

/**
 * Reads the two fields of a range form: "67:1" to "30" ends at 67:30. Two bare numbers are ayahs of
 * `surah` if it is given, and otherwise whole surahs. A refusal names the field and the cause.
 */
export function parseRange(
  typedFrom: string,
  typedTo: string,
  surah?: number,
): { range: AyahRange } | { field: 'from' | 'to'; code: 'no_such_ayah' | 'reversed_range' } {
  const from = parseWithin(typedFrom, surah);
  if (!from) return { field: 'from', code: 'no_such_ayah' };
  const wholeSurahs = !surah && isBareNumber(typedFrom) && isBareNumber(typedTo);
  const to = wholeSurahs ? endOfSurah(parseRef(typedTo)) : parseWithin(typedTo, from.surah);
  if (!to) return { field: 'to', code: 'no_such_ayah' };
  if (compareRefs(from, to) > 0) return { field: 'to', code: 'reversed_range' };
  return { range: { from, to } };
}
