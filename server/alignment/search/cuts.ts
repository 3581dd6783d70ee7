// Where one reading ends and the next begins: never inside a word.
import { COST_PER_NAT } from '../acoustics/costs';
import { FRAME_MS, type Frames } from '../acoustics/Frames';
import { SILENCE, STATE_COUNT } from '../text/phones';

/** A voice that lasts this long is something said, and not a breath or an echo. */
const SHORTEST_UTTERANCE = 400 / FRAME_MS;
const SURELY_VOICED = 4 * COST_PER_NAT;
const REACH = 200 / FRAME_MS;
const SAME_DECIBELS = 4;
/** A cut keeps this clear of the word after it, where the pause is long enough. */
const LEAD_IN = 60 / FRAME_MS;

/** The stretches of voice between two frames, each as its first frame and the one after its last. */
export function utterancesIn({ costs }: Frames, from: number, to: number): [number, number][] {
  const found: [number, number][] = [];
  for (let frame = from; frame < to; frame++) {
    if (costs[frame * STATE_COUNT + SILENCE]! < SURELY_VOICED) continue;
    const last = found.at(-1);
    if (last && frame - last[1] < 5) last[1] = frame + 1;
    else found.push([frame, frame + 1]);
  }
  return found.filter(([first, end]) => end - first >= SHORTEST_UTTERANCE);
}

/** The pause between two frames, widened over as much of the words as is about as quiet. */
export function lullAround({ quietness }: Frames, from: number, to: number): [number, number] {
  const least =
    Math.max(...quietness.subarray(from, Math.min(to, from + REACH) + 1)) - SAME_DECIBELS;
  let [first, last] = [from, to];
  for (let step = 1; step <= REACH; step++) {
    if (quietness[from - step]! >= least) first = from - step;
    if (quietness[to + step - 1]! >= least) last = to + step;
  }
  return [first, last];
}

/** Of equally quiet frames, the last. */
export function quietestFrame({ quietness }: Frames, from: number, to: number): number {
  const end = to - Math.min(LEAD_IN, (to - from) >> 1);
  let [best, most] = [end, -1];
  for (let frame = from; frame <= end; frame++) {
    const around = (quietness[frame - 1] ?? 255) + (quietness[frame] ?? 255);
    if (around >= most) [best, most] = [frame, around];
  }
  return best;
}
