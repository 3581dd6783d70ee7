// A list that the server gives page by page, with its loading, empty and failed states.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { messageOf } from '@/community/Failure';
import { refresh } from '@/store/community';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Button } from '../Button';
import { ErrorNote } from '../ErrorNote';
import type { IconName } from '../Icon';
import { StatusView } from '../StatusView';

interface Props<Item> {
  query: { error?: unknown; isFetching: boolean; hasNextPage: boolean; fetchNextPage(): unknown };
  /** Undefined until the first page is in. */
  items: Item[] | undefined;
  idOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: { icon: IconName; message: string };
  header?: ReactNode;
}

export function PagedList<Item>({ query, items, idOf, renderItem, empty, header }: Props<Item>) {
  const { onColor, deep } = usePalette();
  const { isFetching, hasNextPage, fetchNextPage } = query;
  const problem = isFetching ? undefined : messageOf(query.error);
  const [pulled, setPulled] = useState(false);
  useEffect(() => setPulled((was) => was && isFetching), [isFetching, pulled]);

  const retry = { label: 'Try again', onPress: refresh };
  const failed = problem && {
    icon: 'cloud-offline-outline' as const,
    message: problem,
    action: retry,
  };
  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items && <ErrorNote message={problem} />}
        </View>
      }
      ListEmptyComponent={<StatusView {...(items ? empty : failed)} />}
      ListFooterComponent={
        hasNextPage ? <Button label="Show more" busy={isFetching} onPress={fetchNextPage} /> : null
      }
      onEndReached={() => hasNextPage && !isFetching && !problem && fetchNextPage()}
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          tintColor={onColor}
          colors={[deep]}
          onRefresh={() => {
            refresh();
            setPulled(true);
          }}
        />
      }
      // A post that arrives above must not move the one being read.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: space.xl }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.m, paddingTop: space.l, gap: space.m },
  header: { gap: space.m },
});
