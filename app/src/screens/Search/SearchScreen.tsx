// Finds ayahs by their Arabic or by an installed translation.
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { IconButton } from '@/components/IconButton';
import { SheetScreen } from '@/components/SheetScreen';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import { useLoaded } from '@/components/useLoaded';
import { searcher } from '@/quran/search';
import { QUERY_LENGTH, queryFault, type Scope } from '@/quran/search/Searcher';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { selectShownEditions } from '@/store/translations';
import { loadFont } from '@/theme/fonts';
import { column, space } from '@/theme/metrics';
import { Results } from './Results';

const SCOPES = [
  { value: 'both', label: 'Both' },
  { value: 'arabic', label: 'Arabic' },
  { value: 'translations', label: 'Translations' },
] as const;

const FAULTS = {
  tooShort: `Type at least ${QUERY_LENGTH.min} characters, in Arabic or from a translation.`,
  tooLong: `A search takes at most ${QUERY_LENGTH.max.toLocaleString('en')} characters.`,
};

const TYPING_PAUSE_MS = 300;

/** A snippet comes from the first edition that matches, so those on show come first. */
const selectSearchedEditions = createSelector(
  selectShownEditions,
  (state: RootState) => state.translations.installed,
  (shown, installed) => [...new Set([...shown, ...installed])],
);

export function SearchScreen() {
  const editions = useAppSelector(selectSearchedEditions);
  const font = useAppSelector(({ settings }) => settings.arabicFont);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<Scope>('both');
  const fault = useMemo(() => queryFault(query), [query]);

  useEffect(() => void searcher.prepare(editions), [editions]);
  useEffect(() => void loadFont(font), [font]);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = useCallback(
    async () =>
      fault ? undefined : { query, scope, found: await searcher.search(query, scope, editions) },
    [fault, query, scope, editions],
  );
  const { value, error, retry } = useLoaded(search);
  // An answer to an earlier question is not shown while editions are being made ready.
  const found = value?.query === query && value.scope === scope ? value.found : undefined;

  const form = (
    <View style={styles.form}>
      <TextField
        hideLabel
        testID="search-input"
        label="Search the Quran"
        placeholder="Search the Quran"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => setQuery(typed)}
        trailing={
          typed ? <IconButton icon="close" label="Clear" onPress={() => setTyped('')} /> : null
        }
      />
      <ChoiceChips<Scope> label="Search in" choices={SCOPES} value={scope} onChange={setScope} />
    </View>
  );

  return (
    <SheetScreen title="Search" back={false} above={form}>
      {fault ? (
        <StatusView icon="search-outline" message={FAULTS[fault]} />
      ) : (
        <Results key={`${scope} ${query}`} found={found} error={error} retry={retry} />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  form: { ...column, paddingHorizontal: space.l, paddingBottom: space.m, gap: space.s },
});
