// A small sign in the margin beside the first line of each ayah that has a bookmark or a note.
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '@/components/Icon';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import { useAppSelector } from '@/store/hooks';
import { selectIsBookmarked, selectNoteId } from '@/store/study';
import type { Extent } from '../following/Viewport';

const SIZE = 14;

export function MarginMarks({ ayahs, runs }: { ayahs: Ayah[]; runs: Extent[] }) {
  const bookmarked = useAppSelector(
    (state) => ayahs.filter((ayah) => selectIsBookmarked(state, ayah)),
    shallowEqual,
  );
  const noted = useAppSelector(
    (state) => ayahs.filter((ayah) => selectNoteId(state, ayah)),
    shallowEqual,
  );
  const sign = (ayah: Ayah, icon: 'bookmark' | 'document-text', label: string, drop: number) => (
    <View
      key={label}
      accessible
      role="img"
      aria-label={label}
      style={[styles.sign, { top: runs[ayahs.indexOf(ayah)]!.top + drop }]}
    >
      <Icon name={icon} size={SIZE} tone="accent" />
    </View>
  );
  return [
    ...bookmarked.map((ayah) =>
      sign(ayah, 'bookmark', t('study.bookmarked', { ayah: showRef(ayah) }), SIZE),
    ),
    ...noted.map((ayah) =>
      sign(ayah, 'document-text', t('study.noteOn', { ayah: showRef(ayah) }), SIZE * 2.2),
    ),
  ];
}

// On the right in every interface, since the Quran's lines start there.
const styles = StyleSheet.create({ sign: { position: 'absolute', right: 2 } });
