// Ayahs running on in one justified paragraph. A browser can measure, tint and focus each by itself.
import { memo, useLayoutEffect, useRef, type CSSProperties, type KeyboardEvent } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type Text } from 'react-native';
import { QuranText } from '@/components/QuranText';
import { Words } from '@/components/Words';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { useReader } from '../../ReaderContext';
import { useAyahWords } from '../../useAyahWords';
import { rosetteOf } from '../passages';
import type { ParagraphProps, Placed } from './ParagraphProps';

const TINT: CSSProperties = {
  borderRadius: radius.chip,
  boxDecorationBreak: 'clone',
  WebkitBoxDecorationBreak: 'clone',
};
/** A shadow widens the tint and takes no room. */
const tinted = (color: string) => ({ background: color, boxShadow: `0 0 0 0.15em ${color}` });
/** Otherwise the tint of one line is painted over the low marks of the line above. */
const OVER_TINT: CSSProperties = { position: 'relative' };

const Run = memo(function Run({ ayah, chosen }: { ayah: Ayah; chosen: boolean }) {
  const { playing, mark } = useAyahWords(ayah);
  const { openMenu } = useReader();
  const { lifted, note, accent } = usePalette();
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    openMenu(ayah);
  }
  return (
    <span style={{ ...TINT, ...((playing || chosen) && tinted(playing ? lifted : note)) }}>
      <span
        data-testid={`ayah-${ayah.surah}-${ayah.ayah}`}
        aria-current={playing}
        style={OVER_TINT}
      >
        <span data-testid={playing ? 'playing-marker' : undefined}>
          <Words text={ayah.textArabic} mark={mark} />
        </span>
      </span>
      <span
        role="button"
        tabIndex={0}
        aria-label={t('reader.moreFor', { ayah: showRef(ayah) })}
        onClick={(event) => (event.stopPropagation(), openMenu(ayah))}
        onKeyDown={onKeyDown}
        style={{ ...OVER_TINT, color: accent, cursor: 'pointer' }}
      >
        {rosetteOf(ayah)}
      </span>
    </span>
  );
});

const runsIn = (paragraph: Element) => Array.from(paragraph.children);

function measure(paragraph: Element): Placed {
  const { top, height } = paragraph.getBoundingClientRect();
  const boxes = runsIn(paragraph).map((run) => run.getBoundingClientRect());
  return { height, runs: boxes.map((box) => ({ top: box.top - top, height: box.height })) };
}

export const Paragraph = memo(function Paragraph(props: ParagraphProps) {
  const { ayahs, chosen, onChoose, onPlaced } = props;
  const { openMenu } = useReader();
  const text = useRef<Text & HTMLElement>(null);
  useLayoutEffect(() => {
    const paragraph = text.current!;
    onPlaced(measure(paragraph));
    const resizing = new ResizeObserver(() => onPlaced(measure(paragraph)));
    resizing.observe(paragraph);
    return () => resizing.disconnect();
  }, [onPlaced]);

  const onAyah =
    (act: (ayah: Ayah) => void) =>
    ({ nativeEvent }: GestureResponderEvent) => {
      const target = nativeEvent.target as unknown as Node;
      const ayah = ayahs[runsIn(text.current!).findIndex((run) => run.contains(target))];
      if (ayah) act(ayah);
    };
  return (
    <Pressable
      tabIndex={-1}
      onPress={onAyah(({ ayah }) => onChoose(ayah))}
      onLongPress={onAyah(openMenu)}
      style={styles.plain}
    >
      <QuranText ref={text} style={styles.justified}>
        {ayahs.flatMap((ayah, index) => [
          index > 0 && ' ',
          <Run key={index} ayah={ayah} chosen={ayah.ayah === chosen} />,
        ])}
      </QuranText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  plain: { cursor: 'auto' },
  justified: { textAlign: 'justify' },
});
