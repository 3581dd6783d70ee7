// A recording's timings as files for other programs.
import { stringifySync, type Format } from 'subtitle';
import { refOfNumber } from '@core/reference';
import type { Reading } from './Hearing';
import { AYAH_TEXTS } from './text/script';

function asJson(readings: Reading[]): string {
  const ayahs = readings.map(({ line, startMs, endMs, sure, words }) => ({
    ...refOfNumber(line),
    startMs,
    endMs,
    words: sure ? words : [],
  }));
  return `${JSON.stringify({ ayahs }, null, 2)}\n`;
}

/** One cue for each ayah, with its text exactly as the Reader shows it. */
const asSubtitles = (format: Format) => (readings: Reading[]) =>
  stringifySync(
    readings.map(({ line, startMs, endMs }) => ({
      type: 'cue',
      data: { start: startMs, end: endMs, text: AYAH_TEXTS[line - 1]! },
    })),
    { format },
  );

/** By file extension. */
export const CAPTION_WRITERS = new Map([
  ['.json', asJson],
  ['.vtt', asSubtitles('WebVTT')],
  ['.srt', asSubtitles('SRT')],
]);
