// Where in the Quran a recording may be. Runs of four phones vote for the places that have them;
// the search then settles which place, if any, is right.
import { readFileSync } from 'node:fs';
import { packagePath } from '../../paths';
import type { Costs } from '../acoustics/costs';
import { FRAME_MS } from '../acoustics/Frames';
import { firstWordOf, lineOf } from '../text/script';
import type { Entry } from './bestPath';
import { freePhones } from './freePhones';

/** Phones that are easily taken for each other count as one. The bounce counts as none. */
const KINDS = 'ao AO i I u U ء ب تط ثسص ج ح خ دض ذزظ ر ش ع غ ف ق ك لL مM نNn ه وw يy'.split(' ');
const KIND_OF = new Map(KINDS.flatMap((kind, index) => [...kind].map((phone) => [phone, index])));

const RUN = 4;
const RUN_COUNT = KINDS.length ** RUN;
/** Votes for places this close together, in phones, add up: a recording drops and adds some. */
const PLACE_WIDTH = 8;
/** A short window finds a short passage, and a long one finds a passage that is hard to hear. */
const WINDOWS = [
  { phones: 50, places: 3 },
  { phones: 160, places: 2 },
];
/** A place with less than this share of the winner's votes is no rival to it. */
const RIVAL_SHARE = 0.6;
const LEAD_FRAMES = 8000 / FRAME_MS;
const LEAD_PHONES = 40;

function* kindsOf<Item>(items: Iterable<Item>, phoneOf: (item: Item) => string) {
  let previous;
  for (const item of items) {
    const kind = KIND_OF.get(phoneOf(item));
    if (kind !== undefined && kind !== previous) yield { kind: (previous = kind), item };
  }
}

const runsOf = (kinds: number[]) => {
  let run = 0;
  return Int32Array.from(kinds, (kind) => (run = (run * KINDS.length + kind) % RUN_COUNT));
};

/** For each run, the places in the Quran's phones where it ends, as a linked list. */
function buildIndex() {
  const kinds: number[] = [];
  const wordAt: number[] = [];
  let word = 0;
  const phones = readFileSync(packagePath('dist/alignment/phones.txt'), 'utf8');
  const counting = (phone: string) => (phone === ' ' && word++, phone);
  for (const { kind } of kindsOf(phones, counting)) {
    kinds.push(kind);
    wordAt.push(word);
  }
  const [latest, counts] = [new Int32Array(RUN_COUNT).fill(-1), new Int32Array(RUN_COUNT)];
  const earlier = runsOf(kinds).map((run, place) => {
    const before = latest[run]!;
    latest[run] = place;
    counts[run]!++;
    return before;
  });
  return { wordAt: Int32Array.from(wordAt), latest, earlier, counts };
}

let index: ReturnType<typeof buildIndex> | undefined;

/** The places at which `runs` most likely begin. A rare run's vote counts for more. */
function likeliestPlaces(runs: Int32Array, wanted: number): number[] {
  const { latest, earlier, counts, wordAt } = index!;
  const votes = new Float32Array(Math.ceil((wordAt.length + runs.length) / PLACE_WIDTH) + 2);
  runs.forEach((run, offset) => {
    const weight = Math.log(3000 / counts[run]!);
    if (weight <= 0) return;
    for (let place = latest[run]!; place >= 0; place = earlier[place]!) {
      const slot = ((place - offset + runs.length) / PLACE_WIDTH) | 0;
      votes[slot]! += weight;
      votes[slot + 1]! += weight;
    }
  });
  const places: number[] = [];
  for (let enough = 0; places.length < wanted;) {
    let [best, most] = [0, 0];
    for (let slot = 0; slot < votes.length; slot++) {
      if (votes[slot]! <= most) continue;
      most = votes[slot]!;
      best = slot;
    }
    if (most <= enough) break;
    enough ||= most * RIVAL_SHARE;
    votes.fill(0, Math.max(0, best - 3), best + 4);
    places.push(best * PLACE_WIDTH - runs.length);
  }
  return places;
}

export function locate(costs: Costs): Omit<Entry, 'price'>[] {
  const { wordAt } = (index ??= buildIndex());
  const wordNear = (place: number) => wordAt[Math.max(0, Math.min(wordAt.length - 1, place))]!;
  const heard = [...kindsOf(freePhones(costs), ({ phone }) => phone)];
  const runs = runsOf(heard.map(({ kind }) => kind));
  const entries = [];
  for (const { phones, places } of WINDOWS) {
    for (let first = 0; first < runs.length - RUN; first += phones / 2) {
      const window = runs.subarray(first, first + phones);
      const end = first + window.length;
      for (const place of likeliestPlaces(window, runs.length < phones ? 2 * places : places)) {
        entries.push({
          firstWord: firstWordOf(lineOf(wordNear(place - LEAD_PHONES))),
          lastWord: wordNear(place + window.length),
          fromFrame: heard[first]!.item.frame - LEAD_FRAMES,
          toFrame: heard[end - 1]!.item.frame,
        });
      }
      if (end === runs.length) break;
    }
  }
  return entries;
}
