// Quran text on a rounded card, for the coloured screens.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { QuranText } from '../QuranText';

interface Props {
  text: string;
  testID?: string;
  /** Drawn under the text. */
  children?: ReactNode;
}

export function AyahCard({ text, testID, children }: Props) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }]}>
      <QuranText testID={testID} tone="onColor" style={styles.text}>
        {text}
      </QuranText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.s, borderRadius: radius.panel },
  text: { textAlign: 'center' },
});
