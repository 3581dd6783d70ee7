import { covers, type AudioSet } from '@core/media';
import { sameRef, type AyahRef } from '@core/reference';
import type { PlanOptions, Step } from './plan';

export interface NamedSet extends AudioSet {
  name: string;
}

/** Everything that playback goes by. */
export interface PlaybackConfig extends PlanOptions {
  speed: number;
  sleepAt: number | null;
  /** False until a catalogue with a recording in it has been seen. */
  hasRecordings: boolean;
  reciter?: NamedSet;
  /** Recites what the reciter lacks, and the ayah at which he was called on. */
  standIn?: { reciter: NamedSet; at: AyahRef };
  translationAudio?: NamedSet;
  /** An edition with no recording, which the listener has picked to hear from a synthetic voice. */
  translationVoice?: { editionId: string; language: string };
}

export function reciterAt({ reciter, standIn }: PlaybackConfig, ref: AyahRef) {
  if (!standIn || !covers(standIn.reciter, ref)) return reciter;
  return reciter && covers(reciter, ref) && !sameRef(ref, standIn.at) ? reciter : standIn.reciter;
}

/** The recording that a step is heard from. */
export const setOf = (config: PlaybackConfig, { kind, ref }: Step) =>
  kind === 'translation' ? config.translationAudio : reciterAt(config, ref);

function planKey({ speed, sleepAt, reciter, standIn, translationAudio, ...plan }: PlaybackConfig) {
  const sets = [reciter, standIn?.reciter, translationAudio];
  return JSON.stringify([plan, standIn?.at, sets.map((set) => [set?.id, set?.revision])]);
}

/** Whether what is queued under one config is still right under the other. */
export const samePlan = (a: PlaybackConfig, b: PlaybackConfig) => planKey(a) === planKey(b);
