// The audio player: a queue of whole MP3 files that plays through by itself.
//
// Native events arrive late and out of order, so an event says only that something changed, and
// `status()` says what is true. Callers await each command before giving the next.

import type { Voice } from '../speech/Speech';

/** What the lock screen shows. */
export interface Caption {
  title: string;
  artist: string;
}

export interface Script {
  parts: string[];
  voice: Voice;
}

export interface TrackAudio {
  url: string;
  /** The size that a streamed file should have. */
  bytes?: number;
  /** A frame at or before where play starts, for a player that reads the file itself. */
  entry?: { byte: number; ms: number };
  /** Its place in a longer file. Such a player can then join neighbours as the file had them. */
  cutFrom?: { file: string; startByte: number; endByte: number };
  /** Read aloud over the file, which is silent, by a player that can speak. */
  script?: Script;
}

export interface Track extends TrackAudio, Caption {
  id: string;
}

export interface PlayerStatus {
  trackId: string | null;
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  /** Turns false by itself when the system pauses, as on unplugging headphones. */
  playWhenReady: boolean;
  /** Can lag behind a seek, or `load`'s start, while that settles. */
  positionMs: number;
  /** 0 until known. */
  durationMs: number;
}

/** `interrupted` is a call, or another app or tab taking the audio. The rest are lock-screen buttons. */
export type PlayerEvent = 'changed' | 'interrupted' | 'play' | 'pause' | 'next' | 'previous';

export interface Player {
  /** The next track is heard the moment that one ends. */
  readonly seamless: boolean;
  /** Readies the player without taking the audio from other apps. It may wait for the foreground. */
  prepare(): Promise<void>;
  /** Replaces the whole queue with one track, paused at `startMs`. */
  load(track: Track, startMs: number): Promise<void>;
  append(track: Track): Promise<void>;
  clearUpcoming(): Promise<void>;
  /** Ends the present track early, for good. Nothing may be upcoming. Phones cannot do this. */
  endTrackAt?(endMs: number): Promise<void>;
  /** Within the present track. */
  seek(positionMs: number): Promise<void>;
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
