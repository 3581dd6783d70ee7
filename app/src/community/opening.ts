// How much of its ayahs a post shows.
import { signedWords } from '@core/words';

const WORDS = 12;
const AYAHS = 2;

/** The first ayah, cut between words if it is long, and the second if it then fits whole. */
export function openingOf(ayahs: string[]): { lines: string[]; isCut: boolean } {
  const words = ayahs.slice(0, AYAHS).map(signedWords);
  const [first = []] = words;
  if (first.length > WORDS) return { lines: [first.slice(0, WORDS).join(' ')], isCut: true };
  return { lines: ayahs.slice(0, words.flat().length > WORDS ? 1 : AYAHS), isCut: false };
}
