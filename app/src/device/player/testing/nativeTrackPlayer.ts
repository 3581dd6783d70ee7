// A stand-in for track-player's native module, with the habits found in its Kotlin and Swift.
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { Engine } from './Engine';

const LOAD_MS = 30;
const EVENT_NAMES = {
  track: 'playback-active-track-changed',
  state: 'playback-state',
  progress: 'playback-progress-updated',
  playWhenReady: 'playback-play-when-ready-changed',
};
/** Kinds of event do not arrive in order. */
const EVENT_DELAYS_MS = { track: 9, state: 1, progress: 0, playWhenReady: 5 };

const refuse = (code: string) => Object.assign(new Error(code), { code });

function installNativeTrackPlayer() {
  const native = {
    lengthOf: (url: string): number => JSON.parse(url),
    engine: null as unknown as Engine<{ url: string; id: string }>,
    setup: null,
    options: null,
    metadata: null,
    /** iOS keeps a seek made while loading for whichever track loads next. */
    pendingSeekMs: null,
    /** iOS reports Ready, with no Playing after it, when a track loads under a rate other than 0. */
    staysReady: false,
    emit: (name: string, payload = {}) => DeviceEventEmitter.emit(name, payload),
    /** A notification's sound. Only Android tells the player, which may lower its volume or pause. */
    chime() {
      if (Platform.OS !== 'android') return;
      native.emit('remote-duck', { paused: native.options.android.alwaysPauseOnInterruption });
      native.emit('remote-duck', { paused: false });
    },
    reset() {
      native.staysReady = false;
      native.engine?.setPlayWhenReady(false);
      native.setup = native.options = native.metadata = native.pendingSeekMs = null;
      native.engine = new Engine(open, (kind) =>
        setTimeout(() => native.emit(EVENT_NAMES[kind]), EVENT_DELAYS_MS[kind]),
      );
    },
  };

  async function open(url: string) {
    await new Promise((resolve) => setTimeout(resolve, LOAD_MS));
    const durationMs = native.lengthOf(url);
    if (native.pendingSeekMs !== null) native.engine.seek(native.pendingSeekMs);
    native.pendingSeekMs = null;
    return { durationMs };
  }

  function state() {
    const { phase, playWhenReady } = native.engine;
    if (phase === 'failed') return 'error';
    if (phase === 'idle') return 'none';
    // Pausing overwrites "ended".
    if (!playWhenReady) return 'paused';
    if (phase === 'ready' && native.staysReady) return 'ready';
    return { loading: 'buffering', ready: 'playing', ended: 'ended' }[phase];
  }

  const commands = {
    updateOptions: (options) => (native.options = options),
    updateNowPlayingMetadata(metadata) {
      if (!native.engine.track) throw refuse('no_current_item');
      native.metadata = metadata;
    },
    load(track) {
      const index = Math.max(0, native.engine.index);
      native.engine.tracks[index] = track;
      native.engine.goTo(index);
    },
    add: (tracks) => native.engine.tracks.push(...tracks),
    remove(indexes) {
      const { engine } = native;
      if (indexes.includes(engine.index)) throw refuse('removed_the_active_track');
      engine.tracks = engine.tracks.filter((_, index) => !indexes.includes(index));
      engine.index -= indexes.filter((index) => index < engine.index).length;
    },
    removeUpcomingTracks: () => native.engine.tracks.splice(native.engine.index + 1),
    skipToNext() {
      native.engine.goTo(native.engine.index + 1);
      if (Platform.OS === 'ios') native.engine.setPlayWhenReady(false);
    },
    seekTo(seconds) {
      if (Platform.OS === 'ios' && native.engine.phase === 'loading')
        native.pendingSeekMs = seconds * 1000;
      else native.engine.seek(seconds * 1000);
    },
    play: () => native.engine.setPlayWhenReady(true),
    pause: () => native.engine.setPlayWhenReady(false),
    setRate: (rate) => native.engine.change(() => (native.engine.speed = rate)),
    getActiveTrack: () => native.engine.track ?? null,
    getActiveTrackIndex: () => (native.engine.track ? native.engine.index : null),
    getPlayWhenReady: () => native.engine.playWhenReady,
    getPlaybackState: () => ({ state: state() }),
    getProgress: () => ({
      position: native.engine.positionMs / 1000,
      duration: (native.engine.sound?.durationMs ?? 0) / 1000,
    }),
  };

  NativeModules.TrackPlayerModule = {
    CAPABILITY_PLAY: 'play',
    CAPABILITY_PAUSE: 'pause',
    CAPABILITY_SKIP_TO_NEXT: 'next',
    CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
    PITCH_ALGORITHM_VOICE: 'voice',
    addListener() {},
    removeListeners() {},
    async setupPlayer(setup) {
      if (native.setup) throw refuse('player_already_initialized');
      if (Platform.OS === 'android' && AppState.currentState === 'background')
        throw refuse('android_cannot_setup_player_in_background');
      native.setup = setup;
    },
    ...Object.fromEntries(
      Object.entries(commands).map(([name, command]) => [
        name,
        async (argument) => {
          if (!native.setup) throw refuse('player_not_initialized');
          return command(argument);
        },
      ]),
    ),
  };
  native.reset();
  return native;
}

/** Installed on import, which the test set-up does before track-player is loaded. */
export const nativeTrackPlayer = installNativeTrackPlayer();
