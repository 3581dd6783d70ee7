// The lifecycle of playback: its phase, what each command means, and what follows each run's
// outcome. It needs no screen.
import { inRange, type AyahRef } from '@core/reference';
import type { Caption, Player, PlayerEvent } from '@/device/player/Player';
import { Alarm } from './Alarm';
import type { ClipMaker } from './clips/ClipMaker';
import { samePlan, setOf, type PlaybackConfig } from './config';
import { Deck } from './Deck';
import type { Place } from './options';
import { afterEnd, beforeAyah, enterAyah, restartAyah, skipFrom, type Step } from './plan';
import { Playhead, type Start } from './Playhead';
import { positionAfterChange } from './reconcile';
import { FIRST_ATTEMPT, PATIENCE_MS, Recovery } from './Recovery';
import { Run } from './Run';
import type { Attempt, Outcome, RunHost } from './RunHost';
import { wantsSound, type Phase, type PlaybackState } from './state';

export interface PlaybackOwner {
  /** What the lock screen shows. */
  captionOf(step: Step, phase: Phase): Caption;
  /** Called only when the state differs. */
  onState(state: PlaybackState): void;
  onPlace(place: Place): void;
  onTranslationPassed(): void;
  onSleep(): void;
  onFinished(): void;
}

const RESTART_AFTER_MS = 1500;
/** Files hand over faster than this. A longer silence in mid-play is a lost connection. */
const HICCUP_MS = 1500;
const PAUSED: Phase = { is: 'paused' };
const LOADING: Phase = { is: 'loading' };

export class Playback {
  private readonly deck: Deck;
  private readonly playhead: Playhead;
  private readonly host: RunHost;
  private readonly sleep = new Alarm(() => (this.pause(), this.owner.onSleep()));
  private readonly hiccup = new Alarm(() => this.enter({ is: 'reconnecting' }));
  private readonly patience = new Alarm(() =>
    this.halt({ is: 'stuck', problem: this.recovery.cause }),
  );
  private phase = PAUSED;
  private current: { run?: Run; cancel: AbortController } | null = null;
  private recovery = new Recovery();
  /** The last step that sounded since the listener's last move. */
  private lastHeard: Step | null = null;
  private published = '';
  private captioned = '';

  constructor(
    player: Player,
    clips: ClipMaker,
    private readonly owner: PlaybackOwner,
    private config: PlaybackConfig,
  ) {
    this.deck = new Deck(player);
    this.playhead = new Playhead(owner.onPlace);
    this.host = {
      deck: this.deck,
      playhead: this.playhead,
      clips,
      config: () => this.config,
      wantsSound: () => wantsSound(this.phase),
      captionOf: (step) => owner.captionOf(step, this.phase),
      onReading: (sounding) => this.hear(sounding),
      onTranslationPassed: owner.onTranslationPassed,
    };
    this.sleep.setFor(config.sleepAt);
    player.onEvent((event) => this.handle(event));
  }

  configure(config: PlaybackConfig): void {
    const before = this.config;
    this.config = config;
    this.sleep.setFor(config.sleepAt);
    const { step, offsetMs } = this.playhead;
    if (!step) return;

    if (config.speed !== before.speed) this.command((player) => player.setSpeed(config.speed));
    if (samePlan(before, config)) return;
    const sounding = wantsSound(this.phase) && Boolean(this.run?.loaded);
    const moved = positionAfterChange(before, config, { step, offsetMs, sounding });
    if (moved) return moved.step ? this.jump(moved.step, moved) : this.finish();
    if (this.run?.loaded) this.run.replan();
    else if (wantsSound(this.phase)) this.launch();
    else this.dismissProblem();
  }

  /** A surah's downloaded audio is gone, and other audio may come under the same names. */
  letGoOf(setId: string, surah: number): void {
    const { step } = this.playhead;
    if (!step || !this.run?.loaded) return;
    const isHeard = step.ref.surah === surah && setOf(this.config, step)?.id === setId;
    if (isHeard) this.jump(step);
    else this.run.replan();
  }

  /** Goes to a place, paused, without loading it. A place outside the loop gives the loop's start. */
  restore(place: Place | null): void {
    this.pause();
    const { config } = this;
    if (!place) return this.jump(null);
    if (config.range && !inRange(place, config.range)) return this.moveTo(config.range.from);
    if (place.positionMs === 0 || config.mode === 'translation') return this.moveTo(place);
    this.jump(restartAyah(config, enterAyah(config, place)), { offsetMs: place.positionMs });
  }

  /** Goes to an ayah, playing or paused as before. */
  moveTo(ref: AyahRef): void {
    this.jump(enterAyah(this.config, ref));
  }

  /** Goes to a word of the present ayah, playing or paused as before. */
  moveToWord(word: number): void {
    const { step } = this.playhead;
    if (!step) return;
    const recitation: Step = { ...step, kind: 'recitation' };
    if (!this.run?.seekToWord(recitation, word)) this.jump(recitation, { word });
  }

  play(): void {
    this.sleep.check();
    const { phase, lastHeard } = this;
    if (wantsSound(phase) || !this.playhead.step) return;
    // Past the end of a set there is nothing to try again, so its last ayah is heard once more.
    if (phase.is === 'stuck' && phase.problem === 'notRecorded' && lastHeard)
      this.playhead.moveTo(restartAyah(this.config, lastHeard));
    this.recovery = new Recovery();
    this.enter(LOADING);
    if (this.run) this.command(() => this.deck.setPlaying(true));
    else this.launch();
  }

  pause(): void {
    if (!wantsSound(this.phase)) return;
    if (this.phase.is === 'reconnecting' || !this.run?.loaded) this.endRun();
    this.silence(PAUSED);
  }

  next(): void {
    const { step } = this.playhead;
    const following = step && skipFrom(this.config, step);
    if (following) this.jump(following);
  }

  previous(): void {
    const { step, spokenMs } = this.playhead;
    if (!step) return;
    const opensAyah = step.kind === restartAyah(this.config, step).kind;
    const restarts = opensAyah ? spokenMs > RESTART_AFTER_MS : step.kind !== 'basmala';
    this.jump((restarts ? restartAyah : beforeAyah)(this.config, step));
  }

  dismissProblem(): void {
    if (this.phase.is === 'stuck') this.enter(PAUSED);
  }

  savePlace(): void {
    this.playhead.save();
  }

  /** How much of the present step has been spoken, from 0 to 1. */
  get progress(): number {
    return this.playhead.progress;
  }

  private get run(): Run | undefined {
    return this.current?.run;
  }

  private handle(event: PlayerEvent): void {
    if (event === 'changed') {
      // Timers can be late in the background; the player's events are not.
      this.sleep.check();
      this.run?.read();
    } else if (event === 'interrupted') {
      // Android asks for the audio focus again only on a fresh load, so the run ends too.
      this.halt(wantsSound(this.phase) ? PAUSED : this.phase);
    } else {
      this[event]();
    }
  }

  private command(task: (player: Player) => Promise<void>): void {
    this.deck.use(task).then(
      () => this.run?.read(),
      () => wantsSound(this.phase) && this.halt({ is: 'stuck', problem: 'player' }),
    );
  }

  /** A move that the listener asked for. */
  private jump(step: Step | null, start?: Start): void {
    const goesOn = wantsSound(this.phase);
    this.endRun();
    this.playhead.moveTo(step, start);
    this.recovery = new Recovery();
    this.lastHeard = null;
    this.patience.setFor(null);
    this.silence(goesOn ? LOADING : PAUSED);
    if (goesOn) this.launch();
  }

  /** Starts a run at the playhead. */
  private launch(attempt = FIRST_ATTEMPT): void {
    this.endRun();
    const current = (this.current = { cancel: new AbortController() });
    void this.drive(current, attempt).then(
      (outcome) => current === this.current && this.settle(outcome),
    );
  }

  private async drive(current: NonNullable<Playback['current']>, attempt: Attempt) {
    const { signal } = current.cancel;
    // Asked for before any fetch: a phone that is locked in the meantime refuses to start its player.
    const prepared = await this.deck.player.prepare().then(
      () => true,
      () => false,
    );
    if (signal.aborted) return { is: 'cancelled' } as const;
    if (!prepared) return { is: 'failed', problem: 'player' } as const;
    current.run = new Run(this.host, attempt, signal);
    this.enter(this.phase);
    return current.run.outcome;
  }

  private settle(outcome: Outcome): void {
    this.current = null;
    this.playhead.hold();
    if (outcome.is === 'cancelled') return;
    if (outcome.is === 'pausedBySystem') return this.halt(PAUSED);
    if (outcome.is === 'ranOut') {
      if (!outcome.next) return this.finish();
      this.playhead.moveTo(outcome.next);
    }
    if (!wantsSound(this.phase)) return this.enter(this.phase);
    const next = this.recovery.after(outcome);
    if (typeof next === 'string') return this.halt({ is: 'stuck', problem: next });
    const waiting = next.delayMs > 0 || this.phase.is === 'reconnecting';
    this.enter(waiting ? { is: 'reconnecting' } : LOADING);
    this.launch(next);
  }

  private finish(): void {
    const step = afterEnd(this.config, this.playhead.step!);
    this.halt(PAUSED);
    this.jump(step);
    this.owner.onPlace({ ...step.ref, positionMs: 0 });
    this.owner.onFinished();
  }

  private hear(sounding: boolean): void {
    const { step } = this.playhead;
    if (sounding) {
      this.recovery.heardSound(this.lastHeard !== null && step !== this.lastHeard);
      this.lastHeard = step;
      return this.enter({ is: 'sounding' });
    }
    this.enter(this.phase.is === 'sounding' ? LOADING : this.phase);
  }

  /** Pauses and lets go of the queue. Play then starts afresh from the same place. */
  private halt(phase: Phase): void {
    this.endRun();
    this.silence(phase);
  }

  private silence(phase: Phase): void {
    this.playhead.hold();
    if (wantsSound(this.phase)) this.command(() => this.deck.setPlaying(false));
    this.enter(phase);
  }

  private endRun(): void {
    this.current?.cancel.abort();
    this.current = null;
  }

  /** The only place where the phase changes. */
  private enter(phase: Phase): void {
    this.phase = phase;
    const silent = phase.is === 'loading' || phase.is === 'reconnecting';
    if (!silent || this.run) this.patience.ringIfLasting(silent, PATIENCE_MS);
    this.hiccup.ringIfLasting(phase.is === 'loading' && this.recovery.midPlay, HICCUP_MS);

    const { step, word } = this.playhead;
    const key = JSON.stringify([phase, step, word]);
    if (key === this.published) return;
    this.published = key;
    if (step) this.caption(step);
    this.owner.onState({ phase, step, word });
  }

  private caption(step: Step): void {
    const key = JSON.stringify([this.phase, step]);
    if (key === this.captioned) return;
    this.captioned = key;
    const caption = this.owner.captionOf(step, this.phase);
    this.deck
      .use((player) => player.setCaption(caption))
      .catch(() => {
        // A lock screen that lags is no reason to stop the recitation.
      });
  }
}
