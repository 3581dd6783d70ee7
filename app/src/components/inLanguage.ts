import { Platform } from 'react-native';

/** Text props that name its language, for shaping, line breaking and screen readers. */
export const inLanguage = (language: string, direction: 'ltr' | 'rtl'): object =>
  Platform.OS === 'web' ? { lang: language, dir: direction } : { accessibilityLanguage: language };
