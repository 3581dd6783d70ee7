// The rounded card that holds a post: a piece of the Reader's page on a coloured sheet.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Card(props: ViewProps) {
  return <View {...props} style={[styles.card, { backgroundColor: usePalette().page }]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s, borderRadius: radius.card },
});
