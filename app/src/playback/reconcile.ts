// Where playback must go when its config changes under it.
import { inRange } from '@core/reference';
import { reciterAt, type PlaybackConfig } from './config';
import { belongsInMode, enterAyah, nextStep, restartAyah, sameStep, type Step } from './plan';
import type { Start } from './Playhead';

export interface Position extends Start {
  /** Null when the plan has ended. */
  step: Step | null;
}

const differs = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

const translationHeard = ({ translationAudio, translationVoice }: PlaybackConfig) =>
  translationAudio?.id ?? translationVoice?.editionId;

/** Undefined when the step may go on as it is. */
export function positionAfterChange(
  before: PlaybackConfig,
  config: PlaybackConfig,
  { step, offsetMs, sounding }: { step: Step; offsetMs: number; sounding: boolean },
): Position | undefined {
  const { ref, kind } = step;
  const { range, phrase, buildUp } = config;
  if (phrase && differs(phrase, before.phrase)) return { step: enterAyah(config, phrase.ref) };
  if (step.phrase && !phrase) return { step: restartAyah(config, step) };

  const isNewLoop = differs([range, buildUp], [before.range, before.buildUp]);
  if (range && (!inRange(ref, range) || (isNewLoop && buildUp)))
    return { step: enterAyah(config, range.from) };
  // A new loop counts its passes afresh.
  const recounted = { ...step, pass: 1, stage: 0 };
  if (range && isNewLoop && !sameStep(recounted, step)) return { step: recounted, offsetMs };

  if (!belongsInMode(config, step)) {
    // A recitation is heard out; a translation that is no longer wanted is not.
    if (kind === 'translation' && before.mode === 'both') return { step: nextStep(config, step) };
    if (kind === 'translation' || !sounding) return { step: enterAyah(config, ref) };
  }

  const reciterBefore = reciterAt(before, ref);
  if (reciterBefore && reciterBefore.id !== reciterAt(config, ref)?.id)
    return { step: kind === 'recitation' || kind === 'basmala' ? step : restartAyah(config, step) };
  if (kind === 'translation' && translationHeard(before) !== translationHeard(config))
    return { step };

  if (kind === 'silence' && config.reciteBack !== before.reciteBack) {
    return config.reciteBack === 0
      ? { step: nextStep(config, step) }
      : { step, offsetMs: (offsetMs * config.reciteBack) / before.reciteBack };
  }
  return undefined;
}
