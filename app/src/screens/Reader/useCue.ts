import { useEffect, useMemo, useState } from 'react';
import { sameRef, type AyahRef } from '@core/reference';
import { useAppSelector, useAppStore, useServices } from '@/store/hooks';

/**
 * Where Play would start: the ayah that the Reader was opened at. Null while playback is under way,
 * and while it is paused in this surah after being opened at, heard or moved here.
 */
export function useCue(opened: AyahRef): AyahRef | null {
  const { playback } = useServices();
  const { surah, ayah } = opened;
  const store = useAppStore();
  useEffect(() => {
    const { step } = store.getState().nowPlaying;
    // A problem belongs to the ayah that met it.
    if (step && !sameRef(step.ref, { surah, ayah })) playback.dismissProblem();
  }, [playback, store, surah, ayah]);

  const paused = useAppSelector(({ nowPlaying }) => nowPlaying.phase.is === 'paused');
  const inSurah = useAppSelector(({ nowPlaying }) => nowPlaying.step?.ref.surah === surah);
  // When a passage ends playback goes back to another place, and the meeting is over.
  const inPassage = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const visit = useMemo(
    () => ({ surah, ayah, inPassage, found: store.getState().nowPlaying.step }),
    [store, surah, ayah, inPassage],
  );
  const meets = useAppSelector(
    ({ nowPlaying: { phase, step } }) =>
      inSurah && (phase.is === 'sounding' || step?.ref.ayah === ayah || step !== visit.found),
  );
  const [met, setMet] = useState<typeof visit | null>(null);
  if (meets && met !== visit) setMet(visit);
  return paused && !(inSurah && (meets || met === visit)) ? opened : null;
}
