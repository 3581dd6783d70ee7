// The player on the web: an output, joined to the lock screen and to the app's other tabs.
import type { Player, PlayerEvent } from './Player';
import { createElementOutput } from './web/elementOutput';
import { createSeamlessOutput } from './web/seamlessOutput';
import { Tape } from './web/Tape';

const BUTTONS: [MediaSessionAction, PlayerEvent][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
];

export function createPlayer(): Player {
  let notify: (event: PlayerEvent) => void = () => {};
  const createOutput = Tape.isSupported() ? createSeamlessOutput : createElementOutput;
  const output = createOutput(() => notify('changed'));
  const lockScreen = navigator.mediaSession as MediaSession | undefined;
  const otherTabs = new BroadcastChannel('quran-audio-player');
  let playedAt: number | null = null;

  // Of two tabs, the one that was told to play last goes on.
  otherTabs.onmessage = ({ data }: MessageEvent<number>) => {
    if (playedAt !== null && data >= playedAt) notify('interrupted');
  };

  function announce(playing: boolean): void {
    playedAt = playing ? Date.now() : null;
    if (playing) otherTabs.postMessage(playedAt);
    if (lockScreen) lockScreen.playbackState = playing ? 'playing' : 'paused';
  }

  return {
    ...output,
    prepare: async () => {},
    play: () => (announce(true), output.play()),
    pause: () => (announce(false), output.pause()),
    async setCaption({ title, artist }) {
      if (lockScreen) lockScreen.metadata = new MediaMetadata({ title, artist });
    },
    onEvent(listener) {
      notify = listener;
      for (const [action, event] of BUTTONS)
        lockScreen?.setActionHandler(action, () => listener(event));
    },
  };
}

/** A page that is playing stays alive without a service. */
export const registerPlaybackService = () => {};
