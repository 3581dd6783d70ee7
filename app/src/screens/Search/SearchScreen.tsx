// Finds ayahs by their Arabic or by an installed translation, and places and notes too.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { SheetScreen } from '@/components/SheetScreen';
import { t } from '@/messages';
import type { Scope } from '@/quran/search/Searcher';
import { useAppSelector } from '@/store/hooks';
import { loadFont } from '@/theme/fonts';
import { column, space } from '@/theme/metrics';
import { Answer } from './Answer';
import { QueryField } from './QueryField';

const SCOPES: Scope[] = ['both', 'arabic', 'translations'];

export function SearchScreen() {
  const font = useAppSelector(({ settings }) => settings.arabicFont);
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<Scope>('both');
  useEffect(() => void loadFont(font), [font]);

  const form = (
    <View style={styles.form}>
      <QueryField onAsk={setQuery} />
      <ChoiceChips<Scope>
        label={t('search.scope')}
        choices={SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
    </View>
  );

  return (
    <SheetScreen title={t('search.title')} back={false} above={form}>
      <Answer query={query} scope={scope} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  form: { ...column, paddingHorizontal: space.l, paddingBottom: space.m, gap: space.s },
});
