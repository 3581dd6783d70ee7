// The ways through the script, built word by word as a search reaches them.
import { SILENCE, statesOf } from '../text/phones';
import { pronounce } from '../text/pronounce';
import { opensPassage, WORDS } from '../text/script';
import { NO_STEP } from './Trail';

export const NO_WORD = -1;

export interface Node {
  readonly id: number;
  readonly state: number;
  /** A pause has the state `SILENCE`, and the word that is due after it. */
  readonly word: number;
  /** A word forks at most once, where its two endings part. */
  next: Node | undefined;
  fork: Node | undefined;
  opensWord: boolean;
  /** On a word's last node: the next word may follow at once, or after a pause. */
  endsJoined: boolean;
  endsInPause: boolean;

  // The best path that is here now, and the best that will be at the next frame.
  cost: number;
  step: number;
  offeredAt: number;
  offeredCost: number;
  offeredBy: number;
}

function remembered<T>(build: (word: number) => T): (word: number) => T {
  const built = new Map<number, T>();
  return (word) => built.get(word) ?? built.set(word, build(word)).get(word)!;
}

export class Graph {
  readonly nodes: Node[] = [];
  /** Whatever is not the script: speech, noise, or the silence around it. */
  readonly outside = this.add(SILENCE, NO_WORD);
  readonly pauseBefore = remembered((word) => this.add(SILENCE, word));
  /** A word's first nodes, when it is begun afresh and when it is joined to the one before. */
  readonly afterPause = remembered((word) => this.buildWord(word, undefined));
  readonly joined = remembered((word) => this.buildWord(word, WORDS[word - 1]));

  constructor(private readonly holds: (word: number) => boolean = () => true) {}

  private add(state: number, word: number): Node {
    // prettier-ignore
    const node: Node = {
      id: this.nodes.length, state, word, next: undefined, fork: undefined,
      opensWord: false, endsJoined: false, endsInPause: false,
      cost: 0, step: NO_STEP, offeredAt: -1, offeredCost: 0, offeredBy: NO_STEP,
    };
    this.nodes.push(node);
    return node;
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
