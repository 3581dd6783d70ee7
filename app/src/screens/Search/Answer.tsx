// Answers a query in the render that asks it, once the texts are in memory.
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPlaces } from '@core/places';
import { ErrorNote } from '@/components/ErrorNote';
import { QueryStatus } from '@/components/QueryView';
import { StatusView } from '@/components/StatusView';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { searcher } from '@/quran/search';
import { noteSearch } from '@/quran/search/notes';
import { QUERY_LENGTH, queryFault, type Found, type Scope } from '@/quran/search/Searcher';
import { useAppSelector } from '@/store/hooks';
import { searchApi, selectSearchedEditions } from '@/store/search';
import { space } from '@/theme/metrics';
import { Results } from './Results';

interface Props {
  query: string;
  scope: Scope;
}

/** A word of the text is not taken for a name that only sounds like it: "Allah" is not Al-A'la. */
function offeredPlace(query: string, { phrase }: Found) {
  const [place] = findPlaces(query);
  return place?.fit === 'exact' || (place?.fit === 'alike' && phrase.total === 0)
    ? place
    : undefined;
}

export const Answer = memo(function Answer({ query, scope }: Props) {
  const editions = useAppSelector(selectSearchedEditions);
  const ready = searchApi.useSearchReadyQuery(editions);
  const saved = searchApi.useAllNotesQuery();
  const unread = ready.currentData;
  const fault = queryFault(query);

  const searchNotes = useMemo(() => noteSearch(saved.data ?? []), [saved.data]);
  const notes = useMemo(() => (fault ? [] : searchNotes(query)), [fault, searchNotes, query]);
  const found = useMemo(
    () => unread && !fault && searcher.search(query, scope, editions),
    [unread, fault, query, scope, editions],
  );

  const place = useMemo(() => (found ? offeredPlace(query, found) : undefined), [query, found]);

  if (fault)
    return <StatusView icon="search-outline" message={t(`search.${fault}`, QUERY_LENGTH)} />;
  if (!found) return <QueryStatus query={ready} />;

  const problems: string[] = (scope === 'arabic' ? [] : (unread ?? [])).map(({ name, failure }) =>
    t('search.editionUnread', { name, reason: describeFailure(failure) }),
  );
  if (saved.error) problems.push(t('search.notesUnread', { reason: describeFailure(saved.error) }));
  return (
    <>
      <Results key={`${scope} ${query}`} place={place} notes={notes} found={found} />
      {problems.length > 0 && (
        <View style={styles.problems}>
          <ErrorNote message={problems.join('\n')} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ problems: { padding: space.s } });
