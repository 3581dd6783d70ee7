// The player on the web: two audio elements, one sounding while the other loads the next track.
import { ElementClock } from './ElementClock';
import {
  NOTHING_LOADED,
  type Caption,
  type Player,
  type PlayerEvent,
  type PlayerStatus,
  type Track,
} from './Player';

const CHANGES = ['playing', 'waiting', 'pause', 'timeupdate', 'seeked', 'error'];

const BUTTONS: [MediaSessionAction, PlayerEvent][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
];

function showCaption({ title, artist }: Caption): void {
  if (navigator.mediaSession)
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist });
}

/** Also needed for 0: a start that was set for a file that never loaded outlives that file. */
function seek(element: HTMLAudioElement, positionMs: number): void {
  if (element.currentTime !== positionMs / 1000) element.currentTime = positionMs / 1000;
}

export function createPlayer(): Player {
  const clock = new ElementClock();
  let [active, spare] = [createElement(), createElement()];
  let queue: Track[] = [];
  let wantsSound = false;
  let ranOut = false;
  let notify: (event: PlayerEvent) => void = () => {};

  function createElement(): HTMLAudioElement {
    const element = new Audio();
    element.preload = 'auto';
    element.addEventListener('playing', () => clock.start(element));
    for (const name of CHANGES)
      element.addEventListener(name, () => element === active && notify('changed'));
    element.addEventListener('ended', () => element === active && advance());
    return element;
  }

  function preloadNext(): void {
    const next = queue[1];
    if (next) spare.src = next.url;
    else spare.removeAttribute('src');
    spare.load();
    seek(spare, 0);
  }

  function sound(): void {
    // On an ended element play() would start again. A refusal shows in status() as a pause.
    if (wantsSound && !active.ended) active.play().catch(() => {});
  }

  function advance(): void {
    ranOut = queue.length < 2;
    if (!ranOut) {
      active.pause();
      queue.shift();
      [active, spare] = [spare, active];
      sound();
      preloadNext();
    }
    notify('changed');
  }

  function setWantsSound(wanted: boolean): void {
    wantsSound = wanted;
    if (navigator.mediaSession)
      navigator.mediaSession.playbackState = wanted ? 'playing' : 'paused';
    if (wanted) sound();
    else active.pause();
  }

  const hasAudio = () => active.readyState >= active.HAVE_FUTURE_DATA;

  function state(): PlayerStatus['state'] {
    if (active.error) return 'failed';
    if (ranOut) return 'ended';
    if (active.paused && !active.ended) return 'paused';
    const flowing = active.ended || hasAudio();
    return flowing && !active.seeking ? 'playing' : 'loading';
  }

  return {
    async load(track, startMs) {
      setWantsSound(false);
      // Within one surah's file, a seek keeps what is buffered. A starved one needs a new connection.
      if (queue[0]?.url !== track.url || active.error || !hasAudio()) active.src = track.url;
      seek(active, startMs);
      queue = [track];
      ranOut = false;
      preloadNext();
    },
    async append(track) {
      if (queue.push(track) === 2) preloadNext();
    },
    async clearUpcoming() {
      queue = queue.slice(0, 1);
      preloadNext();
    },
    skip: async () => advance(),
    play: async () => setWantsSound(true),
    pause: async () => setWantsSound(false),
    async setSpeed(speed) {
      // Loading a file resets the rate to the default rate.
      for (const element of [active, spare])
        element.defaultPlaybackRate = element.playbackRate = speed;
    },
    setCaption: async (caption) => showCaption(caption),
    async status() {
      if (!queue[0]) return NOTHING_LOADED;
      return {
        trackId: queue[0].id,
        state: state(),
        playWhenReady: wantsSound && state() !== 'paused',
        positionMs: clock.positionMs(active),
        durationMs: Number.isFinite(active.duration) ? active.duration * 1000 : 0,
      };
    },
    onEvent(listener) {
      notify = listener;
      for (const [action, event] of BUTTONS)
        navigator.mediaSession?.setActionHandler(action, () => listener(event));
    },
  };
}

/** A page that is playing stays alive without a service. */
export const registerPlaybackService = () => {};
