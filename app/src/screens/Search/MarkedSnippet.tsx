import { Text } from 'react-native';
import type { Snippet } from '@/quran/search/snippet';
import { usePalette } from '@/theme/usePalette';

/** Goes inside a Text, whose font it keeps. */
export function MarkedSnippet({ before, match, after }: Snippet) {
  const { dark, lifted, accent, deep } = usePalette();
  const marked = dark
    ? { color: deep, backgroundColor: accent }
    : { color: accent, backgroundColor: lifted };
  return (
    <>
      {before}
      <Text testID="match" style={marked}>
        {match}
      </Text>
      {after}
    </>
  );
}
