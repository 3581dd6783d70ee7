// A row of a list on a sheet, with a rule beneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { ArabicTitle } from './ArabicTitle';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  title: string;
  /** For a surah's name in Arabic. The detail then stands across the row from it. */
  calligraphy?: boolean;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, beside the tappable part. */
  actions?: ReactNode;
  chosen?: boolean;
}

export function RuledRow({
  title,
  calligraphy,
  detail,
  leading,
  trailing,
  actions,
  chosen,
  ...press
}: Props) {
  const palette = usePalette();
  const Main = press.onPress ? Tappable : View;
  return (
    <View style={chosen && { backgroundColor: palette.deep }}>
      <View style={[styles.row, { borderColor: palette.base }]}>
        <Main {...(press as object)} style={styles.main}>
          {leading}
          <View style={[styles.texts, calligraphy && styles.across]}>
            {calligraphy ? (
              <ArabicTitle size={25}>{title}</ArabicTitle>
            ) : (
              <AppText variant="label">{title}</AppText>
            )}
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </View>
          {trailing}
        </Main>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.m,
    borderBottomWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  main: {
    flex: 1,
    minHeight: 69,
    paddingVertical: space.xs,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
  },
  // Text that runs the other way still starts beside what leads it.
  texts: { flex: 1, gap: 2, alignItems: 'flex-start' },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
