// One unbroken stretch of playback: it loads the playhead's step, and follows the player from there
// until it ends in one outcome.
import type { PlayerStatus } from '@/device/player/Player';
import { childOf, wait } from '@/device/signals';
import { Alarm } from './Alarm';
import { ClipQueue, endsEarly, lastSegment, type Queued } from './ClipQueue';
import type { Clip } from './clips/Clip';
import { nextStep, sameStep, type Step } from './plan';
import { kindOf, Problem } from './problem';
import { QueueFiller } from './QueueFiller';
import { PATIENCE_MS } from './Recovery';
import { trackOf, type Attempt, type Outcome, type RunHost } from './RunHost';
import { locate, wordStartMs } from './timeline';
import { TrustedPosition } from './TrustedPosition';

/** A connection can die with no error, as between two masts, and the player would wait for ever. */
const STALL_MS = 8000;
/** A cut aims this early, so that the command's own delay lets none of the next ayah through. */
const CUT_LEAD_MS = 20;
/** The highlight aims this early, since it shows only with the next frame. */
const FRAME_LEAD_MS = 16;
/** Another ayah takes this much longer to draw than another word. */
const AYAH_LEAD_MS = 8;
/** How often to look whether a file that was told to play has begun to sound. */
const START_CHECK_MS = 10;
/** A stream that stops this far short of its end has been cut off. */
const LENGTH_TOLERANCE_MS = 700;

export class Run {
  readonly outcome: Promise<Outcome>;
  private readonly life: AbortController;
  private readonly queue = new ClipQueue();
  private readonly filler: QueueFiller;
  private readonly stall = new Alarm(() => this.end({ is: 'broke', streamed: true }));
  private ending: Outcome = { is: 'cancelled' };
  private readonly position = new TrustedPosition();
  /** The clip that the playhead is in. It runs ahead of the player into a join that is foreseen. */
  private shown?: Queued;
  private readPending = false;
  private boundaryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly host: RunHost,
    attempt: Attempt,
    signal: AbortSignal,
  ) {
    this.life = childOf(signal);
    this.filler = new QueueFiller(host, this.queue, this.life.signal);
    this.outcome = new Promise((resolve) =>
      this.life.signal.addEventListener('abort', () => {
        this.stall.setFor(null);
        clearTimeout(this.boundaryTimer);
        void host.deck.use(async () => this.queue.dropFrom(0));
        resolve(this.ending);
      }),
    );
    this.begin(attempt).catch(this.fail);
  }

  get loaded(): boolean {
    return this.queue.active !== undefined;
  }

  /** Asks the player where it is. Calls that pile up are answered once. */
  read(): void {
    if (this.readPending) return;
    this.readPending = true;
    this.inTurn(async () => {
      this.readPending = false;
      if (this.follow(await this.host.deck.player.status())) await this.cut();
    });
  }

  /** Replaces what is queued, and leaves what is sounding alone. */
  replan(): void {
    const { player } = this.host.deck;
    this.inTurn(async () => {
      if (!this.loaded) return;
      await player.clearUpcoming();
      // The player may have moved on just before the queue was cleared.
      this.follow(await player.status());
      if (this.ended) return;
      this.filler.reset();
      this.queue.dropFrom(1);
      await this.fitActive();
      this.read();
    });
  }

  /** False when the word is not in the clip that the player has. */
  seekToWord(step: Step, word: number): boolean {
    const clip = this.queue.active;
    const segment = clip?.segments.find((one) => sameStep(one.step, step));
    const startMs = segment && wordStartMs(segment, word);
    if (startMs === undefined) return false;
    const { player } = this.host.deck;
    this.inTurn(async () => {
      if ((await player.status()).trackId !== clip!.id) return this.read();
      this.position.seekTo(startMs);
      await player.seek(startMs);
      this.read();
    });
    return true;
  }

  private get ended(): boolean {
    return this.life.signal.aborted;
  }

  private end(outcome: Outcome): void {
    if (this.ended) return;
    this.ending = outcome;
    this.life.abort();
  }

  private readonly fail = (error: unknown) => {
    if (this.ended) return;
    const { playhead } = this.host;
    // Steps with no audio may have been passed over on the way to it.
    const step = error instanceof Problem && error.step;
    if (step && step !== playhead.step) playhead.moveTo(step);
    this.end({ is: 'failed', problem: kindOf(error) });
  };

  private inTurn(task: () => Promise<void>): Promise<void> {
    return this.host.deck.use(async () => (this.ended ? undefined : task())).catch(this.fail);
  }

  private async begin({ afterTrouble, mayStream, delayMs }: Attempt): Promise<void> {
    const { deck, clips, playhead } = this.host;
    const { signal } = this.life;
    if (afterTrouble) await this.inTurn(() => this.fallSilent());
    if (delayMs > 0) await wait(delayMs, signal);
    if (this.ended) return;
    const need = { now: true, mayStream, checkFirst: afterTrouble, signal };
    const clip = await clips.prepare(this.host.config(), playhead.step, need);
    if (!clip) return this.end({ is: 'ranOut', next: null });
    await deck.use(() => this.load(clip, playhead.startIn(clip.segments[0]!, afterTrouble)));
  }

  private async fallSilent(): Promise<void> {
    const { deck, clips, playhead } = this.host;
    if (deck.playsSilence) return;
    // With no room to store a silent file, a pause must do.
    const silence = await clips.silence(2 * PATIENCE_MS).catch(() => null);
    if (silence) await deck.playSilence(silence, this.host.captionOf(playhead.step!));
    else await deck.setPlaying(false);
  }

  private async load(clip: Clip, startMs: number): Promise<void> {
    const { deck } = this.host;
    if (this.ended) return clip.release();
    this.position.seekTo(startMs);
    await deck.load(trackOf(this.host, this.queue.add(clip)), startMs, this.host.config().speed);
    await this.fitActive();
    await deck.setPlaying(!this.ended && this.host.wantsSound());
    this.read();
  }

  private async fitActive(): Promise<void> {
    const clip = this.queue.active!;
    const { player } = this.host.deck;
    this.queue.fitActive(this.host.config(), this.moment(clip).index);
    if (!endsEarly(clip) || !player.endTrackAt) return;
    clip.segments = clip.segments.slice(0, clip.lastIndex + 1);
    await player.endTrackAt(lastSegment(clip).endMs);
  }

  /** Acts on the player's status. True when the active clip must be cut off now. */
  private follow(status: PlayerStatus): boolean {
    if (this.ended) return false;
    clearTimeout(this.boundaryTimer);
    const before = this.queue.active;
    const clip = this.queue.advanceTo(status.trackId);
    // A phone's player takes a stream that was cut short for one that has ended.
    const left = clip && clip !== before && before === this.shown ? before : undefined;
    if (left && this.isCutOff(left, this.heardToMs(left))) return (this.giveUp(left), false);
    if (clip) this.report(clip, status, clip !== before);
    if (this.ended) return false;
    this.stall.ringIfLasting(Boolean(clip?.streamed) && status.state === 'loading', STALL_MS);

    const lengthMs = status.state === 'ended' ? status.positionMs : status.durationMs || Infinity;
    if (this.host.deck.pausedItself(status)) this.end({ is: 'pausedBySystem' });
    else if (!clip) return false;
    else if (status.state === 'failed' || this.isCutOff(clip, lengthMs)) this.giveUp(clip);
    else if (status.state === 'ended') this.runOut(clip);
    else if (status.state === 'playing') return this.keepGoing(clip, status);
    return false;
  }

  private report(clip: Queued, status: PlayerStatus, isNew: boolean): void {
    const sounding = status.state === 'playing';
    this.position.take(status, isNew);
    // A file's clock stands still until its sound reaches the speaker, and the highlight waits too.
    if (sounding && this.position.ms === 0 && !(isNew && this.host.deck.player.seamless)) return;

    const next = sounding && this.untilJoinMs(status) <= 0 && this.queue.upcoming;
    const shown = (this.shown = next || clip);
    const { index, word } = next ? locate(next.segments, 0, 0) : this.moment(clip);
    const speed = sounding && this.host.wantsSound() ? this.host.config().speed : 0;
    this.host.playhead.follow(shown.segments[index]!, next ? 0 : this.position.ms, word, speed);
    if (shown.passedTranslation) this.host.onTranslationPassed();
    shown.passedTranslation = false;
    this.host.onReading(speed > 0);
  }

  private moment({ segments, lastIndex }: Queued) {
    const { speed } = this.host.config();
    const shownMs = this.position.ms + FRAME_LEAD_MS * speed;
    return locate(segments, lastIndex, shownMs, AYAH_LEAD_MS * speed);
  }

  /** By the clock on the wall, until the highlight must move to show this position in time. */
  private untilShownMs(positionMs: number): number {
    return (positionMs - this.position.ms) / this.host.config().speed - FRAME_LEAD_MS;
  }

  /** Only a seamless player's next track can be foreseen; the others announce theirs. */
  private untilJoinMs({ durationMs }: PlayerStatus): number {
    const foreseen = this.host.deck.player.seamless && this.queue.upcoming && durationMs > 0;
    return foreseen ? this.untilShownMs(durationMs) - AYAH_LEAD_MS : Infinity;
  }

  /** Tops up the queue, and aims a timer at the next word, ayah or cut. */
  private keepGoing(clip: Queued, status: PlayerStatus): boolean {
    this.filler.topUp(this.position.ms);
    const { endMs } = lastSegment(clip);
    const untilCutMs = endsEarly(clip)
      ? this.untilShownMs(endMs) + FRAME_LEAD_MS - CUT_LEAD_MS
      : Infinity;
    if (untilCutMs <= 0) return true;
    const { nextChangeMs } = this.moment(clip);
    const untilChangeMs =
      nextChangeMs < endMs ? this.untilShownMs(nextChangeMs) : this.untilJoinMs(status);
    const imminent = this.position.ms === 0 || untilChangeMs <= 0;
    const waitMs = imminent ? START_CHECK_MS : Math.min(untilCutMs, untilChangeMs);
    if (waitMs < Infinity) this.boundaryTimer = setTimeout(() => this.read(), Math.ceil(waitMs));
    return false;
  }

  private async cut(): Promise<void> {
    const clip = this.queue.active!;
    if (this.queue.upcoming) {
      await this.host.deck.player.skip();
      return this.read();
    }
    await this.host.deck.setPlaying(false);
    this.runOut(clip);
  }

  /** How far the clip can have played by now. */
  private heardToMs(clip: Queued): number {
    const { step, offsetMs } = this.host.playhead;
    return (clip.segments.find((one) => sameStep(one.step, step))?.startMs ?? Infinity) + offsetMs;
  }

  private isCutOff(clip: Queued, lengthMs: number): boolean {
    return Boolean(clip.streamed) && lengthMs < lastSegment(clip).endMs - LENGTH_TOLERANCE_MS;
  }

  private giveUp(clip: Queued): void {
    clip.discard?.();
    this.end({ is: 'broke', streamed: Boolean(clip.streamed) });
  }

  private runOut(clip: Queued): void {
    if (this.ended) return;
    this.host.playhead.finishStep();
    this.end({ is: 'ranOut', next: nextStep(this.host.config(), lastSegment(clip).step) });
  }
}
