// What can be done with an ayah. The menu lists these in order, and screen readers offer them.
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { nameRef } from '@core/reference';
import type { IconName } from '@/components/Icon';
import { showToast } from '@/components/Toasts';
import type { Ayah } from '@/quran/surahText';
import type { SurahTranslation } from '@/quran/translations';
import { playback } from '@/store/playback';
import { addBookmark } from './bookmarking';

interface AyahAction {
  label: string;
  icon: IconName;
  run(ayah: Ayah): void;
}

export type AyahActions = ReturnType<typeof useAyahActions>;

async function copyAyah(ayah: Ayah, translations: SurahTranslation[]): Promise<void> {
  const meanings = translations.map(({ texts }) => texts[ayah.ayah - 1]);
  const text = [ayah.textArabic, ...meanings, nameRef(ayah)].filter(Boolean).join('\n\n');
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? `Copied ${nameRef(ayah)}` : 'Copying is not allowed here.');
}

export function useAyahActions(translations: SurahTranslation[], onPlay: () => void) {
  const navigation = useNavigation();
  return useMemo(
    () =>
      ({
        play: {
          label: 'Play from here',
          icon: 'play-circle-outline',
          run(ayah) {
            playback.playFrom(ayah);
            onPlay();
          },
        },
        bookmark: { label: 'Bookmark', icon: 'bookmark-outline', run: addBookmark },
        note: {
          label: 'Add note',
          icon: 'document-text-outline',
          run: ({ surah, ayah }) => navigation.navigate('Note', { surah, ayah }),
        },
        copy: { label: 'Copy', icon: 'copy-outline', run: (ayah) => copyAyah(ayah, translations) },
        share: {
          label: 'Share to community',
          icon: 'share-social-outline',
          run: ({ surah, ayah }) => navigation.navigate('Compose', { surah, ayah }),
        },
        memorize: {
          label: 'Add to memorization',
          icon: 'school-outline',
          run: ({ surah, ayah }) => navigation.navigate('AddToPlan', { surah, ayah }),
        },
      }) satisfies Record<string, AyahAction>,
    [translations, onPlay, navigation],
  );
}
