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

// i18next would write numbers for the bare language, and "ar" has other digits than "ar-EG".
i18n.services.formatter!.addCached('number', (language) => {
  const locale = i18n.t('common.formatLocale', { lng: language });
  return new Intl.NumberFormat(locale).format;
});

export const { t } = i18n;
