// The list of cards, as the Follower sees it.
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Text } from 'react-native';
import type { Step } from '@/playback/plan';
import type { Ayah } from '@/quran/surahText';
import { shareBefore } from './following/scrollTarget';
import type { Viewport } from './following/Viewport';

export type Row = Ayah | 'basmala';

export function cardsViewport(
  list: FlashListRef<Row>,
  rows: Row[],
  surah: number,
  /** The playing row's Arabic, while that row is mounted. */
  arabic: RefObject<Text | null>,
): Viewport {
  const firstAyahIndex = rows[0] === 'basmala' ? 1 : 0;
  const indexOf = ({ kind, ref }: Step) => (kind === 'basmala' ? 0 : ref.ayah - 1 + firstAyahIndex);
  return {
    surah,
    visible: () => ({
      top: list.getAbsoluteLastScrollOffset(),
      height: list.getWindowSize().height,
    }),
    topAyah: () => Math.max(1, list.getFirstVisibleIndex() + 1 - firstAyahIndex),
    scrollTo: (offset, animated) => list.scrollToOffset({ offset, animated }),
    jumpTo: (step) => list.scrollToIndex({ index: indexOf(step), animated: false }),
    focusOf({ step, word, progress }) {
      const layout = list.getLayout(indexOf(step));
      const item = rows[indexOf(step)];
      if (!layout || !item) return null;
      const row = { top: layout.y, height: layout.height };
      if (item === 'basmala') return { row, text: row, spoken: 0 };
      const arabicHeight = arabic.current?.getBoundingClientRect().height ?? row.height;
      const text =
        step.kind === 'translation'
          ? { top: row.top + arabicHeight, height: row.height - arabicHeight }
          : { top: row.top, height: arabicHeight };
      return { row, text, spoken: word ? shareBefore(item.textArabic, word[0]) : progress };
    },
  };
}
