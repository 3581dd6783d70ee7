// What the server publishes about recordings and translations, and the names of their files.
import { ayahNumber, type AyahRef } from './reference';

export const MEDIA_FORMAT_VERSION = 1;

/** Inclusive runs of ayah numbers (1 to 6,236), in order. */
export type Coverage = [first: number, last: number][];

/** A recording of some or all of the Quran: a reciter's, or a translation's. */
export interface AudioSet {
  /** Unique among all sets and safe as a folder name. A reciter's set has the reciter's id. */
  id: string;
  layout: 'per-ayah' | 'per-surah';
  /** May be relative to the server. No trailing slash. */
  baseUrl: string;
  bitrateKbps: number;
  /** What the server holds, or the publisher's figure when it holds nothing. */
  totalBytes: number;
  coverage: Coverage;
  /** Per-ayah sets: the recording of each ayah 1 already opens with the basmala. */
  basmalaIncluded: boolean;
  /** Changes whenever an import changes the set. */
  revision: string;
}

interface Listed {
  name: string;
  /** The server holds some of it. */
  available: boolean;
  credit?: string;
  terms?: string;
}

export interface Reciter extends AudioSet, Listed {
  style: string;
}

export interface Edition extends Listed {
  id: string;
  /** BCP 47. */
  language: string;
  languageEnglish: string;
  languageNative: string;
  direction: 'ltr' | 'rtl';
  /** Grows when the text changes. The text that ships with the product is version 1. */
  version: number;
  /** An `EditionText`. May be relative to the server. */
  textUrl: string;
  textBytes: number;
  hasAudio: boolean;
  /** Always per-ayah. Present when `hasAudio`. */
  audio?: AudioSet;
}

/** `GET /catalog` */
export interface Catalog {
  reciters: Reciter[];
  editions: Edition[];
}

export interface EditionText {
  formatVersion: number;
  id: string;
  version: number;
  /** 6,236 texts in Quran order; an untranslated ayah is empty. */
  ayahs: string[];
}

/** A file under a set's `baseUrl`. */
export interface MediaFile {
  name: string;
  bytes: number;
  md5: string;
  /** Other audio was once published under this name, and caches may still hold it. */
  replaced?: true;
}

/** `{baseUrl}/manifest.json`: every MP3 and every surah index of the set. */
export interface Manifest {
  formatVersion: number;
  revision: string;
  files: MediaFile[];
}

/** Marks the words `first` to `last` (one-based, Uthmani) from `startMs` until the next mark. */
export type WordMark = [startMs: number, first: number, last: number];

/** A stretch of one MP3. Times count from the start of that file's audio. */
export interface AudioSpan {
  startMs: number;
  endMs: number;
  /**
   * Per-ayah: the whole file. Per-surah: whole MP3 frames that play on their own as this span.
   * `endByte` is exclusive.
   */
  startByte: number;
  endByte: number;
  /** Per-surah: the time of the frame at `startByte`. Absent from indexes that 0.1.0 wrote. */
  startByteMs?: number;
}

export interface AyahAudio extends AudioSpan {
  ayah: number;
  /** Where the voice starts, after any opening silence. */
  speechStartMs: number;
  /** In time order, all within the span. Absent when there are no timings that fit. */
  words?: WordMark[];
}

/** `{baseUrl}/{SSS}.json`: what the player needs to know of one surah. */
export interface SurahIndex {
  formatVersion: number;
  surah: number;
  /** Per-surah files that open with their own basmala: everything before ayah 1. */
  basmala?: AudioSpan;
  /** The ayahs held, in order. In a per-surah file each ends where the next starts. */
  ayahs: AyahAudio[];
  /** The MP3s that these timings were made for. Absent from indexes that 0.1.0 wrote. */
  files?: MediaFile[];
}

export const MANIFEST_NAME = 'manifest.json';

export const pad3 = (value: number) => String(value).padStart(3, '0');

export const surahIndexName = (surah: number) => `${pad3(surah)}.json`;

export const audioFileName = (layout: AudioSet['layout'], { surah, ayah }: AyahRef) =>
  layout === 'per-ayah' ? `${pad3(surah)}${pad3(ayah)}.mp3` : `${pad3(surah)}.mp3`;

/** MP3s are cached for ever, so a replacement has an address of its own. */
export const mediaFileUrl = (baseUrl: string, { name, md5, replaced }: MediaFile) =>
  `${baseUrl}/${name}${replaced ? `?v=${md5}` : ''}`;

export function covers({ coverage }: Pick<AudioSet, 'coverage'>, ref: AyahRef): boolean {
  const number = ayahNumber(ref);
  return coverage.some(([first, last]) => first <= number && number <= last);
}
