// The audio player: a queue of whole files that plays through by itself.
//
// Native events arrive late and out of order, so an event says only that something changed, and
// `status()` says what is true. Callers await each command before giving the next.

/** What the lock screen shows. */
export interface Caption {
  title: string;
  artist: string;
}

export interface Track extends Caption {
  id: string;
  url: string;
}

export interface PlayerStatus {
  trackId: string | null;
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  /** Turns false by itself when the system pauses, as on unplugging headphones. */
  playWhenReady: boolean;
  /** Can lag behind `load`'s start while the seek settles. */
  positionMs: number;
  /** 0 until known. */
  durationMs: number;
}

/** `interrupted` is a call or another app taking the audio. The rest are lock-screen buttons. */
export type PlayerEvent = 'changed' | 'interrupted' | 'play' | 'pause' | 'next' | 'previous';

export interface Player {
  /** Replaces the whole queue with one track, paused at `startMs`. */
  load(track: Track, startMs: number): Promise<void>;
  append(track: Track): Promise<void>;
  clearUpcoming(): Promise<void>;
  /** Leaves the present track for the next one. */
  skip(): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  /** Keeps the pitch, and holds for later tracks. */
  setSpeed(speed: number): Promise<void>;
  setCaption(caption: Caption): Promise<void>;
  status(): Promise<PlayerStatus>;
  onEvent(listener: (event: PlayerEvent) => void): void;
}

export const NOTHING_LOADED: PlayerStatus = {
  trackId: null,
  state: 'paused',
  playWhenReady: false,
  positionMs: 0,
  durationMs: 0,
};
