// One asset per surah, so the Reader loads only what it shows. Each line is an ayah:
// juz, page, Arabic and English, separated by tabs.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findJuz, findPage } from 'quran-meta/hafs';
import { pad3 } from '@core/media';
import { SURAHS } from '@core/surahs';
import { readStarterTranslation, type SourceAyah } from './source';

type MetaRef = Required<Parameters<typeof findPage>>;

export function writeSurahAssets(ayahs: SourceAyah[], folder: string): void {
  const english = readStarterTranslation('en');
  const lines = ayahs.map(({ surah, ayah, text }, index) => {
    const ref = [surah, ayah] as MetaRef;
    return { surah, line: [findJuz(...ref), findPage(...ref), text, english[index]].join('\t') };
  });
  for (const { number } of SURAHS) {
    const own = lines.filter(({ surah }) => surah === number).map(({ line }) => line);
    writeFileSync(join(folder, `${pad3(number)}.txt`), own.join('\n'));
  }
  const requires = SURAHS.map(({ number }) => `  require('./${pad3(number)}.txt'),\n`).join('');
  writeFileSync(
    join(folder, 'surahAssets.ts'),
    `export const SURAH_ASSETS: number[] = [\n${requires}];\n` +
      `export const BASMALA = ${JSON.stringify(ayahs[0]?.text)};\n`,
  );
}
