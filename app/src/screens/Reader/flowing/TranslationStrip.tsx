// The translation of one ayah, above the player. Its height is fixed, so the text never jumps.
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useTranslationType } from '@/components/TranslationText';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { Icon } from '@/components/Icon';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';
import { column, radius, space, TOUCH } from '@/theme/metrics';
import { useLowScreen } from '@/theme/useLowScreen';
import { usePalette } from '@/theme/usePalette';
import type { Follower } from '../following/Follower';
import { useReader } from '../ReaderContext';
import { TranslationBox } from '../TranslationBox';
import type { ReaderContent } from '../useReaderContent';

interface Props {
  content: ReaderContent;
  /** Shown in place of the playing ayah. */
  chosen: number | null;
  follower: Follower;
  start: number;
}

const MOST_OF_SCREEN = 0.22;
const SCROLL_OVER_MS = 200;

/** The ayah at the top, once the listener's scrolling has stopped. */
function useTopAyah(follower: Follower, start: number): number {
  const [top, setTop] = useState(start);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = follower.on('scrolled', () => {
      clearTimeout(timer);
      timer = setTimeout(() => setTop(follower.topAyah()?.ayah ?? start), SCROLL_OVER_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [follower, start]);
  return top;
}

export function TranslationStrip({ content, chosen, follower, start }: Props) {
  const { opened, ayahs, translations } = content;
  const dispatch = useAppDispatch();
  const { marksPlace, actions } = useReader();
  const playing = useAppSelector(({ nowPlaying: { step } }) =>
    marksPlace && step?.ref.surah === opened.surah ? step.ref.ayah : null,
  );
  const top = useTopAyah(follower, start);
  const { lineHeight } = useTranslationType();
  const low = useLowScreen();
  const most = useWindowDimensions().height * MOST_OF_SCREEN;
  const lines = low ? 2 : translations.length * 1.5 + 2;
  const height = Math.max(Math.min(most, lines * lineHeight + space.s), (low ? 1 : 2) * TOUCH);
  const backgroundColor = usePalette().note;
  const ayah = ayahs[(chosen ?? playing ?? top) - 1]!;
  const name = showRef(ayah);
  return (
    <View style={styles.margins}>
      <View testID="translation-strip" style={[styles.strip, { backgroundColor, height }]}>
        <ScrollView
          key={ayah.ayah}
          tabIndex={0}
          role="region"
          aria-label={t('reader.translationOf', { ayah: name })}
        >
          <TranslationBox translations={translations} ayah={ayah.ayah} style={styles.box} />
        </ScrollView>
        <View style={[styles.buttons, low && styles.inLine]}>
          <IconButton
            icon="close"
            tone="accent"
            label={t('reader.closeTranslation')}
            onPress={() => dispatch(settingsChanged({ translationStrip: false }))}
          />
          <Tappable
            aria-label={t('reader.playFrom', { ayah: name })}
            onPress={() => actions.play.run(ayah)}
            style={styles.play}
          >
            <Icon name="play-circle-outline" size={20} tone="accent" />
            <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Tappable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { ...column, padding: space.xs },
  strip: { flexDirection: 'row', borderRadius: radius.card, overflow: 'hidden' },
  box: { marginBottom: 0, paddingEnd: 0 },
  buttons: { paddingHorizontal: space.xs, justifyContent: 'space-between' },
  inLine: { flexDirection: 'row-reverse', alignItems: 'center' },
  play: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center' },
});
