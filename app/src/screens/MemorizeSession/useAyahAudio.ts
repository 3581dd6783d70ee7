import { useCallback, useEffect } from 'react';
import type { AyahRef } from '@core/reference';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectPlaying } from '@/store/playback/selectors';

/** Plays one ayah through the playback session, and gives the listener's place back afterwards. */
export function useAyahAudio({ surah, ayah }: AyahRef, repeatCount: number) {
  const { playback } = useServices();
  const engaged = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const playing = useAppSelector(selectPlaying) && engaged;
  const play = useCallback(() => {
    const ref = { surah, ayah };
    playback.playPassage({ range: { from: ref, to: ref }, repeatCount });
  }, [playback, surah, ayah, repeatCount]);
  useEffect(() => {
    // Whatever was playing would talk over the question.
    playback.endPassage();
    playback.pause();
    return playback.endPassage;
  }, [playback]);
  return { play, stop: playback.endPassage, playing, engaged };
}
