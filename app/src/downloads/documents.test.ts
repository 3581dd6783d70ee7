import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readEditionDocument, readManifest } from './documents';
import { sampleEditionText } from './testing/samples';

const expected = { id: 'ur.sample', version: 2 };
const manifestOf = (file) =>
  JSON.stringify({
    formatVersion: 1,
    revision: 'r',
    files: [{ name: '001001.mp3', bytes: 1, md5: 'a', ...file }],
  });

test('anything but the document asked for is damaged', () => {
  const nearMiss = fc.record({ formatVersion: fc.constant(1), files: fc.jsonValue() });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        nearMiss.map((value) => JSON.stringify(value)),
      ),
      (json) => {
        expect(() => readManifest(json)).toThrow('damaged');
        expect(() => readEditionDocument(json, expected)).toThrow('damaged');
      },
    ),
  );
});

test('a manifest names only media files, with real sizes', () => {
  expect(readManifest(manifestOf({})).files).toHaveLength(1);
  for (const file of [{ name: '../001.json' }, { name: ['001.mp3'] }, { bytes: -1 }, { md5: 1 }]) {
    expect(() => readManifest(manifestOf(file))).toThrow('damaged');
  }
});

test('a text must be the edition asked for, and no older', () => {
  const read = (fields) =>
    readEditionDocument(JSON.stringify({ ...sampleEditionText(expected), ...fields }), expected);
  expect(read({ version: 3 }).version).toBe(3);
  expect(() => read({ version: 1 })).toThrow('damaged');
  expect(() => read({ id: 'en.other' })).toThrow('damaged');
  expect(() => read({ formatVersion: 2 })).toThrow('formatTooNew');
});
