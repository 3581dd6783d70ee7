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

export const { t } = i18n;
