import { Text } from 'react-native';
import { useFontFamily } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';
import { useScaledType } from '@/theme/useScaledType';
import { inLanguage } from './inLanguage';

/** A name in calligraphy. Until its font arrives it is a blank line, so nothing moves or flashes. */
export function ArabicTitle({ children, size }: { children: string; size: number }) {
  const fontFamily = useFontFamily('ArefRuqaa');
  const color = usePalette().onColor;
  const type = useScaledType(size, 1.8, size * 1.2);
  return (
    <Text
      {...inLanguage('ar', 'rtl')}
      allowFontScaling={false}
      style={{ fontFamily, color, ...type }}
    >
      {fontFamily ? children : ' '}
    </Text>
  );
}
