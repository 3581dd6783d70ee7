// What the aligner's threads read: their code, the model, and the Quran's words and phones.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { splitWords } from '@core/words';
import { pronounce } from '../../server/alignment/text/pronounce';
import { bundleForNode } from '../buildServer';
import { readSourceAyahs } from '../text/source';

const OUT = 'dist/alignment';

const phonesOf = (words: string[]) =>
  words.map((word, at) => pronounce(word, words[at - 1], words[at + 1])).join(' ');

export async function buildAlignment(): Promise<void> {
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(OUT, { recursive: true });
  const ayahs = readSourceAyahs().map(({ text }) => text);
  writeFileSync(`${OUT}/quran.txt`, ayahs.join('\n'));
  writeFileSync(`${OUT}/phones.txt`, ayahs.map(splitWords).map(phonesOf).join(' '));
  copyFileSync('server/alignment/acoustics/parameters.bin', `${OUT}/parameters.bin`);
  await bundleForNode({ entryPoints: ['server/alignment/worker.ts'], outfile: 'dist/listen.js' });
}
