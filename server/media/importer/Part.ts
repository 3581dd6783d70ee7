// Some ayahs of one surah, as they lie in one MP3.
import type { AyahAudio } from '@core/media';
import type { Audio } from './loadOffer';

export type TimedSpan = Pick<AyahAudio, 'ayah' | 'startMs' | 'endMs' | 'speechStartMs' | 'words'>;

export interface Source extends Audio {
  /** The name of the file that it came from. */
  label: string;
}

export interface Part extends Source {
  surah: number;
  basmala?: { startMs: number; endMs: number };
  ayahs: TimedSpan[];
  /** The MP3 holds nothing else that is wanted, so it can be published as it is. */
  fillsFile: boolean;
}

export const shifted = (span: TimedSpan, byMs: number): TimedSpan => ({
  ayah: span.ayah,
  startMs: Math.max(0, span.startMs + byMs),
  endMs: span.endMs + byMs,
  speechStartMs: Math.max(0, span.speechStartMs + byMs),
  words: span.words?.map(([atMs, first, last]) => [Math.max(0, atMs + byMs), first, last]),
});
