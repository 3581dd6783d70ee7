import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AyahRef } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { Button } from '@/components/Button';
import { t } from '@/messages';
import { surahName } from '@/messages/places';
import { space } from '@/theme/metrics';

interface Props {
  surah: number;
  /** Leaves room for one of the last ayahs to stand at the top. */
  tall: boolean;
  onOpen(ref: AyahRef): void;
}

/** The header, the player and the shortest row. */
const ALWAYS_FILLED = 250;

export function SurahEnd({ surah, tall, onOpen }: Props) {
  const { height } = useWindowDimensions();
  const next = SURAHS[surah];
  return (
    <View style={[styles.end, tall && { minHeight: height - ALWAYS_FILLED }]}>
      {next && (
        <Button
          label={t('reader.nextSurah', { surah: surahName(next.number) })}
          onPress={() => onOpen({ surah: next.number, ayah: 1 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingTop: space.m, paddingBottom: 70 },
});
