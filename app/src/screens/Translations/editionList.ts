// How both tabs name, order and find editions.
import { foldWords } from '@core/foldText';
import type { Edition } from '@core/media';
import { deviceLanguages } from '@/device/languages';
import { joinDetails } from '@/messages/format';
import { baseLanguage, localName, shownLanguage } from '@/messages/language';
import type { InstalledEdition } from '@/quran/translations';

export interface EditionListProps {
  editions: Edition[];
  /** Why an edition that is not available cannot be chosen. */
  lacking: string;
}

export function languageTitle({ languageEnglish, languageNative }: Edition) {
  const name = localName(languageEnglish);
  return joinDetails(name, languageNative !== name && languageNative);
}

/** The highest rank first. Within a rank, the device's languages lead the others. */
export function ordered(editions: Edition[], rank: (edition: Edition) => number) {
  const wanted = [...new Set(deviceLanguages().map(baseLanguage))].reverse();
  const want = ({ language }: Edition) => wanted.indexOf(baseLanguage(language));
  const { compare } = new Intl.Collator(shownLanguage().code);
  return [...editions].sort(
    (a, b) =>
      rank(b) - rank(a) ||
      want(b) - want(a) ||
      compare(localName(a.languageEnglish), localName(b.languageEnglish)),
  );
}

/** Each word typed must be part of the translator's name, or of one of the language's. */
export function matches(typed: string, edition: Edition | InstalledEdition): boolean {
  const languages =
    'languageEnglish' in edition
      ? [edition.languageEnglish, edition.languageNative, localName(edition.languageEnglish)]
      : [];
  const names = foldWords([edition.name, ...languages].join(' '));
  return foldWords(typed)
    .split(' ')
    .every((word) => names.includes(word));
}
