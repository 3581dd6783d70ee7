// An ayah's Arabic, with the word being recited marked while its row is the playing one.
import { QuranText, type QuranTextProps } from '@/components/QuranText';
import { Words } from '@/components/Words';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';

interface Props extends QuranTextProps {
  text: string;
  active: boolean;
}

export function RecitedText({ text, active, ...rest }: Props) {
  const [first = 0, last = 0] = useAppSelector(({ nowPlaying }) => active && nowPlaying.word) || [];
  const color = usePalette().recited;
  const mark = (word: number) =>
    word < first || word > last
      ? {}
      : { color, testID: word === first ? 'recited-word' : undefined };
  return (
    <QuranText {...rest}>
      <Words text={text} mark={mark} />
    </QuranText>
  );
}
