// One ayah: its Arabic, its translations and its bar.
import { memo, type Ref } from 'react';
import { Pressable, StyleSheet, type Text } from 'react-native';
import { sameRef } from '@core/reference';
import type { Ayah } from '@/quran/surahText';
import type { SurahTranslation } from '@/quran/translations';
import { useAppSelector } from '@/store/hooks';
import { column, space } from '@/theme/metrics';
import { Highlight } from './Highlight';
import { RecitedText } from './RecitedText';
import { RowBar } from './RowBar';
import { TranslationBox } from './TranslationBox';
import type { AyahActions } from './useAyahActions';

interface Props {
  ayah: Ayah;
  translations: SurahTranslation[];
  marksPlace: boolean;
  actions: AyahActions;
  /** Given the Arabic while this is the playing row. */
  arabicRef: Ref<Text>;
  onMenu(ayah: Ayah): void;
}

export const AyahRow = memo(function AyahRow({
  ayah,
  translations,
  marksPlace,
  actions,
  arabicRef,
  onMenu,
}: Props) {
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
      onLongPress={() => onMenu(ayah)}
      style={styles.row}
    >
      {active && <Highlight />}
      <RecitedText
        ref={active ? arabicRef : undefined}
        text={ayah.textArabic}
        active={active}
        accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions[nativeEvent.actionName as keyof AyahActions]?.run(ayah)
        }
      />
      <TranslationBox translations={translations} ayah={ayah.ayah} />
      <RowBar ayah={ayah} actions={actions} onMenu={onMenu} />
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
