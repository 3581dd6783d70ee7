import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FolderTabs } from '@/components/FolderTabs';
import { Sheet } from '@/components/Sheet';
import { t } from '@/messages';
import { radius, space } from '@/theme/metrics';
import { useLowScreen } from '@/theme/useLowScreen';
import { usePalette } from '@/theme/usePalette';
import { studyScreen } from '../lazyScreens';
import { HomeHeader } from './HomeHeader';
import { JuzList } from './JuzList';
import { SurahList } from './SurahList';

const SavedLists = studyScreen('SavedLists');

const LISTS = ['Surahs', 'Juz', 'Bookmarks'] as const;

export function HomeScreen() {
  const [shown, setShown] = useState<(typeof LISTS)[number]>('Surahs');
  const { top } = useSafeAreaInsets();
  const { base, sheet } = usePalette();
  const low = useLowScreen();
  const tabs = (
    <FolderTabs
      tabs={LISTS}
      labelOf={(list) => t(`home.lists.${list}`)}
      active={shown}
      onChange={setShown}
    />
  );
  // On a low screen the header scrolls away with the list, and the bookmarks keep only the tabs.
  const header = low ? (
    <View style={{ backgroundColor: base }}>
      <HomeHeader low />
      {tabs}
      <View style={[styles.sheetTop, { backgroundColor: sheet }]} />
    </View>
  ) : (
    <View style={styles.gap} />
  );
  return (
    <View style={[styles.screen, { backgroundColor: base, paddingTop: top }]}>
      {!low && <HomeHeader low={false} />}
      {(!low || shown === 'Bookmarks') && tabs}
      <Sheet>
        {shown === 'Surahs' && <SurahList header={header} />}
        {shown === 'Juz' && <JuzList header={header} />}
        {shown === 'Bookmarks' && <SavedLists />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gap: { height: space.s },
  sheetTop: {
    height: space.m,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
