// Quran text on a rounded card, for the coloured screens.
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { QuranText } from '../QuranText';

export function AyahCard({ text, testID }: { text: string; testID?: string }) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }]}>
      <QuranText testID={testID} tone="onColor" style={styles.text}>
        {text}
      </QuranText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.s, borderRadius: radius.panel },
  text: { textAlign: 'center' },
});
