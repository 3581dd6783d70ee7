import { StyleSheet, View } from 'react-native';
import { QuranText } from '@/components/QuranText';
import { basmalaOf } from '@/quran/surahText';
import { useAppSelector } from '@/store/hooks';
import { column, space } from '@/theme/metrics';
import { Highlight } from './Highlight';
import { useReader } from './ReaderContext';

export function BasmalaRow({ surah }: { surah: number }) {
  const { marksPlace } = useReader();
  const active = useAppSelector(
    ({ nowPlaying: { step } }) =>
      marksPlace && step?.kind === 'basmala' && step.ref.surah === surah,
  );
  return (
    <View testID={`basmala-${surah}`} aria-current={active} style={styles.row}>
      {active && <Highlight />}
      <QuranText tone="accent" scale={1.1} style={styles.text}>
        {basmalaOf(surah)}
      </QuranText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...column, paddingHorizontal: space.m, paddingVertical: space.s },
  text: { textAlign: 'center' },
});
