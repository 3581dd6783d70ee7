// The listener's exact place, and when it is saved for Continue.
import type { Place } from './options';
import { sameStep, type Step } from './plan';
import type { Reading } from './Run';
import type { Segment } from './timeline';

const SAVE_EVERY_MS = 3000;

export class Cursor {
  step: Step | null = null;
  word: [number, number] | null = null;
  private segment: Segment | null = null;
  private readMs = 0;
  private readAt = 0;
  /** 0 while nothing sounds. */
  private speed = 0;
  /** A place that was only jumped to does not replace the last one heard. */
  private heard = false;
  private savedAt = 0;

  constructor(private readonly onSave: (place: Place) => void) {}

  get moving(): boolean {
    return this.speed > 0;
  }

  /** From the start of the step, carried forward from the last reading. */
  get offsetMs(): number {
    const lengthMs = this.segment ? this.segment.endMs - this.segment.startMs : Infinity;
    return Math.min(lengthMs - 1, this.readMs + (Date.now() - this.readAt) * this.speed);
  }

  /** From the end of the opening silence. */
  get spokenMs(): number {
    return this.offsetMs - (this.segment ? this.segment.speechStartMs - this.segment.startMs : 0);
  }

  get progress(): number {
    if (!this.segment) return 0;
    return (
      Math.max(0, this.spokenMs) / Math.max(1, this.segment.endMs - this.segment.speechStartMs)
    );
  }

  moveTo(step: Step | null, offsetMs: number): void {
    this.step = step;
    this.readMs = offsetMs;
    this.word = this.segment = null;
    this.speed = 0;
    this.heard = false;
  }

  follow({ segment, offsetMs, word }: Reading, speed: number): void {
    const moved = !sameStep(segment.step, this.step);
    if (moved) this.moveTo(segment.step, 0);
    this.segment = segment;
    this.word = word && [word[1], word[2]];
    this.readMs = offsetMs;
    this.readAt = Date.now();
    if (speed === 0) this.hold();
    this.speed = speed;
    if (!this.moving || (this.heard && this.readAt - this.savedAt < SAVE_EVERY_MS)) return;
    this.heard = true;
    this.save();
  }

  /** Stops carrying the offset forward. */
  hold(): void {
    if (!this.moving) return;
    this.readMs = this.offsetMs;
    this.speed = 0;
    this.save();
  }

  save(): void {
    if (!this.step || !this.heard) return;
    const positionMs = this.step.kind === 'recitation' ? Math.round(this.offsetMs) : 0;
    this.savedAt = Date.now();
    this.onSave({ ...this.step.ref, positionMs });
  }
}
