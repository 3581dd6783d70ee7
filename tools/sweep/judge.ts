// Holds what was drawn against the reference: Tanzil's own file where it is there.
import { ayahNumber, type AyahRef } from '@core/reference';
import { getSurah, hasBasmalaHeader } from '@core/surahs';
import { hasSharedData, readReferenceBasmalas, readReferenceText } from '../testing/sharedData';
import { readSourceAyahs, readStarterTranslation } from '../text/source';
import type { Drawn, DrawnText } from './look';
import type { Setup } from './setups';

const SOURCE = readSourceAyahs().map(({ text }) => text);
const ARABIC = hasSharedData
  ? readReferenceText('quran-uthmani').map((text, at) =>
      SOURCE[at]![0] === '۞' ? `۞ ${text}` : text,
    )
  : SOURCE;
const BASMALAS = hasSharedData ? readReferenceBasmalas() : null;
const ENGLISH = readStarterTranslation('en');

/** Layout rounds to whole pixels. */
const SLACK = 1.5;

function* placeFaults({ surah, ayah }: AyahRef, { layout }: Setup, drawn: Drawn) {
  const { rows, texts, height, lineHeight } = drawn;
  const first = ayah === 1 && hasBasmalaHeader(surah) ? 0 : ayah;
  const top = texts.find((text) => text.ayah === first)?.top;
  // In flowing text a page's rule may stand above the line, and a font's box overhangs its line.
  const [least, most] = layout === 'cards' ? [0, 0] : [-lineHeight / 10, 60];
  if (top === undefined) yield 'it is not on the screen';
  else if (top < least - SLACK || top > most + SLACK) yield `it stands at ${Math.round(top)} px`;

  for (const [at, row] of rows.entries()) {
    const gap = row.top - (rows[at - 1]?.bottom ?? Math.min(0, row.top));
    if (Math.abs(gap) > SLACK) yield `rows ${gap < 0 ? 'overlap' : 'part'} by ${Math.abs(gap)} px`;
  }
  for (const [at, text] of texts.entries()) {
    const before = texts[at - 1];
    if (before && (text.ayah !== before.ayah + 1 || text.top < before.top - SLACK))
      yield `ayah ${text.ayah} is out of order`;
  }
  const ended = texts.at(-1)?.ayah === getSurah(surah).ayahCount;
  if (!ended && (rows.at(-1)?.bottom ?? 0) < height - SLACK) yield 'the screen ends blank';
}

function* textFaults(surah: number, setup: Setup, drawn: DrawnText) {
  const { ayah, text, font, translations, clipped, parted } = drawn;
  for (const word of clipped) yield `ayah ${ayah} clips ${word}`;
  for (const word of parted) yield `ayah ${ayah} parts ${word} from its sign`;
  if (ayah === 0) {
    if (BASMALAS && text !== BASMALAS.get(surah)) yield 'the basmala differs from the reference';
    return;
  }
  const at = ayahNumber({ surah, ayah }) - 1;
  if (text !== ARABIC[at]) yield `ayah ${ayah} differs from the reference`;
  if (font !== `${setup.arabicFont} ${setup.fontSize}px`) yield `ayah ${ayah} is set in ${font}`;
  if (setup.layout === 'flowing') return;
  if (translations.length !== setup.translations) yield `ayah ${ayah} lacks a translation`;
  if (translations[0] && translations[0] !== ENGLISH[at]) yield `ayah ${ayah} has other English`;
}

export function judge(opened: AyahRef, setup: Setup, drawn: Drawn): string[] {
  return [
    ...placeFaults(opened, setup, drawn),
    ...drawn.texts.flatMap((text) => [...textFaults(opened.surah, setup, text)]),
  ];
}
