import { StyleSheet, View } from 'react-native';
import type { AyahRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { t } from '@/messages';
import { studyApi } from '@/store/study';
import { space } from '@/theme/metrics';
import { NoteRow } from '../Bookmarks/NoteRow';

/** The ayah's notes but the one with this id. */
export function OtherNotes({ surah, ayah, id }: AyahRef & { id?: string }) {
  const { data: notes = [] } = studyApi.useNotesOfQuery({ surah, ayah });
  const others = notes.filter((note) => note.id !== id);
  if (others.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" style={styles.heading}>
        {t('study.otherNotes')}
      </AppText>
      {others.map((note) => (
        <NoteRow key={note.id} note={note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows bring their own margins.
  list: { marginHorizontal: -space.l, marginTop: space.m },
  heading: { marginHorizontal: space.l },
});
