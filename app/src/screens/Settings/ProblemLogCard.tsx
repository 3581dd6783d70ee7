// Shows the device's log, for a listener to pass on with a report.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { LabelCard } from '@/components/LabelCard';
import { QueryView } from '@/components/QueryView';
import { showToast } from '@/components/Toasts';
import { logged, readLog } from '@/failures/log';
import { t } from '@/messages';
import { deviceApi } from '@/store/api';

const LINES_SHOWN = 20;

const { useProblemLogQuery } = deviceApi.injectEndpoints({
  endpoints: (build) => ({ problemLog: build.query<string[], void>({ query: () => readLog }) }),
});

async function copy(lines: string[]): Promise<void> {
  const copied = await setStringAsync(lines.join('\n')).catch(logged('copying the log'));
  showToast(copied ? t('settings.copied') : t('reader.copyRefused'));
}

function LogDialog({ onClose }: { onClose(): void }) {
  const query = useProblemLogQuery();
  const { data: lines = [] } = query;
  return (
    <Dialog
      title={t('settings.problemLog')}
      onClose={onClose}
      actions={
        lines.length > 0 && (
          <Button
            kind="primary"
            label={t('settings.copy')}
            onPress={() => copy(lines).then(onClose)}
          />
        )
      }
    >
      <AppText>{t('settings.problemLogAbout')}</AppText>
      <QueryView query={query} empty={<AppText>{t('settings.problemLogEmpty')}</AppText>}>
        {() => (
          <AppText selectable variant="caption">
            {lines.slice(-LINES_SHOWN).reverse().join('\n\n')}
          </AppText>
        )}
      </QueryView>
    </Dialog>
  );
}

export function ProblemLogCard() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LabelCard
        icon="alert-circle-outline"
        label={t('settings.problemLog')}
        onPress={() => setOpen(true)}
      />
      {open && <LogDialog onClose={() => setOpen(false)} />}
    </>
  );
}
