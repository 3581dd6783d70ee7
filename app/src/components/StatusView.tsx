// What stands in for content that is loading, empty or failed.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText, type Tone } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon?: IconName;
  /** Without a message it shows a spinner. */
  message?: string;
  action?: { label: string; onPress(): void };
  tone?: Tone;
}

export function StatusView({ icon, message, action, tone = 'onColor' }: Props) {
  const color = usePalette()[tone];
  return (
    <View style={styles.center}>
      {icon && <Icon name={icon} size={44} tone={tone} />}
      {message ? (
        <AppText aria-live="polite" tone={tone} style={styles.message}>
          {message}
        </AppText>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={color} />
      )}
      {action && <Button kind="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    padding: space.xl,
    gap: space.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { textAlign: 'center' },
});
