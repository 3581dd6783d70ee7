// Short notices, in a pill above the player.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';

const ABOVE_PLAYER = 145;

export const showToast = (message: string) => Toast.show({ type: 'pill', text1: message });

function ToastPill({ message }: { message?: string }) {
  const { deep, star } = usePalette();
  if (!message) return null;
  return (
    <AppText
      role="status"
      aria-live="polite"
      style={[styles.pill, { backgroundColor: deep, borderColor: star }]}
    >
      {message}
    </AppText>
  );
}

const config: ToastConfig = {
  pill: ({ text1, isVisible }) => <ToastPill message={isVisible ? text1 : undefined} />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={ABOVE_PLAYER + bottom} />;
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
    textAlign: 'center',
  },
});
