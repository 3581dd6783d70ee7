// What playback goes by: the listener's choices, or a passage's in their place.
import { createSelector } from '@reduxjs/toolkit';
import { reciterAt, type PlaybackConfig } from '@/playback/config';
import { DEFAULT_OPTIONS } from '@/playback/options';
import { wantsSound } from '@/playback/state';
import { BUNDLED_EDITION } from '@/quran/translations';
import type { RootState } from '..';
import { selectCatalog, selectReciter } from '../catalog';

const reciterById = (state: RootState, id?: string) =>
  selectCatalog(state).reciters.find((one) => one.id === id);

function selectChosenReciter(state: RootState) {
  const id = state.nowPlaying.passage?.reciterId;
  return id ? reciterById(state, id) : selectReciter(state);
}

/** Until the listener picks one, it is the first edition shown. */
export const selectAudioEditionId = ({ translations }: RootState) =>
  translations.audioEditionId ?? translations.shownIds[0] ?? BUNDLED_EDITION.id;

/** A recording always comes first, and a voice reads only an edition that was picked for it. */
const selectTranslationSource = createSelector(
  (state: RootState) =>
    selectCatalog(state).editions.find(({ id }) => id === selectAudioEditionId(state)),
  ({ translations }: RootState) =>
    translations.installed.find(({ id }) => id === translations.audioEditionId),
  (listed, picked) =>
    listed?.audio
      ? { name: listed.name, translationAudio: { ...listed.audio, name: listed.name } }
      : {
          name: picked?.name,
          translationVoice: picked && { editionId: picked.id, language: picked.language },
        },
);

/** Undefined when no translation can be heard. */
export const selectTranslationName = (state: RootState) => selectTranslationSource(state).name;

const selectOptions = createSelector(
  (state: RootState) => state.listening,
  (state: RootState) => state.nowPlaying.passage,
  ({ reciterId, sleepMinutes, hideText, ...options }, passage) =>
    passage
      ? {
          ...DEFAULT_OPTIONS,
          speed: options.speed,
          sleepAt: options.sleepAt,
          range: passage.range,
          loopCount: 1,
          repeatCount: passage.repeatCount ?? 1,
        }
      : options,
);

const selectStandIn = createSelector(
  (state: RootState) => reciterById(state, state.nowPlaying.standIn?.reciterId),
  (state: RootState) => state.nowPlaying.standIn?.at,
  (reciter, at) => reciter && at && { reciter, at },
);

export const selectPlaybackConfig = createSelector(
  selectOptions,
  (state: RootState) => state.nowPlaying.phrase,
  selectCatalog,
  selectChosenReciter,
  selectStandIn,
  selectTranslationSource,
  (options, phrase, { reciters }, reciter, standIn, { name, ...translation }): PlaybackConfig => ({
    ...options,
    phrase,
    hasRecordings: reciters.some(({ available }) => available),
    reciter,
    standIn,
    ...translation,
  }),
);

/** Whose voice is heard at the present ayah. */
export function selectPlayingReciter(state: RootState) {
  const config = selectPlaybackConfig(state);
  const { step } = state.nowPlaying;
  return step ? reciterAt(config, step.ref) : config.reciter;
}

/** Sound is coming out or is on its way, so the main button pauses. */
export const selectPlaying = ({ nowPlaying }: RootState) => wantsSound(nowPlaying.phase);

export const selectProblem = ({ nowPlaying: { phase } }: RootState) =>
  phase.is === 'stuck' ? phase.problem : null;
