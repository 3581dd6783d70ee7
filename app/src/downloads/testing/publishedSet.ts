// A set as the server publishes it. Each MP3 is filled with the number of its take.
import { createHash } from 'node:crypto';
import { audioFileName, surahIndexName } from '@core/media';
import { getSurah } from '@core/surahs';

export const MP3_BYTES = 100;

export const md5Hex = (content) => createHash('md5').update(content).digest('hex');

export interface SetOptions {
  layout?: 'per-ayah' | 'per-surah';
  surahs?: number[];
  /** The last ayah held of a surah that is not whole. */
  upTo?: Record<number, number>;
  /** Which take each of these surahs is at. Any but the first has replaced an earlier one. */
  takes?: Record<number, number>;
  words?: boolean;
  /** Indexes as 0.1.0 wrote them, which do not name their audio. */
  unnamed?: boolean;
}

export function publishedSet(options: SetOptions = {}) {
  const { layout = 'per-ayah', surahs = [1, 112, 113, 114], upTo, takes, words, unnamed } = options;
  const contents = new Map<string, Uint8Array>();
  function put(name: string, content: Uint8Array, replaced?: boolean) {
    contents.set(name, content);
    return { name, bytes: content.length, md5: md5Hex(content), ...(replaced && { replaced }) };
  }

  const files = surahs.flatMap((surah) => {
    const take = takes?.[surah] ?? 1;
    const held = Array.from(
      { length: upTo?.[surah] ?? getSurah(surah).ayahCount },
      (_, at) => at + 1,
    );
    const names = new Set(held.map((ayah) => audioFileName(layout, { surah, ayah })));
    const audio = [...names].map((name) =>
      put(name, new Uint8Array(MP3_BYTES).fill(take), take > 1),
    );
    const ayahs = held.map((ayah) => ({
      ayah,
      endByte: MP3_BYTES,
      ...(words && { words: [[0, 1, 1]] }),
    }));
    const index = { formatVersion: 1, surah, take, ayahs, ...(!unnamed && { files: audio }) };
    return [...audio, put(surahIndexName(surah), new TextEncoder().encode(JSON.stringify(index)))];
  });
  return {
    contents,
    manifest: { formatVersion: 1, revision: md5Hex(JSON.stringify(files)), files },
    totalBytes: files.reduce((sum, { bytes }) => sum + bytes, 0),
  };
}
