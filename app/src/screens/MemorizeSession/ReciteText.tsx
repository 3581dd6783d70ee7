// The words that are revealed so far, with the one being recited marked.
import { StyleSheet, View } from 'react-native';
import { QuranText } from '@/components/QuranText';
import { Words } from '@/components/Words';
import { useAppSelector } from '@/store/hooks';
import { openingWords } from '@/study/openingWords';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function ReciteText({ text, shown }: { text: string; shown: number }) {
  const { lifted, recited } = usePalette();
  const [first = 0, last = 0] =
    useAppSelector(
      ({ nowPlaying: { passage, step, word } }) => passage && step?.kind === 'recitation' && word,
    ) || [];
  const mark = (word: number) =>
    word < first || word > Math.min(last, shown) ? {} : { color: recited, testID: 'recited-word' };
  return (
    <View style={[styles.card, { backgroundColor: lifted }]}>
      <QuranText testID="review-text">
        {/* Hidden words are left out, not covered, so a screen reader cannot give them away. */}
        <Words text={openingWords(text, shown)} mark={mark} />
      </QuranText>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: space.s, borderRadius: radius.panel } });
