// Whether a recording is timed by the word. Until that is known, it counts as not.
import { useEffect, useState } from 'react';
import type { AyahRef } from '@core/reference';
import { useAppStore, useServices } from '@/store/hooks';
import { selectPlaybackConfig } from '@/store/playback/selectors';

/** For the ayah given, or else for whichever is playing, without a redraw as playback moves on. */
export function useWordMarks(ayah?: AyahRef): boolean {
  const { playback } = useServices();
  const store = useAppStore();
  const [timed, setTimed] = useState(false);
  useEffect(() => {
    let asking: AbortController | undefined;
    let asked: unknown[] = [];
    function ask() {
      const state = store.getState();
      const ref = ayah ?? state.nowPlaying.step?.ref;
      const question = [ref, selectPlaybackConfig(state)];
      if (!ref || question.every((part, at) => part === asked[at])) return;
      asked = question;
      asking?.abort();
      const { signal } = (asking = new AbortController());
      // Playing the ayah reports whatever failed here.
      const answer = playback.hasWordMarks(ref, signal).catch(() => false);
      void answer.then((has) => signal.aborted || setTimed(has));
    }
    ask();
    const unsubscribe = store.subscribe(ask);
    return () => {
      unsubscribe();
      asking?.abort();
    };
  }, [playback, store, ayah]);
  return timed;
}
