// Quran text in the listener's font and size. Mark words by nesting a Text in it.
import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { useFontFamily } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';
import type { Tone } from './AppText';
import { inLanguage } from './inLanguage';

const LINE_HEIGHT = 2.2;

interface Props extends TextProps {
  ref?: Ref<Text>;
  tone?: Tone;
  /** Relative to the listener's font size. */
  scale?: number;
}

export function QuranText({ tone = 'ink', scale = 1, style, ...rest }: Props) {
  const fontSize = useAppSelector((state) => state.settings.fontSize) * scale;
  const fontFamily = useFontFamily(useAppSelector((state) => state.settings.arabicFont));
  const color = usePalette()[tone];
  return (
    <Text
      {...inLanguage('ar', 'rtl')}
      {...rest}
      style={[
        styles.arabic,
        // The padding gives the highest and lowest marks room beyond the line box.
        {
          fontSize,
          fontFamily,
          color,
          lineHeight: Math.round(fontSize * LINE_HEIGHT),
          padding: Math.round(fontSize / 5),
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  arabic: { writingDirection: 'rtl', textAlign: 'right' },
});
