// What the session plays by: the listener's choices, or a passage's in their place.
import { createSelector } from '@reduxjs/toolkit';
import type { PlaybackConfig } from '@/playback/config';
import type { RootState } from '.';
import { selectCatalog, selectReciter } from './catalog';

export function selectPlayingReciter(state: RootState) {
  const id = state.nowPlaying.passage?.reciterId;
  return id ? selectCatalog(state).reciters.find((one) => one.id === id) : selectReciter(state);
}

export const selectAudioEdition = (state: RootState) =>
  selectCatalog(state).editions.find(({ id }) => id === state.translations.audioEditionId);

export const selectPlaybackConfig = createSelector(
  (state: RootState) => state.listening,
  (state: RootState) => state.nowPlaying.passage,
  selectCatalog,
  selectPlayingReciter,
  selectAudioEdition,
  (listening, passage, { reciters }, reciter, edition): PlaybackConfig => ({
    ...listening,
    ...(passage && {
      mode: 'recitation',
      reciteBack: 0,
      range: passage.range,
      repeatCount: passage.repeatCount ?? 1,
    }),
    once: passage !== null,
    hasRecordings: reciters.some(({ available }) => available),
    reciter,
    translationAudio: edition?.audio && { ...edition.audio, name: edition.name },
  }),
);
