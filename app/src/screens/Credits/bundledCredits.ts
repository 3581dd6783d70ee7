// What ships inside the app, and the notices that its licences ask for.
export interface Credit {
  name: string;
  notice: string;
  links?: string[];
}

const OFL = 'SIL Open Font License 1.1.';

export const TEXT_CREDITS: Credit[] = [
  {
    name: 'Tanzil Quran Text (Uthmani, Version 1.1)',
    notice:
      'Copyright © 2007–2024 Tanzil Project. License: Creative Commons Attribution 3.0. Permission is granted to copy and distribute verbatim copies of this text, but changing it is not allowed. It can be used in any website or application, provided that its source (Tanzil Project) is clearly indicated, and a link is made to tanzil.net to enable users to keep track of changes.',
    links: ['https://tanzil.net', 'https://creativecommons.org/licenses/by/3.0'],
  },
  {
    name: 'quran-json',
    notice:
      'The bundled English (Saheeh International) and the starter translations come from quran-json by Risan Bagja Pradana. License: CC BY-SA 4.0.',
    links: [
      'https://github.com/risan/quran-json',
      'https://creativecommons.org/licenses/by-sa/4.0',
    ],
  },
];

export const FONT_CREDITS: Credit[] = [
  { name: 'Amiri Quran', notice: `© The Amiri Quran Project Authors. ${OFL}` },
  { name: 'Naskh', notice: `Derived from Scheherazade New, © SIL Global. ${OFL}` },
  {
    name: 'Aref Ruqaa',
    notice: `© The Aref Ruqaa Project Authors. ${OFL}`,
    links: ['https://openfontlicense.org'],
  },
];
