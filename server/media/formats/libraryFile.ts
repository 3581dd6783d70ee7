// The library file: what to import, and from where.
import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';
import { OperatorError } from '../../OperatorError';
import { ID_PATTERN, TRANSLATION_SET_PREFIX } from '../ids';
import { checked } from './text';

const id = z
  .string()
  .trim()
  .max(64)
  .regex(ID_PATTERN, 'use letters and digits, joined by single dots, dashes or underscores');
const line = z.string().trim().min(1, 'it is empty').max(2000);
/** Shown on one line in the app, whatever was pasted along with it. */
const label = z
  .string()
  .transform((typed) => stripVTControlCharacters(typed).replace(/[\p{Cc}\s]+/gu, ' '))
  .pipe(line);
/** A field left empty is a field left out. */
const optional = <T>(schema: z.ZodType<T>) =>
  z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional());
const credits = { credit: optional(line), terms: optional(line) };

const language = line.transform((typed, context) => {
  try {
    const tag = new Intl.Locale(typed.replaceAll('_', '-'));
    if (tag.language.length <= 3) return tag.baseName;
  } catch {
    // Refused below.
  }
  context.addIssue(`"${typed}" is not a BCP 47 tag, such as "en" or "zh-Hans"`);
  return z.NEVER;
});

export const recordingEntry = z.object({
  id: id.refine(
    (value) => !value.toLowerCase().startsWith(TRANSLATION_SET_PREFIX),
    `"${TRANSLATION_SET_PREFIX}" is kept for translation audio`,
  ),
  name: label,
  style: label,
  audio: line,
  basmalaIncluded: optional(z.boolean()),
  verify: optional(z.boolean()),
  timings: optional(line),
  words: optional(line),
  /** The publisher's figures, shown until the set is imported. */
  bitrateKbps: optional(z.number()),
  totalBytes: optional(z.number()),
  ...credits,
});

export const translationEntry = z.object({
  id,
  language,
  languageEnglish: optional(line),
  languageNative: optional(line),
  direction: optional(z.enum(['ltr', 'rtl'])),
  name: label,
  /** May be left out when the server has the text already. */
  text: optional(line),
  audio: optional(line),
  verify: optional(z.boolean()),
  audioCredit: optional(line),
  audioTerms: optional(line),
  ...credits,
});

export type RecordingEntry = z.infer<typeof recordingEntry>;
export type TranslationEntry = z.infer<typeof translationEntry>;

/** Entries are checked one by one as they are imported, so that a bad one stops no other. */
const entries = z.array(z.record(z.string(), z.unknown())).max(1000).default([]);

const libraryFile = z.object({
  formatVersion: optional(z.literal(1, 'it was written for a newer release')),
  recordings: entries,
  translations: entries,
});

export interface Library extends z.infer<typeof libraryFile> {
  /** Relative paths start here. */
  folder: string;
}

export function parseLibrary(json: unknown, folder: string): Library {
  const library = checked(libraryFile, json);
  if (library.recordings.length + library.translations.length === 0) {
    throw new OperatorError('it lists no "recordings" and no "translations"');
  }
  return { ...library, folder };
}
