// In a browser a detached screen measures zero, so its list loses its place. There, a covered
// screen stays attached, and is only hidden from the eye and the keyboard.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

export const DETACH_COVERED = Platform.OS !== 'web';

export function CoverableScreen({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && !DETACH_COVERED;
  return <View style={[styles.fill, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The second spares the browser from restyling everything in it.
  hidden: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
});
