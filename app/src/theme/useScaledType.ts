import { useWindowDimensions } from 'react-native';

/**
 * A size and line height that follow the system's font size together, for a Text that has
 * `allowFontScaling` off. Left to Android 14 or later, the line height grows less than the letters.
 */
export function useScaledType(size: number, leading: number, largest = Infinity) {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.min(size * fontScale, Math.max(size, largest));
  return { fontSize, lineHeight: Math.round(fontSize * leading) };
}
