// A media server in memory. Its "audio" names the ayah in every frame, so a test can tell what is
// really sounding without trusting the session's own records.
import type { AudioSet, AyahAudio, SurahIndex } from '@core/media';
import { ayahNumber, formatRef, refOfNumber, type AyahRef } from '@core/reference';
import { getSurah, hasBasmalaHeader, TOTAL_AYAHS } from '@core/surahs';

const FRAME_MS = 100;
const FRAME_BYTES = 2;
const OWN_BASMALA = 0x1fff;
const TRANSLATED = 0x2000;
const OWN_BASMALA_MS = 2000;

export interface FakeSet extends AudioSet {
  name: string;
  durationMs(ref: AyahRef): number;
  silenceMs: number;
  ownBasmala: boolean;
}

export const fakeSet = (id: string, fields: Partial<FakeSet> = {}): FakeSet => ({
  id,
  name: id,
  layout: 'per-ayah',
  baseUrl: `/${id}`,
  bitrateKbps: 1,
  totalBytes: 0,
  coverage: [[1, TOTAL_AYAHS]],
  basmalaIncluded: false,
  revision: '1',
  durationMs: () => 3000,
  silenceMs: 0,
  ownBasmala: false,
  ...fields,
});

const toBytes = (ms: number) => (ms / FRAME_MS) * FRAME_BYTES;

function indexOf(set: FakeSet, surah: number): SurahIndex {
  const span = (startMs: number, endMs: number) => ({
    startMs,
    endMs,
    startByte: toBytes(startMs),
    endByte: toBytes(endMs),
  });
  const basmala = set.ownBasmala && hasBasmalaHeader(surah) ? span(0, OWN_BASMALA_MS) : undefined;
  const ayahs: AyahAudio[] = [];
  for (let ayah = 1; ayah <= getSurah(surah).ayahCount; ayah++) {
    const startMs = set.layout === 'per-surah' ? ((ayahs.at(-1) ?? basmala)?.endMs ?? 0) : 0;
    const speechStartMs = startMs + set.silenceMs;
    const words: AyahAudio['words'] = [
      [speechStartMs, 1, 1],
      [speechStartMs + 600, 2, 2],
    ];
    ayahs.push({
      ayah,
      ...span(startMs, startMs + set.durationMs({ surah, ayah })),
      speechStartMs,
      words,
    });
  }
  return { formatVersion: 1, surah, basmala, ayahs };
}

export function fileOf(set: FakeSet, name: string): Uint8Array {
  const surah = Number(name.slice(0, 3));
  if (name.endsWith('.json')) return new TextEncoder().encode(JSON.stringify(indexOf(set, surah)));
  const mark = (ayah: number) =>
    ayahNumber({ surah, ayah }) | (set.id === 'english' ? TRANSLATED : 0);
  if (set.layout === 'per-ayah') {
    const ayah = Number(name.slice(3, 6));
    return new Uint8Array(
      new Uint16Array(set.durationMs({ surah, ayah }) / FRAME_MS).fill(mark(ayah)).buffer,
    );
  }
  const { ayahs } = indexOf(set, surah);
  const frames = new Uint16Array(ayahs.at(-1)!.endMs / FRAME_MS).fill(OWN_BASMALA);
  for (const { ayah, startMs, endMs } of ayahs)
    frames.fill(mark(ayah), startMs / FRAME_MS, endMs / FRAME_MS);
  return new Uint8Array(frames.buffer);
}

export interface FakeSound {
  durationMs: number;
  /** "2:255", "2:255 translated", "own basmala" or "silence". */
  labelAt(ms: number): string;
  /** When the frame at this time ends. */
  frameEnd(ms: number): number;
}

export function decode(bytes: Uint8Array): FakeSound {
  if (new TextDecoder().decode(bytes.slice(0, 4)) === 'RIFF') {
    const header = new DataView(bytes.slice(0, 44).buffer);
    const durationMs = (header.getUint32(40, true) / header.getUint32(28, true)) * 1000;
    return { durationMs, labelAt: () => 'silence', frameEnd: () => durationMs };
  }
  const frames = new Uint16Array(bytes.slice().buffer);
  if (!frames[0]) throw new Error('Not audio');
  return {
    durationMs: frames.length * FRAME_MS,
    frameEnd: (ms) => (Math.floor(ms / FRAME_MS) + 1) * FRAME_MS,
    labelAt(ms) {
      const frame = frames[Math.min(frames.length - 1, Math.floor(ms / FRAME_MS))]!;
      if (frame === OWN_BASMALA) return 'own basmala';
      return (
        formatRef(refOfNumber(frame & ~TRANSLATED)) + (frame & TRANSLATED ? ' translated' : '')
      );
    },
  };
}
