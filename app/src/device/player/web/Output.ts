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
