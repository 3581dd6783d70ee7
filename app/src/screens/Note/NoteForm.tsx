import { useState } from 'react';
import { textLength } from '@core/typedText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardGuard } from '@/components/DiscardGuard';
import { AyahCard } from '@/components/study/AyahCard';
import { useSaving } from '@/components/study/useSaving';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toasts';
import type { Ayah } from '@/quran/surahText';
import { changeStudy } from '@/store/studyData';
import { MAX_NOTE_LENGTH, type Note } from '@/study/notes';
import { openingWords } from '@/study/openingWords';
import type { Study } from '@/study/Study';

const WORDS_SHOWN = 5;

export function NoteForm({ ayah, note }: { ayah: Ayah; note?: Note }) {
  const savedBody = note?.body ?? '';
  const [body, setBody] = useState(savedBody);
  const [deleting, setDeleting] = useState(false);
  const [done, setDone] = useState(false);
  const { save, busy, error } = useSaving();

  const finish = (message: string, change: (notes: Study['notes']) => Promise<unknown>) =>
    save(async () => {
      await changeStudy(({ notes }) => change(notes));
      showToast(message);
      setDone(true);
    });
  const submit = () =>
    finish('Note saved', (notes) => (note ? notes.edit(note.id, body) : notes.add(ayah, body)));

  return (
    <>
      <AyahCard text={openingWords(ayah.textArabic, WORDS_SHOWN)} />
      <TextField
        multiline
        autoFocus={!note}
        label={`Note (${textLength(body)}/${MAX_NOTE_LENGTH})`}
        aria-label="Note"
        value={body}
        error={error}
        onChangeText={setBody}
      />
      <Button kind="primary" label="Save" busy={busy} disabled={done} onPress={submit} />
      {note && (
        <Button icon="trash-outline" label="Delete note" onPress={() => setDeleting(true)} />
      )}
      {note && deleting && (
        <ConfirmDialog
          title="Delete note"
          message="Delete this note? This cannot be undone."
          confirmLabel="Delete"
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            void finish('Note deleted', (notes) => notes.remove(note.id));
          }}
        />
      )}
      <DiscardGuard unsaved={body.trim() !== savedBody} done={done} />
    </>
  );
}
