// Where the Follower finds an ayah in flowing text.
import type { FlashListRef } from '@shopify/flash-list';
import { shareBefore } from '../following/scrollTarget';
import type { Extent } from '../following/Viewport';
import type { RowFinder } from '../ReaderList';
import type { Placed } from './Paragraph/ParagraphProps';
import { indexOfAyah, type Passage } from './passages';

/** An ayah that starts this near the top is the one being read, not the one that ends beside it. */
const NEAR_TOP = 40;

export function flowingViewport(
  list: FlashListRef<Passage>,
  passages: Passage[],
  /** Of the passages that have been laid out. */
  places: Map<Passage, Placed>,
): RowFinder {
  /** Until its passage has been laid out, each ayah is given an equal share of it. */
  function linesOf(index: number): Extent[] {
    const passage = passages[index]!;
    const { y, height } = list.getLayout(index) ?? { y: 0, height: 0 };
    const placed = places.get(passage);
    const share = height / passage.ayahs.length;
    if (!placed) return passage.ayahs.map((_, at) => ({ top: y + at * share, height: share }));
    // The paragraph ends its row.
    const paragraphTop = y + height - placed.height;
    return placed.runs.map((run) => ({ top: paragraphTop + run.top, height: run.height }));
  }

  return {
    topAyah() {
      const top = list.getAbsoluteLastScrollOffset();
      const index = Math.max(0, list.getFirstVisibleIndex());
      const runs = linesOf(index);
      const starting = runs.findIndex((run) => Math.abs(run.top - top) <= NEAR_TOP);
      const at =
        starting >= 0 ? starting : runs.findIndex((run) => run.top + run.height > top + NEAR_TOP);
      const { ayahs } = passages[index]!;
      return (ayahs[at] ?? passages[index + 1]?.ayahs[0] ?? ayahs.at(-1)!).ayah;
    },
    jumpTo: ({ ref }) =>
      list.scrollToIndex({ index: indexOfAyah(passages, ref.ayah), animated: false }),
    focusOf({ step, word, progress }) {
      const index = indexOfAyah(passages, step.ref.ayah);
      const layout = list.getLayout(index);
      if (!layout) return null;
      const { ayahs } = passages[index]!;
      const at = step.ref.ayah - ayahs[0].ayah;
      const text = linesOf(index)[at]!;
      // The rule and the basmala come into view with the ayah under them.
      const above = { top: layout.y, height: text.top - layout.y };
      if (step.kind === 'basmala') return { row: above, text: above, spoken: 0 };
      const row = at > 0 ? text : { top: layout.y, height: above.height + text.height };
      return { row, text, spoken: word ? shareBefore(ayahs[at]!.textArabic, word[0]) : progress };
    },
  };
}
