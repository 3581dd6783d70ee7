import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { nameRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { formatDate } from '@/messages/format';
import type { Note } from '@/study/notes';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function NoteRow({ note }: { note: Note }) {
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
      <AppText numberOfLines={4}>{body}</AppText>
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
