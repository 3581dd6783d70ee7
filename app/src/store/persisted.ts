// Saves a slice in AsyncStorage. A saved field that fails its check falls back to its default.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';

export type Check = (value: unknown) => boolean;

const FORMAT_VERSION = 1;

export const isBoolean: Check = (value) => typeof value === 'boolean';
export const isString: Check = (value) => typeof value === 'string';
export const isOneOf =
  (allowed: readonly unknown[]): Check =>
  (value) =>
    allowed.includes(value);
export const isBetween =
  (min: number, max: number): Check =>
  (value) =>
    typeof value === 'number' && value >= min && value <= max;
export const isListOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
export const isShape =
  (checks: Record<string, Check>): Check =>
  (value) =>
    Object.entries(checks).every(([key, check]) => check(Object(value)[key]));
export const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);

/** Only the fields that have a check are saved. */
export function persisted<State extends object>(
  key: string,
  reducer: Reducer<State>,
  checks: { [Field in keyof State]?: Check },
): Reducer<State> {
  const fieldChecks = checks as Record<string, Check | undefined>;
  const keepSound = async (saved: PersistedState) =>
    Object.fromEntries(
      Object.entries(saved ?? {}).filter(([field, value]) => fieldChecks[field]?.(value)),
    ) as PersistedState;
  return persistReducer(
    {
      key,
      version: FORMAT_VERSION,
      storage: AsyncStorage,
      whitelist: Object.keys(checks),
      migrate: keepSound,
      // On a timeout redux-persist would start from the defaults and overwrite what was saved.
      timeout: 0,
    },
    reducer,
  ) as unknown as Reducer<State>;
}
