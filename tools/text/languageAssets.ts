// One asset per interface language, so that no catalogue but English is part of the app's code.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { listedCatalog } from '@core/listedCatalog';

const CATALOGUES = 'app/src/messages/languages';

export interface Catalogue {
  common: { languageName: string; direction: string; formatLocale: string };
  names?: Record<string, string>;
}

export const readCatalogues = () =>
  readdirSync(CATALOGUES)
    .filter((file) => file.endsWith('.json'))
    .map((file) => ({
      code: basename(file, '.json'),
      catalogue: JSON.parse(readFileSync(join(CATALOGUES, file), 'utf8')) as Catalogue,
    }));

/** Each message under its full key, such as `home.lists.Juz`. */
export const flatten = (messages: object, prefix = ''): Record<string, string> =>
  Object.assign(
    {},
    ...Object.entries(messages).map(([key, value]) =>
      typeof value === 'string' ? { [prefix + key]: value } : flatten(value, `${prefix}${key}.`),
    ),
  );

/** Keeps a right-to-left message in order, whatever script fills its placeholders. */
export const isolated = (message: string) =>
  message.replace(/^(?=\{\{)/, '\u200f').replace(/\{\{\w+\}\}/g, '\u2068$&\u2069');

/** Hermes has no Intl.DisplayNames, so the editions' languages are named here. */
function languageNames(code: string) {
  const names = new Intl.DisplayNames(code, { type: 'language', fallback: 'none' });
  return Object.fromEntries(
    listedCatalog().editions.map(({ language, languageEnglish }) => [
      languageEnglish,
      names.of(language)?.replace(/^./, (first) => first.toLocaleUpperCase(code)),
    ]),
  );
}

export function writeLanguageAssets(folder: string): void {
  const entries = readCatalogues().map(({ code, catalogue }) => {
    const { languageName, direction } = catalogue.common;
    const json = JSON.stringify(
      { ...catalogue, names: { ...languageNames(code), ...catalogue.names } },
      (_, value) => (direction === 'rtl' && typeof value === 'string' ? isolated(value) : value),
    );
    writeFileSync(join(folder, `messages-${code}.txt`), json);
    return `  { code: '${code}', name: ${JSON.stringify(languageName)}, asset: require('./messages-${code}.txt') },\n`;
  });
  writeFileSync(
    join(folder, 'languageAssets.ts'),
    `export const LANGUAGE_ASSETS: { code: string; name: string; asset: number }[] = [\n${entries.join('')}];\n`,
  );
}
