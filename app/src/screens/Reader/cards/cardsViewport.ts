// Where the Follower finds an ayah among the cards.
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Text } from 'react-native';
import type { Step } from '@/playback/plan';
import type { Ayah } from '@/quran/surahText';
import { shareBefore } from '../following/scrollTarget';
import type { RowFinder } from '../ReaderList';

export type Card = Ayah | 'basmala';

/** A card with only its bar showing is not the one being read. */
const BAR = 70;

export function cardsViewport(
  list: FlashListRef<Card>,
  cards: Card[],
  /** The playing card's Arabic, while that card is mounted. */
  arabic: RefObject<Text | null>,
): RowFinder {
  const firstAyahIndex = cards[0] === 'basmala' ? 1 : 0;
  const indexOf = ({ kind, ref }: Step) => (kind === 'basmala' ? 0 : ref.ayah - 1 + firstAyahIndex);
  return {
    topAyah() {
      const index = Math.max(0, list.getFirstVisibleIndex());
      const next = list.getLayout(index + 1);
      const passed = next && next.y - list.getAbsoluteLastScrollOffset() <= BAR ? 1 : 0;
      return Math.max(1, index + passed + 1 - firstAyahIndex);
    },
    jumpTo: (step) => list.scrollToIndex({ index: indexOf(step), animated: false }),
    focusOf({ step, word, progress }) {
      const layout = list.getLayout(indexOf(step));
      const card = cards[indexOf(step)];
      if (!layout || !card) return null;
      const row = { top: layout.y, height: layout.height };
      if (card === 'basmala') return { row, text: row, spoken: 0 };
      const arabicHeight = arabic.current?.getBoundingClientRect().height ?? row.height;
      const text =
        step.kind === 'translation'
          ? { top: row.top + arabicHeight, height: row.height - arabicHeight }
          : { top: row.top, height: arabicHeight };
      return { row, text, spoken: word ? shareBefore(card.textArabic, word[0]) : progress };
    },
  };
}
