// Sums over runs of ayah numbers.
import type { Coverage } from '@core/media';
import { ayahNumber } from '@core/reference';
import { getSurah } from '@core/surahs';

/** Takes runs in any order, overlapping or not. */
export function joinRuns(runs: Coverage): Coverage {
  const joined: Coverage = [];
  for (const [first, last] of [...runs].sort(([one], [other]) => one - other)) {
    const before = joined[joined.length - 1];
    if (before && first <= before[1] + 1) before[1] = Math.max(before[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

export function runOfSurah(surah: number): Coverage[number] {
  const first = ayahNumber({ surah, ayah: 1 });
  return [first, first + getSurah(surah).ayahCount - 1];
}

export function ayahsHeld(coverage: Coverage, surah: number): number {
  const [start, end] = runOfSurah(surah);
  return coverage.reduce(
    (sum, [first, last]) => sum + Math.max(0, Math.min(last, end) - Math.max(first, start) + 1),
    0,
  );
}

export const holdsWhole = (coverage: Coverage, surah: number) =>
  ayahsHeld(coverage, surah) === getSurah(surah).ayahCount;
