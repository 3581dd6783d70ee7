// What the catalogue and Home's badges make of the downloads.
import { describe, expect, test, vi } from 'vitest';
import { runOfSurah } from '@/downloads/coverage';
import { reciterPack, translationAudioPack } from '@/downloads/pack';
import { sampleEdition, sampleReciter } from '@/downloads/testing/samples';
import { selectCatalog, selectReciter } from './catalog';
import { selectSurahDownloads } from './surahDownloads';

vi.mock('@/library/fetchText', () => ({}));

const IKHLAS = runOfSurah(112);
const reciter = sampleReciter({ layout: 'per-surah', credit: 'A studio' });
const other = sampleReciter({ id: 'other' });
const audio = sampleReciter({ id: 'ur.sample-audio' });
const edition = sampleEdition({ hasAudio: true, audio });
const held = { state: 'complete', surahsWanted: [112], surahsDone: [112], coverage: [IKHLAS] };

const stateWith = (seen, ...packs) => ({
  catalog: { seen: { reciters: [], editions: [], ...seen } },
  downloads: { packs: Object.fromEntries(packs.map((pack) => [pack.id, pack])) },
  listening: { reciterId: 'tones' },
});
const downloadedReciter = (changes?) => ({ ...reciterPack(reciter), ...held, ...changes });

describe('a download stays playable', () => {
  const unavailable = sampleReciter({ available: false, coverage: [], revision: '' });
  test.each([
    ['is no longer listed', [other], [IKHLAS]],
    ['is listed, with nothing held', [other, unavailable], [IKHLAS]],
    ['has lost that surah', [{ ...reciter, coverage: [[1, 7]] }], [[1, 7], IKHLAS]],
  ])('when its reciter %s', (_, reciters, coverage) => {
    const state = stateWith({ reciters }, downloadedReciter());
    expect(selectReciter(state)).toMatchObject({
      ...reciter,
      coverage,
      bitrateKbps: expect.any(Number),
      totalBytes: expect.any(Number),
    });
    expect(selectSurahDownloads(state).slice(110, 113)).toEqual(['lacking', 'done', 'lacking']);
  });

  test.each([
    ['is no longer listed', []],
    ['has lost its audio', [sampleEdition()]],
  ])('when its edition %s', (_, editions) => {
    const state = stateWith({ editions }, { ...translationAudioPack(edition, audio), ...held });
    expect(selectCatalog(state).editions).toMatchObject([
      {
        id: edition.id,
        name: 'Sample',
        hasAudio: true,
        audio: { id: audio.id, coverage: [IKHLAS] },
      },
    ]);
  });
});

test.each([
  ['on the server', [reciter]],
  ['dropped', []],
])('progress redraws neither the catalogue nor the badges, with the reciter %s', (_, reciters) => {
  const other = (bytesDone) => ({ ...translationAudioPack(edition, audio), bytesDone });
  const before = stateWith({ reciters }, downloadedReciter(), other(1));
  const after = { ...stateWith({}, downloadedReciter(), other(2)), catalog: before.catalog };
  for (const select of [selectCatalog, selectSurahDownloads])
    expect(select(before)).toBe(select(after));
});

test.each([
  ['done', {}],
  ['part', { coverage: [[IKHLAS[0], IKHLAS[1] - 1]] }],
  ['queued', { surahsDone: [], surahsQueued: [112], state: 'downloading' }],
  ['failed', { surahsDone: [], state: 'failed' }],
  ['offered', { surahsDone: [], state: 'paused' }],
])('a badge says %s', (badge, changes) => {
  const state = stateWith({ reciters: [reciter] }, downloadedReciter(changes));
  expect(selectSurahDownloads(state)[111]).toBe(badge);
});
