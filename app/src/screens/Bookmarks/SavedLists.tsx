// Home's third tab: bookmarks by folder, or notes by date.
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Ribbon } from '@/components/Ribbon';
import { StatusView } from '@/components/StatusView';
import { StudyStatus } from '@/components/study/StudyStatus';
import { useStudy } from '@/components/study/useStudy';
import { useGrowingLimit } from '@/components/useGrowingLimit';
import { withArabic } from '@/quran/withArabic';
import { folderName, type Bookmark } from '@/study/bookmarks';
import type { Note } from '@/study/notes';
import type { Study } from '@/study/Study';
import { space } from '@/theme/metrics';
import { BookmarkRow, type ShownBookmark } from './BookmarkRow';
import { MoveDialog } from './MoveDialog';
import { NoteRow } from './NoteRow';

const KINDS = [
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'notes', label: 'Notes' },
] as const;

type Kind = (typeof KINDS)[number]['value'];

const FIRST_ROWS = 10;

/** Until the reader chooses, shows bookmarks, or notes if there are only those. */
async function readSaved({ bookmarks, notes }: Study, chosen: Kind | undefined, limit: number) {
  const marked = chosen === 'notes' ? [] : await withArabic(await bookmarks.list(limit));
  const noted = chosen === 'bookmarks' || marked.length > 0 ? [] : await notes.list(limit);
  const rows: (ShownBookmark | Note)[] = [...marked, ...noted];
  return { rows, kind: chosen ?? (noted.length > 0 ? 'notes' : 'bookmarks') };
}

export function SavedLists() {
  const [chosen, setChosen] = useState<Kind>();
  const [moving, setMoving] = useState<Bookmark>();
  const { limit, growFrom } = useGrowingLimit(FIRST_ROWS);
  const saved = useStudy(useCallback((study) => readSaved(study, chosen, limit), [chosen, limit]));
  if (!saved.value) return <StudyStatus {...saved} />;

  const { rows, kind } = saved.value;
  function renderRow({ item, index }: { item: ShownBookmark | Note; index: number }) {
    if ('body' in item) return <NoteRow note={item} />;
    const opensFolder = item.folder !== (rows[index - 1] as Bookmark | undefined)?.folder;
    return (
      <>
        {opensFolder && <Ribbon>{folderName(item.folder)}</Ribbon>}
        <BookmarkRow bookmark={item} onMove={setMoving} />
      </>
    );
  }

  return (
    <>
      <FlatList
        key={kind}
        testID="saved-list"
        data={rows}
        renderItem={renderRow}
        onEndReached={() => growFrom(rows.length)}
        initialNumToRender={5}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.kinds}>
            <ChoiceChips<Kind> label="Show" choices={KINDS} value={kind} onChange={setChosen} />
          </View>
        }
        ListEmptyComponent={
          <StatusView icon="bookmark-outline" message="Long-press an ayah to save it" />
        }
      />
      {moving && <MoveDialog bookmark={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.m },
  kinds: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.xs },
});
