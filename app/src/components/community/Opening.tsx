// The opening of a post's ayahs, with the reader's own first translation.
import { StyleSheet, View } from 'react-native';
import type { AyahRange } from '@core/reference';
import { openingOf } from '@/community/opening';
import { loadSurah } from '@/quran/surahText';
import { loadTranslations, type InstalledEdition } from '@/quran/translations';
import { deviceApi } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectShownEditions } from '@/store/translations';
import { space } from '@/theme/metrics';
import { AppText } from '../AppText';
import { flush } from '../flush';
import { inLanguage } from '../inLanguage';
import { QuranText } from '../QuranText';

interface Wanted {
  range: AyahRange;
  edition?: InstalledEdition;
}

async function readOpening({ range: { from, to }, edition }: Wanted) {
  const [ayahs, { translations }] = await Promise.all([
    loadSurah(from.surah),
    loadTranslations(edition ? [edition] : [], from.surah),
  ]);
  const start = from.ayah - 1;
  const { lines, isCut } = openingOf(
    ayahs.slice(start, to.ayah).map(({ textArabic }) => textArabic),
  );
  return {
    lines,
    isCut,
    meaning: translations[0]?.texts
      .slice(start, start + lines.length)
      .join(' ')
      .trim(),
  };
}

const { usePostOpeningQuery } = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    postOpening: build.query<Awaited<ReturnType<typeof readOpening>>, Wanted>({
      query: (wanted) => () => readOpening(wanted),
    }),
  }),
});

/** The card is whole without it, so it shows nothing until the text is at hand. */
export function Opening({ range }: { range: AyahRange }) {
  const [edition] = useAppSelector(selectShownEditions);
  const { currentData } = usePostOpeningQuery({ range, edition });
  if (!currentData) return null;
  const { lines, isCut, meaning } = currentData;
  return (
    <View style={styles.opening}>
      {lines.map((line, at) => (
        <QuranText key={at} scale={0.8}>
          {isCut ? `${line}\u00a0…` : line}
        </QuranText>
      ))}
      {edition && meaning ? (
        <AppText
          tone="ink"
          numberOfLines={3}
          {...inLanguage(edition.language, edition.direction)}
          style={flush[edition.direction]}
        >
          {meaning}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ opening: { paddingHorizontal: space.xs } });
