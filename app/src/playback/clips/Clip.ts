import type { AyahRef } from '@core/reference';
import type { Files, OpenFile } from '@/device/files/Files';
import type { TrackAudio } from '@/device/player/Player';
import type { Speech } from '@/device/speech/Speech';
import type { MediaRequest } from '@/library/fetchMedia';
import type { Segment } from '../timeline';

export interface Audio extends OpenFile, TrackAudio {
  /** The player reads it from the network, unchecked. */
  streamed?: boolean;
  /** Stops using our copy, when the player cannot play it. */
  discard?(): void;
}

/** A whole file for the player, with its timeline. */
export interface Clip extends Audio {
  /** One, or in a whole surah's file each that follows in it. */
  segments: Segment[];
  /** A translation with no audio was passed over on the way to this clip. */
  passedTranslation?: boolean;
}

export interface Need {
  /** It plays at once and can be sought in; a queued clip always starts at its beginning. */
  now: boolean;
  mayStream: boolean;
  /** Nothing is streamed before a request of our own has been answered, which names any fault. */
  checkFirst?: boolean;
  /** 0 takes only what is on the device. */
  answerWithinMs?: number;
  signal: AbortSignal;
}

/** Where recordings come from. */
export interface ClipDevices {
  downloads: Files;
  cache: Files;
  isOnline(): boolean;
  /** Makes an address that is relative to the server absolute. */
  resolveUrl(url: string): string;
  fetchMedia(url: string, request: MediaRequest): Promise<Uint8Array>;
  md5Of(bytes: Uint8Array): Promise<string>;
  speech: Speech;
  /** Empty when the edition is not on the device, or leaves the ayah untranslated. */
  translationOf(editionId: string, ref: AyahRef): Promise<string>;
  /** Rejects with the cause when the catalogue cannot be had. A new one arrives as a new config. */
  refreshCatalog(): Promise<void>;
}
