export const reader = {
  translationNotShown: "A translation can't be shown. {{reason}}",
  ayahPlace: 'Juz {{juz, number}} · Page {{page, number}}',
  nextSurah: 'Next: {{surah}}',
  actions: {
    play: 'Play from here',
    bookmark: 'Bookmark',
    note: 'Add note',
    copy: 'Copy',
    share: 'Share to community',
    memorize: 'Add to memorization',
  },
  playFrom: 'Play from {{ayah}}',
  copyAyah: 'Copy {{ayah}}',
  moreFor: 'More for {{ayah}}',
  copied: 'Copied {{ayah}}',
  copyRefused: 'Copying is not allowed here.',
} as const;
