import type { AudioSet } from '@core/media';
import { nameRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import type { Caption } from '@/device/player/Player';
import type { PlanOptions, Step } from './plan';

/** Everything that the session plays by. */
export interface PlaybackConfig extends PlanOptions {
  speed: number;
  sleepAt: number | null;
  /** False until a catalogue with a recording in it has been seen. */
  hasRecordings: boolean;
  reciter?: AudioSet & { name: string };
  translationAudio?: AudioSet & { name: string };
}

export function captionOf(
  { reciter, translationAudio }: PlaybackConfig,
  { kind, ref }: Step,
): Caption {
  return {
    title: kind === 'basmala' ? `${getSurah(ref.surah).nameTranslit}, basmala` : nameRef(ref),
    artist: (kind === 'translation' ? translationAudio : reciter)?.name ?? 'Quran Audio',
  };
}

const planKey = (config: PlaybackConfig) =>
  JSON.stringify([
    [config.mode, config.repeatCount, config.range, config.reciteBack, config.once],
    [config.reciter?.revision, config.translationAudio?.id, config.translationAudio?.revision],
  ]);

/** Whether what is queued under one config is still right under the other. */
export const samePlan = (a: PlaybackConfig, b: PlaybackConfig) => planKey(a) === planKey(b);
