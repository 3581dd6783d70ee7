// The one record of where the listener is, and of when that is saved for Continue.
import type { WordMark } from '@core/media';
import type { Place, Words } from './options';
import { sameStep, type Step } from './plan';
import { wordStartMs, type Segment } from './timeline';

/** A place within a step. */
export interface Start {
  offsetMs?: number;
  word?: number;
}

const SAVE_EVERY_MS = 3000;
/** With no more than this left, an ayah has finished, and Play starts it again. */
const FINISHED_MS = 300;

export class Playhead {
  step: Step | null = null;
  /** Before its clip has loaded, the word that play is to start from. */
  word: Words | null = null;
  private segment: Segment | null = null;
  private readMs = 0;
  private readAt = 0;
  /** 0 while nothing sounds. */
  private speed = 0;
  /** A place that was only jumped to does not replace the last one heard. */
  private heard = false;
  private savedAt = 0;

  constructor(private readonly onSave: (place: Place) => void) {}

  /** From the start of the step, carried forward from the last reading. */
  get offsetMs(): number {
    const lengthMs = this.segment ? this.segment.endMs - this.segment.startMs : Infinity;
    return Math.min(lengthMs - 1, this.readMs + (Date.now() - this.readAt) * this.speed);
  }

  /** From the end of the opening silence. */
  get spokenMs(): number {
    return this.offsetMs - (this.segment ? this.segment.speechStartMs - this.segment.startMs : 0);
  }

  /** How much of the step has been spoken, from 0 to 1. */
  get progress(): number {
    if (!this.segment) return 0;
    const { endMs, speechStartMs } = this.segment;
    return Math.max(0, this.spokenMs) / Math.max(1, endMs - speechStartMs);
  }

  /** Where in its step's segment a run should start. */
  startIn(segment: Segment, afterTrouble: boolean): number {
    const { step, startMs, endMs } = segment;
    if (step !== this.step) return startMs;
    if (this.word && !this.segment) return wordStartMs(segment, this.word[0]) ?? startMs;
    const atMs = startMs + this.offsetMs;
    return endMs - atMs > (afterTrouble ? 0 : FINISHED_MS) ? atMs : startMs;
  }

  moveTo(step: Step | null, { offsetMs = 0, word }: Start = {}): void {
    this.step = step;
    this.readMs = offsetMs;
    this.word = word ? [word, word] : null;
    this.segment = null;
    this.speed = 0;
    this.heard = false;
  }

  /** Takes a reading of the player. `speed` is 0 when it is not sounding. */
  follow(segment: Segment, positionMs: number, word: WordMark | null, speed: number): void {
    if (!sameStep(segment.step, this.step)) this.moveTo(segment.step);
    this.segment = segment;
    this.word = word && [word[1], word[2]];
    this.readMs = Math.max(0, positionMs - segment.startMs);
    this.readAt = Date.now();
    if (speed === 0) return this.hold();
    this.speed = speed;
    if (this.heard && this.readAt - this.savedAt < SAVE_EVERY_MS) return;
    this.heard = true;
    this.save();
  }

  /** Stops carrying the offset forward. */
  hold(): void {
    if (this.speed === 0) return;
    this.readMs = this.offsetMs;
    this.speed = 0;
    this.save();
  }

  /** The step has been heard to its end, so Continue will play it from its start. */
  finishStep(): void {
    this.readMs = this.speed = 0;
    this.save();
  }

  save(): void {
    if (!this.step || !this.heard) return;
    const inAyah = this.step.kind === 'recitation' && !this.step.phrase;
    const positionMs = inAyah ? Math.round(this.offsetMs) : 0;
    this.savedAt = Date.now();
    this.onSave({ ...this.step.ref, positionMs });
  }
}
