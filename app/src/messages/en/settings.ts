export const settings = {
  fontSize: 'Font size',
  arabicFont: 'Arabic font',
  fonts: { AmiriQuran: 'Amiri Quran', ScheherazadeNew: 'Naskh' },
  theme: 'Theme',
  colour: 'Colour',
  colours: {
    '#009193': 'Teal',
    '#036670': 'Deep teal',
    '#3D52A0': 'Indigo',
    '#2E9CCA': 'Sky blue',
    '#124E66': 'Navy',
    '#08895F': 'Green',
  },
  lightOrDark: 'Light or dark',
  modes: { light: 'Light', dark: 'Dark', system: 'System' },
  autoScroll: 'Auto-scroll',
  defaultReciter: 'Default reciter',
  wifiOnly: 'Wi-Fi-only downloads',
  reminders: 'Review reminders',
  reminderPermission: {
    granted: 'You are reminded in the morning on days when a review is due.',
    denied:
      'Reminders stay off, because notifications are not allowed. Allow them for Quran Audio in your phone’s settings, then switch this on again.',
    unsupported: 'Reminders need the phone app. A browser cannot schedule them.',
  },
  openPhoneSettings: 'Open phone settings',
  credits: 'Credits',
} as const;
