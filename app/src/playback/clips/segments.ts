// A recording's timings, as the timeline of a clip.
import type { AudioSet, AudioSpan, AyahAudio, MediaFile, SurahIndex, WordMark } from '@core/media';
import type { Step } from '../plan';
import type { Segment } from '../timeline';

/** One ayah of one set, with the timings that were made for that very file. */
export interface Recording {
  set: AudioSet;
  index: SurahIndex;
  audio: AyahAudio;
  /** An index from 0.1.0 gives no hash, and its `md5` is then empty. */
  file: MediaFile;
  downloaded: boolean;
}

/** The span's segment in a file that starts `originMs` into the recording. */
export function segmentOf(
  step: Step,
  span: AudioSpan & Partial<AyahAudio>,
  originMs: number,
): Segment {
  const shifted = ([startMs, first, last]: WordMark): WordMark => [startMs - originMs, first, last];
  return {
    step,
    startMs: span.startMs - originMs,
    endMs: span.endMs - originMs,
    speechStartMs: (span.speechStartMs ?? span.startMs) - originMs,
    words: originMs === 0 ? span.words : span.words?.map(shifted),
  };
}

/**
 * The time of a span's first byte. That is a few frames early, since an MP3 frame borrows bits from
 * those before it. An index from 0.1.0 does not state it, but the bitrate gives it to half a frame.
 */
export function firstByteMs({ set, index: { ayahs } }: Recording, span: AudioSpan): number {
  if (set.layout === 'per-ayah') return 0;
  if (span.startByteMs !== undefined) return span.startByteMs;
  const [first, last] = [ayahs[0]!, ayahs[ayahs.length - 1]!];
  const msPerByte = (last.endMs - first.startMs) / (last.endByte - first.startByte);
  return Math.round(span.endMs - (span.endByte - span.startByte) * msPerByte);
}

/** The span as a file of its own, which it fills from the first byte on. */
export function onItsOwn(step: Step, recording: Recording, span: AudioSpan): Segment {
  return { ...segmentOf(step, span, firstByteMs(recording, span)), startMs: 0 };
}

/** The span and every ayah after it in a surah's file. */
export function restOfSurah(step: Step, { index }: Recording, span: AudioSpan): Segment[] {
  const stepAt = (ayah: number): Step => ({
    ...step,
    kind: 'recitation',
    ref: { surah: index.surah, ayah },
    play: 1,
  });
  const later = index.ayahs.filter(({ ayah }) => step.kind === 'basmala' || ayah > step.ref.ayah);
  return [segmentOf(step, span, 0), ...later.map((one) => segmentOf(stepAt(one.ayah), one, 0))];
}
