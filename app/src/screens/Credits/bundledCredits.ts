// What ships inside the app, and the notices that its licences ask for.
import { t } from '@/messages';

export interface Credit {
  name: string;
  notice: string;
  links?: string[];
}

const OFL = 'SIL Open Font License 1.1.';

export const textCredits = (): Credit[] => [
  {
    name: 'Tanzil Quran Text (Uthmani, Version 1.1)',
    notice:
      'Copyright © 2007–2024 Tanzil Project. License: Creative Commons Attribution 3.0. Permission is granted to copy and distribute verbatim copies of this text, but changing it is not allowed. It can be used in any website or application, provided that its source (Tanzil Project) is clearly indicated, and a link is made to tanzil.net to enable users to keep track of changes.',
    links: ['https://tanzil.net', 'https://creativecommons.org/licenses/by/3.0'],
  },
  {
    name: 'quran-json',
    notice: t('settings.starterCredit'),
    links: [
      'https://github.com/risan/quran-json',
      'https://creativecommons.org/licenses/by-sa/4.0',
    ],
  },
];

export const fontCredits = (): Credit[] => [
  { name: t('settings.fonts.AmiriQuran'), notice: `© The Amiri Quran Project Authors. ${OFL}` },
  {
    name: t('settings.fonts.ScheherazadeNew'),
    notice: `Derived from Scheherazade New, © SIL Global. ${OFL}`,
  },
  {
    name: 'Aref Ruqaa',
    notice: `© The Aref Ruqaa Project Authors. ${OFL}`,
    links: ['https://openfontlicense.org'],
  },
];
