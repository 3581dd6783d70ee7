// An ayah's words as both layouts draw them: recited, looped or hidden, and what a tap does.
import type { AccessibilityActionEvent } from 'react-native';
import { shallowEqual } from 'react-redux';
import { signedWords } from '@core/words';
import type { WordProps } from '@/components/Word/WordProps';
import { t } from '@/messages';
import type { Ayah } from '@/quran/surahText';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import { useReader } from './ReaderContext';
import { recitalOf, within } from './recital';
import type { AyahActions } from './useAyahActions';

export function useAyahWords(ayah: Ayah) {
  const { marksPlace, timesWords, playWord, peeked, peek, actions, openMenu } = useReader();
  const { recited, aside, star } = usePalette();
  const { playing, word, phrase, hiddenFrom } = useAppSelector(
    ({ nowPlaying, listening }) =>
      recitalOf(
        ayah,
        marksPlace ? nowPlaying.step : null,
        nowPlaying.word,
        listening.hideText && peeked !== ayah.ayah,
      ),
    shallowEqual,
  );
  const hides = hiddenFrom !== Infinity;
  const onLongPress = () => openMenu(ayah);

  function mark(at: number): Omit<WordProps, 'text'> {
    const testID = at === word?.[0] ? 'recited-word' : undefined;
    if (at >= hiddenFrom) {
      const cover = within(at, word) ? recited : star;
      return { testID, cover, onPress: () => peek(ayah), onLongPress };
    }
    const color = within(at, word) ? recited : phrase && !within(at, phrase) ? aside : undefined;
    const press = (timesWords || word) && { onPress: () => playWord(at), onLongPress };
    return { testID, color, ...press };
  }

  return {
    playing,
    /** For `Words`. An ayah that is simply shown has none, and so is never drawn again. */
    mark: playing || hides ? mark : undefined,
    /** For the view that stands for the ayah in a phone's screen reader. */
    access: {
      accessibilityLabel: hides ? readOut(ayah, hiddenFrom) : ayah.textArabic,
      accessibilityActions: Object.entries(actions).map(([name, { label }]) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        actions[nativeEvent.actionName as keyof AyahActions]?.run(ayah),
    },
  };
}

function readOut({ textArabic }: Ayah, hiddenFrom: number): string {
  const words = signedWords(textArabic);
  if (hiddenFrom > words.length) return textArabic;
  return [...words.slice(0, hiddenFrom - 1), t('reader.textHidden')].join(' ');
}
