// Writes a note on an ayah, or edits the one with the given id.
import { isValidRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';
import { NoteForm } from './NoteForm';
import { OtherNotes } from './OtherNotes';

export function NoteScreen({ route, navigation }: ScreenProps<'Note'>) {
  const { surah, ayah, id } = route.params;
  const query = studyApi.useNoteToEditQuery(
    { surah, ayah, id, screenKey: route.key },
    { skip: !isValidRef(route.params) },
  );
  if (!isValidRef(route.params)) return <NotFoundScreen />;
  const openReader = () => navigation.push('Reader', { surah, ayah });
  return (
    <SheetScreen
      title={nameRef(route.params)}
      scroll={Boolean(query.data)}
      actions={
        <IconButton icon="book-outline" label={t('study.openInReader')} onPress={openReader} />
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <NoteForm key={`${nameRef(data.ayah)} ${data.id}`} {...data} />
            <OtherNotes surah={surah} ayah={ayah} id={data.id} />
          </>
        )}
      </QueryView>
    </SheetScreen>
  );
}
