// A ribbon attached to the edge of the screen.
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function SectionTitle({ children }: { children: string }) {
  const backgroundColor = usePalette().lifted;
  return (
    <AppText
      role="heading"
      variant="label"
      tone="accent"
      style={[styles.ribbon, { backgroundColor }]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    alignSelf: 'flex-start',
    marginTop: space.m,
    marginBottom: space.xs,
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xl,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
