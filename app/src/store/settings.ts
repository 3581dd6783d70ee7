import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { boolean, enums, nullable, string } from 'superstruct';
import { between, single } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

export const THEME_COLORS = [
  '#009193',
  '#036670',
  '#3D52A0',
  '#2E9CCA',
  '#124E66',
  '#08895F',
] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ARABIC_FONTS = ['AmiriQuran', 'ScheherazadeNew'] as const;
export const READER_LAYOUTS = ['cards', 'flowing'] as const;
export const FONT_SIZE = { min: 18, max: 44 };
export const TRANSLATION_SIZE = { min: 12, max: 30 };

export interface Settings {
  /** Of the interface. Null follows the device. */
  language: string | null;
  /** Of the Arabic. */
  fontSize: number;
  translationSize: number;
  readerLayout: (typeof READER_LAYOUTS)[number];
  /** Flowing text shows a translation above the player. */
  translationStrip: boolean;
  arabicFont: (typeof ARABIC_FONTS)[number];
  themeColor: (typeof THEME_COLORS)[number];
  themeMode: (typeof THEME_MODES)[number];
  autoScroll: boolean;
  wifiOnly: boolean;
  reminders: boolean;
}

const initialState: Settings = {
  language: null,
  fontSize: 26,
  translationSize: 16,
  readerLayout: 'cards',
  translationStrip: true,
  arabicFont: 'AmiriQuran',
  themeColor: '#009193',
  themeMode: 'system',
  autoScroll: true,
  wifiOnly: true,
  reminders: false,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = slice.actions;

export const storedSettings: StoredSlice<Settings> = {
  slice,
  fields: {
    language: single(nullable(string())),
    fontSize: single(between(FONT_SIZE.min, FONT_SIZE.max)),
    translationSize: single(between(TRANSLATION_SIZE.min, TRANSLATION_SIZE.max)),
    readerLayout: single(enums(READER_LAYOUTS)),
    translationStrip: single(boolean()),
    arabicFont: single(enums(ARABIC_FONTS)),
    themeColor: single(enums(THEME_COLORS)),
    themeMode: single(enums(THEME_MODES)),
    autoScroll: single(boolean()),
    wifiOnly: single(boolean()),
    reminders: single(boolean()),
  },
  migrations: [
    // In version 1 translations grew with the Arabic. They keep the size that this gave them.
    (saved) =>
      typeof saved.fontSize === 'number'
        ? { translationSize: Math.round(8 + saved.fontSize * 0.31), ...saved }
        : saved,
  ],
};
