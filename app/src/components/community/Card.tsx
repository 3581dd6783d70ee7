// The pale rounded card that holds a post on a coloured sheet.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Card(props: ViewProps) {
  const { dark, card, page } = usePalette();
  return <View {...props} style={[styles.card, { backgroundColor: dark ? card : page }]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s, borderRadius: radius.card },
});
