import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArabicTitle } from '@/components/ArabicTitle';
import { ErrorNote } from '@/components/ErrorNote';
import { FolderTabs } from '@/components/FolderTabs';
import { Sheet } from '@/components/Sheet';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import { t } from '@/messages';
import { column, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { studyScreen } from '../lazyScreens';
import { ContinueCard } from './ContinueCard';
import { JuzList } from './JuzList';
import { QuickJump } from './QuickJump';
import { RecentPlaces } from './RecentPlaces';
import { SurahList } from './SurahList';

const LISTS = {
  Surahs: SurahList,
  Juz: JuzList,
  Bookmarks: studyScreen('SavedLists'),
};

type ListName = keyof typeof LISTS;

export function HomeScreen() {
  const [shown, setShown] = useState<ListName>('Surahs');
  const { top } = useSafeAreaInsets();
  const List = LISTS[shown];
  return (
    <View style={[styles.screen, { backgroundColor: usePalette().base, paddingTop: top }]}>
      <View role="heading" aria-label={t('home.title')} style={styles.title}>
        <ArabicTitle size={44}>القرآن الكريم</ArabicTitle>
      </View>
      <View style={styles.shortcuts}>
        {HAS_USABLE_SERVER || <ErrorNote message={t('failures.noServerAddress')} />}
        <ContinueCard />
        <RecentPlaces />
        <QuickJump />
      </View>
      <FolderTabs
        tabs={Object.keys(LISTS) as ListName[]}
        labelOf={(list) => t(`home.lists.${list}`)}
        active={shown}
        onChange={setShown}
      />
      <Sheet>
        <List />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { alignItems: 'center', paddingBottom: space.s },
  shortcuts: { ...column, paddingHorizontal: space.l, gap: space.s },
});
