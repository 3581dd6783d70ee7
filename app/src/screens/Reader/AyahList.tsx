import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AyahRef } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import type { Ayah } from '@/quran/surahText';
import { AyahMenu } from './AyahMenu';
import { AyahRow } from './AyahRow';
import { BackToPlaying } from './BackToPlaying';
import { BasmalaRow } from './BasmalaRow';
import { StudyMarks } from './StudyMarks';
import { SurahEnd } from './SurahEnd';
import { useAyahActions } from './useAyahActions';
import { useFollowing } from './useFollowing';
import { useKeptPlace } from './useKeptPlace';
import { useLastRead } from './useLastRead';
import type { ReaderContent } from './useReaderContent';

export interface AyahListHandle {
  follow(): void;
}

interface Props {
  content: ReaderContent;
  /** False while Play would start somewhere other than the session's paused place. */
  marksPlace: boolean;
  onOpen(ref: AyahRef): void;
  ref: Ref<AyahListHandle>;
}

export type Row = Ayah | 'basmala';

const DRAW_DISTANCE = 500;

const rowKey = (row: Row) => (row === 'basmala' ? row : String(row.ayah));
const rowType = (row: Row) => typeof row;

export const AyahList = memo(function AyahList({ content, marksPlace, onOpen, ref }: Props) {
  const { opened, ayahs, translations } = content;
  const { surah } = opened;
  const rows = useMemo<Row[]>(
    () => (hasBasmalaHeader(surah) ? ['basmala', ...ayahs] : ayahs),
    [surah, ayahs],
  );
  const list = useRef<FlashListRef<Row>>(null);
  const following = useFollowing({ list, rows, opened, marksPlace, onOpen });
  const { follow, arabicRef } = following;
  useImperativeHandle(ref, () => ({ follow }), [follow]);

  useKeptPlace(list, translations);
  const lastRead = useLastRead(opened);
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
    <View style={styles.fill} {...following.gestureProps}>
      <FlashList
        ref={list}
        testID="ayah-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowType}
        // Rows beyond the screen wait until those on it have been painted.
        drawDistance={following.laidOut ? DRAW_DISTANCE : 0}
        initialScrollIndex={opened.ayah > 1 ? rows.indexOf(ayahs[opened.ayah - 1]!) : undefined}
        ListFooterComponent={<SurahEnd surah={surah} tall={opened.ayah > 1} onOpen={onOpen} />}
        {...following.listProps}
        {...lastRead}
      />
      {following.away && marksPlace && <BackToPlaying onPress={follow} />}
      <StudyMarks surah={surah} />
      {menuAyah && <AyahMenu ayah={menuAyah} actions={actions} onClose={() => setMenuAyah(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
