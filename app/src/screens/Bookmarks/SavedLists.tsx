// Home's third tab: bookmarks by folder, or notes by date.
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { QueryStatus } from '@/components/QueryView';
import { Ribbon } from '@/components/Ribbon';
import { StatusView } from '@/components/StatusView';
import { useBookmarking } from '@/components/study/useBookmarking';
import { folderName } from '@/components/study/wording';
import { useGrowingLimit } from '@/components/useGrowingLimit';
import { t } from '@/messages';
import { studyApi, type SavedKind, type ShownBookmark } from '@/store/study';
import type { Bookmark } from '@/study/bookmarks';
import type { Note } from '@/study/notes';
import { space } from '@/theme/metrics';
import { BookmarkRow } from './BookmarkRow';
import { DraftRows } from './DraftRows';
import { MoveDialog } from './MoveDialog';
import { NoteRow } from './NoteRow';

const KINDS = ['bookmarks', 'notes'] as const;
const FIRST_ROWS = 10;

export function SavedLists() {
  const [chosen, setChosen] = useState<SavedKind>();
  const [moving, setMoving] = useState<Bookmark>();
  const { remove } = useBookmarking();
  const { limit, growFrom } = useGrowingLimit(FIRST_ROWS);
  const query = studyApi.useSavedQuery({ chosen, limit });
  if (!query.data || query.error) return <QueryStatus query={query} />;

  const { rows, kind } = query.data;
  function renderRow({ item, index }: { item: ShownBookmark | Note; index: number }) {
    if ('body' in item) return <NoteRow note={item} />;
    const opensFolder = item.folder !== (rows[index - 1] as Bookmark | undefined)?.folder;
    return (
      <>
        {opensFolder && <Ribbon>{folderName(item.folder)}</Ribbon>}
        <BookmarkRow bookmark={item} onMove={setMoving} onRemove={remove} />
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
          <>
            <View style={styles.kinds}>
              <ChoiceChips<SavedKind>
                label={t('study.show')}
                choices={KINDS.map((value) => ({ value, label: t(`study.kinds.${value}`) }))}
                value={kind}
                onChange={setChosen}
              />
            </View>
            <DraftRows />
          </>
        }
        ListEmptyComponent={
          <StatusView icon="bookmark-outline" message={t('study.nothingSaved')} />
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
