import { useNavigation } from '@react-navigation/native';
import type { AyahRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { selectNoteId } from '@/store/study';

/** Shows that the ayah has a note, and opens the latest. */
export function NoteMark({ surah, ayah }: AyahRef) {
  const navigation = useNavigation();
  const id = useAppSelector((state) => selectNoteId(state, { surah, ayah }));
  if (!id) return null;
  return (
    <IconButton
      icon="document-text"
      size={20}
      label={t('study.noteOn', { ayah: showRef({ surah, ayah }) })}
      onPress={() => navigation.navigate('Note', { surah, ayah, id })}
    />
  );
}
