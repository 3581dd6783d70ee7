// The recordings that the aligner is judged on.
import { readFileSync } from 'node:fs';
import { pad3 } from '@core/media';
import { readMp3, type Mp3 } from '../../server/media/mp3/readMp3';
import { framesOf, standalone } from '../../server/media/mp3/slices';
import { sharedPath } from '../testing/sharedData';
import { ayahFilesIn } from './recordings';

export const SURAHS_OF = { Alafasy: [50, 67], Baleela: [50, 67], Shuraym: [50, 55, 67] };

export const readShared = (path: string) => readFileSync(sharedPath(`data/${path}`));

export function surahOf(voice: string, surah: number) {
  const json = (folder: string): unknown =>
    JSON.parse(readShared(`alignment/${folder}/${voice}-${pad3(surah)}.json`).toString());
  return {
    surah,
    mp3: readMp3(readShared(`alignment/surahs/${voice}/${pad3(surah)}.mp3`)),
    cuts: json('cuts') as { ayah: number; startMs: number; endMs: number }[],
    quranCom: json('words'),
  };
}

export const testSurahs = () =>
  Object.entries(SURAHS_OF).flatMap(([voice, surahs]) => surahs.map((one) => surahOf(voice, one)));

export const ayahFilesOf = (set: string) =>
  ayahFilesIn(sharedPath(`data/audio/${set}`)).map(({ path, line }) => ({
    line,
    mp3: readMp3(readFileSync(path)),
  }));

export function excerptOf(mp3: Mp3, startMs: number, endMs: number): Mp3 {
  const { first, end } = framesOf(mp3, startMs, endMs);
  return readMp3(standalone(mp3.bytes.subarray(mp3.offsets[first], mp3.offsets[end])));
}

export const shareOf = (hits: boolean[]) => hits.filter(Boolean).length / hits.length;

export const describeShare = (hits: boolean[]) =>
  `${(100 * shareOf(hits)).toFixed(1)}% (${hits.filter(Boolean).length} of ${hits.length})`;
