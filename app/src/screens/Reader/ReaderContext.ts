// What every ayah on the screen shares, in either layout.
import { createContext, useContext } from 'react';
import type { Ayah } from '@/quran/surahText';
import type { AyahActions } from './useAyahActions';

export interface Reader {
  /** False while Play would start somewhere other than playback's paused place. */
  marksPlace: boolean;
  /** The playing ayah's recording is timed by the word. */
  timesWords: boolean;
  /** Plays from a word of the playing ayah. */
  playWord(word: number): void;
  /** The ayah that is shown for a moment although the text is hidden. */
  peeked: number | null;
  peek(ayah: Ayah): void;
  actions: AyahActions;
  openMenu(ayah: Ayah): void;
}

export const ReaderContext = createContext<Reader | null>(null);

export const useReader = () => useContext(ReaderContext)!;
