import { useState } from 'react';
import { formatRef } from '@core/reference';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { MenuItem } from '@/components/MenuItem';
import { useSaving } from '@/components/study/useSaving';
import { useStudy } from '@/components/study/useStudy';
import { TextField } from '@/components/TextField';
import { changeStudy } from '@/store/studyData';
import { folderName, type Bookmark } from '@/study/bookmarks';
import type { Study } from '@/study/Study';

const readFolders = ({ bookmarks }: Study) => bookmarks.folders();

export function MoveDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }) {
  const { value: folders = [] } = useStudy(readFolders);
  const [typed, setTyped] = useState('');
  const { save, busy, error } = useSaving();
  const moveTo = (name: string) =>
    save(() => changeStudy(({ bookmarks }) => bookmarks.move(bookmark.id, name)).then(onClose));
  return (
    <Dialog
      title={`Move ${formatRef(bookmark)}`}
      closeLabel="Cancel"
      onClose={onClose}
      actions={<Button kind="primary" label="Move" busy={busy} onPress={() => moveTo(typed)} />}
    >
      <TextField
        label="New folder"
        value={typed}
        error={error}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={() => moveTo(typed)}
      />
      {folders
        .filter((folder) => folder !== bookmark.folder)
        .map(folderName)
        .map((name) => (
          <MenuItem key={name} icon="folder-outline" label={name} onPress={() => moveTo(name)} />
        ))}
    </Dialog>
  );
}
