import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { foldText, foldWords } from '@core/foldText';
import { ayahNumber, formatRef } from '@core/reference';
import { splitWords } from '@core/words';
import { everydayWords, mapWords } from '../../../../tools/text/everydaySpelling';
import { searchIndexText } from '../../../../tools/text/searchAssets';
import { readSourceAyahs, readStarterTranslation } from '../../../../tools/text/source';
import { hasSharedData, readReferenceText, sharedPath } from '../../../../tools/testing/sharedData';
import { noteSearch } from './notes';
import { lettersOf } from './plainText';
import { queryFault, Searcher } from './Searcher';
import { arabicSnippet, markedWords, textSnippet } from './snippet';

const ayahs = readSourceAyahs();
const index = searchIndexText(ayahs);
const edition = (id, version = 1) => ({ id, name: id, language: id, direction: 'ltr', version });

async function readEdition({ id }) {
  if (!id.includes('.')) return readStarterTranslation(id);
  const xml = gunzipSync(readFileSync(sharedPath(`data/translations/xml/${id}.xml.gz`)));
  return [...xml.toString().matchAll(/<aya [^>]*text="([^"]*)"/g)].map(([, text]) => text);
}

const arabicSources = {
  readArabicIndex: async () => index,
  readArabicTexts: async () => ayahs.map(({ text }) => text),
};
const searcher = new Searcher({ ...arabicSources, readEdition });
const ids = [
  'en',
  'fr',
  'tr',
  'ru',
  'ur',
  'zh',
  ...(hasSharedData ? ['hi.hindi', 'fa.fooladvand'] : []),
];
await searcher.prepare(ids.map((id) => edition(id)));
const inArabic = (query) => searcher.search(query, 'arabic', []).phrase;
const inEdition = (id, query) => searcher.search(query, 'translations', [edition(id)]).phrase;
const inBoth = (query) => searcher.search(query, 'both', [edition('en')]);
const refsOf = ({ hits }) => hits.map(formatRef);
const marks = (snippet) => snippet.filter(({ marked }) => marked).map(({ text }) => text);
const markedIn = (hit) => marks(arabicSnippet(hit.arabic)).join('|');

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
  ])('%s is in %i ayahs', (query, total, first) => {
    const found = inArabic(query);
    expect(found.total).toBe(total);
    expect(found.hits).toHaveLength(Math.min(total, 500));
    expect(refsOf(found).slice(0, 6).join(' ')).toBe(first);
  });

  test.each([
    ['الصلاة', 'الصلوه'],
    ['ايها الكافرون', 'يايها الكفرون'],
    ['الكافرون لا', undefined],
    ['ام لا تاخذ', 'يبنوم لا تاخذ'],
  ])('%s marks the displayed words %s', (query, marked) => {
    const hit = inArabic(query).hits[0];
    expect(hit && foldText(markedIn(hit))).toBe(marked);
  });

  test.each([
    ['رحمة الله', 'رحمت الله', 'رحمه الله'],
    ['يستهزئون', 'يستهزؤون', 'يستهزءون'],
    ['مائة عام', 'مئة عام', 'مائه عام'],
    ['إسحاق', 'اسحق'],
    ['أينما تكونوا', 'أين ما تكونوا'],
    ['هارون وسليمان', 'هرون وسليمن'],
    ['الرحمن', 'الرحمان', 'ٱلرَّحْمَٰنِ'],
    ['إن شاء الله', 'انشاء الله', 'ان شا الله'],
    ['وكتاب', 'و كتاب'],
    ['السماوات والأرض واختلاف الليل', 'السموات و الارض و اختلاف الليل'],
    ['ويقيمون الصلاة ومما', 'وَیُقِیْمُوْنَ الصَّلٰوۃَ وَمِمَّا'],
    ['قل هو الله أحد', '﴿قُلْ هُوَ اللَّهُ أَحَدٌ ١﴾', 'قل: «هو الله، أحد»'],
  ])('%s is found as it is in its other spellings', (usual, ...others) => {
    const expected = refsOf(inArabic(usual));
    expect(expected).not.toEqual([]);
    for (const other of others) expect(refsOf(inArabic(other)), other).toEqual(expected);
  });

  test.each([
    ['قال', '112:1'],
    ['قل', '2:30'],
    ['كتب', '2:2'],
    ['إلا الذين', '2:243'],
    ['نعمة', '1:7'],
    ['بأس', '11:99'],
    ['أليما', '4:61'],
    ['ابني', '2:40'],
    ['أبانا', '2:170'],
  ])('%s does not find another word in %s', (query, ref) => {
    expect(refsOf(inArabic(query))).not.toContain(ref);
  });

  test('pasted text finds its own ayah', () => {
    const findsItself = fc.property(fc.constantFrom(...ayahs), (ayah) => {
      const { hits, total } = inArabic(ayah.text);
      fc.pre(total === hits.length && !queryFault(ayah.text));
      const hit = hits.find((one) => formatRef(one) === formatRef(ayah));
      expect(foldText(markedIn(hit))).toBe(foldText(ayah.text));
    });
    fc.assert(findsItself, { numRuns: 40 });
    // Without its small alef this word is another, which everyday spelling has too.
    expect(refsOf(inArabic(ayahs[3].text.split(' ')[0]))).toContain('1:4');
    expect(inArabic('الصلوة').total).toBe(61);
  });

  test('any three words find their ayah and are marked, in either spelling, however spaced', () => {
    const typedTexts = hasSharedData ? readReferenceText('quran-simple-clean') : [];
    const long = ayahs.filter(({ text }) => splitWords(text).length >= 3);
    const gap = fc.constantFrom(' ', '', '  ', '، ');
    const finds = (ayah, place, isUthmani, gaps) => {
      const typedText = typedTexts[ayahNumber(ayah) - 1];
      const everyday = typedText ? splitWords(typedText) : everydayWords(ayah);
      const words = isUthmani ? splitWords(ayah.text) : everyday;
      const map = isUthmani ? words.length : mapWords(ayah);
      const shownWords = (at) => [at, at + 2].map((word) => map[word]?.[0] ?? word + 1);
      const start = place % (words.length - 2);
      const typed = words[start] + gaps[0] + words[start + 1] + gaps[1] + words[start + 2];
      const hit = inArabic(typed).hits.find((one) => formatRef(one) === formatRef(ayah));
      expect(hit, typed).toBeDefined();
      // The words may occur earlier in the ayah too, with a prefix or an ending.
      const three = (at) => lettersOf(foldWords(words.slice(at, at + 3).join('')));
      const places = [...words.keys()].filter((at) => three(at).includes(three(start)));
      expect(places.map(shownWords), typed).toContainEqual(markedWords(hit.arabic)[0]);
    };
    const anyAyah = fc.noBias(fc.constantFrom(...long));
    const property = fc.property(anyAyah, fc.nat(), fc.boolean(), fc.tuple(gap, gap), finds);
    fc.assert(property, { numRuns: 300 });
  });
});

test.each([
  ['ta marbuta', 'رحمة الله', 6, '2:218 3:107 7:56 11:73 30:50 39:53'],
  ['ta marbuta', 'نعمة الله', 18, '2:211 2:231 3:103 5:7 5:11 5:20'],
  ['ta marbuta', 'امرأة فرعون', 2, '28:9 66:11'],
  ['ta marbuta', 'فطرة الله', 1, '30:30'],
  ['ta marbuta', 'قرة عين', 1, '28:9'],
  ['hamza seat', 'رؤوف', 11, '2:143 2:207 3:30 9:117 9:128 16:7'],
  ['hamza seat', 'مسؤولا', 4, '17:34 17:36 25:16 33:15'],
  ['hamza seat', 'جاؤوا', 9, '3:184 7:116 12:16 12:18 24:11 24:13'],
  ['hamza seat', 'ولا يؤوده حفظهما', 1, '2:255'],
  ['usual spelling', 'السموات', 183, '2:33 2:107 2:116 2:117 2:164 2:255'],
  ['usual spelling', 'داود وسليمان', 3, '6:84 21:78 27:15'],
  ['usual spelling', 'يا ويلتا', 3, '5:31 11:72 25:28'],
  ['usual spelling', 'ولا تقربوا الزنا', 1, '17:32'],
  ['spacing', 'أو لم يروا', 12, '13:41 16:48 17:99 26:7 29:19 29:67'],
  ['spacing', 'ياأيها الذين آمنوا', 89, '2:104 2:153 2:172 2:178 2:183 2:208'],
  ['spacing', 'الحمدللہ', 23, '1:2 6:1 6:45 7:43 10:10 14:39'],
  ['spacing', 'و العصر', 1, '103:1'],
  ['Pashto ya', 'الذې خلق', 37, '2:21 2:29 4:1 6:1 6:2 6:73'],
  ['punctuation', 'Quran', 121, '2:97 2:185 3:4 3:138 4:82 5:1'],
  ['punctuation', 'Say He is Allah', 1, '112:1'],
  ['punctuation', 'all praise is due to Allah', 8, '1:2 6:1 18:1 27:93 31:25 34:1'],
  ['punctuation', '"straight path"', 30, '1:6 2:142 2:213 3:51 3:101 4:68'],
  ['words in any order', 'patience prayer', 2, '2:45 2:153'],
  ['words in any order', 'موسى فرعون', 15, '7:103 7:104 7:127 10:75 10:83 10:88'],
])('%s: %s finds at least %i ayahs', (kind, query, atLeast, includes) => {
  const { phrase, anyOrder } = inBoth(query);
  const found = [...refsOf(phrase), ...(kind === 'words in any order' ? refsOf(anyOrder) : [])];
  expect(found.length).toBeGreaterThanOrEqual(atLeast);
  expect(found).toEqual(expect.arrayContaining(includes.split(' ')));
});

test('ayahs with the words in another order are kept apart, with each word marked', () => {
  const { phrase, anyOrder } = inBoth('prayer patience');
  expect([phrase.total, refsOf(anyOrder)[0]]).toEqual([0, '2:45']);
  expect(marks(textSnippet(anyOrder.hits[0].translation))).toEqual(['patience', 'prayer']);
  const arabic = inBoth('فرعون وهامان');
  expect(refsOf(arabic.anyOrder).filter((ref) => refsOf(arabic.phrase).includes(ref))).toEqual([]);
  expect(foldText(markedIn(inBoth('فرعون موسى').anyOrder.hits[0]))).toBe('موسي|فرعون');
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
    ['tr', 'Allahın adıyla', '1:1', "Allah'ın adıyla"],
    ['zh', '至慈', '1:1', '至慈'],
    ...(hasSharedData ? [['hi.hindi', 'अल्लाह के नाम', '1:1', 'अल्लाह के नाम']] : []),
  ];
  test.each(cases)('%s: %s is first at %s', (id, typed, ref, marked) => {
    const [hit] = inEdition(id, typed).hits;
    expect([formatRef(hit), ...marks(textSnippet(hit.translation))]).toEqual([ref, marked]);
  });

  const spacings = (word) => ['\u200c', ' ', ''].map((gap) => word.replace(' ', gap));

  test('Persian matches with a half-space, a space or neither', () => {
    const search = noteSearch(spacings('نمی داند').map((body) => ({ body })));
    for (const typed of spacings('می داند')) expect(search(typed)).toHaveLength(3);
  });

  test.runIf(hasSharedData)('a Persian edition gives the same ayahs for each spacing', () => {
    const found = spacings('می داند').map((it) => inEdition('fa.fooladvand', it));
    expect(found[0].total).toBeGreaterThan(50);
    expect(found.map(refsOf)).toEqual(Array(3).fill(refsOf(found[0])));
  });

  test('a word is not found across the edge of two others', () => {
    const search = noteSearch([{ body: 'the return' }, { body: 'a lot' }]);
    expect([search('there').length, search('alot').length, search('he ret').length]).toEqual([
      0, 1, 1,
    ]);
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

  test.each([
    'a%',
    '__',
    'merc*',
    '\\w',
    "' OR 1",
    'الله mercy',
    'و'.repeat(800),
    'ab '.repeat(1000),
  ])('odd query %# finds nothing', (query) => {
    const { phrase, anyOrder } = inBoth(query);
    expect(phrase.total + anyOrder.total).toBe(0);
  });

  test('a snippet is a stretch of the text, and its mark holds the match', () => {
    const letters = fc.constantFrom(..."aÉ ß\u0301ﷲ\u200cَبक्ि至한🌙\n.İ'*(");
    const part = fc.string({ unit: letters, maxLength: 90, size: 'max' });
    const holds = fc.property(part, part, part, (before, middle, after) => {
      const body = before + middle + after;
      fc.pre(!queryFault(middle) && foldWords(body).includes(foldWords(middle)));
      const snippet = textSnippet(noteSearch([{ body }])(middle)[0].match);
      expect(lettersOf(foldWords(marks(snippet)[0]))).toContain(lettersOf(foldWords(middle)));
      const shown = snippet.map(({ text }) => text).join('');
      expect(body).toContain(shown.replace(/^…\s|\s…$/g, ''));
    });
    fc.assert(holds, { numRuns: 500 });
  });

  test('an edition is read once per version, and one that fails leaves the rest searched', async () => {
    const read = vi.fn(async ({ id }) =>
      id === 'en' ? ['In the name'] : Promise.reject(new Error('Gone.')),
    );
    const own = new Searcher({ ...arabicSources, readEdition: read });
    await own.prepare([edition('en')]);
    const both = [edition('fr'), edition('en')];
    expect(await own.prepare(both)).toMatchObject([
      { edition: { id: 'fr' }, error: { message: 'Gone.' } },
    ]);
    expect(own.search('name', 'both', both).phrase.total).toBe(1);
    await own.prepare([edition('en', 2)]);
    expect(read.mock.calls.map(([{ id, version }]) => id + version)).toEqual(['en1', 'fr1', 'en2']);
  });
});

test('notes with the phrase come before those with its words', () => {
  const bodies = ['Prayer, then patience', 'Only patience', 'On patience & prayer'];
  const found = noteSearch(bodies.map((body) => ({ body })))('patience prayer');
  expect(found.map(({ note }) => note.body)).toEqual([bodies[2], bodies[0]]);
});

test('the minimum of two characters is counted after folding', () => {
  const faults = ['بِ', ' a ', 'ـــ', '🌙', '?!…', '.*', 'رب', 'a'.repeat(3001)].map(queryFault);
  expect(faults).toEqual([...Array(6).fill('tooShort'), null, 'tooLong']);
});
