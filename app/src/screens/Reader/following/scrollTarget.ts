// Where the list should stand to keep the recitation in view. Distances are down the list.
import { wordSpans } from '@core/words';
import type { Extent, Focus } from './Viewport';

/** Room below the playing row, so that the next is seen coming. */
const PEEK = 70;
/** Layout rounds to whole pixels. */
const SLACK = 2;
/** In tall text the voice is kept between these shares of the view, and put back at `rest`. */
const BAND = { top: 0.1, rest: 0.3, bottom: 0.6 };

const bottomOf = ({ top, height }: Extent) => top + height;
const voiceAt = ({ text, spoken }: Focus) => text.top + text.height * spoken;

/** Whether the text runs off the view when its row is at the top. */
export const isTall = ({ row, text }: Focus, view: Extent) =>
  bottomOf(text) - row.top > view.height;

/** Whether the voice can be seen, with the rest of its text, or with its next line in a tall one. */
export function isInView(focus: Focus, view: Extent): boolean {
  const voice = voiceAt(focus);
  const lowest = isTall(focus, view) ? voice + PEEK : bottomOf(focus.text);
  return voice >= view.top - SLACK && lowest <= bottomOf(view) + SLACK;
}

/** Null when the list may stay where it is. */
export function scrollTarget(focus: Focus, view: Extent): number | null {
  const { row, text } = focus;
  let target = row.top;
  if (isTall(focus, view)) {
    const voice = voiceAt(focus);
    const share = (voice - view.top) / view.height;
    if (view.top >= row.top - 1 && share >= BAND.top && share <= BAND.bottom) return null;
    const furthest = bottomOf(text) + PEEK - view.height;
    target = Math.max(row.top, Math.min(furthest, voice - BAND.rest * view.height));
  } else if (row.top >= view.top && bottomOf(row) + PEEK <= bottomOf(view)) {
    return null;
  }
  return Math.abs(target - view.top) < SLACK ? null : target;
}

const MARKS = /[\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** How far into the ayah the word lies. Vowel marks take no width, so they do not count. */
export function shareBefore(text: string, word: number): number {
  const width = (part: string) => part.replace(MARKS, '').length;
  return width(text.slice(0, wordSpans(text)[word - 1]?.end ?? 0)) / width(text);
}
