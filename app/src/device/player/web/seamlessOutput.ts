// Plays the queue as one unbroken stream: each track's frames are written after the last one's, on
// the Media Source of a single audio element.
import { NOTHING_LOADED, type PlayerStatus, type Track } from '../Player';
import { ELEMENT_CHANGES, isFlowing, setRate, stretchLeadMs, type Output } from './Output';
import { Splice } from './Splice';
import { Tape } from './Tape';

/** The element has decoded about this far past what is heard, and would not notice a change there. */
const DECODED_AHEAD_MS = 600;

export function createSeamlessOutput(onChange: () => void): Output {
  const element = new Audio();
  let tape: Tape;
  /** The sounding track, then those that wait. */
  let splices: Splice[] = [];
  /** Once the tape is closed: the tracks that came too late for it. */
  let latecomers: Track[] | null = null;
  let wantsSound = false;

  const isDecoded = (tapeMs: number) =>
    tapeMs - tape.positionMs < DECODED_AHEAD_MS * Math.max(1, element.playbackRate);

  function add(track: Track): void {
    if (latecomers) latecomers.push(track);
    else splices.push(new Splice(track, tape, splices.at(-1), changed));
  }

  function restart(tracks: Track[], startMs: number): void {
    splices.forEach((splice) => splice.drop());
    [tape, splices, latecomers] = [new Tape(element), [], null];
    tracks.forEach(add);
    element.currentTime = Math.max(0, splices[0]!.zeroMs + startMs) / 1000;
    sound();
  }

  const queued = () => [...splices.map(({ track }) => track), ...(latecomers ?? [])];

  /** Lets go of what has played, and closes the tape just before it runs out. */
  function catchUp(): void {
    const reached = ({ startMs }: Splice) =>
      startMs !== null && (element.ended || startMs <= tape.positionMs);
    while (splices[1] && reached(splices[1])) splices.shift();
    const last = splices.find(({ state }) => state !== 'whole') ?? splices.at(-1);
    if (!last || last.state === 'writing') return;
    if (!latecomers && isDecoded(last.endMs)) {
      latecomers = [];
      void tape.close();
    }
    if (element.ended && last.state === 'whole' && latecomers?.length) restart(latecomers, 0);
  }

  function changed(): void {
    catchUp();
    onChange();
  }

  function sound(): void {
    if (!wantsSound || element.ended) return;
    element.play().catch(() => {
      // A refusal shows in status() as a pause.
    });
  }

  function setWantsSound(wanted: boolean): void {
    wantsSound = wanted;
    if (wanted) sound();
    else element.pause();
  }

  /** A seek makes the element decode again what has been changed under it. */
  function forgetDecoded(tapeMs: number): void {
    if (isDecoded(tapeMs)) element.currentTime = Math.min(tapeMs, tape.positionMs) / 1000;
  }

  function state(active: Splice): PlayerStatus['state'] {
    const ranOut = element.ended || tape.positionMs >= active.endMs;
    if (element.error || (active.state === 'failed' && ranOut)) return 'failed';
    if (element.ended) return 'ended';
    if (element.paused) return 'paused';
    return isFlowing(element) ? 'playing' : 'loading';
  }

  for (const name of [...ELEMENT_CHANGES, 'ended']) element.addEventListener(name, changed);

  return {
    seamless: true,
    async load(track, startMs) {
      setWantsSound(false);
      restart([track], startMs);
    },
    append: async (track) => add(track),
    async clearUpcoming() {
      catchUp();
      latecomers &&= [];
      const dropped = splices.splice(1);
      dropped.forEach((splice) => splice.drop());
      const fromMs = dropped[0]?.startMs;
      if (typeof fromMs !== 'number') return;
      if (latecomers) return restart(queued(), tape.positionMs - splices[0]!.zeroMs);
      await tape.eraseFrom(fromMs);
      forgetDecoded(fromMs);
    },
    async endTrackAt(endMs) {
      const active = splices[0]!;
      if (latecomers) return;
      await active.cutAt(endMs);
      forgetDecoded(active.zeroMs + endMs);
    },
    async seek(positionMs) {
      const tapeMs = splices[0]!.zeroMs + positionMs;
      if (latecomers || tapeMs < tape.oldestMs) restart(queued(), positionMs);
      else element.currentTime = tapeMs / 1000;
    },
    skip: async () => void (queued().length > 1 && restart(queued().slice(1), 0)),
    play: async () => setWantsSound(true),
    pause: async () => setWantsSound(false),
    setSpeed: async (speed) => setRate(element, speed),
    async status() {
      catchUp();
      const active = splices[0];
      if (!active) return NOTHING_LOADED;
      const now = state(active);
      return {
        trackId: active.track.id,
        state: now,
        playWhenReady: wantsSound && now !== 'paused',
        positionMs: Math.max(0, tape.positionMs - active.zeroMs + stretchLeadMs(element)),
        durationMs: active.state === 'whole' ? active.endMs - active.zeroMs : 0,
      };
    },
  };
}
