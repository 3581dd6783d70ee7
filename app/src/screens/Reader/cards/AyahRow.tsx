// One ayah: its Arabic, its translations and its bar.
import { memo, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, type Text } from 'react-native';
import { sameRef } from '@core/reference';
import { QuranText } from '@/components/QuranText';
import { Words } from '@/components/Words';
import type { Ayah } from '@/quran/surahText';
import type { SurahTranslation } from '@/quran/translations';
import { useAppSelector } from '@/store/hooks';
import { column, space } from '@/theme/metrics';
import { Highlight } from '../Highlight';
import { useReader } from '../ReaderContext';
import { RowBar } from '../RowBar';
import { useAyahWords } from '../useAyahWords';
import { TranslationBox } from '../TranslationBox';

interface Props {
  ayah: Ayah;
  translations: SurahTranslation[];
  /** Given the Arabic while this is the playing row. */
  arabicRef: Ref<Text>;
}

/** Apart from its row, so that each word recited redraws nothing else. */
function Arabic({ ayah, arabicRef }: Omit<Props, 'translations'>) {
  const { playing, mark, access } = useAyahWords(ayah);
  return (
    <QuranText ref={playing ? arabicRef : undefined} {...(Platform.OS !== 'web' && access)}>
      <Words text={ayah.textArabic} mark={mark} />
    </QuranText>
  );
}

export const AyahRow = memo(function AyahRow({ ayah, translations, arabicRef }: Props) {
  const { marksPlace, actions, openMenu } = useReader();
  const active = useAppSelector(
    ({ nowPlaying: { step } }) =>
      marksPlace && step !== null && step.kind !== 'basmala' && sameRef(step.ref, ayah),
  );
  return (
    <Pressable
      testID={`ayah-${ayah.surah}-${ayah.ayah}`}
      aria-current={active}
      accessible={false}
      tabIndex={-1}
      onLongPress={() => openMenu(ayah)}
      style={styles.row}
    >
      {active && <Highlight />}
      <Arabic ayah={ayah} arabicRef={arabicRef} />
      {translations.length > 0 && <TranslationBox translations={translations} ayah={ayah.ayah} />}
      <RowBar ayah={ayah} actions={actions} onMenu={openMenu} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...column,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: space.m,
    cursor: 'auto',
  },
});
