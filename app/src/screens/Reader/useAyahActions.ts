// What can be done with an ayah. The menu lists these in order, and screen readers offer them.
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import type { IconName } from '@/components/Icon';
import { useBookmarking } from '@/components/study/useBookmarking';
import { showToast } from '@/components/Toasts';
import { logged } from '@/failures/log';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import type { SurahTranslation } from '@/quran/translations';
import { useServices } from '@/store/hooks';

interface AyahAction {
  label: string;
  icon: IconName;
  run(ayah: Ayah): void;
}

export type AyahActions = ReturnType<typeof useAyahActions>;

async function copyAyah(ayah: Ayah, translations: SurahTranslation[]): Promise<void> {
  const meanings = translations.map(({ texts }) => texts[ayah.ayah - 1]);
  const text = [ayah.textArabic, ...meanings, nameRef(ayah)].filter(Boolean).join('\n\n');
  const copied = await setStringAsync(text).catch(logged('copying an ayah'));
  showToast(copied ? t('reader.copied', { ayah: nameRef(ayah) }) : t('reader.copyRefused'));
}

export function useAyahActions(translations: SurahTranslation[], onPlay: () => void) {
  const { playback } = useServices();
  const navigation = useNavigation();
  const { mark, chooseFolder } = useBookmarking();
  return useMemo(
    () =>
      ({
        play: {
          label: t('reader.actions.play'),
          icon: 'play-circle-outline',
          run(ayah) {
            playback.playFrom(ayah);
            onPlay();
          },
        },
        bookmark: { label: t('reader.actions.bookmark'), icon: 'bookmark-outline', run: mark },
        folder: {
          label: t('study.chooseFolder'),
          icon: 'folder-outline',
          run: chooseFolder,
        },
        note: {
          label: t('reader.actions.note'),
          icon: 'document-text-outline',
          run: ({ surah, ayah }) => navigation.navigate('Note', { surah, ayah }),
        },
        copy: {
          label: t('reader.actions.copy'),
          icon: 'copy-outline',
          run: (ayah) => copyAyah(ayah, translations),
        },
        share: {
          label: t('reader.actions.share'),
          icon: 'share-social-outline',
          run: ({ surah, ayah }) => navigation.navigate('Compose', { surah, ayah }),
        },
        memorize: {
          label: t('reader.actions.memorize'),
          icon: 'school-outline',
          run: ({ surah, ayah }) => navigation.navigate('AddToPlan', { surah, ayah }),
        },
      }) satisfies Record<string, AyahAction>,
    [translations, onPlay, navigation, playback, mark, chooseFolder],
  );
}
