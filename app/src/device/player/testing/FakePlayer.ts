import { NOTHING_LOADED, type Caption, type Player, type PlayerEvent, type Track } from '../Player';
import { Engine, type Sound } from './Engine';

export class FakePlayer<S extends Sound = Sound> implements Player {
  readonly engine: Engine<Track, S>;
  seamless = true;
  caption: Caption | null = null;
  /** Events overtake one another when this varies. */
  eventDelayMs = () => 0;
  commandDelayMs = () => 0;
  /** A browser reports a file as playing this long before its clock moves. */
  startUpMs = 0;
  /** Commands that began before the one before had finished. */
  overlaps = 0;
  private busy = false;
  private listener: (event: PlayerEvent) => void = () => {};

  constructor(open: (url: string) => Promise<S>) {
    this.engine = new Engine(open, () =>
      this.after(this.eventDelayMs()).then(() => this.listener('changed')),
    );
  }

  /** A lock-screen button or an interruption. */
  send(event: PlayerEvent) {
    this.listener(event);
  }

  load(track: Track, startMs: number) {
    return this.command((engine) => {
      engine.setPlayWhenReady(false);
      engine.tracks = [track];
      engine.goTo(0);
      if (startMs > 0) engine.seek(startMs);
    });
  }

  append(track: Track) {
    return this.command((engine) => {
      engine.tracks = [...engine.tracks.slice(engine.index), track];
      engine.index = 0;
    });
  }

  prepare = async () => {};
  seek = (positionMs: number) => this.command((engine) => engine.seek(positionMs));
  clearUpcoming = () => this.command((engine) => engine.tracks.splice(engine.index + 1));
  skip = () =>
    this.command((engine) => engine.tracks[engine.index + 1] && engine.goTo(engine.index + 1));
  play = () => this.command((engine) => engine.setPlayWhenReady(true));
  pause = () => this.command((engine) => engine.setPlayWhenReady(false));
  setSpeed = (speed: number) =>
    this.command((engine) => engine.change(() => (engine.speed = speed)));
  setCaption = async (caption: Caption) => void (this.caption = caption);
  onEvent = (listener: (event: PlayerEvent) => void) => void (this.listener = listener);

  async status() {
    const { track, phase, playWhenReady, positionMs, sound } = this.engine;
    if (!track) return NOTHING_LOADED;
    const active = phase === 'ready' ? 'playing' : 'loading';
    const state =
      phase === 'ended' || phase === 'failed' ? phase : playWhenReady ? active : 'paused';
    return {
      trackId: track.id,
      state,
      playWhenReady,
      positionMs: Math.max(0, positionMs - this.startUpMs),
      durationMs: sound?.durationMs ?? 0,
    } as const;
  }

  private after(delayMs: number) {
    return delayMs ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve();
  }

  private async command(act: (engine: Engine<Track, S>) => unknown) {
    if (this.busy) this.overlaps++;
    this.busy = true;
    await this.after(this.commandDelayMs());
    act(this.engine);
    this.busy = false;
  }
}
