// The session as screens see it. It changes with the ayah or the word, never with the position.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Passage } from '@/playback/options';
import { sameStep } from '@/playback/plan';
import type { SessionState } from '@/playback/Session';
import { listeningChanged } from './listening';

interface NowPlaying extends SessionState {
  /** The listener's own place has been played since launch. */
  engaged: boolean;
  passage: Passage | null;
  /** The edition whose missing audio was last passed over. */
  passedEditionId: string | null;
}

const initialState: NowPlaying = {
  step: null,
  word: null,
  playing: false,
  loading: false,
  problem: null,
  engaged: false,
  passage: null,
  passedEditionId: null,
};

const slice = createSlice({
  name: 'nowPlaying',
  initialState,
  reducers: {
    sessionChanged(state, { payload: { step, ...rest } }: PayloadAction<SessionState>) {
      Object.assign(state, rest);
      // An unchanged step keeps its identity, so a new word redraws only its own row.
      if (!step || !sameStep(step, state.step)) state.step = step;
      state.engaged ||= rest.playing && !state.passage;
    },
    passageSet(state, { payload }: PayloadAction<Passage | null>) {
      state.passage = payload;
    },
    translationPassed(state, { payload }: PayloadAction<string>) {
      state.passedEditionId = payload;
    },
  },
  extraReducers: (on) =>
    on.addCase(listeningChanged, ({ passage }, { payload }) => {
      if (passage && payload.reciterId) passage.reciterId = payload.reciterId;
    }),
});

export const { sessionChanged, passageSet, translationPassed } = slice.actions;
export const nowPlayingReducer = slice.reducer;
