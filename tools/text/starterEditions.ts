// The translations that the server offers with no import: quran-json's ten, as version 1.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listedCatalog } from '@core/listedCatalog';
import { MEDIA_FORMAT_VERSION, type Edition, type EditionText } from '@core/media';
import { readStarterTranslation } from './source';

/** Each id starts with quran-json's name for the language. */
const STARTER_IDS = [
  'bn.bengali',
  'en.sahih',
  'es.garcia',
  'fr.hamidullah',
  'id.affairs',
  'ru.kuliev',
  'sv.bernstrom',
  'tr.diyanet',
  'ur.maududi',
  'zh.makin',
];

export function writeStarterEditions(folder: string): void {
  mkdirSync(join(folder, 'editions'), { recursive: true });
  const listed = listedCatalog().editions.filter(({ id }) => STARTER_IDS.includes(id));
  const editions = listed.map((edition): Edition => {
    const { id } = edition;
    const ayahs = readStarterTranslation(id.slice(0, 2));
    const text: EditionText = { formatVersion: MEDIA_FORMAT_VERSION, id, version: 1, ayahs };
    const json = JSON.stringify(text);
    writeFileSync(join(folder, 'editions', `${id}.json`), json);
    return {
      ...edition,
      available: true,
      textUrl: `/media/starter/${id}.json`,
      textBytes: Buffer.byteLength(json),
      credit: `${edition.credit} Packaged by Risan Bagja Pradana (quran-json, CC BY-SA 4.0).`,
    };
  });
  writeFileSync(join(folder, 'starter-editions.json'), JSON.stringify(editions));
}
