import { useState } from 'react';
import { STUDY_TEXTS } from '@core/studyRules';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { AyahCard } from '@/components/study/AyahCard';
import { toastOutcome } from '@/components/toastOutcome';
import { showToast } from '@/components/Toasts';
import { t } from '@/messages';
import type { Ayah } from '@/quran/surahText';
import { studyApi } from '@/store/study';
import type { Note } from '@/study/notes';
import { openingWords } from '@/study/openingWords';

const WORDS_SHOWN = 5;

export function NoteForm({ ayah, note }: { ayah: Ayah; note?: Note }) {
  const savedBody = note?.body ?? '';
  const [asking, setAsking] = useState(false);
  const [saveNote] = studyApi.useSaveNoteMutation();
  const [deleteNote, deleting] = studyApi.useDeleteNoteMutation();
  const form = useAppForm({
    defaultValues: { body: savedBody },
    async onSubmit({ body }) {
      await saveNote({ ref: ayah, id: note?.id, body }).unwrap();
      showToast(t('study.noteSaved'));
    },
  });
  const done = form.done || deleting.isSuccess;

  return (
    <>
      <AyahCard text={openingWords(ayah.textArabic, WORDS_SHOWN)} />
      <FormField
        multiline
        autoFocus={!note}
        control={form.control}
        name="body"
        label={t('study.note')}
        limit={STUDY_TEXTS.note}
      />
      <ErrorNote message={form.error} />
      <Button
        kind="primary"
        label={t('common.save')}
        busy={form.busy}
        disabled={done}
        onPress={form.submit}
      />
      {note && (
        <Button
          icon="trash-outline"
          label={t('study.deleteNote')}
          onPress={() => setAsking(true)}
        />
      )}
      {note && asking && (
        <ConfirmDialog
          title={t('study.deleteNote')}
          message={t('study.deleteNoteQuestion')}
          confirmLabel={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            toastOutcome(deleteNote(note.id), t('study.noteDeleted'));
          }}
        />
      )}
      <DiscardGuard unsaved={form.watch('body').trim() !== savedBody} done={done} />
    </>
  );
}
