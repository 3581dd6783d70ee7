// The download packs. Only the download manager changes them.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, literal, string, type, union } from 'superstruct';
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { packId, type AudioPack, type DownloadPack } from '@/downloads/pack';
import { selectReciter } from './catalog';
import { between, recordOf } from './storage/fields';
import { withCodedFailure, type StoredSlice, type Values } from './storage/StoredSlice';

interface Downloads {
  packs: Record<string, DownloadPack>;
}

const slice = createSlice({
  name: 'downloads',
  initialState: { packs: {} } as Downloads,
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

const surahs = array(between(1, SURAHS.length));
const anyPack = { id: string(), state: string(), source: type({ id: string() }) };
const textPack = type({ ...anyPack, kind: literal('translationText') });
const audioPack = type({
  ...anyPack,
  surahsWanted: surahs,
  surahsQueued: surahs,
  surahsDone: surahs,
});

const codeProblems = (saved: Values): Values => ({
  packs: Object.fromEntries(
    Object.entries(Object(saved.packs)).map(([id, pack]) => [
      id,
      withCodedFailure(pack, 'problem'),
    ]),
  ),
});

export const storedDownloads: StoredSlice<Downloads> = {
  slice,
  migrations: [codeProblems],
  fields: { packs: recordOf(union([textPack, audioPack])) },
};

export const selectPacks = (state: { downloads: Downloads }) => state.downloads.packs;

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
