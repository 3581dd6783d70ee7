// Playback as screens see it. It changes with the ayah or the word, never with the position.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sameRef, type AyahRef } from '@core/reference';
import type { Passage, Phrase } from '@/playback/options';
import { sameStep } from '@/playback/plan';
import { wantsSound, type PlaybackState } from '@/playback/state';
import { listeningChanged } from './listening';

interface NowPlaying extends PlaybackState {
  /** The listener's own place has been played since launch. */
  engaged: boolean;
  passage: Passage | null;
  phrase: Phrase | null;
  /** Recites what the chosen reciter lacks, who stays the saved one. */
  standIn: { reciterId: string; at: AyahRef } | null;
  /** The edition whose missing audio was last passed over. */
  passedEditionId: string | null;
}

const initialState: NowPlaying = {
  phase: { is: 'paused' },
  step: null,
  word: null,
  engaged: false,
  passage: null,
  phrase: null,
  standIn: null,
  passedEditionId: null,
};

const slice = createSlice({
  name: 'nowPlaying',
  initialState,
  reducers: {
    playbackChanged(state, { payload: { phase, step, word } }: PayloadAction<PlaybackState>) {
      state.word = word;
      // What is unchanged keeps its identity, so a new word redraws only its own row.
      if (phase.is !== state.phase.is || phase.is === 'stuck') state.phase = phase;
      if (!step || !sameStep(step, state.step)) state.step = step;
      if (state.phrase && !(step && sameRef(step.ref, state.phrase.ref))) state.phrase = null;
      state.engaged ||= wantsSound(phase) && !state.passage;
    },
    passageSet(state, { payload }: PayloadAction<Passage | null>) {
      state.passage = payload;
    },
    phraseSet(state, { payload }: PayloadAction<Phrase | null>) {
      state.phrase = payload;
    },
    standInCalled(state, { payload }: PayloadAction<NowPlaying['standIn']>) {
      state.standIn = payload;
    },
    translationPassed(state, { payload }: PayloadAction<string>) {
      state.passedEditionId = payload;
    },
  },
  extraReducers: (on) =>
    on.addCase(listeningChanged, (state, { payload: { reciterId } }) => {
      if (!reciterId) return;
      state.standIn = null;
      if (state.passage) state.passage.reciterId = reciterId;
    }),
});

export const { playbackChanged, passageSet, phraseSet, standInCalled, translationPassed } =
  slice.actions;
export const nowPlayingReducer = slice.reducer;
