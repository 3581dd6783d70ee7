// Joins playback to the store and the devices. Screens give their commands here.
import type { Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { inRange, sameRef, type AyahRef } from '@core/reference';
import type { Player } from '@/device/player/Player';
import type { ClipDevices } from '@/playback/clips/Clip';
import type { AudioPack } from '@/downloads/pack';
import { ClipMaker } from '@/playback/clips/ClipMaker';
import type { Passage } from '@/playback/options';
import { Playback, type PlaybackOwner } from '@/playback/Playback';
import type { ProblemKind } from '@/playback/problem';
import { withSpeech } from '@/playback/speech/withSpeech';
import type { RootState } from '..';
import { listeningChanged } from '../listening';
import {
  passageSet,
  phraseSet,
  playbackChanged,
  standInCalled,
  translationPassed,
} from '../nowPlaying';
import { placeHeard, selectContinue } from '../place';
import { selectAudioEditionId, selectPlaybackConfig } from './selectors';
import { captionOf } from './wording';

export interface PlaybackDevices extends ClipDevices {
  player: Player;
}

export type PlaybackCommands = ReturnType<typeof createPlayback>;

/** The server may have gained, replaced or dropped the recording since its catalogue was fetched. */
const OUTDATED_BY: ProblemKind[] = ['notRecorded', 'missing', 'damaged'];

/** Call once the store has been restored. */
export function createPlayback(store: Store<RootState>, devices: PlaybackDevices) {
  const { dispatch, getState } = store;
  const editionsNoticed = new Set<string>();
  let config = selectPlaybackConfig(getState());
  let { packs } = getState().downloads;

  const owner: PlaybackOwner = {
    captionOf: (step, phase) => captionOf(config, step, phase),
    onState(state) {
      dispatch(playbackChanged(state));
      if (state.phase.is !== 'stuck' || !OUTDATED_BY.includes(state.phase.problem)) return;
      devices.refreshCatalog().catch(() => {
        // The listener has been told of the first problem, and Play tries again.
      });
    },
    onPlace: (place) => void (getState().nowPlaying.passage || dispatch(placeHeard(place))),
    onTranslationPassed() {
      const id = selectAudioEditionId(getState());
      if (!editionsNoticed.has(id)) dispatch(translationPassed(id));
      editionsNoticed.add(id);
    },
    onSleep: () => void dispatch(listeningChanged({ sleepAt: null })),
    onFinished: endPassage,
  };
  const clips = new ClipMaker(devices);
  const playback = new Playback(withSpeech(devices.player, devices.speech), clips, owner, config);

  store.subscribe(() => {
    const latest = selectPlaybackConfig(getState());
    if (latest !== config) playback.configure((config = latest));
    const before = packs;
    ({ packs } = getState().downloads);
    if (packs === before) return;
    clips.downloadsChanged();
    for (const pack of Object.values(packs)) {
      const earlier = before[pack.id] as AudioPack | undefined;
      const removal = pack.kind !== 'translationText' && pack.lastRemoval;
      if (removal && removal.count !== earlier?.lastRemoval?.count)
        playback.letGoOf(pack.source.id, removal.surah);
    }
  });
  playback.restore(selectContinue(getState()));
  AppState.addEventListener('change', (state) => state !== 'active' && playback.savePlace());

  function endPassage(): void {
    if (!getState().nowPlaying.passage) return;
    playback.restore(null);
    dispatch(passageSet(null));
    playback.restore(selectContinue(getState()));
  }

  /** Going outside a passage ends it, and going outside the loop clears it. */
  function moveTo(ref: AyahRef): void {
    if (config.range && !inRange(ref, config.range)) endPassage();
    if (config.range && !inRange(ref, config.range)) dispatch(listeningChanged({ range: null }));
    playback.moveTo(ref);
  }

  function startAt(ref: AyahRef): void {
    endPassage();
    dispatch(phraseSet(null));
    moveTo(ref);
  }

  return {
    play: () => playback.play(),
    pause: () => playback.pause(),
    next: () => playback.next(),
    previous: () => playback.previous(),
    /** Playing or paused, as before. */
    moveTo,
    playFrom(ref: AyahRef) {
      startAt(ref);
      playback.play();
    },
    /** Plays from a word of the present ayah. A word outside the phrase ends the phrase's loop. */
    playFromWord(word: number) {
      const [first = word, last = word] = config.phrase?.words ?? [];
      if (word < first || word > last) dispatch(phraseSet(null));
      playback.moveToWord(word);
      playback.play();
    },
    /** The two words may come in either order, or be the same. */
    loopPhrase({ surah, ayah }: AyahRef, one: number, other: number) {
      const ref = { surah, ayah };
      startAt(ref);
      dispatch(phraseSet({ ref, words: [Math.min(one, other), Math.max(one, other)] }));
      playback.play();
    },
    endPhrase: () => void dispatch(phraseSet(null)),
    /** Goes on with another reciter wherever the chosen one cannot, and saves no choice. */
    playWithStandIn(reciterId: string) {
      const at = getState().nowPlaying.step?.ref;
      if (at) dispatch(standInCalled({ reciterId, at }));
      playback.play();
    },
    /** Makes the ayah the paused place. A recent place keeps its position. */
    cue(ref: AyahRef) {
      const heard = getState().place.recent.find((place) => sameRef(place, ref));
      moveTo(ref);
      if (heard) playback.restore(heard);
    },
    /** Plays a range once. Continue and the listener's options stay as they are. */
    playPassage(passage: Passage) {
      playback.restore(null);
      dispatch(passageSet(passage));
      playback.moveTo(passage.range.from);
      playback.play();
    },
    /** Gives the listener's place back, paused. A passage that plays to its end does so itself. */
    endPassage,
    dismissProblem: () => playback.dismissProblem(),
    /** Readies what Play at this ayah will need. */
    warm: (ref: AyahRef, signal: AbortSignal) => clips.warm(config, ref, signal),
    hasWordMarks: (ref: AyahRef, signal: AbortSignal) => clips.hasWordMarks(config, ref, signal),
    /** How much of the present step has been spoken, from 0 to 1. */
    progress: () => playback.progress,
  };
}
