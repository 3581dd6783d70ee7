import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { t } from '@/messages';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** `juz` is given where one starts. */
export const PageRule = memo(function PageRule({ page, juz }: { page: number; juz?: number }) {
  const line = <View style={[styles.line, { backgroundColor: usePalette().star }]} />;
  return (
    <View style={styles.rule}>
      {line}
      <AppText variant="caption" tone="accent" style={juz ? styles.juz : undefined}>
        {juz ? t('reader.ayahPlace', { juz, page }) : t('reader.page', { page })}
      </AppText>
      {line}
    </View>
  );
});

const styles = StyleSheet.create({
  rule: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
  },
  line: { flex: 1, height: 1 },
  juz: { fontWeight: '700' },
});
