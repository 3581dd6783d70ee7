import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import type { AyahRef } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import type { Ayah } from '@/quran/surahText';
import { AyahMenu } from './AyahMenu';
import { AyahRow } from './AyahRow';
import { BasmalaRow } from './BasmalaRow';
import { cardsViewport, type Row } from './cardsViewport';
import type { Follower } from './following/Follower';
import { useViewport } from './following/useViewport';
import type { Viewport } from './following/Viewport';
import { StudyMarks } from './StudyMarks';
import { SurahEnd } from './SurahEnd';
import { useAyahActions } from './useAyahActions';
import { useKeptPlace } from './useKeptPlace';
import type { ReaderContent } from './useReaderContent';

interface Props {
  content: ReaderContent;
  /** False while Play would start somewhere other than playback's paused place. */
  marksPlace: boolean;
  onOpen(ref: AyahRef): void;
  follower: Follower;
}

const DRAW_DISTANCE = 500;

const rowKey = (row: Row) => (row === 'basmala' ? row : String(row.ayah));
const rowType = (row: Row) => typeof row;

export const AyahList = memo(function AyahList({ content, marksPlace, onOpen, follower }: Props) {
  const { opened, ayahs, translations } = content;
  const { surah } = opened;
  const rows = useMemo<Row[]>(
    () => (hasBasmalaHeader(surah) ? ['basmala', ...ayahs] : ayahs),
    [surah, ayahs],
  );
  const list = useRef<FlashListRef<Row>>(null);
  const arabicRef = useRef<Text>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { gestureProps, scrollProps } = useViewport(follower, viewport);
  const follow = useCallback(() => follower.resume(), [follower]);

  useKeptPlace(list, translations);
  const actions = useAyahActions(translations, follow);
  const [menuAyah, setMenuAyah] = useState<Ayah | null>(null);

  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      item === 'basmala' ? (
        <BasmalaRow surah={surah} marksPlace={marksPlace} />
      ) : (
        <AyahRow
          ayah={item}
          translations={translations}
          marksPlace={marksPlace}
          actions={actions}
          arabicRef={arabicRef}
          onMenu={setMenuAyah}
        />
      ),
    [surah, translations, marksPlace, actions, arabicRef],
  );

  return (
    <View style={styles.fill} {...gestureProps}>
      <FlashList
        ref={list}
        testID="ayah-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowType}
        // Rows beyond the screen wait until those on it have been painted.
        drawDistance={viewport ? DRAW_DISTANCE : 0}
        initialScrollIndex={opened.ayah > 1 ? rows.indexOf(ayahs[opened.ayah - 1]!) : undefined}
        ListFooterComponent={<SurahEnd surah={surah} tall={opened.ayah > 1} onOpen={onOpen} />}
        onLoad={() => setViewport(cardsViewport(list.current!, rows, surah, arabicRef))}
        {...scrollProps}
      />
      <StudyMarks surah={surah} />
      {menuAyah && <AyahMenu ayah={menuAyah} actions={actions} onClose={() => setMenuAyah(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
