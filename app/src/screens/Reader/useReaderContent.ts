import { useCallback } from 'react';
import type { AyahRef } from '@core/reference';
import { useLoaded } from '@/components/useLoaded';
import { loadSurah, type Ayah } from '@/quran/surahText';
import { loadTranslations, type SurahTranslation } from '@/quran/translations';
import { useAppSelector } from '@/store/hooks';
import { selectShownEditions } from '@/store/translations';
import { loadFont } from '@/theme/fonts';

export interface ReaderContent {
  opened: AyahRef;
  ayahs: Ayah[];
  translations: SurahTranslation[];
  /** Why a chosen translation is missing. */
  problem?: string;
}

/** Everything that sets a row's height arrives together, so the opened ayah never shifts. */
export function useReaderContent(surah: number, ayah: number) {
  const editions = useAppSelector(selectShownEditions);
  const font = useAppSelector(({ settings }) => settings.arabicFont);
  return useLoaded(
    useCallback(async (): Promise<ReaderContent> => {
      const [ayahs, { translations, problem }] = await Promise.all([
        loadSurah(surah),
        loadTranslations(editions, surah),
        loadFont(font),
      ]);
      return { opened: { surah, ayah }, ayahs, translations, problem };
    }, [surah, ayah, editions, font]),
  );
}
