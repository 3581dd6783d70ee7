// A number in the outline of an eight-pointed star: two squares, one turned 45 degrees.
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { formatNumber } from '@/messages/format';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';

const SIZE = 48;
const TIP = SIZE / 2 - 1;
const NOTCH = TIP / Math.SQRT2 / Math.cos(Math.PI / 8);
const POINTS = Array.from({ length: 16 }, (_, corner) => {
  const reach = corner % 2 ? NOTCH : TIP;
  const angle = (corner * Math.PI) / 8;
  return [Math.cos(angle), Math.sin(angle)].map((part) => (SIZE / 2 + reach * part).toFixed(1));
}).join(' ');

export function StarNumber({ number }: { number: number }) {
  return (
    <View style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Polygon points={POINTS} fill="none" stroke={usePalette().star} strokeWidth={1.5} />
      </Svg>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {formatNumber(number)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
