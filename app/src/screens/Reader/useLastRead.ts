// Remembers the ayah at the top of the Reader, for Continue when nothing has been heard yet.
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect } from 'react';
import type { AyahRef } from '@core/reference';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { placeRead } from '@/store/place';
import type { Row } from './AyahList';

const viewabilityConfig = { minimumViewTime: 500, viewAreaCoveragePercentThreshold: 10 };

export function useLastRead({ surah, ayah }: AyahRef) {
  const dispatch = useAppDispatch();
  const needed = useAppSelector(({ place }) => place.heard === null);
  useEffect(() => void dispatch(placeRead({ surah, ayah })), [dispatch, surah, ayah]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<Row>[] }) => {
      if (!needed || !first?.item) return;
      dispatch(placeRead({ surah, ayah: first.item === 'basmala' ? 1 : first.item.ayah }));
    },
    [dispatch, needed, surah],
  );
  return { viewabilityConfig, onViewableItemsChanged };
}
