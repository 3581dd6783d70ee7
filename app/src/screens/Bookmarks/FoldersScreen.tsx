// Every folder, ticked where it holds the ayah.
import { isValidRef, type AyahRef } from '@core/reference';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { MenuItem } from '@/components/MenuItem';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { useBookmarking } from '@/components/study/useBookmarking';
import { folderName } from '@/components/study/wording';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

function NewFolder(ref: AyahRef) {
  const [markAyah] = studyApi.useMarkAyahMutation();
  const { control, resetField, submit, busy, error } = useAppForm({
    defaultValues: { folderName: '' },
    async onSubmit(values): Promise<void> {
      await markAyah({ ...ref, ...values }).unwrap();
      resetField('folderName');
    },
  });
  return (
    <>
      <FormField
        control={control}
        name="folderName"
        label={t('study.newFolder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNote message={error} />
      <Button
        kind="primary"
        icon="add"
        label={t('study.addToFolder')}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}

export function FoldersScreen({ route: { params: ref } }: ScreenProps<'Folders'>) {
  const { data: folders = [] } = studyApi.useFoldersQuery();
  const query = studyApi.useBookmarksOfQuery(ref);
  const { mark, remove } = useBookmarking();
  if (!isValidRef(ref)) return <NotFoundScreen />;
  return (
    <SheetScreen title={t('study.foldersOf', { ayah: showRef(ref) })} scroll>
      <QueryView query={query}>
        {(held) => (
          <>
            {folders.map((folder) => {
              const bookmark = held.find((one) => one.folder === folder);
              return (
                <MenuItem
                  key={folder}
                  role="checkbox"
                  aria-checked={Boolean(bookmark)}
                  icon={bookmark ? 'checkbox' : 'square-outline'}
                  label={folderName(folder)}
                  onPress={() =>
                    bookmark ? remove(bookmark) : mark({ ...ref, folderName: folder || undefined })
                  }
                />
              );
            })}
            <NewFolder {...ref} />
          </>
        )}
      </QueryView>
    </SheetScreen>
  );
}
