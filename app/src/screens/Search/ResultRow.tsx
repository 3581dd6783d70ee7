import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { nameRef, sameRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { inLanguage } from '@/components/inLanguage';
import { QuranText } from '@/components/QuranText';
import { Tappable } from '@/components/Tappable';
import type { Hit } from '@/quran/search/Searcher';
import { arabicSnippet, translationSnippet } from '@/quran/search/snippet';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { MarkedSnippet } from './MarkedSnippet';

export type Result = Hit & { textArabic?: string };

interface Props {
  result: Result;
  query: string;
}

// Loading more rows copies the results, which must not redraw them.
const sameProps = ({ result: a, query }: Props, { result: b, query: nextQuery }: Props) =>
  query === nextQuery &&
  sameRef(a, b) &&
  a.arabicWords === b.arabicWords &&
  a.translation === b.translation;

export const ResultRow = memo(function ResultRow({ result, query }: Props) {
  const navigation = useNavigation();
  const { surah, ayah, arabicWords, textArabic, translation } = result;
  return (
    <Tappable
      testID={`result-${surah}-${ayah}`}
      onPress={() => navigation.navigate('Reader', { surah, ayah })}
      style={[styles.row, { borderColor: usePalette().base }]}
    >
      <AppText variant="label">{nameRef(result)}</AppText>
      {arabicWords && textArabic && (
        <QuranText tone="onColor" scale={0.8}>
          <MarkedSnippet {...arabicSnippet(textArabic, arabicWords)} />
        </QuranText>
      )}
      {translation && (
        <>
          <AppText
            {...inLanguage(translation.edition.language, translation.edition.direction)}
            style={styles[translation.edition.direction]}
          >
            <MarkedSnippet {...translationSnippet(translation.text, query)} />
          </AppText>
          <AppText variant="caption">{translation.edition.name}</AppText>
        </>
      )}
    </Tappable>
  );
}, sameProps);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.m,
    paddingHorizontal: space.xs,
    paddingVertical: space.s,
    gap: space.xs,
    borderBottomWidth: 2,
  },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right', fontSize: 18, lineHeight: 32 },
});
