// The histories of all the paths in the beam, as one tree of steps. Steps that no path leads back
// through are swept out, so memory follows the length of the path that wins.

export const NO_STEP = -1;

const [NODE, FRAME, BEFORE, DUE] = [0, 1, 2, 3];
const FIELDS = 4;
const FIRST_CAPACITY = 1 << 15;

export class Trail {
  private rows = new Int32Array(FIRST_CAPACITY * FIELDS);
  private count = 0;

  add(node: number, frame: number, before: number, due: number): number {
    const { rows } = this;
    const at = this.count * FIELDS;
    rows[at + NODE] = node;
    rows[at + FRAME] = frame;
    rows[at + BEFORE] = before;
    rows[at + DUE] = due;
    return this.count++;
  }

  nodeOf(step: number): number {
    return this.rows[step * FIELDS + NODE]!;
  }

  frameOf(step: number): number {
    return this.rows[step * FIELDS + FRAME]!;
  }

  before(step: number): number {
    return this.rows[step * FIELDS + BEFORE]!;
  }

  /** The word of the Quran that would come next on this path. */
  dueAfter(step: number): number {
    return this.rows[step * FIELDS + DUE]!;
  }

  /** Makes room for `wanted` more steps. It may renumber the steps of the `living`. */
  reserve(wanted: number, living: { step: number }[]): void {
    if ((this.count + wanted) * FIELDS <= this.rows.length) return;
    const moved = new Int32Array(this.count).fill(NO_STEP);
    let kept = 0;
    for (let { step } of living) {
      for (; step !== NO_STEP && moved[step] === NO_STEP; step = this.before(step))
        moved[step] = kept++;
    }
    const rows = new Int32Array(Math.max(FIRST_CAPACITY, 3 * (kept + wanted)) * FIELDS);
    for (let step = 0; step < moved.length; step++) {
      if (moved[step] === NO_STEP) continue;
      const [from, to, before] = [step * FIELDS, moved[step]! * FIELDS, this.before(step)];
      for (let field = 0; field < FIELDS; field++) rows[to + field] = this.rows[from + field]!;
      if (before !== NO_STEP) rows[to + BEFORE] = moved[before]!;
    }
    for (const one of living) if (one.step !== NO_STEP) one.step = moved[one.step]!;
    [this.rows, this.count] = [rows, kept];
  }
}
