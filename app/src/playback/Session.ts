// The one playback session: where the listener is, whether sound is wanted, and what each command
// means. It needs no screen.
import { inRange, type AyahRef } from '@core/reference';
import type { Network } from '@/device/network/Network';
import type { Player, PlayerEvent } from '@/device/player/Player';
import { Alarm } from './Alarm';
import { captionOf, samePlan, type PlaybackConfig } from './config';
import { Cursor } from './Cursor';
import { Deck } from './Deck';
import type { Place } from './options';
import {
  afterAyah,
  beforeAyah,
  belongsInMode,
  enterAyah,
  nextStep,
  restartAyah,
  type Step,
} from './plan';
import { kindOf, Problem, problemMessage, type ProblemKind } from './problem';
import { RETRY_MS, Run, type Reading, type RunHost } from './Run';
import type { Sources } from './Sources';

export interface SessionState {
  step: Step | null;
  /** The first and last of the words being recited, from 1. */
  word: [number, number] | null;
  /** Sound is wanted, whether or not it has come yet. */
  playing: boolean;
  loading: boolean;
  problem: ProblemKind | null;
}

export interface SessionOwner {
  /** Resolves to whether the server answered. A new catalogue arrives through `configure`. */
  refreshCatalog(): Promise<boolean>;
  /** Called only when the state differs. */
  onState(state: SessionState): void;
  onPlace(place: Place): void;
  onTranslationPassed(): void;
  onSleep(): void;
  onFinished(): void;
}

interface Start {
  mayStream?: boolean;
  afterStall?: boolean;
}

/** How long sound may be wanted and not come. */
const PATIENCE_MS = 30_000;
const RESTART_AFTER_MS = 1500;

export class Session {
  private readonly deck: Deck;
  private readonly cursor: Cursor;
  private readonly runHost: RunHost;
  private readonly sleep = new Alarm(() => this.fallAsleep());
  private readonly patience = new Alarm(() => this.halt('offline'));
  private run: Run | null = null;
  private playing = false;
  private problem: ProblemKind | null = null;
  /** Sound has come since the last command, so a lost network is waited out rather than reported. */
  private midPlay = false;
  private published = '';
  private captioned = '';

  constructor(
    player: Player,
    private readonly sources: Sources,
    private readonly network: Network,
    private readonly owner: SessionOwner,
    private config: PlaybackConfig,
  ) {
    this.deck = new Deck(player);
    this.cursor = new Cursor(owner.onPlace);
    this.runHost = {
      deck: this.deck,
      sources,
      config: () => this.config,
      wantsSound: () => this.playing,
      isOnline: () => network.current().online,
      onReading: (reading) => this.hear(reading),
      onTranslationPassed: owner.onTranslationPassed,
      onRanOut: (step) => this.goOn(nextStep(this.config, step)),
      onStreamBroke: () => this.launch({ mayStream: false }),
      onStreamStalled: () => this.launch({ afterStall: true }),
      onProblem: (kind) => this.halt(kind),
      onPausedItself: () => this.halt(null),
    };
    this.sleep.setFor(config.sleepAt);
    player.onEvent((event) => this.handle(event));
  }

  configure(config: PlaybackConfig): void {
    const before = this.config;
    this.config = config;
    this.sleep.setFor(config.sleepAt);
    const { step } = this.cursor;
    if (!step) return;

    if (config.speed !== before.speed) this.command((player) => player.setSpeed(config.speed));
    if (config.range && !inRange(step.ref, config.range)) {
      this.jump(enterAyah(config, config.range.from));
    } else if (before.reciter && before.reciter.id !== config.reciter?.id) {
      const recited = step.kind === 'recitation' || step.kind === 'basmala';
      this.jump(recited ? step : restartAyah(config, step.ref));
    } else if (!this.playing && !belongsInMode(config, step)) {
      this.jump(enterAyah(config, step.ref));
    } else if (!samePlan(before, config)) {
      this.run?.replan();
    }
  }

  /** Goes to a place, paused, without loading it. */
  restore(place: Place | null): void {
    this.pause();
    const { config } = this;
    const resumes = place && place.positionMs > 0 && config.mode !== 'translation';
    this.jump(
      place && (resumes ? restartAyah : enterAyah)(config, place),
      resumes ? place.positionMs : 0,
    );
  }

  /** Goes to an ayah, playing or paused as before. */
  moveTo(ref: AyahRef): void {
    this.jump(enterAyah(this.config, ref));
  }

  play(): void {
    this.sleep.check();
    if (this.playing || !this.cursor.step) return;
    this.playing = true;
    this.problem = null;
    this.midPlay = false;
    if (this.run) this.command(() => this.deck.setPlaying(true));
    else this.launch();
    this.publish();
  }

  pause(): void {
    if (!this.playing) return;
    this.playing = false;
    if (!this.run?.loaded) this.endRun();
    this.cursor.hold();
    this.command(() => this.deck.setPlaying(false));
    this.publish();
  }

  next(): void {
    const { step } = this.cursor;
    const following = step && afterAyah(this.config, step.ref);
    if (following) this.jump(following);
  }

  previous(): void {
    const { step } = this.cursor;
    if (!step) return;
    const opensAyah = step.kind === restartAyah(this.config, step.ref).kind;
    const restarts = opensAyah ? this.cursor.spokenMs > RESTART_AFTER_MS : step.kind !== 'basmala';
    this.jump((restarts ? restartAyah : beforeAyah)(this.config, step.ref));
  }

  savePlace(): void {
    this.cursor.save();
  }

  /** How much of the present step has been spoken, from 0 to 1. */
  get progress(): number {
    return this.cursor.progress;
  }

  private handle(event: PlayerEvent): void {
    if (event === 'changed') {
      // Timers can be late in the background; the player's events are not.
      this.sleep.check();
      this.run?.read();
    } else if (event === 'interrupted') {
      // Android asks for the audio focus again only on a fresh load, so the run ends too.
      this.halt(this.problem);
    } else {
      this[event]();
    }
  }

  private command(task: (player: Player) => Promise<void>): void {
    this.deck.use(task).then(
      () => this.run?.read(),
      () => this.playing && this.halt('player'),
    );
  }

  private jump(step: Step | null, offsetMs = 0): void {
    if (this.playing) this.command(() => this.deck.setPlaying(false));
    this.problem = null;
    this.midPlay = false;
    this.patience.setFor(null);
    this.cursor.moveTo(step, offsetMs);
    this.launch();
  }

  private goOn(step: Step | null): void {
    if (step) {
      this.cursor.moveTo(step, 0);
      return this.launch();
    }
    this.halt(null);
    this.jump(restartAyah(this.config, this.cursor.step!.ref));
    this.owner.onPlace({ ...this.cursor.step!.ref, positionMs: 0 });
    this.owner.onFinished();
  }

  /** Starts a run at the cursor, if sound is wanted. */
  private launch(start: Start = {}): void {
    this.endRun();
    this.cursor.hold();
    if (this.playing) void this.feed((this.run = new Run(this.runHost)), start);
    this.publish();
  }

  private async feed(run: Run, { mayStream = true, afterStall = false }: Start): Promise<void> {
    try {
      if (!this.config.hasRecordings && !(await this.owner.refreshCatalog()))
        throw new Problem('offline');
      // Offline, a fetch fails at once where a stream would keep trying.
      const need = { now: true, mayStream: mayStream && this.network.current().online };
      const { step, offsetMs } = this.cursor;
      const clip = await this.sources.prepare(this.config, step, need);
      if (clip) run.begin(clip, clip.segments[0]!.step === step ? offsetMs : 0, afterStall);
      else if (run === this.run) this.goOn(null);
    } catch (error) {
      if (run !== this.run) return;
      // Steps with no audio may have been passed over on the way to it.
      const step = error instanceof Problem && error.step;
      if (step && step !== this.cursor.step) this.cursor.moveTo(step, 0);
      if (kindOf(error) !== 'offline' || !this.midPlay) return this.halt(kindOf(error));
      setTimeout(() => run === this.run && void this.feed(run, { mayStream: false }), RETRY_MS);
    }
  }

  private hear(reading: Reading): void {
    const sounding = reading.sounding && this.playing;
    this.midPlay ||= sounding;
    this.cursor.follow(reading, sounding ? this.config.speed : 0);
    this.publish();
  }

  /** Pauses and lets go of the queue. Play then starts afresh from the same place. */
  private halt(problem: ProblemKind | null): void {
    this.endRun();
    this.problem = problem;
    this.pause();
    this.publish();
  }

  private endRun(): void {
    this.run?.stop();
    this.run = null;
  }

  private fallAsleep(): void {
    this.pause();
    this.owner.onSleep();
  }

  private publish(): void {
    const { playing, problem } = this;
    const { step, word, moving } = this.cursor;
    const loading = playing && !moving;
    this.patience.ringIfLasting(loading, PATIENCE_MS);

    if (step) this.caption(step);
    const state = { step, word, playing, loading, problem };
    const key = JSON.stringify(state);
    if (key === this.published) return;
    this.published = key;
    this.owner.onState(state);
  }

  private caption(step: Step): void {
    const caption = captionOf(this.config, step);
    if (this.problem) caption.artist = problemMessage(this.problem, step.ref);
    const key = JSON.stringify([caption, step, this.run?.loaded]);
    if (key === this.captioned) return;
    this.captioned = key;
    this.deck.use((player) => player.setCaption(caption)).catch(() => {});
  }
}
