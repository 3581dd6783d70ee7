import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isBetween, isBoolean, isOneOf, persisted } from './persisted';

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
export const FONT_SIZE = { min: 18, max: 44 };

export interface Settings {
  fontSize: number;
  arabicFont: (typeof ARABIC_FONTS)[number];
  themeColor: (typeof THEME_COLORS)[number];
  themeMode: (typeof THEME_MODES)[number];
  autoScroll: boolean;
  wifiOnly: boolean;
  reminders: boolean;
}

const initialState: Settings = {
  fontSize: 26,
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

export const settingsReducer = persisted('settings', slice.reducer, {
  fontSize: isBetween(FONT_SIZE.min, FONT_SIZE.max),
  arabicFont: isOneOf(ARABIC_FONTS),
  themeColor: isOneOf(THEME_COLORS),
  themeMode: isOneOf(THEME_MODES),
  autoScroll: isBoolean,
  wifiOnly: isBoolean,
  reminders: isBoolean,
});
