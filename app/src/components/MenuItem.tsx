// One choice in a dialog's list.
import { StyleSheet } from 'react-native';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
}

export function MenuItem({ icon, label, ...rest }: Props) {
  return (
    <Tappable {...rest} style={[styles.item, { borderColor: usePalette().base }]}>
      <Icon name={icon} />
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 46,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.m,
    alignItems: 'center',
  },
  label: { flex: 1 },
});
