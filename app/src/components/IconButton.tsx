import { StyleSheet } from 'react-native';
import { TOUCH } from '@/theme/metrics';
import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  size?: number;
  tone?: Tone;
}

export function IconButton({ icon, label, size, tone, style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
