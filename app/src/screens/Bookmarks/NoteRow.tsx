import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { formatDate } from '@/messages/format';
import { nameRef } from '@/messages/places';
import type { Note } from '@/study/notes';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** `children` stand in for the note's text. */
export function NoteRow({ note, children }: { note: Note; children?: ReactNode }) {
  const navigation = useNavigation();
  const { id, surah, ayah, body, updatedAt } = note;
  return (
    <Tappable
      testID={`note-${surah}-${ayah}`}
      accessibilityHint={t('study.editsNote')}
      onPress={() => navigation.navigate('Note', { surah, ayah, id })}
      style={[styles.card, { backgroundColor: usePalette().card }]}
    >
      <AppText variant="label">{nameRef(note)}</AppText>
      <AppText numberOfLines={4}>{children ?? body}</AppText>
      <AppText variant="caption">{formatDate(updatedAt)}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.l,
    marginTop: space.s,
    padding: space.m,
    gap: space.xs,
    borderRadius: radius.card,
  },
});
