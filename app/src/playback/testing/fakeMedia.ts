// A media server in memory. Its MP3 frames are silent, but each names its ayah and word, so a test
// can tell what is really sounding without trusting playback's own records.
import { createHash } from 'node:crypto';
import { audioFileName, type AudioSet, type AyahAudio, type SurahIndex } from '@core/media';
import { readFrameHeader } from '@core/mp3/frameHeader';
import { ayahNumber, formatRef, refOfNumber, type AyahRef } from '@core/reference';
import { getSurah, hasBasmalaHeader, TOTAL_AYAHS } from '@core/surahs';

/** MPEG-2, 8 kbps, 24 kHz, mono: a byte for each millisecond. */
const HEADER = [0xff, 0xf3, 0x14, 0xc0];
export const FRAME_MS = 24;
export const WORD_MS = 600;
const OWN_BASMALA = 0x1fff;

export interface FakeSet extends AudioSet {
  name: string;
  /** Whole frames. */
  durationMs(ref: AyahRef): number;
  silenceMs: number;
  ownBasmala: boolean;
  /** The last runs to the ayah's end. 0 for a set with no word marks. */
  wordCount: number;
  /** Tells one set's sound from another's. 0 is a translation. */
  voice: number;
}

export const fakeSet = (id: string, fields: Partial<FakeSet> = {}): FakeSet => ({
  id,
  name: id,
  layout: 'per-ayah',
  baseUrl: `/${id}`,
  bitrateKbps: 8,
  totalBytes: 0,
  coverage: [[1, TOTAL_AYAHS]],
  basmalaIncluded: false,
  revision: '1',
  durationMs: () => 3000,
  silenceMs: 0,
  ownBasmala: false,
  wordCount: 2,
  voice: id === 'english' ? 0 : 1,
  ...fields,
});

export const md5 = (bytes: Uint8Array) => createHash('md5').update(bytes).digest('hex');

function timingsOf(set: FakeSet, surah: number): SurahIndex {
  const span = (startMs, endMs) => ({ startMs, endMs, startByte: startMs, endByte: endMs });
  const basmala = set.ownBasmala && hasBasmalaHeader(surah) ? span(0, 2400) : undefined;
  const ayahs: AyahAudio[] = [];
  for (let ayah = 1; ayah <= getSurah(surah).ayahCount; ayah++) {
    const startMs = set.layout === 'per-surah' ? ((ayahs.at(-1) ?? basmala)?.endMs ?? 0) : 0;
    const speechStartMs = startMs + set.silenceMs;
    const words = Array.from({ length: set.wordCount }, (_, at) => [
      speechStartMs + at * WORD_MS,
      at + 1,
      at + 1,
    ]);
    ayahs.push({
      ayah,
      ...span(startMs, startMs + set.durationMs({ surah, ayah })),
      speechStartMs,
      words: set.wordCount ? words : undefined,
    });
  }
  return { formatVersion: 1, surah, basmala, ayahs };
}

/** The label lies in the side information, so muting a frame erases it. */
function audioOf(set: FakeSet, surah: number, spans: Partial<AyahAudio>[]): Uint8Array {
  const file = new Uint8Array(spans.at(-1).endMs);
  for (const { ayah, startMs, endMs, words = [] } of spans) {
    const number = ayah ? ayahNumber({ surah, ayah }) : OWN_BASMALA;
    for (let at = startMs, word = 0; at < endMs; at += FRAME_MS) {
      if (words[word]?.[0] <= at) word++;
      file.set(HEADER, at);
      file.set([number >> 8, number, word, set.voice], at + 6);
    }
  }
  return file;
}

const made = new WeakMap<FakeSet, Map<string, Uint8Array>>();

export function fileOf(set: FakeSet, name: string): Uint8Array {
  if (!made.has(set)) made.set(set, new Map());
  const known = made.get(set);
  if (known.has(name)) return known.get(name);
  const surah = Number(name.slice(0, 3));
  const index = timingsOf(set, surah);
  const groups =
    set.layout === 'per-ayah'
      ? index.ayahs.map((ayah) => [ayah])
      : [[index.basmala, ...index.ayahs].filter(Boolean)];
  const files = groups.map((spans) => {
    const name = audioFileName(set.layout, { surah, ayah: spans[0].ayah });
    const bytes = audioOf(set, surah, spans);
    known.set(name, bytes);
    return { name, bytes: bytes.length, md5: md5(bytes) };
  });
  const json = JSON.stringify({ ...index, files });
  known.set(`${name.slice(0, 3)}.json`, new TextEncoder().encode(json));
  return known.get(name);
}

export interface Frame {
  /** "2:255", "2:255 translated", "own basmala" or "silence". */
  label: string;
  word: number;
  voice: number;
}

export interface FakeSound {
  durationMs: number;
  frameAt(ms: number): Frame;
}

export function decode(bytes: Uint8Array): FakeSound {
  const header = readFrameHeader(bytes, 0);
  if (!header) throw new Error('Not audio');
  const count = Math.floor(bytes.length / header.bytes);
  const names = new Map([
    [0, 'silence'],
    [OWN_BASMALA, 'own basmala'],
  ]);
  return {
    durationMs: count * FRAME_MS,
    frameAt(ms) {
      const at = Math.min(count - 1, Math.floor(ms / FRAME_MS)) * header.bytes + 6;
      const [number, word, voice] = [bytes[at] * 256 + bytes[at + 1], bytes[at + 2], bytes[at + 3]];
      if (!names.has(number))
        names.set(number, formatRef(refOfNumber(number)) + (voice ? '' : ' translated'));
      return { label: names.get(number), word, voice };
    },
  };
}
