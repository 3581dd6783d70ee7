// A list that the server gives page by page, with its loading, empty and failed states.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Button } from '../Button';
import { ErrorNote } from '../ErrorNote';
import type { IconName } from '../Icon';
import { QueryStatus, type Query } from '../QueryView';
import { StatusView } from '../StatusView';
import { useRefresh } from './useRefresh';

interface Props<Item> {
  query: Query & { hasNextPage: boolean; fetchNextPage(): unknown };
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
  const problem = query.error && !isFetching ? describeFailure(query.error) : undefined;
  const refresh = useRefresh();
  const [pulled, setPulled] = useState(false);
  useEffect(() => setPulled((was) => was && isFetching), [isFetching, pulled]);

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
      ListEmptyComponent={
        items ? <StatusView {...empty} /> : <QueryStatus query={{ ...query, refetch: refresh }} />
      }
      ListFooterComponent={
        hasNextPage ? (
          <Button label={t('community.showMore')} busy={isFetching} onPress={fetchNextPage} />
        ) : null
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
