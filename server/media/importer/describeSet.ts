// What a set holds and lacks, in the operator's terms.
import type { AudioSet, Coverage, SurahIndex } from '@core/media';
import { formatRange, refOfNumber } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';

const GAPS_NAMED = 6;

const count = (value: number) => value.toLocaleString('en');

export function formatSize(bytes: number): string {
  const [unit, size] = bytes < 1e9 ? ['MB', bytes / 1e6] : ['GB', bytes / 1e9];
  return `${size.toFixed(size < 10 ? 1 : 0)} ${unit}`;
}

function gapsIn(coverage: Coverage): string[] {
  const starts = [...coverage.map(([first]) => first), TOTAL_AYAHS + 1];
  return starts.flatMap((start, index) => {
    const after = coverage[index - 1]?.[1] ?? 0;
    if (start === after + 1) return [];
    return formatRange({ from: refOfNumber(after + 1), to: refOfNumber(start - 1) });
  });
}

export function describeSet(set: AudioSet, indexes: SurahIndex[]): string[] {
  const held = set.coverage.reduce((total, [first, last]) => total + last - first + 1, 0);
  const marked = indexes.flatMap(({ ayahs }) => ayahs).filter(({ words }) => words).length;
  const timed = marked > 0 ? `, ${count(marked)} with word timings` : '';
  const size = formatSize(set.totalBytes);
  const holds = `Holds ${count(held)} of ${count(TOTAL_AYAHS)} ayahs (${size})${timed}.`;
  const gaps = gapsIn(set.coverage);
  if (gaps.length === 0) return [holds];
  const more = gaps.length > GAPS_NAMED ? ` and ${gaps.length - GAPS_NAMED} more stretches` : '';
  return [holds, `Lacks ${gaps.slice(0, GAPS_NAMED).join(', ')}${more}.`];
}
