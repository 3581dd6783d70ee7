// The kinds of stored field: how each is checked, and how two tabs' changes to it are joined.
import { is, number, refine, type Struct } from 'superstruct';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a Struct's type is invariant
export type Schema = Struct<any, any>;

export interface Field {
  /** What is sound of a saved value; undefined if nothing is. */
  keepSound(saved: unknown): unknown;
  /** Makes the changes from `base` to `ours` in `theirs`. */
  merge(base: unknown, ours: unknown, theirs: unknown): unknown;
}

type Items = Map<string, unknown>;

export const same = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

const mergeWhole: Field['merge'] = (base, ours, theirs) => (same(base, ours) ? theirs : ours);

function mergeItems(base: Items, ours: Items, theirs: Items): [string, unknown][] {
  return [...new Set([...theirs.keys(), ...ours.keys()])]
    .map((id): [string, unknown] => [id, mergeWhole(base.get(id), ours.get(id), theirs.get(id))])
    .filter(([, item]) => item !== undefined);
}

export const between = (min: number, max: number) =>
  refine(number(), 'between', (value) => value >= min && value <= max);

/** One value: the tab that changed it last wins. */
export const single = (schema: Schema): Field => ({
  keepSound: (saved) => (is(saved, schema) ? saved : undefined),
  merge: mergeWhole,
});

/** An array whose items are checked and merged one by one. */
export function listOf<Item>(schema: Schema, idOf: (item: Item) => string): Field {
  const byId = (list: unknown) => new Map((list as Item[]).map((item) => [idOf(item), item]));
  return {
    keepSound: (saved) =>
      Array.isArray(saved) ? saved.filter((item) => is(item, schema)) : undefined,
    merge: (base, ours, theirs) =>
      mergeItems(byId(base), byId(ours), byId(theirs)).map(([, item]) => item),
  };
}

/** An object whose entries are checked and merged one by one. */
export function recordOf(schema: Schema): Field {
  const byId = (record: unknown) => new Map(Object.entries(record as object));
  return {
    keepSound: (saved) =>
      saved && typeof saved === 'object' && !Array.isArray(saved)
        ? Object.fromEntries(Object.entries(saved).filter(([, item]) => is(item, schema)))
        : undefined,
    merge: (base, ours, theirs) =>
      Object.fromEntries(mergeItems(byId(base), byId(ours), byId(theirs))),
  };
}
