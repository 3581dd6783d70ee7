// The message catalogue. Call `t` when the words are needed, never while a module loads.
import './pluralRules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Messages are only ever drawn as text, and what users typed is never read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
void i18n.init();

// i18next's own would write numbers for the bare language, though "ar" has other digits than
// "ar-EG", and would keep a new formatter for every value that it meets.
const numberFormats = new Map<string, Intl.NumberFormat>();
i18n.services.formatter!.add('number', (value, lng = 'en') => {
  if (!numberFormats.has(lng))
    numberFormats.set(lng, new Intl.NumberFormat(i18n.t('common.formatLocale', { lng })));
  return numberFormats.get(lng)!.format(value);
});

export const { t } = i18n;
