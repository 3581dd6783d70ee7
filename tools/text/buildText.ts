// Generates the app's bundled text and the server's data files.
import { mkdirSync, rmSync } from 'node:fs';
import { writeLanguageAssets } from './languageAssets';
import { writeSearchAssets } from './searchAssets';
import { readSourceAyahs } from './source';
import { writeStarterEditions } from './starterEditions';
import { writeSurahAssets } from './surahAssets';

const APP_ASSETS = 'app/assets/generated';
const SERVER_DATA = 'dist/data';

export function buildText(): void {
  for (const folder of [APP_ASSETS, SERVER_DATA]) {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
  }
  const ayahs = readSourceAyahs();
  writeSurahAssets(ayahs, APP_ASSETS);
  writeSearchAssets(ayahs, APP_ASSETS, SERVER_DATA);
  writeLanguageAssets(APP_ASSETS);
  writeStarterEditions(SERVER_DATA);
}
