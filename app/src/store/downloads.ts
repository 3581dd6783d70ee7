// The download packs. Only the download manager changes them.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  array,
  integer,
  is,
  literal,
  number,
  record,
  size,
  string,
  tuple,
  type,
  union,
} from 'superstruct';
import { SURAHS } from '@core/surahs';
import { joinRuns, runOfSurah } from '@/downloads/coverage';
import type { AudioPack, DownloadPack } from '@/downloads/pack';
import { recordOf } from './storage/fields';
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

const surahs = array(size(integer(), 1, SURAHS.length));
const anyPack = { id: string(), state: string(), source: type({ id: string() }) };
const textPack = type({ ...anyPack, kind: literal('translationText') });
const audioPack = type({
  ...anyPack,
  surahsWanted: surahs,
  surahsQueued: surahs,
  surahsFirst: surahs,
  surahsDone: surahs,
  coverage: array(tuple([number(), number()])),
  surahBytes: record(string(), number()),
  listing: type({ name: string() }),
});

const eachPack = (migrate: (pack: unknown) => unknown) => (saved: Values) => ({
  packs: Object.fromEntries(
    Object.entries(Object(saved.packs)).map(([id, pack]) => [id, migrate(pack)]),
  ),
});

/** Version 2 kept only a title: "Name (style)" or "Language: Name". */
function listingFromTitle({ kind, name: title, refId }: AudioPack) {
  if (kind === 'reciter') {
    const [, name = title, style = ''] = /^(.*) \(([^(]*)\)$/.exec(title) ?? [];
    return { name, style };
  }
  const [, languageEnglish = '', name = title] = /^(.*?): (.*)$/.exec(title) ?? [];
  const language = String(refId).split('.')[0];
  return { name, language, languageEnglish, languageNative: languageEnglish, direction: 'ltr' };
}

/** Version 2 knew surahs but not ayahs, so they count as whole until the device has been read. */
function withHoldings(saved: unknown): unknown {
  const { indexRevision, failedFiles, ...pack } = Object(saved);
  if (!is(pack.surahsDone, surahs)) return saved;
  return {
    ...pack,
    listing: listingFromTitle(pack),
    surahsFirst: [],
    coverage: joinRuns(pack.surahsDone.map(runOfSurah)),
    surahBytes: {},
    uncounted: true,
  };
}

export const storedDownloads: StoredSlice<Downloads> = {
  slice,
  migrations: [eachPack((pack) => withCodedFailure(pack, 'problem')), eachPack(withHoldings)],
  fields: { packs: recordOf(union([textPack, audioPack])) },
};

export type WithDownloads = { downloads: Downloads };

export const selectPacks = (state: WithDownloads) => state.downloads.packs;
