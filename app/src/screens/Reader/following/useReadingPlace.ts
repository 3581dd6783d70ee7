// Continue follows reading, which is moving on through the ayahs. Looking one up is not.
import { useEffect } from 'react';
import type { AyahRef } from '@core/reference';
import { useAppDispatch } from '@/store/hooks';
import { placeOpened, placeRead } from '@/store/place';
import type { Follower } from './Follower';

/** A glance at what follows an ayah is still looking it up. */
const LEAST_AYAHS_ON = 2;
/** The list must stand still for this long, so that ayahs flung past do not count. */
const SETTLED_MS = 500;

export function useReadingPlace(follower: Follower, { surah, ayah }: AyahRef): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(placeOpened({ surah, ayah }));
    let reading = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function note() {
      const top = follower.topAyah();
      if (top?.surah !== surah) return;
      reading ||= top.ayah >= ayah + LEAST_AYAHS_ON;
      if (reading) dispatch(placeRead(top));
    }
    const stopListening = follower.on('scrolled', () => {
      clearTimeout(timer);
      timer = setTimeout(note, SETTLED_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [dispatch, follower, surah, ayah]);
}
