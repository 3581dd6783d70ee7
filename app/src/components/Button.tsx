// A pill button. "primary" is the light one that stands out on a coloured ground.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  kind?: 'primary' | 'plain';
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, kind = 'plain', icon, busy, disabled, style, ...rest }: Props) {
  const palette = usePalette();
  const tone = kind === 'primary' ? 'accent' : 'onColor';
  const backgroundColor = kind === 'primary' ? palette.lifted : palette.deep;
  const borderColor = kind === 'primary' && palette.dark ? palette.control : backgroundColor;
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, { backgroundColor, borderColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
