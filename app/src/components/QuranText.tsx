// Quran text in the listener's font and size. Give it a string, or `Words` to mark some.
import type { Ref } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { useFontFamily } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';
import { useScaledType } from '@/theme/useScaledType';
import type { Tone } from './AppText';
import { flush } from './flush';
import { inLanguage } from './inLanguage';
import { Words } from './Words';

const LEADING = 2.2;
/** How far the marks of either font reach beyond their line, in ems. */
const OVERHANG = { top: 0.2, side: 0.25, bottom: 0.46 };
/** A screen this many ems wide has room for the longest word. */
const NARROWEST_EMS = 7;

export interface QuranTextProps extends TextProps {
  ref?: Ref<Text>;
  tone?: Tone;
  /** Relative to the listener's font size. */
  scale?: number;
}

export function useQuranType(scale = 1) {
  const size = useAppSelector(({ settings }) => settings.fontSize) * scale;
  const type = useScaledType(size, LEADING, useWindowDimensions().width / NARROWEST_EMS);
  return {
    ...type,
    fontFamily: useFontFamily(useAppSelector(({ settings }) => settings.arabicFont)),
    paddingTop: Math.ceil(type.fontSize * OVERHANG.top),
    paddingBottom: Math.ceil(type.fontSize * OVERHANG.bottom),
    paddingHorizontal: Math.ceil(type.fontSize * OVERHANG.side),
  };
}

export function QuranText({ tone = 'ink', scale, style, children, ...rest }: QuranTextProps) {
  const type = useQuranType(scale);
  const color = usePalette()[tone];
  return (
    <Text
      {...inLanguage('ar', 'rtl')}
      allowFontScaling={false}
      {...rest}
      style={[flush.rtl, type, { color }, style]}
    >
      {typeof children === 'string' ? <Words text={children} /> : children}
    </Text>
  );
}
