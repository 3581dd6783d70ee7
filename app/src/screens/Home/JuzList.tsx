import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { JUZS } from '@core/surahs';
import { Icon } from '@/components/Icon';
import { RuledRow } from '@/components/RuledRow';
import { StarNumber } from '@/components/StarNumber';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';

export function JuzList({ header }: { header: ReactElement }) {
  const navigation = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      {JUZS.map(({ number, startSurah: surah, startAyah: ayah }) => (
        <RuledRow
          key={number}
          testID={`juz-${number}`}
          title={t('home.juz', { number })}
          detail={nameRef({ surah, ayah })}
          leading={<StarNumber number={number} />}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('Reader', { surah, ayah })}
        />
      ))}
    </ScrollView>
  );
}
