// Writes a note on an ayah, or edits the one with the given id.
import { useCallback } from 'react';
import { isValidRef, nameRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { SheetScreen } from '@/components/SheetScreen';
import { StudyStatus } from '@/components/study/StudyStatus';
import { useLoaded } from '@/components/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { loadAyah } from '@/quran/surahText';
import { readStudy } from '@/store/studyData';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';
import { NoteForm } from './NoteForm';

export function NoteScreen({ route, navigation }: ScreenProps<'Note'>) {
  const { surah, ayah, id } = route.params;
  // Opens the database for a new note too, so that a refusal comes before anything is typed.
  const load = useCallback(
    () =>
      readStudy(async ({ notes }) => ({
        note: id ? await notes.get(id) : undefined,
        ayah: await loadAyah({ surah, ayah }),
      })),
    [surah, ayah, id],
  );
  const loaded = useLoaded(load);
  if (!isValidRef(route.params)) return <NotFoundScreen />;
  const openReader = () => navigation.push('Reader', { surah, ayah });
  return (
    <SheetScreen
      title={nameRef(route.params)}
      scroll={Boolean(loaded.value)}
      actions={<IconButton icon="book-outline" label="Open in the Reader" onPress={openReader} />}
    >
      {loaded.value ? (
        <NoteForm key={loaded.value.note?.id} {...loaded.value} />
      ) : (
        <StudyStatus {...loaded} />
      )}
    </SheetScreen>
  );
}
