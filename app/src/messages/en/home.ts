export const home = {
  title: 'The Noble Quran',
  lists: { Surahs: 'Surahs', Juz: 'Juz', Bookmarks: 'Bookmarks' },
  continue: 'Continue',
  begin: 'Begin',
  juz: 'Juz {{number, number}}',
  meccan_one: '{{count, number}} ayah · Meccan',
  meccan_other: '{{count, number}} ayahs · Meccan',
  medinan_one: '{{count, number}} ayah · Medinan',
  medinan_other: '{{count, number}} ayahs · Medinan',
  download: {
    offered: 'Download {{surah}}',
    queued: 'Downloading {{surah}}',
    done: 'Downloaded: {{surah}}',
    part: 'Only part of {{surah}} is downloaded',
    failed: 'Retry downloading {{surah}}',
    lacking: 'No recording of {{surah}}',
  },
} as const;
