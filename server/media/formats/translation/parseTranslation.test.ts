import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitWords } from '@core/words';
import { hasSharedData, sharedPath } from '../../../../tools/testing/sharedData';
import { readSourceAyahs, readStarterTranslation } from '../../../../tools/text/source';
import { OperatorError } from '../../../OperatorError';
import {
  asCsv,
  asNumbered,
  asQuranEnc,
  asXml,
  quoted,
  sampleAyahs,
} from '../../testing/translation';
import { parseTranslation } from './parseTranslation';

const arabic = readSourceAyahs().map(({ text }) => splitWords(text).length);
const parse = (content) => parseTranslation(Buffer.from(content), arabic);
const read = (content) => parse(content).ayahs;
/** A real translation, whose lengths follow the Arabic. */
const real = read(asXml(readStarterTranslation('sv')));
const ayahs = sampleAyahs('"Té" & <x>').with(9, 'a|b|c').with(10, '12').with(11, 'true');
const formats = { xml: asXml, numbered: asNumbered, csv: asCsv, lines: (rows) => rows.join('\n') };

describe.each(Object.entries(formats))('%s', (name, write) => {
  const clean = write(ayahs);

  test.each(
    Object.entries({
      clean,
      BOM: `\ufeff${clean}`,
      CRLF: clean.replaceAll('\n', '\r\n'),
      'blank lines': `\n${clean.replaceAll('\n', '\n \n')}\n\n`,
      comments:
        name === 'xml' ? `${clean}<!-- end -->` : `# 1|1|head\n${clean}\n\n#---\n# Tanzil\n`,
      gzip: gzipSync(clean),
    }),
  )('reads the same: %s', (_, content) => expect(read(content)).toEqual(ayahs));

  test('an empty ayah shifts nothing', () => {
    expect(read(write(ayahs.with(6206, '')))).toEqual(ayahs.with(6206, ''));
  });

  test.skipIf(name === 'lines').each([
    [0, 7],
    [0, 3000],
    [5672, 6236],
    [6221, 6236],
  ])('only the ayahs from %i to %i are translated', (start, end) => {
    const part = real
      .map((text, at) => (start <= at && at < end ? text : ''))
      .with(start, `${real[start]}|b`);
    expect(read(write(part))).toEqual(part);
  });

  test('a missing row is refused', () => {
    const short = clean.replace(/.* 2:255.*\n/, '');
    expect(() => read(short)).toThrow('it has 6235 ayahs, not 6236');
    if (name !== 'lines') expect(() => read(short)).toThrow('the first missing is 2:255');
  });

  test.each(['utf16le', 'latin1'])('%s is refused', (encoding) => {
    expect(() => read(Buffer.from(clean, encoding))).toThrow('not UTF-8');
  });
});

test.each([
  [`${asNumbered(ayahs)}\n1|1|again`, '1:1 appears twice'],
  [`${asNumbered(ayahs)}\n1|8|extra`, 'there is no ayah 1:8'],
  [asNumbered(ayahs).replace('\n', '\nStray\n'), 'line 2 is not sura, aya and text'],
  [`${asNumbered(ayahs)}\nruns on`, 'line 6237 is not sura, aya and text'],
  [asNumbered(ayahs.with(0, 'x'.repeat(20_001))), '1:1 is over the limit'],
  [asNumbered(ayahs).replaceAll('|', ' '), 'start with numbers, but not as sura|aya|text'],
  [asCsv(ayahs).replace('""', '"'), 'CSV quotes do not pair up, near line 1'],
  [asCsv(real).replaceAll('\n', ',نص\n'), 'which column is the text'],
  [asCsv(real.map((text) => text.replace(/\S/g, '?'))), 'question marks'],
  [real.map((text) => JSON.stringify({ text })).join('\n'), 'it is JSON Lines'],
  [real.map((text, at) => JSON.stringify([at, text])).join('\n'), 'it is JSON Lines'],
  [real.map((text) => JSON.stringify(text)).join('\n'), 'it is JSON'],
  [JSON.stringify(real, null, 1), 'it is JSON;'],
  [JSON.stringify({ quran: real }), 'it is JSON;'],
  [real.map((text) => `INSERT INTO t VALUES ('${text}');`).join('\n'), 'it is SQL'],
  ['-- Tanzil\nCREATE TABLE `sv` (\n', 'it is SQL'],
  ['PK\x03\x04\0', 'a spreadsheet workbook'],
  ['\n'.repeat(100_001), 'over the limit of 100000 lines'],
  ['<!DOCTYPE html><html></html>', 'a web page'],
  [gzipSync(Buffer.alloc(33 * 2 ** 20, 'a')), 'over the limit of 32 MB'],
  [gzipSync('cut short').subarray(0, 15), 'gzip is damaged'],
])('refusal %# names its cause', (content, cause) => expect(() => read(content)).toThrow(cause));

const ends = (text, sign) => text.replaceAll('\n', `${sign}\n`) + sign;

test.each(
  Object.entries({
    commas: () => asCsv(real),
    'semicolons and a header': () => `sep=;\nSura;Vers;Översättning\n${asCsv(real, ';')}`,
    'tabs, a title and a footer': () => `Koranen\n\n${asCsv(real, '\t')}\n\nSlut`,
    'quotes between bars': () => asCsv(real, '|'),
    'commas that are not quoted': () => asNumbered(real).replaceAll('|', ','),
    'a trailing bar': () => ends(asNumbered(real), '|'),
    'empty columns': () => ends(asCsv(real), ',,'),
    'a title': () => `My title\n${asNumbered(real)}`,
    "QuranEnc's columns": () => asQuranEnc(real),
    'the Arabic beside it': () => `s,a,translation,text\n${ends(asCsv(real), ',نص')}`,
    'references in one column': () => asCsv(real).replace(/^(\d+),/gm, '$1:'),
    'the ayah before the surah': () => asCsv(real).replace(/^(\d+),(\d+)/gm, '$2,$1'),
    'one quoted column': () => real.map((it) => (/[",]/.test(it) ? quoted(it) : it)).join('\n'),
    'lines with a trailing bar': () => ends(real.join('\n'), '|'),
    'a spare blank line': () => real.toSpliced(3000, 0, '').join('\n'),
  }),
)('reads a table with %s', (_, write) => expect(read(write())).toEqual(real));

describe('one ayah per line', () => {
  test.each([
    [['Title', ...real], '6237 ayahs, not 6236; by the ayahs.*a title.* near line 1 '],
    [['Title', ...real.with(6235, '')], 'shifted.*a title'],
    [[...real.with(0, ''), 'Footer'], 'shifted.*a line is missing near line 2 '],
    [[...real.with(6, ''), 'Footer'], 'line 7 is blank'],
    [[...real.with(6233, ''), 'Footer'], 'line 6234 is blank'],
    [real.toSpliced(3000, 1), '6235 ayahs.*missing near line (299|300)\\d '],
    [real.toSpliced(4000, 0, 'Spare').toSpliced(3000, 1), 'shifted.*missing near line'],
    [real.toSorted(), 'do not follow the Arabic'],
  ])('slip %# is named', (lines, cause) =>
    expect(() => read(lines.join('\n'))).toThrow(RegExp(cause)),
  );

  test('no mix of title, footer and untranslated ayahs is misread', () => {
    const place = fc.oneof(fc.nat(6235), fc.nat(8), fc.integer({ min: 6225, max: 6235 }));
    const extra = fc.constantFrom([], ['Koranen'], ['Koranen', '']);
    const isRightOrRefused = (blanks, above, below) => {
      const texts = real.map((text, at) => (blanks.includes(at) ? '' : text));
      let ayahs;
      try {
        ayahs = read([...above, ...texts, ...below.toReversed()].join('\n'));
      } catch (error) {
        return error instanceof OperatorError;
      }
      // A title in the very place of an untranslated first or last ayah shifts nothing.
      return texts.every((text, at) => !text || ayahs[at] === text);
    };
    const blanks = fc.array(place, { minLength: 1, maxLength: 2 });
    fc.assert(fc.property(blanks, extra, extra, isRightOrRefused), { numRuns: 25 });
  });
});

test('numbered texts that are shifted are reported, or refused when there are many', () => {
  const moved = (from, to) => asNumbered(real.toSpliced(to, 0, real[from]).toSpliced(from, 1));
  expect(parse(moved(3000, 3120)).remarks).toEqual([
    expect.stringMatching(/about 26:\d+ to 26:\d+ seem to stand 1 ayah too early/),
  ]);
  expect(() => parse(moved(0, 6236))).toThrow('its ayahs are shifted');
});

test('markup is dropped, wording stays, and debris is reported', () => {
  const texts = [
    'a<br>b <BR/>',
    '<i>a</i>\x16 &amp; b',
    'a<sup foot_note=7>1</sup>',
    '<a man>',
    '[34]a',
  ];
  const { ayahs, remarks } = parse(asNumbered([...texts, ...sampleAyahs().slice(5)]));
  expect(ayahs.slice(0, 5)).toEqual(['a b', 'a & b', 'a', '<a man>', '[34]a']);
  expect(remarks).toEqual([
    'Tags or control characters dropped: 1:1, 1:2, 1:3.',
    'Left as it is, though it looks like debris: 1:4 "<", 1:5 "[34]".',
  ]);
});

test.runIf(hasSharedData).each([
  ['zh.jian', 'dropped: 4:12.'],
  ['ko.korean', '94:1 "[1]"'],
  ['fa.fooladvand', '21:43 "[34]"'],
  ['pl.bielawskiego', 'about 17:32 to 17:80'],
])('the remarks on %s say %s', (id, remark) => {
  const { remarks } = parse(readFileSync(sharedPath(`data/translations/xml/${id}.xml.gz`)));
  expect(remarks.join('\n')).toContain(remark);
});

test('any other text is refused, never crashed on', () => {
  const pieces = ['<quran>', '</quran>', '<sura', '<sura/>', '<aya/>', ' index="1">', '1|', '\n'];
  const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ maxLength: 3 }));
  fc.assert(
    fc.property(
      fc.array(piece),
      (all) => void expect(() => read(all.join(''))).toThrow(OperatorError),
    ),
  );
});
