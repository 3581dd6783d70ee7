// Chooses a phrase by its first and last word. The Reader itself may scroll on at any moment.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { signedWords } from '@core/words';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { runsRightToLeft } from '@/components/flush';
import { inLanguage } from '@/components/inLanguage';
import { QuranText } from '@/components/QuranText';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import type { Words } from '@/playback/options';
import type { Ayah } from '@/quran/surahText';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { within } from '../recital';

interface Props {
  ayah: Ayah;
  onLoop(words: Words): void;
  onClose(): void;
}

export function PhraseDialog({ ayah, onLoop, onClose }: Props) {
  const { lifted, deep, control } = usePalette();
  const [tapped, setTapped] = useState<number[]>([]);
  const phrase: Words | null =
    tapped.length > 0 ? [Math.min(...tapped), Math.max(...tapped)] : null;
  return (
    <Dialog
      title={nameRef(ayah)}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      actions={
        <Button
          kind="primary"
          icon="repeat"
          label={t('reader.loop')}
          disabled={!phrase}
          onPress={() => phrase && onLoop(phrase)}
        />
      }
    >
      <AppText style={styles.hint}>{t('reader.choosePhrase')}</AppText>
      <View {...inLanguage('ar', 'rtl')} style={[styles.words, runsRightToLeft]}>
        {signedWords(ayah.textArabic).map((word, index) => {
          const chosen = within(index + 1, phrase);
          return (
            <Tappable
              key={index}
              testID={`phrase-word-${index + 1}`}
              role="checkbox"
              aria-checked={chosen}
              onPress={() => setTapped(tapped.length === 1 ? [...tapped, index + 1] : [index + 1])}
              style={[
                styles.word,
                { backgroundColor: chosen ? lifted : deep, borderColor: chosen ? control : deep },
              ]}
            >
              <QuranText scale={0.85} tone={chosen ? 'ink' : 'onColor'}>
                {word}
              </QuranText>
            </Tappable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  word: { minWidth: TOUCH, alignItems: 'center', borderWidth: 2, borderRadius: radius.chip },
});
