// How far the recitation has come in an ayah, which decides how each of its words is drawn.
import type { AyahRef } from '@core/reference';
import type { Words } from '@/playback/options';
import type { Step } from '@/playback/plan';

export interface Recital {
  playing: boolean;
  /** The words being recited. */
  word: Words | null;
  /** The words being looped. */
  phrase: Words | null;
  /** This word and those after it are hidden. */
  hiddenFrom: number;
}

const SHOWN: Recital = { playing: false, word: null, phrase: null, hiddenFrom: Infinity };
const TO_COME: Recital = { ...SHOWN, hiddenFrom: 1 };

export const within = (word: number, words: Words | null) =>
  words !== null && word >= words[0] && word <= words[1];

/** `step` is null where the Reader does not mark playback's place. */
export function recitalOf(
  { surah, ayah }: AyahRef,
  step: Step | null,
  word: Words | null,
  hideText: boolean,
): Recital {
  if (step?.ref.surah !== surah || ayah < step.ref.ayah) return SHOWN;
  if (ayah > step.ref.ayah || step.kind === 'basmala') return hideText ? TO_COME : SHOWN;
  const phrase = step.phrase ?? null;
  const [first, last] = phrase ?? [1, Infinity];
  const next = step.kind === 'recitation' ? (word?.[0] ?? first) : last + 1;
  return { playing: true, word, phrase, hiddenFrom: hideText ? next : Infinity };
}
