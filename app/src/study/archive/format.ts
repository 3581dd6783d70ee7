// The exported file, and the checks that it passes before any of it is taken in.
import {
  array,
  enums,
  integer,
  nonempty,
  nullable,
  object,
  record,
  refine,
  size,
  string,
  type,
  validate,
  type Infer,
  type Struct,
} from 'superstruct';
import { isValidRef, type AyahRef } from '@core/reference';
import { STUDY_TEXTS, type StudyText } from '@core/studyRules';
import { NOT_TEXT } from '@core/typedText';
import { CodedError } from '@/failures/Failure';
import { MAX_REPEATS } from '@/playback/options';
import { EASE_TENTHS, MAX_INTERVAL_DAYS } from '../schedule';

export const HEADER = { format: 'quran-audio-data', version: 1 } as const;

const LAST_TIME = Date.UTC(9999, 0);
const MAX_ID_LENGTH = 64;

const whole = (min: number, max: number) => size(integer(), min, max);
const time = whole(0, LAST_TIME);

const textUpTo = (max: number) =>
  refine(
    size(string(), 0, max * 2),
    'text',
    (text) => !NOT_TEXT.test(text) && (text.length <= max || [...text].length <= max),
  );

const filled = (kind: StudyText) =>
  refine(textUpTo(STUDY_TEXTS[kind].max), 'filled', (text) => text.trim() !== '');

const id = nonempty(textUpTo(MAX_ID_LENGTH));
const place = { surah: integer(), ayah: integer() };
const onAnAyah = <Row extends AyahRef, Shape>(row: Struct<Row, Shape>) =>
  refine(row, 'ayah', isValidRef);

const listedOnce = <Row, Shape>(row: Struct<Row, Shape>, keyOf: (row: Row) => string) =>
  refine(array(row), 'unique', (rows) => new Set(rows.map(keyOf)).size === rows.length);

const bookmark = type({
  id,
  ...place,
  folder: textUpTo(STUDY_TEXTS.folderName.max),
  createdAt: time,
});

const note = type({ id, ...place, body: filled('note'), createdAt: time, updatedAt: time });

const item = type({
  ...place,
  intervalDays: whole(0, MAX_INTERVAL_DAYS),
  easeTenths: whole(EASE_TENTHS.min, EASE_TENTHS.max),
  dueAt: time,
  lastResult: enums(['new', 'recalled', 'forgot']),
  startedAt: nullable(time),
});

const plan = type({
  id,
  name: filled('planName'),
  hideMode: enums(['firstWords', 'blank']),
  repeats: whole(1, MAX_REPEATS),
  createdAt: time,
  items: nonempty(listedOnce(onAnAyah(item), ({ surah, ayah }) => `${surah}:${ayah}`)),
});

const contents = type({
  version: whole(1, HEADER.version),
  /** By stored slice, each at its own version. */
  preferences: record(string(), type({ version: whole(1, Infinity), values: object() })),
  bookmarks: listedOnce(onAnAyah(bookmark), (one) => one.id),
  notes: listedOnce(onAnAyah(note), (one) => one.id),
  plans: listedOnce(plan, (one) => one.id),
});

export type Contents = Infer<typeof contents>;
export type Preferences = Contents['preferences'];

function parse(text: string) {
  try {
    return Object(JSON.parse(text));
  } catch {
    const wasOurs = !text.trim() || text.includes(HEADER.format);
    throw new CodedError(wasOurs ? 'dataFile.unreadable' : 'dataFile.foreign');
  }
}

export function readContents(text: string): Contents {
  const file = parse(text);
  if (file.format !== HEADER.format) throw new CodedError('dataFile.foreign');
  if (file.version > HEADER.version) throw new CodedError('dataFile.fromLaterRelease');
  const [fault, sound] = validate(file, contents);
  if (fault) throw new CodedError('dataFile.unsound', { facts: { path: fault.path.join('.') } });
  return sound;
}
