// Short notices, in a pill above the player.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';

const ABOVE_PLAYER = 145;
const SHOWN_MS = { plain: 4000, withAction: 10_000 };

export interface ToastAction {
  label: string;
  onPress(): void;
}

export const showToast = (message: string, action?: ToastAction) =>
  Toast.show({
    type: 'pill',
    text1: message,
    props: { action },
    visibilityTime: action ? SHOWN_MS.withAction : SHOWN_MS.plain,
  });

function ToastPill({ message, action }: { message?: string; action?: ToastAction }) {
  const { deep, star } = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: deep, borderColor: star }]}>
      <AppText role="status" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          kind="primary"
          label={action.label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  pill: ({ text1, props, isVisible }) => isVisible && <ToastPill message={text1} {...props} />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={ABOVE_PLAYER + bottom} />;
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    pointerEvents: 'none',
    textAlign: 'center',
  },
  action: { margin: space.xs },
});
