import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TranslationText } from '@/components/TranslationText';
import { t } from '@/messages';
import type { SurahTranslation } from '@/quran/translations';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  translations: SurahTranslation[];
  ayah: number;
  style?: StyleProp<ViewStyle>;
}

export const TranslationBox = memo(function TranslationBox({ translations, ayah, style }: Props) {
  const { note, page } = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: note }, style]}>
      {translations.map(({ editionId, language, direction, texts }, index) => {
        const text = texts[ayah - 1];
        return (
          <TranslationText
            key={editionId}
            tone={text ? 'ink' : 'accent'}
            edition={text ? { language, direction } : undefined}
            style={index > 0 && [styles.ruled, { borderColor: page }]}
          >
            {text || t('reader.notTranslated')}
          </TranslationText>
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
  ruled: { borderTopWidth: 2, paddingTop: space.s },
});
