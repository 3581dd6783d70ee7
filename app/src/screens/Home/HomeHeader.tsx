// The title, Continue and the quick-jump field. On a low screen the last two share a line.
import { StyleSheet, View } from 'react-native';
import { ArabicTitle } from '@/components/ArabicTitle';
import { ErrorNote } from '@/components/ErrorNote';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import { t } from '@/messages';
import { column, space } from '@/theme/metrics';
import { ContinueCard } from './ContinueCard';
import { QuickJump } from './QuickJump';
import { RecentPlaces } from './RecentPlaces';

export function HomeHeader({ low }: { low: boolean }) {
  const part = low ? styles.half : undefined;
  return (
    <View style={styles.header}>
      <View role="heading" aria-label={t('home.title')} style={styles.title}>
        <ArabicTitle size={low ? 24 : 44}>القرآن الكريم</ArabicTitle>
      </View>
      {HAS_USABLE_SERVER || <ErrorNote message={t('failures.noServerAddress')} />}
      <View style={[styles.shortcuts, low && styles.line]}>
        <View style={part}>
          <ContinueCard />
        </View>
        {!low && <RecentPlaces />}
        <View style={part}>
          <QuickJump />
        </View>
      </View>
      {low && <RecentPlaces />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...column, paddingHorizontal: space.l, gap: space.s },
  title: { alignItems: 'center' },
  shortcuts: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
