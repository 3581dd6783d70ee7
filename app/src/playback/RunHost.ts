// What a run is given, and what it gives back.
import type { Caption, Track } from '@/device/player/Player';
import type { Queued } from './ClipQueue';
import type { ClipMaker } from './clips/ClipMaker';
import type { PlaybackConfig } from './config';
import type { Deck } from './Deck';
import type { Step } from './plan';
import type { Playhead } from './Playhead';
import type { ProblemKind } from './problem';

export interface RunHost {
  readonly deck: Deck;
  readonly clips: ClipMaker;
  readonly playhead: Playhead;
  config(): PlaybackConfig;
  wantsSound(): boolean;
  captionOf(step: Step): Caption;
  /** The playhead has taken a reading. */
  onReading(sounding: boolean): void;
  onTranslationPassed(): void;
}

/** How a run goes about its first clip. */
export interface Attempt {
  /** An earlier run broke off here: go on from the very place, with the server tried first. */
  afterTrouble: boolean;
  mayStream: boolean;
  delayMs: number;
}

/** Every run ends in exactly one of these. */
export type Outcome =
  | { is: 'cancelled' }
  /** The player fell silent with nothing queued. `next` is null at the end of the plan. */
  | { is: 'ranOut'; next: Step | null }
  /** The player could not go on with a clip, and does not say why. */
  | { is: 'broke'; streamed: boolean }
  | { is: 'pausedBySystem' }
  | { is: 'failed'; problem: ProblemKind };

export function trackOf(host: RunHost, clip: Queued): Track {
  const { id, url, bytes, entry, cutFrom, script, segments } = clip;
  return { id, url, bytes, entry, cutFrom, script, ...host.captionOf(segments[0]!.step) };
}
