// The app's search index and the server's word map. Each index line is an ayah, separated by tabs:
// folded everyday spelling, folded Uthmani and, where they differ, each everyday word's Uthmani word.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { foldText } from '@core/foldText';
import { everydayWords, mapWords } from './everydaySpelling';
import type { SourceAyah } from './source';

export const searchIndexText = (ayahs: SourceAyah[]) =>
  ayahs
    .map((ayah) => {
      const map = mapWords(ayah);
      const uthmaniWords = typeof map === 'number' ? '' : map.map(([first]) => first).join();
      return [foldText(everydayWords(ayah).join(' ')), foldText(ayah.text), uthmaniWords].join(
        '\t',
      );
    })
    .join('\n');

export function writeSearchAssets(ayahs: SourceAyah[], appFolder: string, serverFolder: string) {
  writeFileSync(join(appFolder, 'search.txt'), searchIndexText(ayahs));
  writeFileSync(join(serverFolder, 'word-map.json'), JSON.stringify(ayahs.map(mapWords)));
}
