// The language that the interface is in now.
import { i18n, t } from '.';

export type Direction = 'ltr' | 'rtl';

const read = () => ({
  code: i18n.language,
  direction: t('common.direction') as Direction,
  locale: t('common.formatLocale') as string,
});

// Kept at hand, since every text asks as it is drawn.
let shown: ReturnType<typeof read> | undefined;
i18n.on('languageChanged', () => (shown = undefined));

export const shownLanguage = () => (shown ??= read());

export const isRightToLeft = () => shownLanguage().direction === 'rtl';

export function onLanguageShown(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** "pt" for "pt-BR". */
export const baseLanguage = (tag: string) => tag.toLowerCase().split(/[-_]/)[0]!;

function writtenAs(name: string): string | undefined {
  const written: unknown = i18n.getResource(i18n.language, 'translation', 'names')?.[name];
  return typeof written === 'string' ? written : undefined;
}

/**
 * A reciter, style or language from the server's catalogue, as this language writes it.
 * "Urdu: Maududi" and "Alafasy (murattal)" are looked up part by part.
 */
export const localName = (name: string) =>
  writtenAs(name) ??
  name
    .split(/(: | \(|\))/)
    .map((part) => writtenAs(part) ?? part)
    .join('');
