// A made-up translation, in each format that is published.
import { ayahNumber, formatRef, refOfNumber, refsInRange } from '@core/reference';
import { SURAHS, TOTAL_AYAHS } from '@core/surahs';

const REFS = refsInRange({ from: refOfNumber(1), to: refOfNumber(TOTAL_AYAHS) });

export const sampleAyahs = (word = 'Text') => REFS.map((ref) => `${word} ${formatRef(ref)}`);

export const asNumbered = (ayahs: string[]) =>
  REFS.map(({ surah, ayah }, index) => `${surah}|${ayah}|${ayahs[index]}`).join('\n');

export const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

/** As a spreadsheet saves it: only the cells that need quotes have them. */
export const asCsv = (ayahs: string[], delimiter = ',') =>
  ayahs
    .map((text, index) => {
      const cell = text.includes(delimiter) || /["\n]/.test(text) ? quoted(text) : text;
      return [REFS[index]!.surah, REFS[index]!.ayah, cell].join(delimiter);
    })
    .join('\n');

export const asQuranEnc = (ayahs: string[]) =>
  [
    '"Translation Info:\n# Source: https://quranenc.com\n# ------",,,,',
    'id,sura,aya,translation,footnotes',
    ...REFS.map(({ surah, ayah }, index) =>
      [index + 1, surah, ayah, quoted(ayahs[index]!), index % 3 ? '' : '"A\nnote"'].join(),
    ),
  ].join('\n');

export function asXml(ayahs: string[]): string {
  const escape = (text = '') =>
    text.replaceAll('&', '&amp;').replace(/["<]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  const suras = SURAHS.map(({ number }) => {
    const ayas = REFS.filter(({ surah }) => surah === number).map(
      (ref) => `<aya index="${ref.ayah}" text="${escape(ayahs[ayahNumber(ref) - 1])}"/>`,
    );
    return `<sura index="${number}" name="">\n${ayas.join('\n')}\n</sura>`;
  });
  return `<?xml version="1.0"?>\n<!--\n# ------\n-->\n<quran>\n${suras.join('\n')}\n</quran>`;
}
