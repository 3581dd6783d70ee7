import { useMemo } from 'react';
import type { AyahRef } from '@core/reference';
import { CodedError } from '@/failures/Failure';
import { logProblem } from '@/failures/log';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { loadSurah, type Ayah } from '@/quran/surahText';
import {
  loadTranslations,
  type InstalledEdition,
  type SurahTranslation,
} from '@/quran/translations';
import { deviceApi } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import type { Settings } from '@/store/settings';
import { selectShownEditions } from '@/store/translations';
import { loadFont } from '@/theme/fonts';

export interface ReaderContent {
  opened: AyahRef;
  ayahs: Ayah[];
  translations: SurahTranslation[];
  /** Why a chosen translation is missing. */
  problem?: string;
}

interface Wanted {
  opened: AyahRef;
  editions: InstalledEdition[];
  font: Settings['arabicFont'];
}

/** Everything that sets a row's height arrives together, so the opened ayah never shifts. */
async function readContent({ opened, editions, font }: Wanted): Promise<ReaderContent> {
  const [ayahs, { translations, problem }] = await Promise.all([
    loadSurah(opened.surah),
    loadTranslations(editions, opened.surah),
    loadFont(font),
  ]).catch((error) => {
    logProblem('loading a surah', error);
    throw new CodedError('surahNotLoaded');
  });
  const reason = problem && describeFailure(problem);
  return {
    opened,
    ayahs,
    translations,
    problem: reason && t('reader.translationNotShown', { reason }),
  };
}

const { useReaderContentQuery } = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    readerContent: build.query<ReaderContent, Wanted>({
      query: (wanted) => () => readContent(wanted),
    }),
  }),
});

export function useReaderContent(surah: number, ayah: number) {
  const editions = useAppSelector(selectShownEditions);
  const font = useAppSelector(({ settings }) => settings.arabicFont);
  // The query starts only once the screen has been drawn. It reports any failure.
  useMemo(() => void Promise.allSettled([loadSurah(surah)]), [surah]);
  return useReaderContentQuery({ opened: { surah, ayah }, editions, font });
}
