export const library = {
  translations: 'Translations',
  downloads: 'Downloads',
  tabs: { Text: 'Text', Audio: 'Audio' },
} as const;
