// The download packs. Only the download manager changes them.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { packId, type AudioPack, type DownloadPack } from '@/downloads/pack';
import type { RootState } from '.';
import { selectReciter } from './catalog';
import { isBetween, isListOf, isShape, isString, persisted, type Check } from './persisted';

const slice = createSlice({
  name: 'downloads',
  initialState: { packs: {} as Record<string, DownloadPack> },
  reducers: {
    packSaved(state, { payload }: PayloadAction<DownloadPack>) {
      state.packs[payload.id] = payload;
    },
    packDropped(state, { payload }: PayloadAction<string>) {
      delete state.packs[payload];
    },
  },
});

export const { packSaved, packDropped } = slice.actions;

const isSurahs = isListOf(isBetween(1, 114));
const hasSurahs = isShape({ surahsWanted: isSurahs, surahsQueued: isSurahs, surahsDone: isSurahs });
const isPack: Check = (value) =>
  isShape({ id: isString, state: isString, source: isShape({ id: isString }) })(value) &&
  ((value as DownloadPack).kind === 'translationText' || hasSurahs(value));

export const downloadsReducer = persisted('downloads', slice.reducer, {
  packs: (value) => Boolean(value) && Object.values(value as object).every(isPack),
});

export const selectPacks = (state: RootState) => state.downloads.packs;

export type SurahDownload = 'done' | 'queued' | 'offered' | 'lacking';

/** How each surah stands for the current reciter. */
export const selectSurahDownloads = createSelector(selectReciter, selectPacks, (reciter, packs) => {
  const pack = reciter && (packs[packId('reciter', reciter.id)] as AudioPack | undefined);
  return SURAHS.map(({ number: surah, ayahCount }): SurahDownload => {
    if (pack?.surahsDone.includes(surah)) return 'done';
    const start = ayahNumber({ surah, ayah: 1 });
    const end = start + ayahCount - 1;
    if (!reciter?.coverage.some(([first, last]) => first <= end && start <= last)) return 'lacking';
    return pack?.surahsQueued.includes(surah) ? 'queued' : 'offered';
  });
});
