// Viterbi search with a beam, over the whole script.
import { COST_PER_NAT, type Costs } from '../acoustics/costs';
import { SILENCE, STATE_COUNT } from '../text/phones';
import {
  AMIN_LINE,
  firstWordOf,
  FORMULA_LINES,
  isFormula,
  opensLine,
  opensPassage,
} from '../text/script';
import { Graph, NO_WORD, packPlace, unpackPlace, type Node, type Place } from './Graph';
import { NO_STEP, Trail } from './Trail';

/** A path enters a node at a frame. */
export interface Step {
  node: Place;
  frame: number;
}

/** Words at which the recitation may be picked up, from one frame until another. */
export interface Entry {
  firstWord: number;
  lastWord: number;
  /** In nats: how much better these words must fit than the alternatives. */
  price: number;
  fromFrame?: number;
  toFrame?: number;
}

/** What each liberty costs a path, in nats. */
export const USUAL_PRICES = {
  /** For each frame of sound that is not the script. */
  stray: 2.8,
  pauseInAyah: 8,
  repeat: 35,
  /** Leaving an ayah unfinished, or coming in after its first word. */
  breakOff: 20,
  /** Going on, after something else, from where the recitation stopped. */
  resume: 25,
  formula: 25,
  /** Paths that fall this far behind the best are dropped. */
  beam: 130,
  /** A jump opens many words at once, so only a path this close to the best may make one. */
  jumpBeam: 30,
};

type Prices = typeof USUAL_PRICES;

/** Where everything fits about equally, as in noise, the beam narrows to keep this many paths. */
const CROWD = 2000;
const AFTER_AL_FATIHAH = firstWordOf(8);
const LONGEST_REPEAT_WORDS = 60;
/** A reciter takes a breath before going back. */
const SHORTEST_BREATH_FRAMES = 4;
/** A jump lands only on a sound that is at least this likely, in nats. */
const LANDING = 6;

const units = (nats: number) => Math.round(nats * COST_PER_NAT);

class Search {
  private readonly trail = new Trail();
  private readonly waiting: Entry[];
  private open: Entry[] = [];
  private active: Node[];
  private offered: Node[] = [];
  private frame = 0;
  private row = 0;
  private best = 0;
  private beam: number;
  private readonly prices: Prices;

  constructor(
    private readonly costs: Costs,
    entries: Entry[],
    prices: Prices,
    private readonly graph: Graph,
  ) {
    this.waiting = entries.toSorted((a, b) => (b.fromFrame ?? 0) - (a.fromFrame ?? 0));
    this.active = [graph.outside];
    this.prices = { ...prices };
    for (const name of Object.keys(prices) as (keyof Prices)[])
      this.prices[name] = units(prices[name]);
    this.beam = this.prices.beam;
  }

  run(): Step[] {
    const { trail, costs } = this;
    for (; this.row < costs.length; this.frame++, this.row += STATE_COUNT) {
      for (let at = 0; at < this.active.length; at++) this.leave(this.active[at]!);
      this.advance();
      trail.reserve(this.active.length, this.active);
      this.recordSteps();
    }
    const finalCost = (node: Node) => node.cost + (isAtRest(node) ? 0 : this.prices.breakOff);
    const last = this.active.reduce((a, b) => (finalCost(b) < finalCost(a) ? b : a));
    const steps: Step[] = [];
    for (let { step } = last; step !== NO_STEP; step = trail.before(step)) {
      steps.push({ node: unpackPlace(trail.nodeOf(step)), frame: trail.frameOf(step) });
    }
    return steps.reverse();
  }

  private offer(node: Node, cost: number, by: number): void {
    if (node.offeredAt !== this.frame) {
      node.offeredAt = this.frame;
      this.offered.push(node);
    } else if (cost >= node.offeredCost) return;
    node.offeredCost = cost;
    node.offeredBy = by;
  }

  private leave(node: Node): void {
    const { cost, step, next, fork } = node;
    this.offer(node, cost, step);
    if (next !== undefined) this.offer(next, cost, step);
    if (fork !== undefined) this.offer(fork, cost, step);
    if (node.endsJoined || node.endsInPause) this.leaveWord(node);
    else if (node === this.graph.outside) this.comeInside(node);
    else if (node.state === SILENCE) this.leavePause(node);
  }

  private leaveWord({ word, cost, step, endsJoined, endsInPause }: Node): void {
    const { graph, prices } = this;
    if (endsJoined) for (const node of graph.joined(word + 1)) this.offer(node, cost, step);
    if (!endsInPause) return;
    this.offer(
      graph.pauseBefore(word + 1),
      cost + (opensLine(word + 1) ? 0 : prices.pauseInAyah),
      step,
    );
    // A reciter may run from a formula or a surah's end straight into what follows.
    if (opensPassage(word + 1)) this.offer(graph.outside, cost, step);
  }

  private leavePause(pause: Node): void {
    const { graph, prices } = this;
    const { word, cost, step } = pause;
    this.offer(graph.outside, cost + (opensLine(word) ? 1 : prices.breakOff), step);
    if (!opensPassage(word))
      for (const node of graph.afterPause(word)) this.offer(node, cost, step);
    const hasBreathed = this.frame - this.trail.frameOf(step) >= SHORTEST_BREATH_FRAMES;
    if (!hasBreathed || !this.mayJump(pause) || isFormula(word - 1)) return;
    for (let back = word - 1; back >= word - LONGEST_REPEAT_WORDS; back--) {
      this.jump(pause, back, prices.repeat);
      if (opensPassage(back)) break;
    }
  }

  private comeInside(outside: Node): void {
    if (!this.mayJump(outside)) return;
    const { waiting, prices, frame } = this;
    while (waiting.length > 0 && (waiting.at(-1)!.fromFrame ?? 0) <= frame)
      this.open.push(waiting.pop()!);
    this.open = this.open.filter(({ toFrame = Infinity }) => frame <= toFrame);
    const due = this.dueAfter(outside.step);
    for (const line of FORMULA_LINES) {
      // "Amin" is little but two long vowels, which would fit anywhere.
      if (line === AMIN_LINE && due !== AFTER_AL_FATIHAH) continue;
      this.jump(outside, firstWordOf(line), prices.formula);
    }
    if (due !== NO_WORD && !isFormula(due)) this.jump(outside, due, prices.resume);
    for (const { firstWord, lastWord, price } of this.open) {
      for (let word = firstWord; word <= lastWord; word++) {
        this.jump(outside, word, units(price) + (opensLine(word) ? 0 : prices.breakOff));
      }
    }
  }

  private mayJump({ cost }: Node): boolean {
    const isVoiced = this.costs[this.row + SILENCE]! > 0 || this.frame === 0;
    return isVoiced && cost <= this.best + this.prices.jumpBeam;
  }

  /** The expected words, and any that a recording opens in the middle of, need no likely landing. */
  private jump({ cost, step }: Node, word: number, price: number): void {
    for (const node of this.graph.afterPause(word)) {
      const lands = price === 0 || this.costs[this.row + node.state]! <= LANDING * COST_PER_NAT;
      if (lands || this.frame === 0) this.offer(node, cost + price, step);
    }
  }

  /** Scores what was offered against this frame, and keeps what stays inside the beam. */
  private advance(): void {
    const { offered, costs, row, prices } = this;
    const { outside } = this.graph;
    const strayCost = Math.min(prices.stray, costs[row + SILENCE]!);
    let best = 2 ** 30 - 1;
    for (let at = 0; at < offered.length; at++) {
      const node = offered[at]!;
      node.cost = node.offeredCost + (node === outside ? strayCost : costs[row + node.state]!);
      if (node.cost < best) best = node.cost;
    }
    const limit = best + this.beam;
    let kept = 0;
    for (let at = 0; at < offered.length; at++) {
      const node = offered[at]!;
      node.step = node.offeredBy;
      if (node.cost <= limit || node === outside) offered[kept++] = node;
    }
    offered.length = kept;
    this.active = offered;
    this.offered = [];
    this.best = best;
    const change = kept > CROWD ? -(this.beam >> 4) : 4 + (this.beam >> 5);
    this.beam = Math.min(prices.beam, this.beam + change);
  }

  /** Adds a step for each path that has just entered its node. */
  private recordSteps(): void {
    const { active, trail, frame } = this;
    for (let at = 0; at < active.length; at++) {
      const node = active[at]!;
      const { step, state, word } = node;
      const place = packPlace(node);
      if (step !== NO_STEP && trail.nodeOf(step) === place) continue;
      const isQuran = state !== SILENCE && !isFormula(word);
      node.step = trail.add(place, frame, step, isQuran ? word + 1 : this.dueAfter(step));
    }
  }

  private dueAfter(step: number): number {
    return step === NO_STEP ? NO_WORD : this.trail.dueAfter(step);
  }
}

/** The steps of the cheapest path, in order. Each lasts until the frame of the next. */
export function bestPath(
  costs: Costs,
  entries: Entry[],
  prices = USUAL_PRICES,
  graph = new Graph(),
): Step[] {
  return new Search(costs, entries, prices, graph).run();
}

/** Whether a recording may end here without breaking off. */
function isAtRest({ state, word, endsInPause, endsJoined }: Node): boolean {
  if (state === SILENCE) return word === NO_WORD || opensLine(word);
  return (endsInPause || endsJoined) && opensLine(word + 1);
}
