// A clock-driven model of a native queue player, under the fake player and the fake native module.
// Like the real ones it plays whole files only, and never skips a track that fails.

export interface Sound {
  durationMs: number;
}

/** An unbroken stretch of one loading of one file. */
export interface Heard<S> {
  sound: S;
  loading: number;
  fromMs: number;
  toMs: number;
  wallMs: number;
}

export type EngineEvent = 'track' | 'state' | 'progress' | 'playWhenReady';

const PROGRESS_MS = 250;

export class Engine<T extends { url: string }, S extends Sound = Sound> {
  tracks: T[] = [];
  index = -1;
  phase: 'idle' | 'loading' | 'ready' | 'ended' | 'failed' = 'idle';
  playWhenReady = false;
  speed = 1;
  sound: S | null = null;
  seeks: number[] = [];
  onHeard: (heard: Heard<S>) => void = () => {};
  private restMs = 0;
  private runningSince: number | null = null;
  loadings = 0;
  private endTimer;
  private progressTimer;

  constructor(
    private open: (url: string) => Promise<S>,
    private emit: (event: EngineEvent) => void,
  ) {}

  get track(): T | undefined {
    return this.tracks[this.index];
  }

  get running(): boolean {
    return this.runningSince !== null;
  }

  get positionMs(): number {
    const ranMs = this.runningSince === null ? 0 : (Date.now() - this.runningSince) * this.speed;
    return Math.min(this.restMs + ranMs, this.sound?.durationMs ?? Infinity);
  }

  /** Makes a change with the clock stopped, then lets it run again if it should. */
  change(apply: () => void = () => {}): void {
    if (this.runningSince !== null) {
      const [fromMs, toMs, wallMs] = [this.restMs, this.positionMs, Date.now() - this.runningSince];
      this.onHeard({ sound: this.sound!, loading: this.loadings, fromMs, toMs, wallMs });
      this.restMs = toMs;
      this.runningSince = null;
    }
    clearTimeout(this.endTimer);
    clearInterval(this.progressTimer);
    apply();
    if (this.phase === 'ready' && this.playWhenReady) {
      this.runningSince = Date.now();
      const leftMs = Math.ceil((this.sound!.durationMs - this.restMs) / this.speed);
      this.endTimer = setTimeout(() => this.finishTrack(), leftMs);
      this.progressTimer = setInterval(() => this.emit('progress'), PROGRESS_MS);
    }
    this.emit('state');
  }

  goTo(index: number): void {
    this.change(() => {
      this.index = index;
      this.phase = 'loading';
      this.restMs = 0;
      this.sound = null;
      this.loadings++;
    });
    const loading = this.loadings;
    const settle = (apply) => loading === this.loadings && this.change(apply);
    this.open(this.track!.url).then(
      (sound) => settle(() => ((this.sound = sound), (this.phase = 'ready'))),
      () => settle(() => (this.phase = 'failed')),
    );
    this.emit('track');
  }

  seek(positionMs: number): void {
    this.seeks.push(positionMs);
    this.change(() => (this.restMs = positionMs));
  }

  setPlayWhenReady(playWhenReady: boolean): void {
    this.change(() => (this.playWhenReady = playWhenReady));
    this.emit('playWhenReady');
  }

  fail(): void {
    this.change(() => (this.phase = 'failed'));
  }

  private finishTrack(): void {
    if (this.index < this.tracks.length - 1) this.goTo(this.index + 1);
    else this.change(() => (this.phase = 'ended'));
  }
}
