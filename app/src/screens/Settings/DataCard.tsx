// Export and import of everything that the listener keeps.
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/study/ButtonRow';
import { ErrorNote } from '@/components/ErrorNote';
import { useAppForm } from '@/components/form/useAppForm';
import { LabelCard } from '@/components/LabelCard';
import { documents } from '@/device/documents';
import { t } from '@/messages';
import { refreshCatalog } from '@/store/catalog';
import { dataFileApi, type Counts } from '@/store/dataFile';
import { useAppDispatch } from '@/store/hooks';

const MAX_FILE_BYTES = 100e6;
const COUNTED = ['bookmarks', 'notes', 'edits', 'plans', 'progress'] as const;
/** The store would otherwise hold on to the file's text. */
const UNTRACKED = { track: false };

const { exportData, importData } = dataFileApi.endpoints;

const listOf = (counts: Counts, settings: boolean) =>
  [
    ...COUNTED.map((kind) => counts[kind] && t(`settings.data.${kind}`, { count: counts[kind] })),
    settings && t('settings.data.settings'),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));

export function DataCard() {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<string>();

  const tasks = {
    async export() {
      const { text, counts } = await dispatch(exportData.initiate(undefined, UNTRACKED)).unwrap();
      await documents.handOver(`quran-audio-${dayjs().format('YYYY-MM-DD')}.json`, text);
      setOutcome(t('settings.data.exported', { list: listOf(counts, true) }));
    },
    async import() {
      const text = await documents.pick(MAX_FILE_BYTES);
      if (text === null) return;
      const { counts, settings } = await dispatch(importData.initiate(text, UNTRACKED)).unwrap();
      // Its answer sets off the download of the translations that are now ticked.
      if (settings) void dispatch(refreshCatalog());
      const list = listOf(counts, settings);
      setOutcome(list ? t('settings.data.imported', { list }) : t('settings.data.nothingNew'));
    },
  };
  const { submit, setValue, getValues, busy, error } = useAppForm<{ task: keyof typeof tasks }>({
    onSubmit: ({ task }) => tasks[task](),
  });

  const button = (task: keyof typeof tasks) => ({
    testID: `${task}-data`,
    label: t(`settings.data.${task}`),
    busy: busy && getValues('task') === task,
    disabled: busy,
    onPress() {
      setOutcome(undefined);
      setValue('task', task);
      void submit();
    },
  });

  return (
    <LabelCard icon="archive-outline" label={t('settings.data.title')}>
      <ButtonRow>
        <Button icon="share-outline" {...button('export')} />
        <Button icon="folder-open-outline" {...button('import')} />
      </ButtonRow>
      <ErrorNote message={error} />
      <AppText
        role="status"
        aria-live="polite"
        variant={outcome ? 'label' : 'caption'}
        style={styles.outcome}
      >
        {outcome ?? t('settings.data.about')}
      </AppText>
    </LabelCard>
  );
}

const styles = StyleSheet.create({ outcome: { textAlign: 'center' } });
