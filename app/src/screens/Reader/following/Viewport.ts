// What following needs of a layout. Distances are down the scrolled content.
import type { Words } from '@/playback/options';
import type { Step } from '@/playback/plan';

export interface Extent {
  top: number;
  height: number;
}

export interface Voice {
  step: Step;
  word: Words | null;
  /** How much of the step has been spoken by the clock, from 0 to 1. */
  progress: number;
}

export interface Focus {
  /** All that is drawn for the ayah. */
  row: Extent;
  /** The part being spoken: the Arabic, or the translations beneath it. */
  text: Extent;
  /** How far through that part the voice is, from 0 to 1. */
  spoken: number;
}

export interface Viewport {
  readonly surah: number;
  visible(): Extent;
  /** The ayah being read at the top. */
  topAyah(): number;
  /** It may be an estimate while the ayah is far from view. */
  focusOf(voice: Voice): Focus | null;
  scrollTo(top: number, animated: boolean): void;
  /** Brings a far step into view at once, and resolves when it has been laid out. */
  jumpTo(step: Step): Promise<void>;
}
