import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, type RefObject } from 'react';

/** A row with no more than this showing is not the one being read. */
const SLIVER = 4;

function topRow<Row>(list: FlashListRef<Row>): number {
  const index = list.getFirstVisibleIndex();
  const next = list.getLayout(index + 1);
  return next && next.y - list.getAbsoluteLastScrollOffset() <= SLIVER ? index + 1 : index;
}

/** Keeps the top row at the top when new translations change the height of every row. */
export function useKeptPlace<Row>(list: RefObject<FlashListRef<Row> | null>, translations: object) {
  // Read while rendering, since afterwards the old heights are gone.
  const place = useMemo(
    () => list.current && { translations, index: topRow(list.current) },
    [list, translations],
  );
  useEffect(() => {
    if (place) void list.current?.scrollToIndex({ index: place.index, animated: false });
  }, [list, place]);
}
