// How both tabs name and order editions.
import type { Edition } from '@core/media';
import { joinDetails } from '@/messages/format';

export interface EditionListProps {
  editions: Edition[];
  /** Why an edition that is not available cannot be chosen. */
  lacking: string;
}

export const languageTitle = ({ languageEnglish, languageNative }: Edition) =>
  joinDetails(languageEnglish, languageNative !== languageEnglish && languageNative);

/** The highest rank first, and by language within a rank. */
export const ordered = (editions: Edition[], rank: (edition: Edition) => number) =>
  [...editions].sort(
    (a, b) => rank(b) - rank(a) || a.languageEnglish.localeCompare(b.languageEnglish),
  );
