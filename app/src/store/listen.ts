// How a service reacts to the store.
import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, AppStore, RootState } from '.';

/** Dispatch its result to start listening. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Runs the effect each time the selected value changes. What it throws is logged. */
export function onChange<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => unknown,
): void {
  let last = select(store.getState());
  store.dispatch(
    addAppListener({
      predicate: () => select(store.getState()) !== last,
      effect: async () => void (await effect((last = select(store.getState())))),
    }),
  );
}
