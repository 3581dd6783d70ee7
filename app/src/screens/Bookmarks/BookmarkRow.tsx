import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { AyahBar } from '@/components/AyahBar';
import { IconButton } from '@/components/IconButton';
import { QuranText } from '@/components/QuranText';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { nameRef, showRef, surahName } from '@/messages/places';
import type { ShownBookmark } from '@/store/study';
import type { Bookmark } from '@/study/bookmarks';
import { openingWords } from '@/study/openingWords';
import { space } from '@/theme/metrics';

interface Props {
  bookmark: ShownBookmark;
  onMove(bookmark: Bookmark): void;
  onRemove(bookmark: Bookmark): void;
}

const WORDS_SHOWN = 10;

export const BookmarkRow = memo(function BookmarkRow({ bookmark, onMove, onRemove }: Props) {
  const navigation = useNavigation();
  const { surah, ayah, textArabic } = bookmark;
  const name = showRef(bookmark);
  const open = () => navigation.navigate('Reader', { surah, ayah });
  return (
    <View testID={`bookmark-${surah}-${ayah}`} style={styles.row}>
      <Tappable aria-label={t('study.openAyah', { ayah: nameRef(bookmark) })} onPress={open}>
        <AppText variant="caption">{surahName(surah)}</AppText>
        <QuranText tone="onColor" scale={0.85}>
          {openingWords(textArabic, WORDS_SHOWN)}
        </QuranText>
      </Tappable>
      <AyahBar number={name}>
        <IconButton
          icon="folder-outline"
          label={t('study.moveAyah', { ayah: name })}
          onPress={() => onMove(bookmark)}
        />
        <IconButton
          icon="trash-outline"
          label={t('study.removeAyah', { ayah: name })}
          onPress={() => onRemove(bookmark)}
        />
      </AyahBar>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: space.l, paddingTop: space.m } });
