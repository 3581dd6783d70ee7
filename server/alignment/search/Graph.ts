// The ways through the script, built word by word as a search reaches them.
import { SILENCE, statesOf } from '../text/phones';
import { pronounce } from '../text/pronounce';
import { opensPassage, WORDS } from '../text/script';
import { NO_STEP } from './Trail';

export const NO_WORD = -1;

/** What a path's history keeps of a node, which fits in one number. */
export interface Place {
  readonly state: number;
  /** A pause has the state `SILENCE`, and the word that is due after it. */
  readonly word: number;
  opensWord: boolean;
  /** On a word's last node: the next word may follow at once, or after a pause. */
  endsJoined: boolean;
  endsInPause: boolean;
}

export const packPlace = ({ word, state, opensWord, endsJoined, endsInPause }: Place) =>
  (word << 10) | (state << 3) | (+opensWord << 2) | (+endsJoined << 1) | +endsInPause;

export const unpackPlace = (packed: number): Place => ({
  word: packed >> 10,
  state: (packed >> 3) & 127,
  opensWord: (packed & 4) > 0,
  endsJoined: (packed & 2) > 0,
  endsInPause: (packed & 1) > 0,
});

export interface Node extends Place {
  /** A word forks at most once, where its two endings part. */
  next: Node | undefined;
  fork: Node | undefined;

  // The best path that is here now, and the best that will be at the next frame.
  cost: number;
  step: number;
  offeredAt: number;
  offeredCost: number;
  offeredBy: number;
}

const WORDS_REMEMBERED = 2000;

function remembered<T>(build: (word: number) => T): (word: number) => T {
  const built = new Map<number, T>();
  return (word) => {
    const known = built.get(word);
    if (known) return known;
    // Paths keep the nodes that they are in, and the rest are built again if they are reached.
    if (built.size >= WORDS_REMEMBERED) built.clear();
    return built.set(word, build(word)).get(word)!;
  };
}

export class Graph {
  /** Whatever is not the script: speech, noise, or the silence around it. */
  readonly outside = this.add(SILENCE, NO_WORD);
  readonly pauseBefore = remembered((word) => this.add(SILENCE, word));
  /** A word's first nodes, when it is begun afresh and when it is joined to the one before. */
  readonly afterPause = remembered((word) => this.buildWord(word, undefined));
  readonly joined = remembered((word) => this.buildWord(word, WORDS[word - 1]));

  constructor(private readonly holds: (word: number) => boolean = () => true) {}

  private add(state: number, word: number): Node {
    // prettier-ignore
    return {
      state, word, next: undefined, fork: undefined,
      opensWord: false, endsJoined: false, endsInPause: false,
      cost: 0, step: NO_STEP, offeredAt: -1, offeredCost: 0, offeredBy: NO_STEP,
    };
  }

  /** Returns the last node of the chain, which is `from` when there are no phones. */
  private extend(from: Node, phones: string): Node {
    return statesOf(phones).reduce(
      (last, state) => (last[last.next ? 'fork' : 'next'] = this.add(state, from.word)),
      from,
    );
  }

  /** A word's two endings share the phones that they have in common. */
  private buildWord(word: number, previous: string | undefined): Node[] {
    if (!this.holds(word)) return [];
    const stopping = pronounce(WORDS[word]!, previous);
    const going = opensPassage(word + 1) ? '' : pronounce(WORDS[word]!, previous, WORDS[word + 1]);
    let shared = 0;
    while (shared < stopping.length && stopping[shared] === going[shared]) shared++;

    const root = this.add(SILENCE, word);
    const parting = this.extend(root, stopping.slice(0, shared));
    this.extend(parting, stopping.slice(shared)).endsInPause = true;
    if (going) this.extend(parting, going.slice(shared)).endsJoined = true;
    const firsts = [root.next, root.fork].filter((node) => node !== undefined);
    for (const node of firsts) node.opensWord = true;
    return firsts;
  }
}
