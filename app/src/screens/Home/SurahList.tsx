import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { SURAHS, type Surah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { t } from '@/messages';
import { isRightToLeft } from '@/messages/language';
import { surahName } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { selectSurahDownloads, type SurahDownload } from '@/store/surahDownloads';
import { DownloadBadge } from './DownloadBadge';

interface RowProps {
  surah: Surah;
  download: SurahDownload;
}

const SurahRow = memo(function SurahRow({ surah, download }: RowProps) {
  const navigation = useNavigation();
  return (
    <RuledRow
      testID={`surah-${surah.number}`}
      title={surahName(surah.number)}
      calligraphy={isRightToLeft()}
      detail={t(`home.${surah.revelation}`, { count: surah.ayahCount })}
      leading={<StarNumber number={surah.number} />}
      trailing={!isRightToLeft() && <ArabicTitle size={23}>{surah.nameArabic}</ArabicTitle>}
      actions={<DownloadBadge surah={surah} status={download} />}
      onPress={() => navigation.navigate('Reader', { surah: surah.number, ayah: 1 })}
    />
  );
});

export function SurahList({ header }: { header: ReactElement }) {
  // Read once here: with a subscription per row, each word recited would run 114 selectors.
  const downloads = useAppSelector(selectSurahDownloads);
  return (
    <FlatList
      data={SURAHS}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item, index }) => <SurahRow surah={item} download={downloads[index]!} />}
      initialNumToRender={8}
      windowSize={41}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
    />
  );
}
