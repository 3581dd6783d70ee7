// Real recordings and reference texts, kept beside the repository. Tests skip without them.
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

export const sharedPath = (path: string) =>
  fileURLToPath(new URL(`../../../shared/${path}`, import.meta.url));

export const hasSharedData = existsSync(sharedPath('data/library.json'));

/** A Tanzil `sura|aya|text` reference file, without the basmala that prefixes each ayah 1. */
export function readReferenceText(name: 'quran-uthmani' | 'quran-simple-clean'): string[] {
  const text = gunzipSync(readFileSync(sharedPath(`data/reference/${name}.txt.gz`))).toString();
  return [...text.matchAll(/^(\d+)\|(\d+)\|([^\r\n]*)/gm)].map(([, surah, ayah, words = '']) =>
    ayah === '1' && surah !== '1' && surah !== '9' ? words.split(' ').slice(4).join(' ') : words,
  );
}

/** The basmala that prefixes each ayah 1 in Tanzil's Uthmani file, by surah. */
export function readReferenceBasmalas(): Map<number, string> {
  const text = gunzipSync(readFileSync(sharedPath('data/reference/quran-uthmani.txt.gz')));
  const openings = [...text.toString().matchAll(/^(\d+)\|1\|(\S+ \S+ \S+ \S+)/gm)];
  return new Map(openings.map(([, surah, basmala = '']) => [Number(surah), basmala]));
}
