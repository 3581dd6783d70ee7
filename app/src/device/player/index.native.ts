// The player on phones, over react-native-track-player.
import { AppState, Platform } from 'react-native';
import TrackPlayer, {
  Capability,
  Event,
  IOSCategoryMode,
  PitchAlgorithm,
} from 'react-native-track-player';
import { NativeStatusReader } from './NativeStatusReader';
import { NOTHING_LOADED, type Player, type PlayerEvent, type Track } from './Player';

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

/** How soon to try again when Android's own record of the foreground lags React Native's. */
const SET_UP_RETRY_MS = 250;

const inForeground = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState === 'active') return void setTimeout(resolve, SET_UP_RETRY_MS);
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });

async function startNativePlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: false,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  }).catch((error: { code?: string }) => {
    if (error.code === 'android_cannot_setup_player_in_background')
      return inForeground().then(startNativePlayer);
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') throw error;
  });
}

async function setUp(): Promise<void> {
  await startNativePlayer();
  await TrackPlayer.updateOptions({
    capabilities: BUTTONS,
    compactCapabilities: BUTTONS,
    progressUpdateEventInterval: 0.25,
    android: {
      // A notification's chime then only lowers the volume; a call still pauses.
      alwaysPauseOnInterruption: false,
      // It outlasts the wait for a lost network; Android may refuse to foreground again.
      stopForegroundGracePeriod: 40,
    },
  });
}

// iOS's default algorithm allows only a few fixed speeds.
const nativeTrack = ({ id, url, title, artist }: Track) => ({
  id,
  url,
  title,
  artist,
  pitchAlgorithm: PitchAlgorithm.Voice,
});

/** Android's cost per command grows with the queue. */
async function dropPlayedTracks(): Promise<void> {
  const played = (await TrackPlayer.getActiveTrackIndex()) ?? 0;
  if (played > 0) await TrackPlayer.remove(Array.from({ length: played }, (_, index) => index));
}

export function createPlayer(): Player {
  const statusReader = new NativeStatusReader();
  let prepared: Promise<void> | undefined;
  // Android takes the audio focus on loading, so nothing is loaded before the first Play.
  let loaded = false;
  const onceLoaded =
    <Args extends unknown[]>(command: (...args: Args) => Promise<unknown>) =>
    async (...args: Args) =>
      void (loaded && (await command(...args)));

  function seek(positionMs: number): Promise<void> {
    statusReader.expectPosition(positionMs);
    return TrackPlayer.seekTo(positionMs / 1000);
  }

  return {
    seamless: Platform.OS === 'android',
    prepare: () =>
      (prepared ??= setUp().catch((error: unknown) => {
        prepared = undefined;
        throw error;
      })),
    async load(track, startMs) {
      await TrackPlayer.pause();
      // Not reset(): it takes 300 ms on Android, and gives up the audio session on iOS.
      await TrackPlayer.removeUpcomingTracks();
      await TrackPlayer.load(nativeTrack(track));
      loaded = true;
      // Also to 0: iOS would otherwise apply a seek that was meant for the track before.
      await seek(startMs);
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
    seek: onceLoaded(seek),
    clearUpcoming: onceLoaded(TrackPlayer.removeUpcomingTracks),
    play: onceLoaded(TrackPlayer.play),
    pause: onceLoaded(TrackPlayer.pause),
    setSpeed: onceLoaded(TrackPlayer.setRate),
    setCaption: onceLoaded(TrackPlayer.updateNowPlayingMetadata),
    status: async () => (loaded ? statusReader.read() : NOTHING_LOADED),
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
