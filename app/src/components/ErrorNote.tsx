import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';

/** An error beside its cause. It reads on any ground, and draws nothing without a message. */
export function ErrorNote({ message }: { message?: string | null }) {
  const backgroundColor = usePalette().dangerGround;
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      tone="danger"
      style={[styles.note, { backgroundColor }]}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    overflow: 'hidden',
    fontSize: 14,
  },
});
