// Reciters, translations and their downloads.
export const library = {
  translations: 'Translations',
  downloads: 'Downloads',
  tabs: { Text: 'Text', Audio: 'Audio' },
  hints: {
    Text: 'Show up to three under each ayah.',
    Audio: 'Heard when the play mode includes the translation.',
  },
  tooManyShown: 'Three are shown already. Untick one first.',
  onDevice: 'On this device',
  notOnServer: 'Not on this server',
  needsConnection: 'Needs a connection to the server',
  creditAndTerms: 'Credit and terms',
  creditAndTermsFor: 'Credit and terms for {{name}}',

  storageUsed: 'Storage used: {{size}}',
  noRecordings: 'This server has no recordings yet.',
  connectToSee: 'Connect to the server to see what you can download.',
  kinds: {
    reciter: 'Reciters',
    translationAudio: 'Translation audio',
    translationText: 'Translation text',
  },
  states: {
    queued: 'Queued',
    downloading: 'Downloading',
    paused: 'Paused',
    failed: 'Failed',
    complete: 'Downloaded',
  },
  holds: { offline: 'Waiting for a connection', metered: 'Waiting for Wi-Fi' },
  sizeForAyahs_one: '{{size}} for {{count, number}} ayah',
  sizeForAyahs_other: '{{size}} for {{count, number}} ayahs',
  surahs_one: '{{count, number}} surah',
  surahs_other: '{{count, number}} surahs',
  partOf: '{{done}} of {{size}}',
  /** These fill `{{name}}` in the actions and the question below. */
  packNames: {
    reciter: '{{name}}',
    translationAudio: 'the audio of {{name}}',
    translationText: 'the text of {{name}}',
  },
  actions: {
    download: 'Download {{name}}',
    downloadAll: 'Download all of {{name}}',
    pause: 'Pause {{name}}',
    resume: 'Resume {{name}}',
    retry: 'Retry {{name}}',
    delete: 'Delete {{name}}',
  },
  deleteDownload: 'Delete download',
  deleteQuestion: 'Delete {{name}} from this device? This frees {{size}}.',
} as const;
