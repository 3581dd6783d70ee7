import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { foldText } from '@core/foldText';
import { ayahNumber, formatRef } from '@core/reference';
import { searchIndexText } from '../../../../tools/text/searchAssets';
import { readSourceAyahs, readStarterTranslation } from '../../../../tools/text/source';
import { hasSharedData, sharedPath } from '../../../../tools/testing/sharedData';
import { queryFault, Searcher } from './Searcher';
import { arabicSnippet, translationSnippet } from './snippet';

const ayahs = readSourceAyahs();
const index = searchIndexText(ayahs);
const edition = (id, version = 1) => ({ id, name: id, language: id, direction: 'ltr', version });

async function readEdition({ id }) {
  if (id !== 'hi') return readStarterTranslation(id);
  const xml = gunzipSync(readFileSync(sharedPath('data/translations/xml/hi.hindi.xml.gz')));
  return [...xml.toString().matchAll(/<aya [^>]*text="([^"]*)"/g)].map(([, text]) => text);
}

const searcher = new Searcher({ readArabicIndex: async () => index, readEdition });
const inArabic = (query) => searcher.search(query, 'arabic', []);
const inEdition = (id, query) => searcher.search(query, 'translations', [edition(id)]);
const refsOf = ({ hits }) => hits.map(formatRef);
const markedIn = (hit) => arabicSnippet(ayahs[ayahNumber(hit) - 1].text, hit.arabicWords).match;

describe('Arabic', () => {
  test.each([
    ['الرحمن', 48, '1:1 1:3 2:163 13:30 17:110 19:18'],
    ['الرَّحْمَنِ', 48, '1:1 1:3 2:163 13:30 17:110 19:18'],
    ['الرحـــمن', 48, '1:1 1:3 2:163 13:30 17:110 19:18'],
    ['الصلاة', 61, '2:3 2:43 2:45 2:83 2:110 2:153'],
    ['الصلاه', 61, '2:3 2:43 2:45 2:83 2:110 2:153'],
    ['العالمين', 61, '1:2 2:47 2:122 2:131 2:251 3:33'],
    ['إبراهيم', 63, '2:124 2:125 2:126 2:127 2:130 2:132'],
    ['ابراهيم', 63, '2:124 2:125 2:126 2:127 2:130 2:132'],
    ['السماوات', 183, '2:33 2:107 2:116 2:117 2:164 2:255'],
    ['ذلك الكتاب لا ريب', 1, '2:2'],
    ['يا أيها الذين آمنوا', 89, '2:104 2:153 2:172 2:178 2:183 2:208'],
    ['آمنوا بالله ورسوله', 6, '4:136 7:158 24:62 49:15 57:7 64:8'],
    ['راعون', 2, '23:8 70:32'],
    ['قبور', 5, '22:7 35:22 60:13 82:4 100:9'],
    ['بسم الله', 3, '1:1 11:41 27:30'],
    ['الکوثر', 1, '108:1'],
    ['قل ہو اللہ', 1, '112:1'],
    ['الله', 1746, '1:1 2:7 2:8 2:9 2:10 2:15'],
  ])('%s is in %i ayahs', async (query, total, first) => {
    const found = await inArabic(query);
    expect(found.total).toBe(total);
    expect(found.hits).toHaveLength(Math.min(total, 500));
    expect(refsOf(found).slice(0, 6).join(' ')).toBe(first);
  });

  test.each([
    ['الصلاة', 'الصلوه'],
    ['ايها الكافرون', 'يايها الكفرون'],
    ['الكافرون لا', undefined],
    ['ام لا تاخذ', 'يبنوم لا تاخذ'],
  ])('%s marks the displayed words %s', async (query, marked) => {
    const hit = (await inArabic(query)).hits[0];
    expect(hit && foldText(markedIn(hit))).toBe(marked);
  });

  test('pasted text finds its own ayah', async () => {
    const findsItself = fc.asyncProperty(fc.constantFrom(...ayahs), async (ayah) => {
      const { hits, total } = await inArabic(ayah.text);
      fc.pre(total === hits.length);
      const hit = hits.find((one) => formatRef(one) === formatRef(ayah));
      expect(foldText(markedIn(hit))).toBe(foldText(ayah.text));
    });
    await fc.assert(findsItself);
    // Without its small alef this word is another, which everyday spelling has too.
    expect(refsOf(await inArabic(ayahs[3].text.split(' ')[0]))).toContain('1:4');
    expect((await inArabic('الصلوة')).total).toBe(61);
  });
});

describe('translations', () => {
  const cases = [
    ['en', 'ENTIRELY  merciful', '1:1', 'Entirely Merciful'],
    ['fr', 'misericordieux', '1:1', 'Miséricordieux'],
    ['fr', 'd’allah', '1:1', "d'Allah"],
    ['tr', 'IBRAHIM', '2:124', 'İbrahim'],
    ['tr', 'adiyla', '1:1', 'adıyla'],
    ['ru', 'МИЛОСЕРДН', '1:1', 'Милосердного'],
    ['ur', 'الله كي نام', '1:1', 'اللہ کے نام'],
    ['zh', '至慈', '1:1', '至慈'],
    ...(hasSharedData ? [['hi', 'अल्लाह के नाम', '1:1', 'अल्लाह के नाम']] : []),
  ];
  test.each(cases)('%s: %s is first at %s', async (id, typed, ref, marked) => {
    const { hits, query } = await inEdition(id, typed);
    expect(formatRef(hits[0])).toBe(ref);
    expect(translationSnippet(hits[0].translation.text, query).match).toBe(marked);
  });

  test.each([
    ['काम', 'कम'],
    ['กิน', 'กน'],
    ['мой', 'мои'],
    ['한', '하'],
    ['がみ', 'か'],
  ])('%s does not match %s', (text, query) =>
    expect(foldText(text)).not.toContain(foldText(query)),
  );

  test.each(['a%', '__', '.*', '\\w', "' OR 1"])('%s is ordinary text', async (query) => {
    expect((await searcher.search(query, 'both', [edition('en')])).total).toBe(0);
  });

  test('a snippet is a stretch of the text, and its mark holds the match', () => {
    const letters = fc.constantFrom(...'aÉ ß\u0301ﷲ\u200cَبक्ि至한🌙\n.İ');
    const part = fc.string({ unit: letters, maxLength: 90, size: 'max' });
    const holds = fc.property(part, part, part, (before, middle, after) => {
      const [text, query] = [before + middle + after, foldText(middle)];
      fc.pre(query.length > 1 && foldText(text).includes(query));
      const snippet = translationSnippet(text, query);
      expect(foldText(snippet.match)).toContain(query);
      expect(text).toContain(
        Object.values(snippet)
          .join('')
          .replace(/^…\s|\s…$/g, ''),
      );
    });
    fc.assert(holds, { numRuns: 500 });
  });

  test('an edition is read once per version, and one that fails leaves the rest searched', async () => {
    const read = vi.fn(async ({ id }) =>
      id === 'en' ? ['In the name'] : Promise.reject(new Error('Gone.')),
    );
    const own = new Searcher({ readArabicIndex: async () => index, readEdition: read });
    await own.prepare([edition('en')]);
    expect(await own.search('name', 'both', [edition('fr'), edition('en')])).toMatchObject({
      total: 1,
      problems: ['fr was not searched. Gone.'],
    });
    await own.search('name', 'both', [edition('en', 2)]);
    expect(read.mock.calls.map(([{ id, version }]) => id + version)).toEqual(['en1', 'fr1', 'en2']);
  });
});

test('the minimum of two characters is counted after folding', () => {
  const faults = ['بِ', ' a ', 'ـــ', '🌙', 'رب', 'a'.repeat(3001)].map(queryFault);
  expect(faults).toEqual(['tooShort', 'tooShort', 'tooShort', 'tooShort', null, 'tooLong']);
});
