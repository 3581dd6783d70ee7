import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OperatorError } from '../../OperatorError';
import { asNumbered, asXml, sampleAyahs } from '../testing/translation';
import { parseTranslation } from './tanzil';
import { decodeText } from './text';

const read = (content) => parseTranslation(decodeText(Buffer.from(content)));
const ayahs = sampleAyahs('"Té" & <x>').with(9, 'a|b|c').with(10, '12').with(11, 'true');
const formats = { xml: asXml, numbered: asNumbered, lines: (rows) => rows.join('\n') };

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
  [`My title\n${asNumbered(ayahs)}`, 'line 1 is not sura|aya|text'],
  [asNumbered(ayahs.with(0, 'x'.repeat(20_001))), '1:1 is over the limit'],
  [asNumbered(ayahs).replaceAll('|', ';'), 'start with numbers, but not as sura|aya|text'],
  ['<!DOCTYPE html><html></html>', 'a web page'],
  [gzipSync(Buffer.alloc(33 * 2 ** 20, 'a')), 'over the limit of 32 MB'],
  [gzipSync('cut short').subarray(0, 15), 'gzip is damaged'],
])('refusal %# names its cause', (content, cause) => expect(() => read(content)).toThrow(cause));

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
