// Runs the Follower while the Reader is on screen, and keeps the screen awake while it follows.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { sameRef, type AyahRef } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { loadSurah } from '@/quran/surahText';
import { useAppSelector, useAppStore, useServices } from '@/store/hooks';
import { selectPlaying } from '@/store/playback/selectors';
import { Follower } from './Follower';
import { useReadingPlace } from './useReadingPlace';
import { useStayAwake } from './useStayAwake';

interface Options {
  opened: AyahRef;
  /** False while Play would start somewhere other than playback's paused place. */
  marksPlace: boolean;
  /** The route's own, so that it is right before the Reader has drawn again. */
  openedNow(): AyahRef;
  open(ref: AyahRef): void;
}

/** How often the voice's place inside a tall ayah is checked. */
const TICK_MS = 250;
/** Scrolling waits until the highlight has been drawn, so that it never delays it. */
const AFTER_HIGHLIGHT_MS = 40;

export function useFollowing({ opened, marksPlace, openedNow, open }: Options) {
  const { playback } = useServices();
  const store = useAppStore();
  const { surah, ayah } = opened;
  const [away, setAway] = useState(false);
  const [follower] = useState(
    () =>
      new Follower({
        voice() {
          const { step, word } = store.getState().nowPlaying;
          return step && { step, word, progress: playback.progress() };
        },
        isUnderWay: () => store.getState().nowPlaying.phase.is !== 'paused',
        openSurah: () => openedNow().surah,
        open,
        onAway: setAway,
      }),
  );
  useReadingPlace(follower, opened);
  useEffect(() => {
    const { step } = store.getState().nowPlaying;
    follower.reopen(!step || !sameRef(step.ref, { surah, ayah }));
  }, [follower, store, surah, ayah]);

  useEffect(() => {
    let { range } = store.getState().listening;
    // The Reader goes with a new loop, or its Play would leave the loop again.
    return store.subscribe(() => {
      if (range === store.getState().listening.range) return;
      ({ range } = store.getState().listening);
      if (range) queueMicrotask(() => follower.resume());
    });
  }, [follower, store]);

  const autoScroll = useAppSelector(({ settings }) => settings.autoScroll);
  const playing = useAppSelector(selectPlaying);
  const watching = useIsFocused() && marksPlace;
  useEffect(() => {
    if (!watching) return;
    const update = (animated = true) => {
      if (AppState.currentState === 'background') return;
      if (autoScroll) follower.update(animated);
      else follower.checkView();
    };
    let { step } = store.getState().nowPlaying;
    let scrollTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (step === store.getState().nowPlaying.step) return;
      step = store.getState().nowPlaying.step;
      clearTimeout(scrollTimer);
      scrollTimer = setTimeout(() => update(), AFTER_HIGHLIGHT_MS);
    });
    const foreground = AppState.addEventListener('change', () => update(false));
    const ticker = playing ? setInterval(() => update(), TICK_MS) : undefined;
    const stopListening = follower.on('attached', () => update(false));
    update(false);
    return () => {
      unsubscribe();
      stopListening();
      foreground.remove();
      clearInterval(ticker);
      clearTimeout(scrollTimer);
    };
  }, [watching, autoScroll, playing, follower, store]);

  const follows = watching && playing && !away;
  useStayAwake(follows);
  useEffect(() => {
    if (!follows || surah === SURAHS.length) return;
    loadSurah(surah + 1).catch(() => {
      // This only readies the next surah's text. The Reader reports a failure when it needs it.
    });
  }, [follows, surah]);

  return { follower, away: away && marksPlace };
}
