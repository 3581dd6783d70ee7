import { expect, test } from 'vitest';
import { ayahNumber, parseRef } from '@core/reference';
import { claimOf } from './claims';
import { judgeLongFile } from './judge';

/** Stretches such as "2:1-2:141", each ayah a second long. */
function judge(name, ...stretches) {
  const lines = stretches.flatMap((stretch) => {
    const [first, last = first] = stretch.split('-').map((ref) => ayahNumber(parseRef(ref)));
    return Array.from({ length: last - first + 1 }, (_, at) => first + at);
  });
  const readings = lines.map((line, at) => ({
    line,
    whole: true,
    startMs: at * 1000,
    endMs: at * 1000 + 1000,
  }));
  const durationMs = lines.length * 1000;
  return judgeLongFile({ readings, durationMs }, claimOf(name), durationMs).map(
    ({ surah }) => surah,
  );
}

test.each([
  ['03.mp3', ['2:253-3:92'], [2, 3]],
  ['29.mp3', ['67:1-77:50'], [67, 68, 69, 70, 71, 72, 73, 74, 75, 76, 77]],
  ['067/005.mp3', ['67:5'], [67]],
  ['Al-Mulk.mp3', ['1:1-1:7', '67:1-67:30'], [1, 67]],
])('%s may hold %j', (name, stretches, surahs) =>
  expect(judge(name, ...stretches)).toEqual(surahs),
);

test.each([
  ['112.mp3', ['36:1-36:83']],
  ['003.mp3', ['2:1-2:286']],
  ['003.mp3', ['3:1', '2:2-2:286']],
  ['029.mp3', ['67:1-67:30']],
])('%s may not hold %j', (name, stretches) => {
  expect(() => judge(name, ...stretches)).toThrow(`and not like surah ${parseInt(name)}`);
});
