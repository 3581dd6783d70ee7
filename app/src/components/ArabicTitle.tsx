import { Text } from 'react-native';
import { useFontFamily } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';
import { inLanguage } from './inLanguage';

/** A name in calligraphy. Until its font arrives it is a blank line, so nothing moves or flashes. */
export function ArabicTitle({ children, size }: { children: string; size: number }) {
  const fontFamily = useFontFamily('ArefRuqaa');
  const color = usePalette().onColor;
  return (
    <Text
      {...inLanguage('ar', 'rtl')}
      maxFontSizeMultiplier={1.2}
      style={{ fontFamily, color, fontSize: size, lineHeight: size * 1.8 }}
    >
      {fontFamily ? children : ' '}
    </Text>
  );
}
