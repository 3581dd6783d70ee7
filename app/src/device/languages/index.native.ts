import { getLocales } from 'expo-localization';

/** BCP 47 tags, the most wanted first. Android's `languageCode` would call Indonesian "in". */
export const deviceLanguages = (): readonly string[] =>
  getLocales().map(({ languageTag }) => languageTag);
