import { useState } from 'react';
import { formatRef, sameRef, type AyahRef } from '@core/reference';
import { useAppSelector } from '@/store/hooks';

/**
 * Where Play would start: the ayah that the Reader was opened at. Null once the Reader has met the
 * session, by opening on its place, hearing it play or commanding it.
 */
export function useCue(opened: AyahRef): { cue: AyahRef | null; takeUp(): void } {
  const meets = useAppSelector(
    ({ nowPlaying: { playing, step } }) => playing || (step !== null && sameRef(step.ref, opened)),
  );
  // When a passage ends the session goes back to another place, and the meeting is over.
  const inPassage = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const visit = `${formatRef(opened)} ${inPassage}`;
  const [met, setMet] = useState({ visit, yet: false });
  const yet = meets || (met.visit === visit && met.yet);
  if (met.visit !== visit || met.yet !== yet) setMet({ visit, yet });
  return { cue: yet ? null : opened, takeUp: () => void (yet || setMet({ visit, yet: true })) };
}
