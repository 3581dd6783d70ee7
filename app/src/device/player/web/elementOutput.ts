// For browsers whose Media Source takes no MP3: two audio elements, one sounding while the other
// loads the next track. A short gap is heard between tracks.
import { NOTHING_LOADED, type PlayerStatus, type Track } from '../Player';
import { ElementClock } from './ElementClock';
import { ELEMENT_CHANGES, isFlowing, setRate, type Output } from './Output';

/** Also needed for 0: a start that was set for a file that never loaded outlives that file. */
function seek(element: HTMLAudioElement, positionMs: number): void {
  if (element.currentTime !== positionMs / 1000) element.currentTime = positionMs / 1000;
}

export function createElementOutput(onChange: () => void): Output {
  const clock = new ElementClock();
  let [active, spare] = [createElement(), createElement()];
  let queue: Track[] = [];
  let wantsSound = false;
  let ranOut = false;

  function createElement(): HTMLAudioElement {
    const element = new Audio();
    element.preload = 'auto';
    element.addEventListener('playing', () => clock.start(element));
    for (const name of ELEMENT_CHANGES)
      element.addEventListener(name, () => element === active && onChange());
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
    if (!wantsSound || active.ended) return;
    active.play().catch(() => {
      // A refusal shows in status() as a pause.
    });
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
    onChange();
  }

  function setWantsSound(wanted: boolean): void {
    wantsSound = wanted;
    if (wanted) sound();
    else active.pause();
  }

  function state(): PlayerStatus['state'] {
    if (active.error) return 'failed';
    if (ranOut) return 'ended';
    if (active.ended) return 'playing';
    if (active.paused) return 'paused';
    return isFlowing(active) ? 'playing' : 'loading';
  }

  return {
    seamless: false,
    async load(track, startMs) {
      setWantsSound(false);
      active.src = track.url;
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
    seek: async (positionMs) => seek(active, positionMs),
    skip: async () => advance(),
    play: async () => setWantsSound(true),
    pause: async () => setWantsSound(false),
    setSpeed: async (speed) => [active, spare].forEach((element) => setRate(element, speed)),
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
  };
}
