// Joins the playback session to the store and the devices. Screens give their commands here.
import { AppState } from 'react-native';
import { inRange, sameRef, type AyahRef } from '@core/reference';
import { cacheFiles, downloadedFiles } from '@/device/files';
import { network } from '@/device/network';
import { createPlayer } from '@/device/player';
import { onServer } from '@/device/serverUrl';
import { requestMedia } from '@/library/requestMedia';
import type { Passage } from '@/playback/options';
import { Session } from '@/playback/Session';
import { Sources } from '@/playback/Sources';
import { store } from '.';
import { refreshCatalog } from './catalog';
import { listeningChanged } from './listening';
import { passageSet, sessionChanged, translationPassed } from './nowPlaying';
import { placeHeard } from './place';
import { selectPlaybackConfig } from './playbackConfig';

const { dispatch, getState } = store;
const editionsNoticed = new Set<string>();
let config = selectPlaybackConfig(getState());

const sources = new Sources({
  downloads: downloadedFiles,
  cache: cacheFiles,
  request: requestMedia,
  resolveUrl: onServer,
});

const session = new Session(
  createPlayer(),
  sources,
  network,
  {
    refreshCatalog: async () => refreshCatalog.fulfilled.match(await dispatch(refreshCatalog())),
    onState(state) {
      dispatch(sessionChanged(state));
      // The server may have gained the recording since the catalogue was fetched.
      if (state.problem === 'notRecorded') void dispatch(refreshCatalog());
    },
    onPlace: (place) => void (getState().nowPlaying.passage || dispatch(placeHeard(place))),
    onTranslationPassed() {
      const id = getState().translations.audioEditionId;
      if (!editionsNoticed.has(id)) dispatch(translationPassed(id));
      editionsNoticed.add(id);
    },
    onSleep: () => void dispatch(listeningChanged({ sleepAt: null })),
    onFinished: endPassage,
  },
  config,
);

function endPassage(): void {
  if (!getState().nowPlaying.passage) return;
  session.restore(null);
  dispatch(passageSet(null));
  session.restore(getState().place.heard);
}

/** Going outside a passage ends it, and going outside the loop clears it. */
function leaveRangeFor(ref: AyahRef): void {
  if (config.range && !inRange(ref, config.range)) endPassage();
  if (config.range && !inRange(ref, config.range)) dispatch(listeningChanged({ range: null }));
}

function moveTo(ref: AyahRef): void {
  leaveRangeFor(ref);
  session.moveTo(ref);
}

export const playback = {
  play: () => session.play(),
  pause: () => session.pause(),
  next: () => session.next(),
  previous: () => session.previous(),
  /** Playing or paused, as before. */
  moveTo,
  playFrom(ref: AyahRef) {
    endPassage();
    moveTo(ref);
    session.play();
  },
  /** Makes the ayah the paused place. The place last heard keeps its position. */
  cue(ref: AyahRef) {
    const { heard } = getState().place;
    moveTo(ref);
    if (heard && sameRef(heard, ref)) session.restore(heard);
  },
  /** Plays a range once. Continue and the listener's options stay as they are. */
  playPassage(passage: Passage) {
    session.restore(null);
    dispatch(passageSet(passage));
    session.moveTo(passage.range.from);
    session.play();
  },
  /** Gives the listener's place back, paused. A passage that plays to its end does so itself. */
  endPassage,
  /** Readies what Play at this ayah will need. */
  warm: (ref: AyahRef) => sources.warm(config, ref),
  /** How much of the present step has been spoken, from 0 to 1. */
  progress: () => session.progress,
};

/** Call once, after the store is restored. */
export function startPlayback(): void {
  function applyConfig() {
    const latest = selectPlaybackConfig(getState());
    if (latest !== config) session.configure((config = latest));
  }
  applyConfig();
  store.subscribe(applyConfig);
  session.restore(getState().place.heard);
  AppState.addEventListener('change', (state) => state !== 'active' && session.savePlace());
}
