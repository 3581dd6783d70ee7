// One ayah: its Arabic, its translations and its bar.
import { memo, type Ref } from 'react';
import { Pressable, StyleSheet, type Text } from 'react-native';
import { formatRef, sameRef } from '@core/reference';
import { AyahBar } from '@/components/AyahBar';
import { IconButton } from '@/components/IconButton';
import type { Ayah } from '@/quran/surahText';
import type { SurahTranslation } from '@/quran/translations';
import { useAppSelector } from '@/store/hooks';
import { column, space } from '@/theme/metrics';
import { BookmarkButton } from './BookmarkButton';
import { Highlight } from './Highlight';
import { NoteMark } from './NoteMark';
import { RecitedText } from './RecitedText';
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
  const name = formatRef(ayah);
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
      <AyahBar number={String(ayah.ayah)} aside={<NoteMark surah={ayah.surah} ayah={ayah.ayah} />}>
        <IconButton
          icon="play-circle-outline"
          size={24}
          label={`Play from ${name}`}
          onPress={() => actions.play.run(ayah)}
        />
        <BookmarkButton surah={ayah.surah} ayah={ayah.ayah} />
        <IconButton
          icon="copy-outline"
          size={20}
          label={`Copy ${name}`}
          onPress={() => actions.copy.run(ayah)}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${name}`}
          onPress={() => onMenu(ayah)}
        />
      </AyahBar>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...column,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: space.m,
    gap: space.s,
    cursor: 'auto',
  },
});
