import { useState } from 'react';
import { STUDY_TEXTS } from '@core/studyRules';
import { AppText } from '@/components/AppText';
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
import { useAppStore } from '@/store/hooks';
import { draftDropped, noteTyped, selectNoteDraft } from '@/store/noteDrafts';
import { studyApi } from '@/store/study';
import type { Note } from '@/study/notes';
import { openingWords } from '@/study/openingWords';

const WORDS_SHOWN = 5;

interface Props {
  ayah: Ayah;
  id?: string;
  /** Missing for a new note, and for a deleted one whose draft remains. */
  note?: Note;
}

export function NoteForm({ ayah, id, note }: Props) {
  const { dispatch, getState } = useAppStore();
  const subject = { surah: ayah.surah, ayah: ayah.ayah, id };
  const [draft] = useState(() => selectNoteDraft(getState(), subject));
  const startedFrom = draft?.startedFrom ?? note?.body ?? '';
  const dropDraft = () => dispatch(draftDropped(subject));
  const [asking, setAsking] = useState(false);
  const [saveNote] = studyApi.useSaveNoteMutation();
  const [deleteNote, deleting] = studyApi.useDeleteNoteMutation();
  const form = useAppForm({
    defaultValues: { body: draft?.body ?? startedFrom },
    async onSubmit({ body }) {
      const editing = id ? { id, body: startedFrom } : undefined;
      const outcome = await saveNote({ ref: subject, body, editing }).unwrap();
      dropDraft();
      showToast(outcome === 'saved' ? t('study.noteSaved') : t('study.noteSavedBeside'));
    },
  });
  function type(body: string): void {
    form.setValue('body', body, { shouldValidate: true });
    dispatch(noteTyped({ ...subject, body, startedFrom }));
  }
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
        onChangeText={type}
      />
      {draft && <AppText variant="caption">{t('study.draftRestored')}</AppText>}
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
            toastOutcome(deleteNote(note.id), () => {
              dropDraft();
              return t('study.noteDeleted');
            });
          }}
        />
      )}
      <DiscardGuard
        unsaved={form.watch('body').trim() !== startedFrom}
        done={done}
        onDiscard={dropDraft}
      />
    </>
  );
}
