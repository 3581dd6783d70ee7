// Picks the translations to read, and the one to hear.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { DownloadsLink } from '@/components/DownloadsLink';
import { FolderTabs } from '@/components/FolderTabs';
import { SheetScreen } from '@/components/SheetScreen';
import { usePickerCatalog } from '@/components/usePickerCatalog';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme/metrics';
import { AudioEditions } from './AudioEditions';
import { TextEditions } from './TextEditions';

const TABS = { Text: TextEditions, Audio: AudioEditions };

type TabName = keyof typeof TABS;

export function TranslationsScreen({ route }: Partial<ScreenProps<'Translations'>>) {
  const [tab, setTab] = useState<TabName>(route?.params?.tab ?? 'Text');
  const { editions, lacking } = usePickerCatalog();
  const List = TABS[tab];
  return (
    <SheetScreen
      title={t('library.translations')}
      actions={<DownloadsLink />}
      above={
        <FolderTabs
          tabs={Object.keys(TABS) as TabName[]}
          labelOf={(name) => t(`library.tabs.${name}`)}
          active={tab}
          onChange={setTab}
        />
      }
    >
      <ScrollView key={tab} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        <AppText variant="caption" style={styles.hint}>
          {t(`library.hints.${tab}`)}
        </AppText>
        <List editions={editions} lacking={lacking} />
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.m },
  hint: { paddingHorizontal: space.xl, paddingBottom: space.s, textAlign: 'center' },
});
