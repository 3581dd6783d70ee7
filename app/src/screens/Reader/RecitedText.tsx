// An ayah's Arabic, with the word being recited marked while its row is the playing one.
import { useMemo, type ComponentProps } from 'react';
import { Text } from 'react-native';
import { wordSpans } from '@core/words';
import { QuranText } from '@/components/QuranText';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';

interface Props extends ComponentProps<typeof QuranText> {
  text: string;
  active: boolean;
}

export function RecitedText({ text, active, ...rest }: Props) {
  const first = useAppSelector(({ nowPlaying }) => active && nowPlaying.word?.[0]);
  const last = useAppSelector(({ nowPlaying }) => active && nowPlaying.word?.[1]);
  const spans = useMemo(() => (active ? wordSpans(text) : []), [active, text]);
  const color = usePalette().recited;
  const start = first ? spans[first - 1]?.start : undefined;
  const end = last ? spans[last - 1]?.end : undefined;
  if (start === undefined || end === undefined) return <QuranText {...rest}>{text}</QuranText>;
  return (
    <QuranText {...rest}>
      {text.slice(0, start)}
      <Text testID="recited-word" style={{ color }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </QuranText>
  );
}
