// Keeps a slice in storage. A write carries only this tab's changes into what is saved, so two tabs
// never erase each other's.
import { createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { KeyValues } from '@/device/storage/KeyValues';
import { logged, logProblem } from '@/failures/log';
import { same } from './fields';
import { decode, encode, mapFields, versionOf, type StoredSlice, type Values } from './StoredSlice';

/** Sets stored fields to what another tab, or an imported file, holds. */
export const changedElsewhere = createAction<{ name: string; values: Values }>(
  'storage/changedElsewhere',
);

export interface StorageOptions {
  storage: KeyValues;
  onWriteFailed(): void;
}

export function persist<State>(typed: StoredSlice<State>, options: StorageOptions) {
  const { storage, onWriteFailed } = options;
  const stored = typed as StoredSlice;
  const { slice, fields } = stored;
  const key = `persist:${slice.name}`;
  const inTurn = pLimit(1);
  /** This tab's values when it last read or wrote. What differs from them is its own change. */
  let base = slice.getInitialState();

  async function read() {
    const text = await storage.getItem(key);
    const { values, isFromLaterRelease } = decode(stored, text);
    return { text, theirs: { ...base, ...values }, isFromLaterRelease };
  }

  const merge = (ours: Values, theirs: Values) =>
    mapFields(stored, (name, field) => field.merge(base[name], ours[name], theirs[name]));

  async function write(ours: Values): Promise<void> {
    const { text, theirs, isFromLaterRelease } = await read();
    // Writing would drop whatever the later release added.
    if (isFromLaterRelease) return logProblem(`saving ${slice.name}`, 'saved by a later release');
    const merged = encode(stored, merge(ours, theirs));
    if (merged !== text) await storage.setItem(key, merged);
    base = ours;
  }

  const following: Reducer<Values> = (state, action) =>
    changedElsewhere.match(action) && action.payload.name === slice.name
      ? { ...state, ...action.payload.values }
      : slice.reducer(state, action);

  const config = {
    key: slice.name,
    version: versionOf(stored),
    whitelist: Object.keys(fields),
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () =>
        read().then(
          ({ theirs }) => (base = mapFields(stored, (name) => theirs[name])),
          logged(`reading ${slice.name}`),
        ),
      setItem: (_key: string, ours: Values) => inTurn(write, { ...ours }),
      removeItem: () => Promise.reject(new Error('Stored slices are never purged.')),
    },
    writeFailHandler(error: Error) {
      logProblem(`saving ${slice.name}`, error);
      onWriteFailed();
    },
    // On a timeout redux-persist would start from the defaults.
    timeout: 0,
  };

  return {
    reducer: persistReducer(
      config as PersistConfig<Values>,
      following,
    ) as unknown as Reducer<State>,

    /** Takes in what other tabs save, from now on. */
    follow({ getState, dispatch }: Store): void {
      async function takeIn(): Promise<void> {
        const { theirs } = await read();
        const ours = getState()[slice.name];
        const merged = merge(ours, theirs);
        const values = mapFields(stored, (name) =>
          same(merged[name], ours[name]) ? undefined : merged[name],
        );
        base = theirs;
        if (Object.keys(values).length > 0)
          dispatch(changedElsewhere({ name: slice.name, values }));
      }
      if (stored.perTab) return;
      storage.onChangeElsewhere(key, () => void inTurn(takeIn).catch(logged(`following ${key}`)));
    },
  };
}
