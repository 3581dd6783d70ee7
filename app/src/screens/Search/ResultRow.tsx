import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { flush } from '@/components/flush';
import { inLanguage } from '@/components/inLanguage';
import { QuranText } from '@/components/QuranText';
import { Tappable } from '@/components/Tappable';
import { nameRef } from '@/messages/places';
import type { Hit } from '@/quran/search/Searcher';
import { arabicSnippet, textSnippet } from '@/quran/search/snippet';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { MarkedSnippet } from './MarkedSnippet';

export const ResultRow = memo(function ResultRow({ hit }: { hit: Hit }) {
  const navigation = useNavigation();
  const { surah, ayah, arabic, translation } = hit;
  const direction = translation?.edition.direction;
  return (
    <Tappable
      testID={`result-${surah}-${ayah}`}
      onPress={() => navigation.navigate('Reader', { surah, ayah })}
      style={[styles.row, { borderColor: usePalette().base }]}
    >
      <AppText variant="label">{nameRef(hit)}</AppText>
      {arabic && (
        <QuranText tone="onColor" scale={0.8}>
          <MarkedSnippet isQuran snippet={arabicSnippet(arabic)} />
        </QuranText>
      )}
      {translation && direction && (
        <>
          <AppText
            {...inLanguage(translation.edition.language, direction)}
            style={[flush[direction], direction === 'rtl' && styles.taller]}
          >
            <MarkedSnippet snippet={textSnippet(translation)} />
          </AppText>
          <AppText variant="caption">{translation.edition.name}</AppText>
        </>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.m,
    paddingHorizontal: space.xs,
    paddingVertical: space.s,
    gap: space.xs,
    borderBottomWidth: 2,
  },
  taller: { fontSize: 18, lineHeight: 32 },
});
