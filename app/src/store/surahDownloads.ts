// How each surah stands for the current reciter, as Home's badges show it.
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { SURAHS } from '@core/surahs';
import { ayahsHeld, holdsWhole } from '@/downloads/coverage';
import { packId, type AudioPack } from '@/downloads/pack';
import type { RootState } from '.';
import { selectReciter, selectServed } from './catalog';
import { selectPacks } from './downloads';

/** `part`: all that can be had is on the device, and it is not every ayah. */
export type SurahDownload = 'done' | 'part' | 'queued' | 'failed' | 'offered' | 'lacking';

export const selectServedReciter = (state: RootState) => {
  const id = selectReciter(state)?.id;
  return selectServed(state).reciters.find((reciter) => reciter.id === id);
};

const selectReciterPack = (state: RootState) =>
  selectPacks(state)[packId('reciter', selectReciter(state)?.id ?? '')] as AudioPack | undefined;

export const selectSurahDownloads = createSelector(
  selectServedReciter,
  selectReciterPack,
  (served, pack) =>
    SURAHS.map(({ number: surah }): SurahDownload => {
      const coverage = pack?.coverage ?? [];
      const held = () => (holdsWhole(coverage, surah) ? 'done' : 'part');
      const hasSome = ayahsHeld(coverage, surah) > 0;
      if (!served || ayahsHeld(served.coverage, surah) === 0) return hasSome ? held() : 'lacking';
      if (hasSome && pack?.surahsDone.includes(surah)) return held();
      if (pack?.surahsQueued.includes(surah)) return 'queued';
      return pack?.state === 'failed' && pack.surahsWanted.includes(surah) ? 'failed' : 'offered';
    }),
  // A pack's progress changes every second, and the list only when a badge does.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
