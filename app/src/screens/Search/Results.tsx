// The place that was typed, then the listener's notes, then the ayahs.
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Place } from '@core/places';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Ribbon } from '@/components/Ribbon';
import { StatusView } from '@/components/StatusView';
import { t } from '@/messages';
import { MAX_RESULTS, type Found, type Hit, type Match } from '@/quran/search/Searcher';
import { textSnippet } from '@/quran/search/snippet';
import type { Note } from '@/study/notes';
import { space } from '@/theme/metrics';
import { NoteRow } from '../Bookmarks/NoteRow';
import { MarkedSnippet } from './MarkedSnippet';
import { PlaceRow } from './PlaceRow';
import { ResultRow } from './ResultRow';

type NoteHit = { note: Note; match: Match };
type Row = Hit | NoteHit | { heading: string } | { place: Place } | { hasMoreNotes: true };

interface Props {
  place?: Place;
  notes: NoteHit[];
  found: Found;
}

const FIRST_NOTES = 3;
const FIRST_ROWS = 5;

const headed = (heading: string | false, rows: Row[]): Row[] =>
  heading && rows.length > 0 ? [{ heading }, ...rows] : rows;

function rowsOf({ place, notes, found: { phrase, anyOrder } }: Props, noteLimit: number): Row[] {
  const more: Row[] = notes.length > noteLimit ? [{ hasMoreNotes: true }] : [];
  const above = [
    ...headed(t('search.goTo'), place ? [{ place }] : []),
    ...headed(t('search.notes', { count: notes.length }), [...notes.slice(0, noteLimit), ...more]),
  ];
  return [
    ...above,
    ...headed(above.length > 0 && t('search.ayahs'), phrase.hits),
    ...headed(t('search.anyOrder', { count: anyOrder.total }), anyOrder.hits),
  ];
}

function Count({ phrase, anyOrder }: Found) {
  const count = phrase.total || anyOrder.total;
  if (count === 0) return null;
  return (
    <AppText
      testID="search-count"
      role="status"
      aria-live="polite"
      variant="caption"
      style={styles.count}
    >
      {t(phrase.total > 0 ? 'search.count' : 'search.countAnyOrder', { count })}
      {phrase.total + anyOrder.total > MAX_RESULTS &&
        `\n${t('search.capped', { max: MAX_RESULTS })}`}
    </AppText>
  );
}

export const Results = memo(function Results(props: Props) {
  const navigation = useNavigation();
  const [noteLimit, setNoteLimit] = useState(FIRST_NOTES);
  const rows = rowsOf(props, noteLimit);
  if (rows.length === 0) return <StatusView icon="search-outline" message={t('search.none')} />;

  function renderRow({ item: row }: { item: Row }) {
    if ('heading' in row) return <Ribbon>{row.heading}</Ribbon>;
    if ('place' in row) {
      return <PlaceRow {...row} onPress={() => navigation.navigate('Reader', row.place.opens)} />;
    }
    if ('note' in row) {
      return (
        <NoteRow note={row.note}>
          <MarkedSnippet snippet={textSnippet(row.match)} />
        </NoteRow>
      );
    }
    if ('hasMoreNotes' in row) {
      const showAll = () => setNoteLimit(Infinity);
      return <Button label={t('search.allNotes')} onPress={showAll} style={styles.more} />;
    }
    return <ResultRow hit={row} />;
  }

  return (
    <>
      <View style={styles.summary}>
        <Count {...props.found} />
      </View>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.xl, paddingTop: space.m },
  count: { paddingBottom: space.xs },
  more: { marginHorizontal: space.l, marginTop: space.s },
});
