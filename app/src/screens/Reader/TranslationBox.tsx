import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { inLanguage } from '@/components/inLanguage';
import type { SurahTranslation } from '@/quran/translations';
import { useAppSelector } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  translations: SurahTranslation[];
  ayah: number;
}

/** Translations grow with the Arabic, more gently. */
const sizeBeside = (arabicSize: number) => Math.round(8 + arabicSize * 0.31);

export const TranslationBox = memo(function TranslationBox({ translations, ayah }: Props) {
  const size = useAppSelector(({ settings }) => sizeBeside(settings.fontSize));
  const { note, page } = usePalette();
  if (translations.length === 0) return null;
  return (
    <View style={[styles.box, { backgroundColor: note }]}>
      {translations.map(({ editionId, language, direction, texts }, index) => {
        const text = texts[ayah - 1];
        const rtl = Boolean(text) && direction === 'rtl';
        // Arabic-script and Thaana letters are smaller and stack higher than Latin ones.
        const fontSize = rtl ? size + 2 : size;
        return (
          <AppText
            key={editionId}
            tone={text ? 'ink' : 'accent'}
            {...(text && inLanguage(language, direction))}
            style={[
              rtl ? styles.rtl : styles.ltr,
              { fontSize, lineHeight: Math.round(fontSize * (rtl ? 1.9 : 1.55)) },
              index > 0 && [styles.ruled, { borderColor: page }],
            ]}
          >
            {text || 'Not translated in this edition'}
          </AppText>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    marginBottom: space.s,
    gap: space.s,
    borderRadius: radius.card,
  },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ruled: { borderTopWidth: 2, paddingTop: space.s },
});
