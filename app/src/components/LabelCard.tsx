// A setting: a rounded card naming it and its value, with its controls beneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { flushEnd } from './flush';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  /** A switch or the like, at the card's end. */
  control?: ReactNode;
  /** Makes the card open something. */
  onPress?(): void;
  children?: ReactNode;
}

export function LabelCard({ icon, label, value, control, onPress, children }: Props) {
  const Card = onPress ? Tappable : View;
  return (
    <View style={styles.group}>
      <Card onPress={onPress} style={[styles.card, { backgroundColor: usePalette().card }]}>
        <Icon name={icon} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {value ? <AppText style={[styles.value, flushEnd()]}>{value}</AppText> : null}
        {control}
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  card: {
    minHeight: 52,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 2 },
});
