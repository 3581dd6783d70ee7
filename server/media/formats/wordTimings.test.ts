import { expect, test } from 'vitest';
import { readWordTimings } from './wordTimings';

const list = [{ ayah: 3, segments: [[0, 1, 180, 1140]], surah: 1 }];
const json = JSON.stringify(list);
const log = `Crashed Command '['./align', 'quran.txt']' returned non-zero exit status -11\n[1/2] {}`;

test.each([json, JSON.stringify(list, null, 1), `${log}\n${json}`, `${json}\r\n${log}\n`])(
  'quran-align file %# is read, with or without log lines',
  (text) =>
    expect(readWordTimings(Buffer.from(text)).get(3).segments).toEqual([
      { first: 1, last: 1, startMs: 180, endMs: 1140 },
    ]),
);

test('a list that is cut short is refused', () => {
  expect(() => readWordTimings(Buffer.from(`${log}\n${json.slice(0, -9)}`))).toThrow('not JSON');
});
