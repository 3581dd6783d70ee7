import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const { deep, onColor } = usePalette();
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: deep }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: onColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
