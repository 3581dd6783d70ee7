// Ayahs running on in one paragraph. A phone neither measures nor focuses a part of a text, so
// each ayah's place is worked out from the lines, and an unseen view there serves screen readers.
import { memo, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, Text, View, type TextLayoutEvent } from 'react-native';
import { QuranText, useQuranType } from '@/components/QuranText';
import { INVISIBLE } from '@/components/Word/WordProps';
import { Words } from '@/components/Words';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import type { Extent } from '../../following/Viewport';
import { useReader } from '../../ReaderContext';
import { recitalOf } from '../../recital';
import { useAyahWords } from '../../useAyahWords';
import { rosetteOf } from '../passages';
import type { ParagraphProps, Placed } from './ParagraphProps';
import { runsOnLines } from './runsOnLines';

const Run = memo(function Run({ ayah, onChoose }: { ayah: Ayah; onChoose(ayah: number): void }) {
  const { playing, mark } = useAyahWords(ayah);
  const { openMenu } = useReader();
  const color = usePalette().accent;
  const showMenu = () => openMenu(ayah);
  return (
    <Text suppressHighlighting onPress={() => onChoose(ayah.ayah)} onLongPress={showMenu}>
      <Text testID={`ayah-${ayah.surah}-${ayah.ayah}`}>
        <Text testID={playing ? 'playing-marker' : undefined}>
          <Words text={ayah.textArabic} mark={mark} />
        </Text>
      </Text>
      <Text onPress={showMenu} style={{ color }}>
        {rosetteOf(ayah)}
      </Text>
    </Text>
  );
});

/** An unseen copy of the text, beneath it: Android paints a line's tint over the marks above. */
function Tints({ ayahs, chosen }: Pick<ParagraphProps, 'ayahs' | 'chosen'>) {
  const { marksPlace } = useReader();
  const { lifted, note } = usePalette();
  const playing = useAppSelector(({ nowPlaying: { step } }) =>
    ayahs.find((ayah) => marksPlace && recitalOf(ayah, step, null, false).playing),
  );
  if (!playing && chosen === null) return null;
  const tintOf = (ayah: Ayah) =>
    ayah === playing ? lifted : ayah.ayah === chosen ? note : undefined;
  return (
    <QuranText aria-hidden style={[styles.text, StyleSheet.absoluteFill, { color: INVISIBLE }]}>
      {ayahs.flatMap((ayah, index) => [
        index > 0 && ' ',
        <Text key={index} style={{ backgroundColor: tintOf(ayah) }}>
          <Words text={ayah.textArabic} />
          {rosetteOf(ayah)}
        </Text>,
      ])}
    </QuranText>
  );
}

function SpokenAyah({ ayah, run }: { ayah: Ayah; run: Extent }) {
  const { playing, access } = useAyahWords(ayah);
  const { openMenu } = useReader();
  return (
    <View
      accessible
      accessibilityLanguage="ar"
      accessibilityHint={t('reader.moreFor', { ayah: showRef(ayah) })}
      aria-selected={playing}
      {...access}
      accessibilityActions={[{ name: 'activate' }, ...access.accessibilityActions]}
      onAccessibilityAction={(event) =>
        event.nativeEvent.actionName === 'activate'
          ? openMenu(ayah)
          : access.onAccessibilityAction(event)
      }
      style={[styles.spoken, run]}
    />
  );
}

export const Paragraph = memo(function Paragraph(props: ParagraphProps) {
  const { ayahs, chosen, onChoose, onPlaced } = props;
  const { paddingTop, paddingBottom } = useQuranType();
  const [last, setLast] = useState<Placed & { ayahs: Ayah[] }>();
  // A recycled row still holds the places of the page before.
  const placed = last?.ayahs === ayahs ? last : undefined;
  useLayoutEffect(() => placed && onPlaced(placed), [placed, onPlaced]);

  function place({ nativeEvent: { lines } }: TextLayoutEvent) {
    if (lines.length === 0) return;
    const texts = ayahs.map((ayah) => ayah.textArabic + rosetteOf(ayah));
    const runs = runsOnLines(texts, lines).map((run) => ({ ...run, top: run.top + paddingTop }));
    const { top, height } = runs.at(-1)!;
    setLast({ ayahs, runs, height: top + height + paddingBottom });
  }

  return (
    <View>
      <Tints ayahs={ayahs} chosen={chosen} />
      {placed?.runs.map((run, index) => (
        <SpokenAyah key={index} ayah={ayahs[index]!} run={run} />
      ))}
      <QuranText aria-hidden accessible={false} onTextLayout={place} style={styles.text}>
        {ayahs.flatMap((ayah, index) => [
          index > 0 && ' ',
          <Run key={index} ayah={ayah} onChoose={onChoose} />,
        ])}
      </QuranText>
    </View>
  );
});

const styles = StyleSheet.create({
  // Android keeps the text flush right: it finds a tapped word as if the line were not stretched.
  text: Platform.OS === 'ios' ? { textAlign: 'justify' } : {},
  spoken: { position: 'absolute', start: 0, end: 0 },
});
