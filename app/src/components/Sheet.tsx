// The round-topped sheet that holds a list or a form, on a Base ground.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Sheet({ children }: { children: ReactNode }) {
  return <View style={[styles.sheet, { backgroundColor: usePalette().sheet }]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: {
    ...column,
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
