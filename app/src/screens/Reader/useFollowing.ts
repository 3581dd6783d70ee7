// Runs the Follower while the Reader is on screen, and keeps the screen awake while it follows.
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { AppState, type Text } from 'react-native';
import { sameRef, type AyahRef } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { loadSurah } from '@/quran/surahText';
import { store } from '@/store';
import { useAppSelector } from '@/store/hooks';
import type { Row } from './AyahList';
import { Follower } from './Follower';
import { useStayAwake } from './useStayAwake';

interface Options {
  list: RefObject<FlashListRef<Row> | null>;
  rows: Row[];
  opened: AyahRef;
  marksPlace: boolean;
  onOpen(ref: AyahRef): void;
}

/** How often the voice's place inside a tall ayah is checked. */
const TICK_MS = 250;
/** Scrolling waits until the highlight has been drawn, so that it never delays it. */
const AFTER_HIGHLIGHT_MS = 40;

function opensElsewhere(opened: AyahRef): boolean {
  const { step } = store.getState().nowPlaying;
  return !step || !sameRef(step.ref, opened);
}

export function useFollowing({ list, rows, opened, marksPlace, onOpen }: Options) {
  const arabicRef = useRef<Text>(null);
  const open = useRef(onOpen);
  const [away, setAway] = useState(() => opensElsewhere(opened));
  const [laidOut, setLaidOut] = useState(false);
  const [follower] = useState(
    () =>
      new Follower(
        {
          list,
          rows,
          arabic: arabicRef,
          surah: opened.surah,
          onAway: setAway,
          onOtherSurah: (ref) => open.current(ref),
        },
        away,
      ),
  );
  const autoScroll = useAppSelector(({ settings }) => settings.autoScroll);
  const playing = useAppSelector(({ nowPlaying }) => nowPlaying.playing);
  const watching = useIsFocused() && laidOut && marksPlace;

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
    update(false);
    return () => {
      unsubscribe();
      foreground.remove();
      clearInterval(ticker);
      clearTimeout(scrollTimer);
    };
  }, [watching, autoScroll, playing, follower]);

  const follows = watching && playing && !away;
  useStayAwake(follows);
  useEffect(() => {
    // The next surah's text is then ready when playback crosses into it.
    if (follows && opened.surah < SURAHS.length) loadSurah(opened.surah + 1).catch(() => {});
  }, [follows, opened.surah]);

  const props = useMemo(() => {
    const touched = () => follower.touched();
    return {
      gestureProps: { onTouchMove: touched, onWheel: touched },
      listProps: {
        onLoad: () => setLaidOut(true),
        onScrollBeginDrag: touched,
        onScroll: () => follower.scrolled(),
      },
    };
  }, [follower]);

  const follow = useCallback(() => follower.resume(), [follower]);
  return { ...props, follow, arabicRef, laidOut, away: away && laidOut };
}
