// Reads the recordings that the aligner is trained and judged on.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ayahNumber } from '@core/reference';
import { decodeFrames } from '../../server/media/mp3/decode';
import { readMp3 } from '../../server/media/mp3/readMp3';

export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

export async function readSound(path: string): Promise<Sound> {
  const { bytes, offsets, skippedSamples, sampleRate } = readMp3(readFileSync(path));
  const samples = await decodeFrames(bytes.subarray(offsets[0]));
  return { samples: samples.subarray(skippedSamples), sampleRate };
}

/** A folder's SSSAAA.mp3 files, in order, each with its ayah's number. */
export const ayahFilesIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /^\d{3}(?!000)\d{3}\.mp3$/.test(name))
    .sort()
    .map((name) => ({
      path: join(folder, name),
      line: ayahNumber({ surah: Number(name.slice(0, 3)), ayah: Number(name.slice(3, 6)) }),
    }));
