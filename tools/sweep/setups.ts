// The screens and settings that the sweep shares the ayahs between.
export const READER_LAYOUTS = ['cards', 'flowing'] as const;

export interface Setup {
  layout: (typeof READER_LAYOUTS)[number];
  arabicFont: 'AmiriQuran' | 'ScheherazadeNew';
  fontSize: number;
  width: number;
  translations: number;
}

export const AS_INSTALLED: Setup = {
  layout: 'cards',
  arabicFont: 'AmiriQuran',
  fontSize: 26,
  width: 390,
  translations: 1,
};

/** Each font at each size and each width, with every number of translations three times. */
export const setupsOf = (layout: Setup['layout']): Setup[] =>
  (['AmiriQuran', 'ScheherazadeNew'] as const)
    .flatMap((arabicFont) =>
      [18, 44].flatMap((fontSize) =>
        [320, 390, 1280].map((width) => ({ layout, arabicFont, fontSize, width })),
      ),
    )
    .map((setup, index) => ({ ...setup, translations: index % 4 }))
    .concat({ ...AS_INSTALLED, layout });

export const nameSetup = ({ layout, arabicFont, fontSize, width, translations }: Setup) =>
  `${layout}, ${arabicFont} ${fontSize}, ${width} wide, ${translations} translations`;
