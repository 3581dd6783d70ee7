// What a slice keeps between launches, and how it is read from and written to its one saved text.
import type { Reducer } from '@reduxjs/toolkit';
import { logProblem } from '@/failures/log';
import { same, type Field } from './fields';

export type Values = Record<string, unknown>;

export interface StoredSlice<State = Values> {
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State };
  /** Only these are saved. One that fails its check falls back to its default. */
  fields: { [Name in keyof State]?: Field };
  /** The first turns version 1 into version 2, and so on, so only ever append. */
  migrations?: ((saved: Values) => Values)[];
  /** An open tab keeps its own values, and does not follow another tab's. */
  perTab?: boolean;
}

/** For migrations: version 1 kept a failure as its English sentence. */
export function withCodedFailure(item: unknown, field: string): unknown {
  const wording = Object(item)[field];
  return typeof wording === 'string'
    ? { ...Object(item), [field]: { code: 'worded', wording } }
    : item;
}

export const versionOf = ({ migrations = [] }: Pick<StoredSlice, 'migrations'>) =>
  migrations.length + 1;

export const mapFields = (
  { fields }: StoredSlice,
  valueOf: (name: string, field: Field) => unknown,
): Values =>
  Object.fromEntries(
    Object.entries(fields)
      .map(([name, field]) => [name, valueOf(name, field!)])
      .filter(([, value]) => value !== undefined),
  );

function parse(text: string, name: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message would quote what was saved.
    logProblem(`reading the saved ${name}`, 'not JSON');
    return undefined;
  }
}

/** redux-persist's layout: a JSON object whose values are JSON texts. */
export const encode = (stored: StoredSlice, values: Values) =>
  JSON.stringify({
    ...mapFields(stored, (name) => JSON.stringify(values[name])),
    _persist: JSON.stringify({ version: versionOf(stored), rehydrated: true }),
  });

/** The sound ones of fields that were saved at `version`, migrated to today's. */
export function upgrade(stored: StoredSlice, saved: Values, version: number): Values {
  const { slice, migrations = [] } = stored;
  const migrated = migrations.slice(version - 1).reduce((values, step) => step(values), saved);
  return mapFields(stored, (name, field) => {
    const sound = field.keepSound(migrated[name]);
    if (!same(sound, migrated[name]))
      logProblem(`checking the saved ${slice.name}.${name}`, 'unsound');
    return sound;
  });
}

export function decode(stored: StoredSlice, text: string | null) {
  const { slice } = stored;
  const { _persist, ...saved }: Values = Object.fromEntries(
    Object.entries<string>(Object(text && parse(text, slice.name))).map(([name, value]) => [
      name,
      parse(value, `${slice.name}.${name}`),
    ]),
  );
  const version = Math.max(1, Number(Object(_persist).version) || 1);
  return {
    values: text ? upgrade(stored, saved, version) : {},
    isFromLaterRelease: version > versionOf(stored),
  };
}
