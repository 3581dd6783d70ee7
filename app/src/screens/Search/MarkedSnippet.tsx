import { Text } from 'react-native';
import { Words } from '@/components/Words';
import type { Snippet } from '@/quran/search/snippet';
import { usePalette } from '@/theme/usePalette';

interface Props {
  snippet: Snippet;
  /** Each word then stays on one line with its signs. */
  isQuran?: boolean;
}

/** Goes inside a Text, whose font it keeps. */
export function MarkedSnippet({ snippet, isQuran }: Props) {
  const { dark, lifted, accent, deep } = usePalette();
  const style = dark
    ? { color: deep, backgroundColor: accent }
    : { color: accent, backgroundColor: lifted };
  return snippet.flatMap(({ text, marked }, index) => {
    const drawn = isQuran ? <Words key={index} text={text.trim()} /> : text;
    const piece = marked ? (
      <Text key={index} testID="match" style={style}>
        {drawn}
      </Text>
    ) : (
      drawn
    );
    return [isQuran && index > 0 && ' ', piece];
  });
}
