// Frames as a perfect model would score them, made from a plan of what is said. No sound is made.
import { COST_PER_NAT, MAX_COST } from '../acoustics/costs';
import { FRAME_MS, type Frames } from '../acoustics/Frames';
import { SILENCE, STATE_COUNT, statesOf } from '../text/phones';
import { pronounce } from '../text/pronounce';
import { firstWordOf, lineOf, wordCountOf, WORDS } from '../text/script';

/** Words of the script that are read in one breath, frames of silence, or frames of babble. */
export type Said = number[] | { pause: number } | { babble: number };

export const wordsOf = (line: number) =>
  Array.from({ length: wordCountOf(line) }, (_, index) => firstWordOf(line) + index);

/** `misheard` is the share of frames in which a wrong state is the likeliest. */
export function recite(plan: Said[], { seed = 1, misheard = 0.1 } = {}) {
  const next = () => (seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const anyState = () => Math.floor(next() * SILENCE);
  const states: number[] = [];
  const spoken: { line: number; word: number; startMs: number }[] = [];
  const hold = (state: number) =>
    states.push(...Array<number>(2 + Math.floor(next() * 4)).fill(state));
  for (const said of plan) {
    if ('pause' in said) states.push(...Array<number>(said.pause).fill(SILENCE));
    else if ('babble' in said)
      for (const end = states.length + said.babble; states.length < end;) hold(anyState());
    else {
      for (const [at, word] of said.entries()) {
        const line = lineOf(word);
        spoken.push({
          line,
          word: word - firstWordOf(line) + 1,
          startMs: states.length * FRAME_MS,
        });
        statesOf(pronounce(WORDS[word]!, WORDS[said[at - 1]!], WORDS[said[at + 1]!])).forEach(hold);
      }
    }
  }

  const costs = new Uint8Array(states.length * STATE_COUNT);
  for (const [frame, state] of states.entries()) {
    const row = costs.subarray(frame * STATE_COUNT, (frame + 1) * STATE_COUNT);
    row.forEach((_, at) => (row[at] = MAX_COST * (0.5 + next() / 2)));
    const isMisheard = state !== SILENCE && next() < misheard;
    if (isMisheard) row[anyState()] = 0;
    row[state] = isMisheard ? 3 * COST_PER_NAT : 0;
  }
  const quietness = Uint8Array.from(states, (state) => (state === SILENCE ? 70 : 20));
  return { frames: { costs, quietness } satisfies Frames, spoken };
}
