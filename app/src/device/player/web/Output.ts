import type { Player } from '../Player';

/** The part of the web's player that makes the sound. */
export type Output = Omit<Player, 'prepare' | 'setCaption' | 'onEvent'>;

/** The events after which an element's status may differ. */
export const ELEMENT_CHANGES = ['playing', 'waiting', 'pause', 'timeupdate', 'seeked', 'error'];

export const isFlowing = (element: HTMLMediaElement) =>
  element.readyState >= element.HAVE_FUTURE_DATA && !element.seeking;

/** Loading a file resets the rate to the default rate. */
export function setRate(element: HTMLMediaElement, speed: number): void {
  element.defaultPlaybackRate = element.playbackRate = speed;
}

/**
 * How far the sound is ahead of the element's clock, in the recording's time. To keep the pitch,
 * Chromium picks each piece from round about the clock. Fitted to recordings of its output.
 */
export function stretchLeadMs({
  playbackRate: rate,
  paused,
  currentTime,
}: HTMLMediaElement): number {
  if (rate === 1 || paused || currentTime === 0 || !('chrome' in window)) return 0;
  return 10 + 8 * Math.sign(1 - rate) + 22 * (1 - rate);
}
