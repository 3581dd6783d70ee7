import { memo, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { ErrorNote } from '@/components/ErrorNote';
import { StatusView } from '@/components/StatusView';
import { useGrowingLimit } from '@/components/useGrowingLimit';
import { useLoaded } from '@/components/useLoaded';
import type { Found } from '@/quran/search/Searcher';
import { withArabic } from '@/quran/withArabic';
import { space } from '@/theme/metrics';
import { ResultRow, type Result } from './ResultRow';

interface Props {
  found?: Found;
  error?: Error;
  retry(): void;
}

const FIRST_ROWS = 5;

function describeCount({ hits, total }: Found): string {
  if (total > hits.length) {
    return `${hits.length} of ${total.toLocaleString('en')} results; refine your search to see the rest`;
  }
  return total === 1 ? '1 result' : `${total} results`;
}

async function loadRows(found: Found, limit: number) {
  const hits = found.hits.slice(0, limit);
  const rows: Result[] = hits.some((hit) => hit.arabicWords) ? await withArabic(hits) : hits;
  return { found, rows };
}

export const Results = memo(function Results({ found, ...search }: Props) {
  const { limit, growFrom } = useGrowingLimit(FIRST_ROWS);
  const page = useLoaded(useCallback(async () => found && loadRows(found, limit), [found, limit]));

  const failed = [search, page].find(({ error }) => error);
  if (failed) {
    return (
      <StatusView
        icon="alert-circle-outline"
        message="The text could not be loaded. Check your connection."
        action={{ label: 'Try again', onPress: failed.retry }}
      />
    );
  }
  if (!page.value) return <StatusView />;

  const { found: shown, rows } = page.value;
  return (
    <>
      <View style={styles.summary}>
        {shown.total > 0 && (
          <AppText testID="search-count" role="status" aria-live="polite" variant="caption">
            {describeCount(shown)}
          </AppText>
        )}
        <ErrorNote message={shown.problems.join('\n')} />
      </View>
      {shown.total === 0 ? (
        <StatusView icon="search-outline" message="No results" />
      ) : (
        <FlatList
          data={rows}
          keyExtractor={formatRef}
          renderItem={({ item }) => <ResultRow result={item} query={shown.query} />}
          onEndReached={() => growFrom(rows.length)}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: space.xl,
    paddingTop: space.m,
    paddingBottom: space.xs,
    gap: space.xs,
  },
});
