// Export and import: the study data, with the listener's choices from the stored slices.
import { CodedError } from '@/failures/Failure';
import type { Preferences } from '@/study/archive/format';
import { deviceApi } from './api';
import { storedListening } from './listening';
import { storedPlace } from './place';
import { storedSettings } from './settings';
import { same } from './storage/fields';
import { changedElsewhere } from './storage/persist';
import {
  mapFields,
  upgrade,
  versionOf,
  type StoredSlice,
  type Values,
} from './storage/StoredSlice';
import { inStudy } from './study';
import { storedTranslations } from './translations';

export type Counts = Partial<
  Record<'bookmarks' | 'notes' | 'edits' | 'plans' | 'progress', number>
>;

const SLICES = [
  storedSettings,
  storedListening,
  storedPlace,
  storedTranslations,
] as unknown as StoredSlice[];

/** These are true only of one device, or of one sitting. */
const LEFT_OUT = [
  'settings.reminders',
  'listening.sleepAt',
  'listening.range',
  'translations.installed',
];

const portable = (stored: StoredSlice, values: Values) =>
  mapFields(stored, (name) =>
    LEFT_OUT.includes(`${stored.slice.name}.${name}`) ? undefined : values[name],
  );

const valuesIn = (state: unknown, { slice }: StoredSlice) =>
  (state as Record<string, Values>)[slice.name]!;

const preferencesIn = (state: unknown): Preferences =>
  Object.fromEntries(
    SLICES.map((stored) => [
      stored.slice.name,
      { version: versionOf(stored), values: portable(stored, valuesIn(state, stored)) },
    ]),
  );

/** A choice that was made on this device stays. */
const changesFrom = (preferences: Preferences, state: unknown) =>
  SLICES.flatMap((stored) => {
    const { name, getInitialState } = stored.slice;
    const saved = preferences[name];
    if (!saved) return [];
    if (saved.version > versionOf(stored)) throw new CodedError('dataFile.fromLaterRelease');
    const ours = valuesIn(state, stored);
    const taken = Object.entries(
      portable(stored, upgrade(stored, saved.values, saved.version)),
    ).filter(
      ([field, value]) => same(ours[field], getInitialState()[field]) && !same(ours[field], value),
    );
    return taken.length > 0 ? [changedElsewhere({ name, values: Object.fromEntries(taken) })] : [];
  });

export const dataFileApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    exportData: build.mutation<{ text: string; counts: Counts }, void>({
      query:
        () =>
        ({ getState }) =>
          inStudy(({ archive }) => archive.write(preferencesIn(getState())))(),
    }),
    importData: build.mutation<{ counts: Counts; settings: boolean }, string>({
      query:
        (text) =>
        ({ getState, dispatch }) =>
          inStudy(async ({ archive }) => {
            const contents = archive.read(text);
            const changes = changesFrom(contents.preferences, getState());
            const counts = await archive.merge(contents);
            changes.forEach((change) => dispatch(change));
            return { counts, settings: changes.length > 0 };
          })(),
      invalidatesTags: ['Bookmarks', 'Notes', 'Plans'],
    }),
  }),
});
