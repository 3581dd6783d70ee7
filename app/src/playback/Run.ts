// One unbroken stretch of playback: it loads a step, keeps the queue filled, and reads the player.
// A jump or a failure ends the run, and the session starts another.
import type { WordMark } from '@core/media';
import type { PlayerStatus } from '@/device/player/Player';
import { Alarm } from './Alarm';
import { ClipQueue, endsEarly, lastSegment, type Queued } from './ClipQueue';
import { captionOf, type PlaybackConfig } from './config';
import type { Deck } from './Deck';
import { nextStep, type Step } from './plan';
import { kindOf, type ProblemKind } from './problem';
import type { Clip, Sources } from './Sources';
import { locate, type Segment } from './timeline';

export interface Reading {
  segment: Segment;
  /** From the segment's start. */
  offsetMs: number;
  word: WordMark | null;
  sounding: boolean;
}

export interface RunHost {
  readonly deck: Deck;
  readonly sources: Sources;
  config(): PlaybackConfig;
  wantsSound(): boolean;
  isOnline(): boolean;
  onReading(reading: Reading): void;
  onTranslationPassed(): void;
  /** The player fell silent after this step, with nothing queued. */
  onRanOut(step: Step): void;
  onStreamBroke(): void;
  onStreamStalled(): void;
  onProblem(kind: ProblemKind): void;
  onPausedItself(): void;
}

export const RETRY_MS = 1000;
/** A connection can die with no error, as between two masts, and the player would wait for ever. */
const STALL_MS = 8000;
/** Opened again, a stream may play this much from its old buffer with no connection at all. */
const LEFTOVER_MS = 1000;
/** A cut aims this early, so that the command's own delay lets none of the next ayah through. */
const CUT_LEAD_MS = 20;
/** The highlight aims this early, since it shows only with the next frame. */
const FRAME_LEAD_MS = 12;
/** How often to look whether a file that was told to play has begun to sound. */
const START_CHECK_MS = 10;
/** A stream this much shorter than its index says has been cut off. */
const LENGTH_TOLERANCE_MS = 1500;

export class Run {
  private readonly queue = new ClipQueue();
  private readonly stall = new Alarm(() => this.host.onStreamStalled());
  private stopped = false;
  private segmentIndex = 0;
  private positionMs = 0;
  /** The active clip has played, so the player's position is its own even while it waits. */
  private begun = false;
  /** Sound up to here does not show that a stall is over. */
  private doubtedUntilMs = 0;
  private readPending = false;
  private boundaryTimer?: ReturnType<typeof setTimeout>;
  /** Identifies the filling under way. A failed one stays here, so it is not tried on every event. */
  private filling: object | null = null;

  constructor(private readonly host: RunHost) {}

  get loaded(): boolean {
    return this.queue.active !== undefined;
  }

  begin(clip: Clip, offsetMs: number, afterStall: boolean): void {
    const { startMs, endMs } = clip.segments[0]!;
    this.host.deck
      .use(async (player) => {
        if (this.stopped) return clip.release();
        const queued = this.queue.add(clip);
        this.positionMs = startMs + (startMs + offsetMs < endMs ? offsetMs : 0);
        if (afterStall) this.doubtedUntilMs = this.positionMs + LEFTOVER_MS;
        this.queue.fitActive(this.host.config(), 0);
        await player.load(this.trackOf(queued), this.positionMs);
        await player.setSpeed(this.host.config().speed);
        await this.host.deck.setPlaying(!this.stopped && this.host.wantsSound());
        this.read();
      })
      .catch(this.fail);
  }

  stop(): void {
    this.stopped = true;
    this.stall.setFor(null);
    clearTimeout(this.boundaryTimer);
    void this.host.deck.use(async () => this.queue.dropFrom(0));
  }

  /** Asks the player where it is. Calls that pile up are answered once. */
  read(): void {
    if (this.readPending) return;
    this.readPending = true;
    this.host.deck
      .use(async (player) => {
        this.readPending = false;
        if (this.stopped) return;
        if (this.follow(await player.status())) await this.cut();
      })
      .catch(this.fail);
  }

  /** Replaces what is queued, and leaves what is sounding alone. */
  replan(): void {
    this.host.deck
      .use(async (player) => {
        if (this.stopped || !this.loaded) return;
        this.filling = {};
        await player.clearUpcoming();
        // The player may have moved on just before the queue was cleared.
        this.follow(await player.status());
        if (this.stopped) return;
        this.queue.dropFrom(1);
        this.queue.fitActive(this.host.config(), this.segmentIndex);
        this.filling = null;
        this.read();
      })
      .catch(this.fail);
  }

  private readonly fail = (error: unknown) =>
    void (this.stopped || this.host.onProblem(kindOf(error)));

  private trackOf({ id, url, segments }: Queued) {
    return { id, url, ...captionOf(this.host.config(), segments[0]!.step) };
  }

  /** Acts on the player's status. True when the active clip must be cut off now. */
  private follow(status: PlayerStatus): boolean {
    if (this.stopped) return false;
    clearTimeout(this.boundaryTimer);
    const before = this.queue.active;
    const clip = this.queue.advanceTo(status.trackId) ? this.queue.active : undefined;
    if (clip) this.report(clip, status, clip !== before);
    if (this.stopped) return false;
    this.stall.ringIfLasting(Boolean(clip?.streamed) && status.state === 'loading', STALL_MS);

    if (this.host.deck.pausedItself(status)) this.host.onPausedItself();
    else if (!clip) return false;
    else if (status.state === 'failed' || isCutOff(clip, status)) this.giveUp(clip);
    else if (status.state === 'ended') this.host.onRanOut(lastSegment(clip).step);
    else if (status.state === 'playing') return this.keepGoing(clip);
    return false;
  }

  private report(clip: Queued, status: PlayerStatus, isNew: boolean): void {
    const sounding = status.state === 'playing';
    if (isNew) this.positionMs = this.doubtedUntilMs = 0;
    this.begun = sounding || (this.begun && !isNew);
    // The position never goes back within a clip, which holds the target while a seek settles.
    if (this.begun || status.state === 'paused') {
      this.positionMs = Math.max(this.positionMs, status.positionMs);
    }
    const { index, word } = this.moment(clip);
    const segment = clip.segments[index]!;
    this.segmentIndex = index;
    // A file's clock stands still until its sound reaches the speaker, and the highlight waits too.
    if (sounding && this.positionMs === 0) return;
    if (clip.passedTranslation) this.host.onTranslationPassed();
    clip.passedTranslation = false;
    this.host.onReading({
      segment,
      word,
      sounding: sounding && this.positionMs > this.doubtedUntilMs,
      offsetMs: Math.max(0, this.positionMs - segment.startMs),
    });
  }

  private moment({ segments, lastIndex }: Queued) {
    return locate(segments, lastIndex, this.positionMs + FRAME_LEAD_MS * this.host.config().speed);
  }

  private giveUp(clip: Queued): void {
    clip.discard?.();
    if (clip.streamed) this.host.onStreamBroke();
    else this.host.onProblem('damaged');
  }

  /** Tops up the queue, and aims a timer at the next word, ayah or cut. */
  private keepGoing(clip: Queued): boolean {
    const { speed } = this.host.config();
    if (!this.filling) void this.fill();
    const { endMs } = lastSegment(clip);
    const untilCutMs = endsEarly(clip) ? (endMs - this.positionMs) / speed - CUT_LEAD_MS : Infinity;
    if (untilCutMs <= 0) return true;
    const { nextChangeMs } = this.moment(clip);
    // The end of the file needs no timer: the player reports it.
    const untilChangeMs =
      nextChangeMs < endMs ? (nextChangeMs - this.positionMs) / speed - FRAME_LEAD_MS : Infinity;
    const waitMs = this.positionMs === 0 ? START_CHECK_MS : Math.min(untilCutMs, untilChangeMs);
    if (waitMs < Infinity) this.boundaryTimer = setTimeout(() => this.read(), Math.ceil(waitMs));
    return false;
  }

  private async cut(): Promise<void> {
    if (this.queue.hasUpcoming) {
      await this.host.deck.player.skip();
      return this.read();
    }
    await this.host.deck.setPlaying(false);
    if (!this.stopped) this.host.onRanOut(this.queue.lastStep);
  }

  private async fill(): Promise<void> {
    const filling = (this.filling = {});
    const outdated = () => this.stopped || this.filling !== filling;
    try {
      while (!outdated() && this.queue.wantsMore(this.positionMs, this.host.config().speed)) {
        const config = this.host.config();
        const need = { now: false, mayStream: this.host.isOnline() };
        const clip = await this.host.sources.prepare(
          config,
          nextStep(config, this.queue.lastStep),
          need,
        );
        if (!clip) return;
        await this.host.deck
          .use(async (player) =>
            outdated() ? clip.release() : player.append(this.trackOf(this.queue.add(clip))),
          )
          .catch(this.fail);
      }
    } catch (error) {
      // Other problems are met again, and shown, when the queue runs out at that step.
      if (kindOf(error) !== 'offline') return;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    if (!outdated()) this.filling = null;
  }
}

function isCutOff(clip: Queued, { state, positionMs, durationMs }: PlayerStatus): boolean {
  const lengthMs = state === 'ended' ? positionMs : durationMs || Infinity;
  return Boolean(clip.streamed) && lengthMs < lastSegment(clip).endMs - LENGTH_TOLERANCE_MS;
}
