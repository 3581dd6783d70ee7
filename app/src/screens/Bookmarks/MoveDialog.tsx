import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { MenuItem } from '@/components/MenuItem';
import { folderName } from '@/components/study/wording';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import { studyApi } from '@/store/study';
import type { Bookmark } from '@/study/bookmarks';

export function MoveDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }) {
  const { data: folders = [] } = studyApi.useFoldersQuery();
  const [move] = studyApi.useMoveBookmarkMutation();
  const { control, setValue, submit, busy, error } = useAppForm({
    defaultValues: { folderName: '' },
    onSubmit: (values) =>
      move({ id: bookmark.id, ...values })
        .unwrap()
        .then(onClose),
  });
  function moveTo(name: string): void {
    setValue('folderName', name);
    void submit();
  }
  return (
    <Dialog
      title={t('study.moveAyah', { ayah: showRef(bookmark) })}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      actions={<Button kind="primary" label={t('study.move')} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="folderName"
        label={t('study.newFolder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNote message={error} />
      {folders
        .filter((folder) => folder !== bookmark.folder)
        .map(folderName)
        .map((name) => (
          <MenuItem key={name} icon="folder-outline" label={name} onPress={() => moveTo(name)} />
        ))}
    </Dialog>
  );
}
