// What was heard, in words.
import { formatRange, refOfNumber } from '@core/reference';
import { getSurah, TOTAL_AYAHS } from '@core/surahs';
import { BASMALA_LINE, type Hearing, type Reading } from './Hearing';

export const isAyah = ({ line }: Reading) => line <= TOTAL_AYAHS;

/** "50:1–45, 67:3", from ayah numbers in the order heard. */
export function describeAyahs(lines: number[], withNames = false, most = 8): string {
  const runs: [number, number][] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run?.[1] === line - 1 && refOfNumber(line).ayah > 1) run[1] = line;
    else if (run?.[1] !== line) runs.push([line, line]);
  }
  const named = runs.slice(0, most).map(([first, last]) => {
    const range = { from: refOfNumber(first), to: refOfNumber(last) };
    return `${withNames ? `${getSurah(range.from.surah).nameTranslit} ` : ''}${formatRange(range)}`;
  });
  const more = runs.length - named.length;
  return named.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** A clause: "it sounds like Ya-Sin 36:1–83". */
export function describeHearing({ silent, readings, strayMs, durationMs }: Hearing): string {
  const ayahs = readings.filter(isAyah);
  const lines = ayahs.map(({ line }) => line);
  const part = ayahs.some(({ whole }) => whole) ? '' : 'part of ';
  if (lines.length > 0) return `it sounds like ${part}${describeAyahs(lines, lines.length > 1)}`;
  if (silent) return 'it is silent';
  if (readings.some(({ line }) => line === BASMALA_LINE)) return 'only the basmala is heard in it';
  return strayMs > durationMs / 10
    ? 'it sounds like speech or singing, and no ayah can be made out in it'
    : 'it sounds like music or noise, and no ayah can be made out in it';
}
