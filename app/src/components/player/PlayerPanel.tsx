// The pale panel of every player, outlined on its top and sides.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import { column, radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { ProblemNotice } from './ProblemNotice';

export function PlayerPanel({
  bottomInset = 0,
  children,
}: {
  bottomInset?: number;
  children: ReactNode;
}) {
  const { panel, control } = usePalette();
  return (
    <View
      role="region"
      aria-label={t('player.title')}
      style={[
        styles.panel,
        { backgroundColor: panel, borderColor: control, paddingBottom: bottomInset },
      ]}
    >
      <ProblemNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...column,
    paddingHorizontal: space.m,
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
});
