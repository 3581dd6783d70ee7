import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { SURAHS, type Surah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { space } from '@/theme/metrics';
import { DownloadBadge } from './DownloadBadge';

const REVELATION = { meccan: 'Meccan', medinan: 'Medinan' };

const SurahRow = memo(function SurahRow({ surah }: { surah: Surah }) {
  const navigation = useNavigation();
  return (
    <RuledRow
      testID={`surah-${surah.number}`}
      title={surah.nameTranslit}
      detail={`${surah.ayahCount} ayahs · ${REVELATION[surah.revelation]}`}
      leading={<StarNumber number={surah.number} />}
      trailing={<ArabicTitle size={23}>{surah.nameArabic}</ArabicTitle>}
      actions={<DownloadBadge surah={surah} />}
      onPress={() => navigation.navigate('Reader', { surah: surah.number, ayah: 1 })}
    />
  );
});

export function SurahList() {
  return (
    <FlatList
      data={SURAHS}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item }) => <SurahRow surah={item} />}
      initialNumToRender={8}
      windowSize={41}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: space.s }}
    />
  );
}
