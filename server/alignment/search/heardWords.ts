// A path as the words that it passed through, each with how well it fitted.
import { COST_PER_NAT, type Costs } from '../acoustics/costs';
import { FRAME_MS } from '../acoustics/Frames';
import { lettersOf } from '../text/letters';
import { SILENCE, STATE_COUNT, STATES_PER_PHONE } from '../text/phones';
import { WORDS } from '../text/script';
import type { Step } from './bestPath';

export interface HeardWord {
  /** Its number in the script. */
  word: number;
  startFrame: number;
  endFrame: number;
  /** The states passed through, and the sum of their mean costs in nats. */
  states: number;
  misfit: number;
  /** Of all its frames together, in nats. */
  cost: number;
  /** False when the recording ends inside it. */
  finished: boolean;
}

/** About as long as a consonant that is not doubled. */
const OWN_SHARE_FRAMES = 80 / FRAME_MS;

/**
 * In "mim-ma" one word's last letter merges into the next word's first, and the sound is held. Both
 * words need it: the second gets enough of it to be heard whole, and the first the rest.
 */
function shareMergedSound(before: HeardWord, begun: HeardWord): void {
  if (!lettersOf(WORDS[begun.word]!)[0]!.doubled) return;
  begun.startFrame = Math.max(begun.startFrame, begun.endFrame - OWN_SHARE_FRAMES);
  before.endFrame = begun.startFrame;
}

/** Below this cost for silence, a frame is more an echo or a breath than a voice. */
const FAINT = 4 * COST_PER_NAT;

const ONSET_FRAMES = 40 / FRAME_MS;

/** The breath before a word is easily taken for its first consonant. */
function startAfterPause(begun: HeardWord, earliest: number, costs: Costs): void {
  let [gain, best] = [0, 0];
  for (let frame = begun.startFrame; frame < begun.endFrame - 3; frame++) {
    gain += FAINT - costs[frame * STATE_COUNT + SILENCE]!;
    if (gain > best) [best, begun.startFrame] = [gain, frame + 1];
  }
  // A start that is late clips the word, and one that is a little early costs nothing.
  begun.startFrame = Math.max(earliest, begun.startFrame - ONSET_FRAMES);
}

export function heardWords(steps: Step[], costs: Costs): HeardWord[] {
  const words: HeardWord[] = [];
  for (const [index, { node, frame }] of steps.entries()) {
    const { state, word } = node;
    if (state === SILENCE) continue;
    const endFrame = steps[index + 1]?.frame ?? costs.length / STATE_COUNT;
    if (node.opensWord) {
      words.push({
        word,
        startFrame: frame,
        endFrame,
        states: 0,
        misfit: 0,
        cost: 0,
        finished: false,
      });
    }
    let total = 0;
    for (let at = frame; at < endFrame; at++) total += costs[at * STATE_COUNT + state]!;
    const heard = words.at(-1)!;
    heard.endFrame = endFrame;
    heard.states++;
    heard.cost += total / COST_PER_NAT;
    if (heard.states === STATES_PER_PHONE) {
      const before = words.at(-2);
      if (before?.endFrame === heard.startFrame) shareMergedSound(before, heard);
      else startAfterPause(heard, before ? before.endFrame + 1 : 0, costs);
    }
    heard.misfit += total / (endFrame - frame) / COST_PER_NAT;
    heard.finished = node.endsInPause || node.endsJoined;
  }
  return words;
}

/**
 * How far the words are from a free choice of phones, in nats. Every state counts the same, however
 * long it lasted: long vowels fit almost any text, and it is the consonants that tell.
 */
export function misfitOf(words: HeardWord[]): number {
  const sum = (field: 'misfit' | 'states') => words.reduce((total, word) => total + word[field], 0);
  return words.length > 0 ? sum('misfit') / sum('states') : Infinity;
}
