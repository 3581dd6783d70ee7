// Writes a library of tones in place of recitation, for tests and benchmarks.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMp3Encoder } from 'wasm-media-encoders';
import { audioFileName, surahIndexName } from '@core/media';
import { ayahNumber, parseRef, refsInRange, type AyahRef } from '@core/reference';
import { getSurah, hasBasmalaHeader } from '@core/surahs';
import { splitWords } from '@core/words';
import { readSourceAyahs } from '../text/source';

export interface ToneAudio {
  /** Such as "1,2:1-5,112-114", or "all". The default is "1,112-114". */
  ayahs?: string;
  /** Silence included, rounded to whole frames. The default is 1,200. */
  durationMs?: number | ((ref: AyahRef) => number);
  /** Silence at the start of each ayah. */
  silenceMs?: number;
  bitrateKbps?: 32 | 64 | 128;
}

export interface ToneSet extends ToneAudio {
  id: string;
  name?: string;
  /** A per-surah set must be given whole surahs. */
  layout?: 'per-ayah' | 'per-surah';
  /** Opens each surah but 1 and 9 with a basmala of its own, `BASMALA_MS` long. */
  ownBasmala?: boolean;
  /** Word timings, spread evenly over each ayah's tone. */
  words?: boolean;
}

export interface ToneLibrary {
  /** The default is one per-ayah set, "tones". */
  sets?: ToneSet[];
  /** Audio for en.sahih, whose text stays at version 1. */
  translationAudio?: ToneAudio;
}

const FRAME_MS = 24;
const BASMALA_MS = 1920;
const SAMPLE_RATE = 48_000;
export const BASMALA_HZ = 262;
/** A translation is this much higher than its ayah. */
export const TRANSLATION_HZ = 770;

/** Neighbouring ayahs differ in pitch, so that a test can hear which one is sounding. */
export const pitchOf = (ref: AyahRef) => 440 + 110 * (ayahNumber(ref) % 6);

const encoded = new Map<string, Buffer>();

/** Constant-bitrate frames with no header. Any whole-frame prefix of one is a shorter tone. */
export async function toneMp3(
  hz: number,
  durationMs: number,
  { silenceMs = 0, bitrateKbps = 32 }: ToneAudio = {},
): Promise<Buffer> {
  const bytes = (Math.round(durationMs / FRAME_MS) * FRAME_MS * bitrateKbps) / 8;
  const key = `${hz} ${silenceMs} ${bitrateKbps}`;
  if ((encoded.get(key)?.length ?? -1) < bytes) {
    const samples = new Float32Array(Math.ceil(durationMs * 1.5 + 200) * (SAMPLE_RATE / 1000));
    for (let at = Math.round(silenceMs * (SAMPLE_RATE / 1000)); at < samples.length; at++) {
      samples[at] = 0.3 * Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE);
    }
    const encoder = await createMp3Encoder();
    const rates = { sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE } as const;
    encoder.configure({ ...rates, channels: 1, bitrate: bitrateKbps });
    encoded.set(key, Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]));
  }
  return encoded.get(key)!.subarray(0, bytes);
}

function refsOf(ayahs = '1,112-114'): AyahRef[] {
  return (ayahs === 'all' ? '1-114' : ayahs).split(',').flatMap((part) => {
    const [first = '', last = first.split(':').at(-1)] = part.split('-');
    const from = parseRef(first);
    if (!from) throw new Error(`No such ayah: ${part}`);
    const end = Number(last);
    const to = first.includes(':')
      ? { surah: from.surah, ayah: end }
      : { surah: end, ayah: getSurah(end).ayahCount };
    return refsInRange({ from, to });
  });
}

/** `[word, startMs, endMs]` for each word of the text, one-based. */
function spreadWords(text: string, startMs: number, endMs: number) {
  const words = splitWords(text);
  const at = (index: number) => Math.round(startMs + ((endMs - startMs) * index) / words.length);
  return words.map((_, index) => [index + 1, at(index), at(index + 1)] as const);
}

/** Writes one set into `folder/id`, and returns its entry for the library file. */
async function writeSet(folder: string, set: ToneSet, raisedHz = 0) {
  const { id, layout = 'per-ayah', durationMs = 1200, silenceMs = 0, bitrateKbps = 32 } = set;
  const write = (name: string, content: Buffer | string) =>
    writeFileSync(join(folder, id, name), content);
  const lengthMs = (parts: Buffer[]) =>
    (parts.reduce((bytes, part) => bytes + part.length, 0) * 8) / bitrateKbps;
  mkdirSync(join(folder, id), { recursive: true });
  const texts = set.words ? readSourceAyahs() : [];
  const aligned = [];
  let parts: Buffer[] = [];
  let timings = [];

  for (const ref of refsOf(set.ayahs)) {
    if (set.ownBasmala && ref.ayah === 1 && hasBasmalaHeader(ref.surah)) {
      parts.push(await toneMp3(BASMALA_HZ, BASMALA_MS, { bitrateKbps }));
    }
    const startMs = lengthMs(parts);
    const askedMs = typeof durationMs === 'number' ? durationMs : durationMs(ref);
    parts.push(await toneMp3(pitchOf(ref) + raisedHz, askedMs, set));
    const endMs = lengthMs(parts);
    const words = spreadWords(texts[ayahNumber(ref) - 1]?.text ?? '', startMs + silenceMs, endMs);

    if (layout === 'per-ayah') {
      aligned.push({ ...ref, segments: words.map((word) => [word[0] - 1, ...word]) });
    } else {
      timings.push({
        verse_key: `${ref.surah}:${ref.ayah}`,
        timestamp_from: startMs,
        timestamp_to: endMs,
        segments: words,
      });
      if (ref.ayah < getSurah(ref.surah).ayahCount) continue;
      const response = { audio_files: [{ verse_timings: timings }] };
      write(surahIndexName(ref.surah), JSON.stringify(response));
    }
    write(audioFileName(layout, ref), Buffer.concat(parts));
    parts = [];
    timings = [];
  }

  const entry = { id, name: set.name ?? `Tones (${id})`, style: 'tones', audio: id, verify: false };
  if (layout === 'per-surah') return { ...entry, timings: id };
  if (set.words) write('words.json', JSON.stringify(aligned));
  return {
    ...entry,
    basmalaIncluded: set.ownBasmala,
    words: set.words ? `${id}/words.json` : undefined,
  };
}

/** Returns the path of the library file. */
export async function writeToneLibrary(
  folder: string,
  { sets = [{ id: 'tones' }], translationAudio }: ToneLibrary = {},
): Promise<string> {
  mkdirSync(folder, { recursive: true });
  const recordings = [];
  for (const set of sets) recordings.push(await writeSet(folder, set));
  const translations = [];
  if (translationAudio) {
    const { id, audio } = await writeSet(
      folder,
      { ...translationAudio, id: 'en.sahih' },
      TRANSLATION_HZ,
    );
    translations.push({ id, language: 'en', name: 'Saheeh International', audio });
  }
  const path = join(folder, 'library.json');
  writeFileSync(path, JSON.stringify({ recordings, translations }, null, 2));
  return path;
}
