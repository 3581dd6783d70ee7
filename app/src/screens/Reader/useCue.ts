import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { formatRef, sameRef, type AyahRef } from '@core/reference';
import type { RootState } from '@/store';
import { useAppSelector, useServices } from '@/store/hooks';

/**
 * Where Play would start: the ayah that the Reader was opened at. Null while playback is under way,
 * and while it is paused in this surah after being opened at, heard or commanded here.
 */
export function useCue(opened: AyahRef): { cue: AyahRef | null; takeUp(): void } {
  const { playback } = useServices();
  const { surah, ayah } = opened;
  const store = useStore<RootState>();
  useEffect(() => {
    const { step } = store.getState().nowPlaying;
    // A problem belongs to the ayah that met it.
    if (step && !sameRef(step.ref, { surah, ayah })) playback.dismissProblem();
  }, [playback, store, surah, ayah]);

  const paused = useAppSelector(({ nowPlaying }) => nowPlaying.phase.is === 'paused');
  const inSurah = useAppSelector(({ nowPlaying }) => nowPlaying.step?.ref.surah === surah);
  const meets = useAppSelector(
    ({ nowPlaying: { phase, step } }) =>
      inSurah && (phase.is === 'sounding' || step?.ref.ayah === ayah),
  );
  // When a passage ends playback goes back to another place, and the meeting is over.
  const inPassage = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const visit = `${formatRef(opened)} ${inPassage}`;
  const [met, setMet] = useState({ visit, yet: false });
  const yet = meets || (met.visit === visit && met.yet);
  if (met.visit !== visit || met.yet !== yet) setMet({ visit, yet });
  return {
    cue: paused && !(yet && inSurah) ? opened : null,
    takeUp: () => void (yet || setMet({ visit, yet: true })),
  };
}
