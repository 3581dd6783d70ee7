// The gradient bar under an ayah: its number in a white disc, and its buttons.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isRightToLeft } from '@/messages/language';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  /** "255", or "2:255" outside the Reader. Without it there is no disc. */
  number?: string;
  /** Drawn after the disc. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function AyahBar({ number, aside, children }: Props) {
  const { card, soft, onColor, deep } = usePalette();
  return (
    <LinearGradient
      colors={[card, soft]}
      locations={[0.45, 1]}
      style={[styles.bar, Boolean(number) && isRightToLeft() && styles.numberOnLeft]}
    >
      {number && (
        <View style={[styles.disc, { backgroundColor: onColor }]}>
          <Text maxFontSizeMultiplier={1.4} style={[styles.number, { color: deep }]}>
            {number}
          </Text>
        </View>
      )}
      <View style={styles.aside}>{aside}</View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH,
    paddingLeft: space.s,
    borderRadius: radius.chip,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // As in the model app, where the number closes the ayah.
  numberOnLeft: { flexDirection: 'row-reverse' },
  disc: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontSize: 13, fontWeight: '700' },
  aside: {
    flex: 1,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
  },
});
