// The words for each failure code.
import { serverErrors } from './serverErrors';

export const failures = {
  unknown: 'That did not work. Try again.',
  unexpected: 'That did not work. Try again. ({{detail}})',
  notRead: 'Your saved data could not be read. ({{detail}})',
  notSaved: 'This was not saved. Try again. ({{detail}})',
  storageFull: 'Your latest changes could not be saved. Free some storage on this device.',
  noServerAddress:
    'This build has no usable server address, so it can only read. Build it with EXPO_PUBLIC_SERVER_URL set to the server’s https:// address.',

  dataInOtherTab: 'Your saved data is open in another tab. Close that tab, then try again.',
  dataNeedsHttps: 'This browser can only save your data when the app is opened over HTTPS.',
  dataFromLaterRelease:
    'Your data was saved by a newer version of the app. Update the app to use it.',

  no_such_ayah: 'No such ayah',
  reversed_range: 'The range ends before it starts',
  translationMissing:
    'The text of {{name}} is missing. Delete it in Downloads, then choose it again.',
  noteGone: 'This note has been deleted.',
  planGone: 'This plan has been deleted.',
  noSurahChosen: 'Choose a surah first',
  dataFile: {
    foreign: 'This file was not exported from Quran Audio. Nothing was imported.',
    unreadable: 'This file is cut short or damaged. Nothing was imported.',
    unsound: 'This file is damaged at {{path}}. Nothing was imported.',
    fromLaterRelease: 'This file is from a newer version of the app. Update the app to import it.',
    tooLarge: 'This file is over {{maxMegabytes, number}} MB. Nothing was imported.',
  },
  badRepeats: 'An ayah plays from 1 to {{max, number}} times',
  note: {
    empty: 'The note is empty',
    tooLong: 'The note takes at most {{max, number}} characters',
    notText: 'The note has a character that is not text',
  },
  planName: {
    empty: 'The name is empty',
    tooLong: 'The name takes at most {{max, number}} characters',
    notText: 'The name has a character that is not text',
  },
  folderName: {
    empty: 'The folder name is empty',
    tooLong: 'The folder name takes at most {{max, number}} characters',
    notText: 'The folder name has a character that is not text',
  },

  offline: 'The server could not be reached.',
  serverFailing: 'The server is having trouble. Try again in a moment.',
  signInPage: 'This network wants you to sign in first. Open a browser, then try again.',
  missing: 'The server does not have the file.',
  damaged: 'The file arrived damaged.',

  detail: '{{detail}}',
  notEnoughStorage: 'Not enough storage',
  formatTooNew: 'It needs a newer version of this app.',
  httpStatus: 'The server answered with error {{status}}.',
  downloadFailed: "Couldn't download {{name}}. {{reason}}",
  downloadsFailed: "Couldn't download {{name}} and others ({{total, number}} in all). {{reason}}",
  deleteFailed: "Couldn't delete it. {{reason}}",

  surahNotLoaded: 'This surah could not be loaded. Check your connection.',
  downloadsNotLoaded: "Couldn't start. Check your connection.",
  reciterLacksAyahs: 'This reciter does not have all these ayahs here. Choose another.',
  communityUnreachable: "Couldn't reach the community. Check your connection and try again.",
  refusedWithStatus: 'The server refused this (error {{status}}).',
  ...serverErrors,
} as const;
