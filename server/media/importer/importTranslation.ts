import { isDeepStrictEqual } from 'node:util';
import { editionTextUrl, listedCatalog } from '@core/listedCatalog';
import { MEDIA_FORMAT_VERSION, type Edition, type EditionText } from '@core/media';
import { OperatorError } from '../../OperatorError';
import { overlay, readStarterEditions } from '../catalog';
import type { TranslationEntry } from '../formats/libraryFile';
import { parseTranslation } from '../formats/translation/parseTranslation';
import { TRANSLATION_SET_PREFIX } from '../ids';
import { creditsFor, findSameId } from './entryFacts';
import { importAudio } from './importAudio';
import { reportTo, type ImportContext } from './ImportContext';
import { uthmaniCount } from './wordMarks';

/** Version 1 is the text that ships with the product, now or in any later release. */
const FIRST_IMPORTED_VERSION = 2;
const RIGHT_TO_LEFT_SCRIPTS = ['Adlm', 'Arab', 'Aran', 'Hebr', 'Nkoo', 'Rohg', 'Syrc', 'Thaa'];

function languageOf(entry: TranslationEntry) {
  const { language } = entry;
  const listed = listedCatalog().editions.find((edition) => edition.language === language);
  const nameIn = (locale: string) =>
    new Intl.DisplayNames([locale, 'en'], { type: 'language' }).of(language) ?? language;
  const script = new Intl.Locale(language).maximize().script ?? '';
  return {
    language,
    languageEnglish: entry.languageEnglish ?? listed?.languageEnglish ?? nameIn('en'),
    languageNative: entry.languageNative ?? listed?.languageNative ?? nameIn(language),
    direction: entry.direction ?? (RIGHT_TO_LEFT_SCRIPTS.includes(script) ? 'rtl' : 'ltr'),
  };
}

async function importText(context: ImportContext, entry: TranslationEntry, location: string) {
  const { store, sources, report } = context;
  const { id, name } = entry;
  const held = findSameId((await store.readHoldings()).editions, id);
  const listed = listedCatalog().editions.find((edition) => edition.id === id);
  const credits = creditsFor(report, entry, held ?? listed);
  const arabic = context.wordMap.map(uthmaniCount);
  const { ayahs, remarks } = await sources.readOne(location, (file) =>
    parseTranslation(file, arabic),
  );

  const stored = await store.readJson<EditionText>(store.textPath(id));
  const { textVersion: removed = 0 } = await store.readRemoved(id);
  const newest = Math.max(stored?.version ?? 0, held?.version ?? 0, removed);
  const unchanged = isDeepStrictEqual(stored?.ayahs, ayahs);
  const version = unchanged ? newest : Math.max(FIRST_IMPORTED_VERSION, newest + 1);
  const text: EditionText = { formatVersion: MEDIA_FORMAT_VERSION, id, version, ayahs };
  const json = JSON.stringify(text);
  const edition: Edition = {
    id,
    name,
    ...credits,
    available: true,
    ...languageOf(entry),
    version,
    textUrl: editionTextUrl(id),
    textBytes: Buffer.byteLength(json),
    hasAudio: false,
  };
  await store.publish([[store.textPath(id), json]], ({ editions }) => ({
    editions: overlay(editions, [edition]),
  }));
  const empty = ayahs.filter((ayah) => ayah === '').length;
  const untranslated = empty > 0 ? `; untranslated ayahs: ${empty}` : '';
  report.say(`Text version ${version}${unchanged ? ', unchanged' : ''}${untranslated}.`);
  for (const remark of remarks) report.say(remark);
}

export async function importTranslation(context: ImportContext, entry: TranslationEntry) {
  const { store, report } = context;
  const { id: editionId, text, audio } = entry;
  if (text) await importText(context, entry, text).catch(reportTo(report));

  const { editions, translationAudio } = await store.readHoldings();
  const served = [...editions, ...(await readStarterEditions())];
  if (!served.some(({ id }) => id === editionId)) {
    if (!text) throw new OperatorError('text: it is missing');
    if (audio) report.say('Its audio waits for its text.');
    return;
  }
  if (!text) report.say('Its text is on the server already.');
  if (!audio) return;

  const held = translationAudio.find(({ id }) => id === editionId);
  const credits = creditsFor(report, { credit: entry.audioCredit, terms: entry.audioTerms }, held);
  const id = TRANSLATION_SET_PREFIX + editionId;
  await importAudio(
    context,
    { id, audio, verify: entry.verify, spoken: true },
    held?.audio,
    (set) => (holdings) => ({
      translationAudio: overlay(holdings.translationAudio, [
        { id: editionId, audio: set, ...credits },
      ]),
    }),
  );
}
