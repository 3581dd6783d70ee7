// The player on phones, over react-native-track-player.
import { Platform } from 'react-native';
import TrackPlayer, {
  Capability,
  Event,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';
import {
  NOTHING_LOADED,
  type Player,
  type PlayerEvent,
  type PlayerStatus,
  type Track,
} from './Player';

const BUTTONS = [
  Capability.Play,
  Capability.Pause,
  Capability.SkipToNext,
  Capability.SkipToPrevious,
];

const EVENTS: [Event, PlayerEvent][] = [
  [Event.PlaybackActiveTrackChanged, 'changed'],
  [Event.PlaybackProgressUpdated, 'changed'],
  [Event.PlaybackState, 'changed'],
  [Event.PlaybackPlayWhenReadyChanged, 'changed'],
  [Event.PlaybackError, 'changed'],
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteStop, 'pause'],
  [Event.RemoteNext, 'next'],
  [Event.RemotePrevious, 'previous'],
];

async function setUp(): Promise<void> {
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: false,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  }).catch((error: { code?: string }) => {
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') throw error;
  });
  await TrackPlayer.updateOptions({
    capabilities: BUTTONS,
    compactCapabilities: BUTTONS,
    progressUpdateEventInterval: 0.25,
    // The grace period outlasts the wait for a lost network; Android may refuse to foreground again.
    android: { alwaysPauseOnInterruption: true, stopForegroundGracePeriod: 40 },
  });
}

// iOS's default algorithm allows only a few fixed speeds.
const nativeTrack = (track: Track) => ({ ...track, pitchAlgorithm: PitchAlgorithm.Voice });

/** Android's cost per command grows with the queue. */
async function dropPlayedTracks(): Promise<void> {
  const played = (await TrackPlayer.getActiveTrackIndex()) ?? 0;
  if (played > 0) await TrackPlayer.remove(Array.from({ length: played }, (_, index) => index));
}

function stateOf(state: State, playWhenReady: boolean, atEnd: boolean): PlayerStatus['state'] {
  if (state === State.Error) return 'failed';
  // Pausing an ended queue hides that it ended, and Play would then do nothing.
  if (state === State.Ended || (state === State.Paused && atEnd)) return 'ended';
  if (!playWhenReady) return 'paused';
  return state === State.Playing ? 'playing' : 'loading';
}

async function readStatus(): Promise<PlayerStatus> {
  const [track, { position, duration }, { state }, playWhenReady, trackAfter] = await Promise.all([
    TrackPlayer.getActiveTrack(),
    TrackPlayer.getProgress(),
    TrackPlayer.getPlaybackState(),
    TrackPlayer.getPlayWhenReady(),
    TrackPlayer.getActiveTrack(),
  ]);
  // The track changed between the calls, so the position may be either one's.
  if (track?.id !== trackAfter?.id) return readStatus();
  return {
    trackId: track?.id ?? null,
    state: stateOf(state, playWhenReady, duration > 0 && position >= duration),
    playWhenReady,
    positionMs: position * 1000,
    durationMs: duration * 1000,
  };
}

export function createPlayer(): Player {
  // Android takes the audio focus on loading, so nothing is set up before the first Play.
  let loaded = false;
  const onceLoaded =
    <Args extends unknown[]>(command: (...args: Args) => Promise<unknown>) =>
    async (...args: Args) =>
      void (loaded && (await command(...args)));

  return {
    async load(track, startMs) {
      if (!loaded) await setUp();
      await TrackPlayer.pause();
      // Not reset(): it takes 300 ms on Android, and gives up the audio session on iOS.
      await TrackPlayer.removeUpcomingTracks();
      await TrackPlayer.load(nativeTrack(track));
      loaded = true;
      // Also to 0: iOS would otherwise apply a seek that was meant for the track before.
      await TrackPlayer.seekTo(startMs / 1000);
      await dropPlayedTracks();
    },
    async append(track) {
      await TrackPlayer.add(nativeTrack(track));
      await dropPlayedTracks();
    },
    async skip() {
      const playing = await TrackPlayer.getPlayWhenReady();
      await TrackPlayer.skipToNext();
      // Skipping can pause on iOS.
      if (playing) await TrackPlayer.play();
    },
    clearUpcoming: onceLoaded(TrackPlayer.removeUpcomingTracks),
    play: onceLoaded(TrackPlayer.play),
    pause: onceLoaded(TrackPlayer.pause),
    setSpeed: onceLoaded(TrackPlayer.setRate),
    setCaption: onceLoaded(TrackPlayer.updateNowPlayingMetadata),
    status: async () => (loaded ? readStatus() : NOTHING_LOADED),
    onEvent(listener) {
      for (const [native, ours] of EVENTS)
        TrackPlayer.addEventListener(native, () => listener(ours));
      // The end of an interruption is ignored. iOS can report it as a permanent pause, which would
      // stop a listener who has already pressed Play again.
      TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
        if (paused && !(permanent && Platform.OS === 'ios')) listener('interrupted');
      });
    },
  };
}

/** Android stops JavaScript's timers in the background once the service's promise resolves. */
export const registerPlaybackService = () =>
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));
