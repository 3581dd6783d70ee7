// A group's name, on a ribbon attached to the screen's edge.
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';

export function Ribbon({ children }: { children: string }) {
  return (
    <View style={[styles.ribbon, { backgroundColor: usePalette().lifted }]}>
      <AppText role="heading" variant="label" tone="accent">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    alignSelf: 'flex-start',
    minWidth: 150,
    maxWidth: '85%',
    marginTop: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopEndRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
});
